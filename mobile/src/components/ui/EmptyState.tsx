import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventOrphan } from '../../locales/format';
import { spacing } from '../../theme';
import type { Action } from './action';
import { Button } from './Button';
import { Text } from './Text';

type EmptyStateProps = {
  illustration?: ReactNode;
  title: string;
  message?: string;
  action?: Action;
};

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <Text variant="section" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" align="center" style={styles.message}>
          {preventOrphan(message)}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.sm },
});
