import type { ReactElement } from 'react';
import { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

import { useLoopPlayState } from '../loopPlayState';
import { Sparkle } from './Sparkle';

type AmbientSparklesProps = { scale: number };

const DURATION_MS = 4200;
const SPARKLES = [
  { x: 9, y: 16, size: 26 },
  { x: 72, y: 58, size: 24 },
  { x: 33, y: 7, size: 18 },
  { x: 94, y: 22, size: 22 },
  { x: 27, y: 70, size: 24 },
];
const TWINKLE: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ scale: 0.2 }, { rotate: '-25deg' }] },
  '22%': { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  '48%': { opacity: 0, transform: [{ scale: 0.2 }, { rotate: '25deg' }] },
  to: { opacity: 0, transform: [{ scale: 0.2 }, { rotate: '25deg' }] },
};

export function AmbientSparkles({ scale }: AmbientSparklesProps): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const animationPlayState = useLoopPlayState();
  if (isMotionReduced) return null;

  return (
    <>
      {SPARKLES.map(({ x, y, size }, index) => (
        <Sparkle
          key={index}
          x={x}
          y={y}
          size={size * scale}
          animation={{
            animationName: TWINKLE,
            animationDuration: DURATION_MS,
            animationDelay: (DURATION_MS * index) / SPARKLES.length,
            animationIterationCount: 'infinite',
            animationPlayState,
            animationTimingFunction: 'ease-in-out',
          }}
        />
      ))}
    </>
  );
}
