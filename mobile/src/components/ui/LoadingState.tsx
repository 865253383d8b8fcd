import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../locales';
import { spacing } from '../../theme';
import { Spinner } from './Spinner';
import { Text } from './Text';

type LoadingStateProps = { message?: string };

export function LoadingState({ message }: LoadingStateProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? translate('common.loading')}
      style={styles.container}
    >
      <Spinner size="large" />
      {message ? (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
});
