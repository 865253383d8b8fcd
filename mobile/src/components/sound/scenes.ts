import fireplaceVideo from '../../../assets/ambient/fireplace.mp4';
import fireplaceStill from '../../../assets/ambient/fireplace.webp';
import keysVideo from '../../../assets/ambient/keys.mp4';
import keysStill from '../../../assets/ambient/keys.webp';
import rainVideo from '../../../assets/ambient/rain.mp4';
import rainStill from '../../../assets/ambient/rain.webp';
import type { AmbientScene, SceneChoice } from '../../domain/sound';
import type { IconName } from '../ui';

export const SCENE_MEDIA: Record<AmbientScene, { video: number; still: number }> = {
  rain: { video: rainVideo, still: rainStill },
  fireplace: { video: fireplaceVideo, still: fireplaceStill },
  keys: { video: keysVideo, still: keysStill },
};

export const SCENE_ICONS: Record<SceneChoice, IconName> = {
  rain: 'rainy-outline',
  fireplace: 'flame-outline',
  keys: 'moon-outline',
  none: 'headset-outline',
};
