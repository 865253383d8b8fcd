import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { translate } from '../../locales';
import { motion, spacing } from '../../theme';
import { Spinner } from './Spinner';
import { Text } from './Text';

type LoadingStateProps = { message?: string };

/** A database read usually ends within the delay, so the spinner does not flash between screens. */
const DELAYED_FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: 400,
  animationDuration: motion.durationMs.regular,
  animationFillMode: 'backwards',
};

export function LoadingState({ message }: LoadingStateProps): ReactElement {
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={message ?? translate('common.loading')}
      style={[styles.container, DELAYED_FADE_IN]}
    >
      <Spinner size="large" />
      {message ? (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
    </Animated.View>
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
