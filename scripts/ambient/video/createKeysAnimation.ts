import type { Random } from '../random.ts';
import { createSky } from './backdrop.ts';
import { type Animation, combineAnimations, drawGlow } from './canvas.ts';
import { createClouds, createTrees } from './landscape.ts';
import { createLights } from './particles.ts';

const drawMoon: Animation = (canvas) => {
  const moon = { x: 66, y: 70, color: 0xfff3d1 };
  drawGlow(canvas, { ...moon, radiusX: 70, opacity: 0.26 });
  drawGlow(canvas, { ...moon, radiusX: 20, hardness: 0.9, opacity: 0.95 });
};

export function createKeysAnimation(random: Random): Animation {
  const stars = createLights(
    {
      count: 40,
      color: 0xffffff,
      opacity: 0.85,
      radius: [1, 1.8],
      startY: [6, 130],
      riseDistance: [0, 0],
      sway: 0,
      lifetimesPerLoop: 2,
    },
    random,
  );
  const driftingLights = createLights(
    {
      count: 38,
      color: 0xffeeb8,
      opacity: 0.7,
      radius: [2.5, 7.5],
      startY: [70, 410],
      riseDistance: [35, 75],
      sway: 8,
      lifetimesPerLoop: 1,
    },
    random,
  );
  return combineAnimations([
    createSky([0x6f68bb, 0x9480cc, 0xc79bd0, 0xf3bcc0, 0xfbd9b8], random),
    stars,
    drawMoon,
    createClouds(0xf8d5e6, 0.26, random),
    createTrees([0xb195cc, 0x8a7dbb, 0x656aa6], random),
    driftingLights,
  ]);
}
