import type { ReactElement } from 'react';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

import { useLoopPlayState } from '../loopPlayState';
import { getBoundsStyle } from './artStyles';
import { SMOKE_SHAPES } from './generated/art';
import { VectorArt } from './VectorArt';

type SmokeProps = { scale: number };

const DURATION_MS = 5400;
const DRIFT: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateX: '-35%' }, { translateY: '25%' }, { scale: 0.6 }] },
  '30%': { opacity: 1 },
  '65%': { opacity: 1 },
  to: { opacity: 0, transform: [{ translateX: '45%' }, { translateY: '-15%' }, { scale: 1.15 }] },
};

export function Smoke({ scale }: SmokeProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animationPlayState = useLoopPlayState();

  return (
    <>
      {SMOKE_SHAPES.map((shape, index) => (
        <Animated.View
          key={index}
          style={[
            getBoundsStyle(shape.bounds, scale),
            !isMotionReduced && {
              animationName: DRIFT,
              animationDuration: DURATION_MS,
              animationDelay: (-DURATION_MS * index) / SMOKE_SHAPES.length,
              animationIterationCount: 'infinite',
              animationPlayState,
              animationTimingFunction: 'linear',
            },
          ]}
        >
          <VectorArt paths={[shape]} viewBox={shape.bounds} />
        </Animated.View>
      ))}
    </>
  );
}
