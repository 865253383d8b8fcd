import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import { useTheme } from '../../theme';

type TimerRingProps = { durationMs: number; isRunning: boolean };

const SIZE = 32;
const RADIUS = SIZE / 2;
const STROKE_WIDTH = 5;

const HALF_TURN: CSSAnimationKeyframes = {
  from: { transform: [{ rotate: '0deg' }] },
  to: { transform: [{ rotate: '180deg' }] },
};

/** Fills once from mount, and then stays full. Each half is an arc that rotates into a clip. */
export function TimerRing({ durationMs, isRunning }: TimerRingProps): ReactElement {
  const { colors } = useTheme();

  function renderHalf(halfIndex: number): ReactElement {
    const clipLeft = halfIndex === 0 ? RADIUS : 0;
    const arcLeft = RADIUS - clipLeft;
    return (
      <View style={[styles.clip, { left: clipLeft }]}>
        <Animated.View
          style={[
            styles.square,
            {
              left: -clipLeft,
              animationName: HALF_TURN,
              animationDuration: durationMs / 2,
              animationDelay: (halfIndex * durationMs) / 2,
              animationTimingFunction: 'linear',
              animationFillMode: 'both',
              animationPlayState: isRunning ? 'running' : 'paused',
            },
          ]}
        >
          <View style={[styles.clip, { left: arcLeft }]}>
            <View style={[styles.ring, { left: -arcLeft, borderColor: colors.accent }]} />
          </View>
        </Animated.View>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.square}>
      <View style={[styles.ring, { borderColor: colors.accentContainer }]} />
      {renderHalf(0)}
      {renderHalf(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: SIZE, height: SIZE },
  clip: { position: 'absolute', width: RADIUS, height: SIZE, overflow: 'hidden' },
  ring: { width: SIZE, height: SIZE, borderRadius: RADIUS, borderWidth: STROKE_WIDTH },
});
