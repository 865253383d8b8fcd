import type { Random } from '../random.ts';
import { createSilhouette } from './backdrop.ts';
import { type Animation, type Color, combineAnimations, HEIGHT } from './canvas.ts';

/** The banks rise toward the edges, because the dollhouse covers the center. */
export function createClouds(color: Color, opacity: number, random: Random): Animation {
  const baselines: [number, number, number][] = [
    [108, 140, 84],
    [178, 205, 160],
    [246, 270, 232],
  ];
  return combineAnimations(
    baselines.map((baseline, index) =>
      createSilhouette(
        { color, opacity, baseline, lobeRadius: [22, 46], fadeDepth: 48, sway: 4 + 2 * index },
        random,
      ),
    ),
  );
}

/** Draws one row of trees for each color, from the farthest to the nearest. */
export function createTrees(colors: Color[], random: Random): Animation {
  return combineAnimations(
    colors.map((color, index) => {
      const top = 298 + 32 * index;
      return createSilhouette(
        {
          color,
          opacity: 1,
          baseline: [top, top + 12, top - 6],
          lobeRadius: [13, 28],
          fadeDepth: 2 * HEIGHT,
          sway: 0,
        },
        random,
      );
    }),
  );
}
