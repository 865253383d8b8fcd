import type { Random } from '../random.ts';
import { createSky } from './backdrop.ts';
import { type Animation, combineAnimations, drawGlow, HEIGHT, WIDTH } from './canvas.ts';
import { createClouds, createTrees } from './landscape.ts';

const STREAK_COUNT = 90;
const STREAK_SHEAR = -0.16;
const STREAK_MARGIN = 30;

function createStreak(index: number, random: Random): Animation {
  const proximity = random(0, 1) ** 2;
  const fallsPerLoop = 3 + Math.round(3 * proximity);
  const startX = ((index + random(0, 1)) / STREAK_COUNT) * (WIDTH - STREAK_SHEAR * HEIGHT);
  const phaseOffset = random(0, 1);
  return (canvas, phase) => {
    const progress = (phase * fallsPerLoop + phaseOffset) % 1;
    const y = progress * (HEIGHT + 2 * STREAK_MARGIN) - STREAK_MARGIN;
    drawGlow(canvas, {
      x: startX + STREAK_SHEAR * y,
      y,
      radiusX: 1.4 + 0.7 * proximity,
      radiusY: 13 + 14 * proximity,
      shear: STREAK_SHEAR,
      color: 0xeef1f9,
      opacity: 0.35 + 0.4 * proximity,
    });
  };
}

export function createRainAnimation(random: Random): Animation {
  return combineAnimations([
    createSky([0x7482c6, 0x8794d6, 0xa3a8e0, 0xcbbfe2, 0xdccbe0], random),
    createClouds(0xdce3f8, 0.36, random),
    createTrees([0x8f9ad2, 0x7085bd, 0x58779f], random),
    ...Array.from({ length: STREAK_COUNT }, (_, index) => createStreak(index, random)),
  ]);
}
