import type { ReactElement } from 'react';

import { getAudioModeOptions } from '../../components/sound/audioModeOptions';
import { SoundSettingRows } from '../../components/sound/SoundSettingRows';
import { translate } from '../../locales';
import { ChoiceSection } from './ChoiceSection';
import { useAudioDefault } from './useAudioDefault';

export function AudioDefaultSection(): ReactElement {
  const { audioDefault, selectAudioDefault } = useAudioDefault();

  return (
    <>
      <ChoiceSection
        title={translate('settings.audioTitle')}
        options={getAudioModeOptions()}
        value={audioDefault}
        hint={translate(`settings.audioHints.${audioDefault}`)}
        onChange={selectAudioDefault}
      />
      <SoundSettingRows />
    </>
  );
}
