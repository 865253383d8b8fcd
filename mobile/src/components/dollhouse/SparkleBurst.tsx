import { useState, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { DecorativeOverlay } from './DecorativeOverlay';
import { Sparkle } from './Sparkle';

type SparkleBurstProps = { trigger: number };

const SPARKLE_COUNT = 14;
const TRAVEL_DISTANCE = 40;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

// Successive golden angles cover the area evenly without looking like a grid.
const SPARKLES = Array.from({ length: SPARKLE_COUNT }, (_, index) => {
  const radius = Math.sqrt((index + 1) / SPARKLE_COUNT);
  const offsetX = radius * Math.cos(index * GOLDEN_ANGLE);
  const offsetY = radius * Math.sin(index * GOLDEN_ANGLE);
  const getTransform = (distance: number, scale: number): ViewStyle['transform'] => [
    { translateX: offsetX * distance },
    { translateY: offsetY * distance },
    { scale },
  ];
  const animation: CSSAnimationProperties = {
    animationName: {
      from: { opacity: 0, transform: getTransform(-TRAVEL_DISTANCE, 0.2) },
      '40%': { opacity: 1, transform: getTransform(0, 1.15) },
      to: { opacity: 0, transform: getTransform(TRAVEL_DISTANCE / 4, 0.3) },
    },
    animationDuration: 1000,
    animationDelay: index * 28,
    animationTimingFunction: 'ease-in-out',
  };
  return { x: 50 + 44 * offsetX, y: 55 + 38 * offsetY, size: 24 + 9 * (index % 3), animation };
});

/** Fills its parent and plays once each time `trigger` increases, but not on mount. */
export function SparkleBurst({ trigger }: SparkleBurstProps): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const [previousTrigger, setPreviousTrigger] = useState(trigger);
  const [playCount, setPlayCount] = useState(0);

  if (trigger !== previousTrigger) {
    setPreviousTrigger(trigger);
    if (trigger > previousTrigger) setPlayCount(playCount + 1);
  }
  if (isMotionReduced || playCount === 0) return null;

  return (
    <DecorativeOverlay key={playCount}>
      {SPARKLES.map((sparkle, index) => (
        <Sparkle key={index} {...sparkle} />
      ))}
    </DecorativeOverlay>
  );
}
