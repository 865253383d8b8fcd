import { statSync } from 'node:fs';

import { TARGET_LUFS } from './audio/loudness.ts';
import { measureAudio } from './audio/measureAudio.ts';
import { SAMPLE_RATE } from './audio/signal.ts';
import { getMediaPath, MEDIA_EXTENSIONS, type Scene, SCENES } from './scenes.ts';
import { FRAME_RATE, VIDEO_SECONDS } from './video/encodeVideo.ts';
import { measureVideo } from './video/measureVideo.ts';

const MAX_TOTAL_BYTES = 3_500_000;

type Check = [label: string, value: number, minimum: number, maximum: number];

function getSceneChecks(scene: Scene): Check[] {
  const audio = measureAudio(getMediaPath(scene, 'm4a'));
  const video = measureVideo(getMediaPath(scene, 'mp4'));
  return [
    ['audio duration (s)', audio.sampleCount / SAMPLE_RATE, scene.audioSeconds, scene.audioSeconds],
    ['loudness (LUFS)', audio.integratedLufs, TARGET_LUFS - 0.5, TARGET_LUFS + 0.5],
    ['true peak (dBTP)', audio.truePeakDbtp, -Infinity, -1],
    ['loudness range (LU)', audio.loudnessRangeLu, 0, 5],
    ['audio seam step ratio', audio.seamStepRatio, 0, 1],
    ['audio seam level ratio', audio.seamLevelRatio, 0, 1],
    ['video duration (s)', video.frameCount / FRAME_RATE, VIDEO_SECONDS, VIDEO_SECONDS],
    ['video seam difference', video.seamDifference, 0, 5],
    ['video seam ratio', video.seamRatio, 0, 2],
  ];
}

function reportChecks(heading: string, checks: Check[]): void {
  console.log(heading);
  for (const [label, value, minimum, maximum] of checks) {
    console.log(`  ${label.padEnd(24)}${value.toFixed(2).padStart(8)}`);
    if (!(value >= minimum && value <= maximum)) {
      const range = [minimum, maximum].join(' to ');
      console.error(`${heading}: ${label} must be ${range}, got ${String(value)}`);
      process.exitCode = 1;
    }
  }
}

for (const scene of SCENES) {
  reportChecks(scene.name, getSceneChecks(scene));
}

const totalBytes = SCENES.flatMap((scene) =>
  MEDIA_EXTENSIONS.map((extension) => statSync(getMediaPath(scene, extension)).size),
).reduce((sum, size) => sum + size, 0);
reportChecks('all files', [['size (MB)', totalBytes / 1e6, 0, MAX_TOTAL_BYTES / 1e6]]);
