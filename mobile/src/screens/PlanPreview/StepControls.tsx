import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../components/ui';
import { translate } from '../../locales';
import { spacing } from '../../theme';

type StepControlsProps = {
  index: number;
  stepCount: number;
  onMove: (targetIndex: number) => Promise<void>;
  onDelete: () => Promise<void>;
};

export function StepControls({
  index,
  stepCount,
  onMove,
  onDelete,
}: StepControlsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        size="small"
        variant="secondary"
        label={translate('planPreview.step.moveUp')}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
        style={styles.moveButton}
      />
      <Button
        size="small"
        variant="secondary"
        label={translate('planPreview.step.moveDown')}
        isDisabled={index === stepCount - 1}
        onPress={() => onMove(index + 1)}
        style={styles.moveButton}
      />
      <IconButton
        icon="trash-outline"
        tone="error"
        label={translate('planPreview.step.delete')}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  moveButton: { flex: 1 },
});
