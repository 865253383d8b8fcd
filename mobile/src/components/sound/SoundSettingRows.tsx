import type { ReactElement } from 'react';

import { usePreferences, useUpdatePreferences } from '../../hooks/account';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { ListRow, SwitchRow } from '../ui';
import { useErrorToast } from '../useErrorToast';
import { SCENE_ICONS } from './scenes';
import { SceneSheet } from './SceneSheet';

export function SoundSettingRows(): ReactElement {
  const { ambientScene, shouldPlayWhenLocked } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const runWithErrorToast = useErrorToast();
  const sheet = useSheetState();
  const hasScene = ambientScene !== 'none';

  return (
    <>
      <ListRow
        icon={SCENE_ICONS[ambientScene]}
        title={translate('sound.sceneTitle')}
        value={translate(`sound.scenes.${ambientScene}`)}
        hasChevron
        hasSeparator={hasScene}
        onPress={sheet.open}
      />
      {hasScene && (
        <SwitchRow
          icon="lock-closed-outline"
          title={translate('sound.playWhenLocked')}
          subtitle={translate('sound.playWhenLockedHint')}
          value={shouldPlayWhenLocked}
          onValueChange={(value) =>
            void runWithErrorToast(() => updatePreferences({ shouldPlayWhenLocked: value }))
          }
        />
      )}
      <SceneSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
