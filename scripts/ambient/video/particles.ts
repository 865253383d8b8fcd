import { TAU } from '../math.ts';
import type { Random } from '../random.ts';
import { type Animation, type Color, combineAnimations, drawGlow, WIDTH } from './canvas.ts';

type Range = [minimum: number, maximum: number];

interface LightOptions {
  count: number;
  color: Color;
  opacity: number;
  radius: Range;
  startY: Range;
  /** Pixels that a light rises in its lifetime. */
  riseDistance: Range;
  sway: number;
  /** An integer, so that the animation loops. */
  lifetimesPerLoop: number;
}

/** Lights with a halo that fade in, rise and fade out. */
export function createLights(options: LightOptions, random: Random): Animation {
  const { count, color, sway, lifetimesPerLoop } = options;
  return combineAnimations(
    Array.from({ length: count }, (_, index): Animation => {
      const startX = ((index + random(0, 1)) * WIDTH) / count;
      const startY = random(...options.startY);
      const riseDistance = random(...options.riseDistance);
      const radius = random(...options.radius);
      const ageOffset = random(0, 1);
      const swayOffset = random(0, 1);
      return (canvas, phase) => {
        const age = (phase * lifetimesPerLoop + ageOffset) % 1;
        const x = startX + sway * Math.sin(TAU * (1.3 * age + swayOffset));
        const y = startY - riseDistance * age;
        const opacity = options.opacity * Math.sin(Math.PI * age);
        drawGlow(canvas, { x, y, color, radiusX: 3.2 * radius, opacity: 0.3 * opacity });
        drawGlow(canvas, { x, y, color, radiusX: radius, hardness: 0.5, opacity });
      };
    }),
  );
}
