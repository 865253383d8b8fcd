import { median } from 'simple-statistics';

import { runFfmpeg } from '../ffmpeg.ts';
import { HEIGHT, WIDTH } from './canvas.ts';

const PIXEL_COUNT = WIDTH * HEIGHT;

interface VideoMeasurement {
  frameCount: number;
  /** RMS luma difference from the last frame to the first, on a scale of 0 to 255. */
  seamDifference: number;
  /** seamDifference divided by the median difference between consecutive frames. */
  seamRatio: number;
}

function getFrameDifference(first: Uint8Array, second: Uint8Array): number {
  const energy = first.reduce((sum, luma, index) => sum + (luma - (second[index] ?? 0)) ** 2, 0);
  return Math.sqrt(energy / PIXEL_COUNT);
}

export function measureVideo(filePath: string): VideoMeasurement {
  const { stdout } = runFfmpeg({ input: filePath, outputOptions: ['-f rawvideo -pix_fmt gray'] });
  const frameCount = stdout.length / PIXEL_COUNT;
  const getFrame = (index: number): Uint8Array =>
    stdout.subarray(index * PIXEL_COUNT, (index + 1) * PIXEL_COUNT);

  const differences = Array.from({ length: frameCount - 1 }, (_, index) =>
    getFrameDifference(getFrame(index), getFrame(index + 1)),
  );
  const seamDifference = getFrameDifference(getFrame(frameCount - 1), getFrame(0));
  return { frameCount, seamDifference, seamRatio: seamDifference / median(differences) };
}
