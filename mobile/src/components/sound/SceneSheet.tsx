import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCENE_CHOICES, type SceneChoice } from '../../domain/sound';
import { usePreferences, useUpdatePreferences } from '../../hooks/account';
import { translate } from '../../locales';
import { spacing } from '../../theme';
import { Sheet } from '../ui';
import { useErrorToast } from '../useErrorToast';
import { SceneTile } from './SceneTile';

type SceneSheetProps = { isOpen: boolean; onClose: () => void };

export function SceneSheet({ isOpen, onClose }: SceneSheetProps): ReactElement {
  const { ambientScene } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const runWithErrorToast = useErrorToast();
  const title = translate('sound.sceneTitle');

  function selectScene(scene: SceneChoice): Promise<void> {
    onClose();
    return runWithErrorToast(() => updatePreferences({ ambientScene: scene }));
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {SCENE_CHOICES.map((scene) => (
          <SceneTile
            key={scene}
            scene={scene}
            isSelected={scene === ambientScene}
            onPress={() => selectScene(scene)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
});
