import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../locales';
import { sizes, spacing } from '../../theme';
import { Button, Icon, Text, useAnnouncement } from '../ui';
import { useErrorToast } from '../useErrorToast';

type SavePlanButtonProps = { roomName: string; isSaved: boolean; onSave: () => Promise<unknown> };

export function SavePlanButton({ roomName, isSaved, onSave }: SavePlanButtonProps): ReactElement {
  const runWithErrorToast = useErrorToast();
  const savedLabel = translate('planPreview.savedToRoom', { roomName });
  useAnnouncement(isSaved ? savedLabel : null);

  return isSaved ? (
    <View style={styles.status}>
      <Icon name="checkmark-circle" tone="accent" />
      <Text tone="secondary" style={styles.label}>
        {savedLabel}
      </Text>
    </View>
  ) : (
    <Button
      variant="secondary"
      label={translate('planPreview.saveToRoom', { roomName })}
      onPress={() => runWithErrorToast(onSave)}
    />
  );
}

const styles = StyleSheet.create({
  // As high as the save button, so the second tap of a double tap cannot land on Start.
  status: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
