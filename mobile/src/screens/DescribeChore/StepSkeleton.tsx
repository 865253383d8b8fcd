import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { StepNumber } from '../../components/generation/StepNumber';
import { radii, spacing, useTheme } from '../../theme';

const LINE_WIDTHS = ['55%', '80%', '68%'] as const;
const ROW_DELAY_MS = 350;
const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {
    '0%': { opacity: 0.3 },
    '35%': { opacity: 1, transform: [{ translateX: spacing.xxs }] },
    '100%': { opacity: 0.3 },
  },
  animationDuration: 2100,
  animationIterationCount: 'infinite',
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-in-out',
};

/** Decorative outline of the plan that is being generated. */
export function StepSkeleton(): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden style={styles.list}>
      {LINE_WIDTHS.map((width, index) => (
        <Animated.View
          key={width}
          style={[
            styles.row,
            !isMotionReduced && { ...PULSE_ANIMATION, animationDelay: index * ROW_DELAY_MS },
          ]}
        >
          <StepNumber index={index} />
          <View style={[styles.line, { width, backgroundColor: colors.accentContainer }]} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { width: '64%', gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { height: spacing.sm, borderRadius: radii.full },
});
