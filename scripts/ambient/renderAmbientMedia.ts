import { mkdirSync } from 'node:fs';

import { encodeAudio } from './audio/encodeAudio.ts';
import { SAMPLE_RATE } from './audio/signal.ts';
import { createRandom } from './random.ts';
import { getMediaPath, OUTPUT_DIRECTORY, SCENES } from './scenes.ts';
import { encodeStill, encodeVideo } from './video/encodeVideo.ts';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const scene of SCENES) {
  const signal = scene.synthesizeAudio(scene.audioSeconds * SAMPLE_RATE, createRandom(scene.seed));
  encodeAudio(signal, scene.audioBitrateKbps, getMediaPath(scene, 'm4a'));

  const animation = scene.createAnimation(createRandom(scene.seed));
  encodeVideo(animation, scene.videoQuantizer, getMediaPath(scene, 'mp4'));
  encodeStill(animation, getMediaPath(scene, 'webp'));

  console.log(`Rendered ${scene.name}`);
}
