import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../locales';
import { spacing } from '../theme';
import { Button, IconButton } from './ui';

type RowActionsProps = {
  /** Names the Start button for screen readers. */
  startLabel: string;
  onStart: () => Promise<void>;
  secondaryAction: Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'>;
};

/** A Start button and an icon button, for the `trailing` slot of a row. */
export function RowActions({
  startLabel,
  onStart,
  secondaryAction,
}: RowActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <Button
        label={translate('common.start')}
        accessibilityLabel={startLabel}
        variant="secondary"
        size="small"
        onPress={onStart}
      />
      <IconButton {...secondaryAction} variant="plain" tone="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icon, not its touch target, with the screen inset.
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
});
