import { TAU } from '../math.ts';
import type { Random } from '../random.ts';
import { createSky } from './backdrop.ts';
import { type Animation, combineAnimations, drawGlow, WIDTH } from './canvas.ts';
import { createClouds, createTrees } from './landscape.ts';
import { createLights } from './particles.ts';

function createEmberGlow(x: number, pulsesPerLoop: number): Animation {
  return (canvas, phase) => {
    const opacity = 0.5 + 0.12 * Math.sin(TAU * pulsesPerLoop * phase);
    drawGlow(canvas, { x, y: 310, radiusX: 170, radiusY: 150, color: 0xffd27a, opacity });
  };
}

export function createFireplaceAnimation(random: Random): Animation {
  const sparks = { color: 0xffe9a0, opacity: 1, sway: 9 };
  return combineAnimations([
    createSky([0x94648f, 0xc0737f, 0xe58a70, 0xf6a862, 0xf9be66], random),
    createClouds(0xffc9a0, 0.3, random),
    createEmberGlow(30, 2),
    createEmberGlow(WIDTH - 30, 3),
    createTrees([0xd9826a, 0xb0656d, 0x82506f], random),
    createLights(
      {
        ...sparks,
        count: 60,
        radius: [1.6, 2.6],
        startY: [230, 420],
        riseDistance: [220, 340],
        lifetimesPerLoop: 1,
      },
      random,
    ),
    createLights(
      {
        ...sparks,
        count: 26,
        radius: [2.4, 3.6],
        startY: [260, 420],
        riseDistance: [190, 280],
        lifetimesPerLoop: 2,
      },
      random,
    ),
  ]);
}
