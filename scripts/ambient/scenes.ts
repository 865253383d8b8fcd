import path from 'node:path';

import type { StereoSignal } from './audio/signal.ts';
import { synthesizeFireplace } from './audio/synthesizeFireplace.ts';
import { synthesizeKeys } from './audio/synthesizeKeys.ts';
import { synthesizeRain } from './audio/synthesizeRain.ts';
import type { Random } from './random.ts';
import type { Animation } from './video/canvas.ts';
import { createFireplaceAnimation } from './video/createFireplaceAnimation.ts';
import { createKeysAnimation } from './video/createKeysAnimation.ts';
import { createRainAnimation } from './video/createRainAnimation.ts';

export interface Scene {
  name: string;
  seed: number;
  /** A multiple of 8: at 48 kHz, 8 s is exactly 375 AAC frames. */
  audioSeconds: number;
  audioBitrateKbps: number;
  /** H.264 QP. Slow scenes need a lower one, or the keyframe stands out at the seam. */
  videoQuantizer: number;
  synthesizeAudio: (sampleCount: number, random: Random) => StereoSignal;
  createAnimation: (random: Random) => Animation;
}

export const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets/ambient');
export const MEDIA_EXTENSIONS = ['m4a', 'mp4', 'webp'] as const;

export const SCENES: Scene[] = [
  {
    name: 'rain',
    seed: 111,
    audioSeconds: 56,
    audioBitrateKbps: 96,
    videoQuantizer: 17,
    synthesizeAudio: synthesizeRain,
    createAnimation: createRainAnimation,
  },
  {
    name: 'fireplace',
    seed: 202,
    audioSeconds: 56,
    audioBitrateKbps: 96,
    videoQuantizer: 17,
    synthesizeAudio: synthesizeFireplace,
    createAnimation: createFireplaceAnimation,
  },
  {
    name: 'keys',
    seed: 303,
    audioSeconds: 96,
    audioBitrateKbps: 64,
    videoQuantizer: 11,
    synthesizeAudio: synthesizeKeys,
    createAnimation: createKeysAnimation,
  },
];

export function getMediaPath(scene: Scene, extension: (typeof MEDIA_EXTENSIONS)[number]): string {
  return path.join(OUTPUT_DIRECTORY, `${scene.name}.${extension}`);
}
