import { AUDIO_MODES, type AudioMode } from '../../domain/account';
import { translate } from '../../locales';
import type { ChoiceOption, IconName } from '../ui';

const ICONS: Record<AudioMode, IconName> = {
  voice: 'mic-outline',
  ambient: 'musical-notes-outline',
  off: 'volume-mute-outline',
};

export function getAudioModeOptions(): ChoiceOption<AudioMode>[] {
  return AUDIO_MODES.map((mode) => ({
    value: mode,
    label: translate(`settings.audioModes.${mode}`),
    icon: ICONS[mode],
  }));
}
