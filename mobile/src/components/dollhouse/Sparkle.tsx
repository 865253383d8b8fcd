import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { SPARKLE_SHAPE } from './generated/art';
import { VectorArt } from './VectorArt';

type SparkleProps = {
  /** The centre, as a percentage of the parent. */
  x: number;
  y: number;
  size: number;
  animation: CSSAnimationProperties;
};

// The white core keeps a gold sparkle visible over yellow walls.
const CORE_PATHS = [{ ...SPARKLE_SHAPE, fill: 'white' }];

/** Invisible except while `animation` raises its opacity. */
export function Sparkle({ x, y, size, animation }: SparkleProps): ReactElement {
  return (
    <Animated.View
      style={[
        styles.sparkle,
        { left: `${x}%`, top: `${y}%`, width: size, height: size, margin: -size / 2 },
        animation,
      ]}
    >
      <VectorArt paths={[SPARKLE_SHAPE]} viewBox={SPARKLE_SHAPE.bounds} />
      <View style={styles.core}>
        <VectorArt paths={CORE_PATHS} viewBox={SPARKLE_SHAPE.bounds} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sparkle: { position: 'absolute', opacity: 0 },
  core: { position: 'absolute', top: '19%', left: '19%', width: '62%', height: '62%' },
});
