import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { StartButton } from './StartButton';
import { IconButton } from './ui';

type RowActionsProps = {
  start: ComponentProps<typeof StartButton>;
  secondaryAction: Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'>;
};

/** A Start button and an icon button, for the `trailing` slot of a row. */
export function RowActions({ start, secondaryAction }: RowActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <StartButton {...start} />
      <IconButton {...secondaryAction} variant="plain" tone="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icon, not its touch target, with the screen inset.
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
});
