import type { ReactElement } from 'react';

import type { IconName } from '../../components/ui';
import { AUDIO_MODES, type AudioMode } from '../../domain/account';
import { translate } from '../../locales';
import { ChoiceSection } from './ChoiceSection';
import { useAudioDefault } from './useAudioDefault';

const ICONS: Record<AudioMode, IconName> = {
  voice: 'mic-outline',
  ambient: 'musical-notes-outline',
  off: 'volume-mute-outline',
};

export function AudioDefaultSection(): ReactElement {
  const { audioDefault, selectAudioDefault } = useAudioDefault();

  return (
    <ChoiceSection
      title={translate('settings.audioTitle')}
      options={AUDIO_MODES.map((mode) => ({
        value: mode,
        label: translate(`settings.audioModes.${mode}`),
        icon: ICONS[mode],
      }))}
      value={audioDefault}
      hint={translate(`settings.audioHints.${audioDefault}`)}
      onChange={selectAudioDefault}
    />
  );
}
