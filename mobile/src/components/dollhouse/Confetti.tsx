import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { DecorativeOverlay } from './DecorativeOverlay';
import { CONFETTI_SHAPES } from './generated/art';
import { VectorArt } from './VectorArt';

const SHAPE_SCALE = 1.7;

/** Multiples of an irrational `step`, modulo 1, spread evenly and are the same on every run. */
function getFraction(index: number, step: number): number {
  return (index * step) % 1;
}

const PARTICLES = [...CONFETTI_SHAPES, ...CONFETTI_SHAPES, ...CONFETTI_SHAPES].map(
  (shape, index) => {
    const direction = index % 2 === 0 ? 1 : -1;
    const timing = {
      animationDuration: 2200 + 1300 * getFraction(index, Math.SQRT2),
      animationDelay: 900 * getFraction(index, Math.E),
    };
    const fall: CSSAnimationProperties = {
      ...timing,
      animationName: {
        from: { opacity: 1, transform: [{ translateY: '-5%' }] },
        '75%': { opacity: 1 },
        to: { opacity: 0, transform: [{ translateY: '90%' }] },
      },
      animationTimingFunction: 'linear',
    };
    const spin: CSSAnimationProperties = {
      ...timing,
      animationName: {
        from: { transform: [{ translateX: 0 }, { rotate: '0deg' }] },
        '50%': { transform: [{ translateX: 26 * direction }, { rotate: `${280 * direction}deg` }] },
        to: { transform: [{ translateX: -10 * direction }, { rotate: `${560 * direction}deg` }] },
      },
      animationTimingFunction: 'ease-in-out',
    };
    return { shape, x: 96 * getFraction(index, (1 + Math.sqrt(5)) / 2), fall, spin };
  },
);

/** Fills its parent and plays once on mount. Touches pass through it. */
export function Confetti(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) return null;

  return (
    <DecorativeOverlay isClipped>
      {PARTICLES.map(({ shape, x, fall, spin }, index) => (
        <Animated.View key={index} style={[styles.column, { left: `${x}%` }, fall]}>
          <Animated.View
            style={[
              {
                width: shape.bounds.width * SHAPE_SCALE,
                height: shape.bounds.height * SHAPE_SCALE,
              },
              spin,
            ]}
          >
            <VectorArt paths={[shape]} viewBox={shape.bounds} />
          </Animated.View>
        </Animated.View>
      ))}
    </DecorativeOverlay>
  );
}

const styles = StyleSheet.create({
  // Full height, because a percentage in translateY refers to the view's own height.
  column: { position: 'absolute', top: 0, bottom: 0, opacity: 0 },
});
