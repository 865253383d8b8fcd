import type { ReactElement } from 'react';

import type { IconName } from '../../components/ui';
import { AUDIO_MODES, type AudioMode } from '../../domain/account';
import { useAccount, useUpdateAccountSettings } from '../../hooks/account';
import { translate } from '../../locales';
import { ChoiceSection } from './ChoiceSection';

const ICONS: Record<AudioMode, IconName> = {
  voice: 'mic-outline',
  ambient: 'musical-notes-outline',
  off: 'volume-mute-outline',
};

export function AudioDefaultSection(): ReactElement {
  const { audioDefault } = useAccount();
  const updateAccountSettings = useUpdateAccountSettings();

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
      onChange={(mode) => updateAccountSettings({ audioDefault: mode })}
    />
  );
}
