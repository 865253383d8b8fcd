import { BITEXACT_OPTIONS, runFfmpeg } from '../ffmpeg.ts';
import { type Animation, HEIGHT, WIDTH } from './canvas.ts';

export const FRAME_RATE = 24;
export const VIDEO_SECONDS = 10;

const RAW_VIDEO_OPTIONS = [
  '-f rawvideo -pixel_format rgb24',
  `-video_size ${String(WIDTH)}x${String(HEIGHT)} -framerate ${String(FRAME_RATE)}`,
];

function renderFrame(drawFrame: Animation, phase: number): Uint8Array {
  const canvas = new Float32Array(3 * WIDTH * HEIGHT);
  drawFrame(canvas, phase);
  return new Uint8Array(new Uint8ClampedArray(canvas).buffer);
}

export function encodeVideo(animation: Animation, quantizer: number, outputPath: string): void {
  const frameCount = VIDEO_SECONDS * FRAME_RATE;
  const frames = Array.from({ length: frameCount }, (_, index) =>
    renderFrame(animation, index / frameCount),
  );
  runFfmpeg({
    input: Buffer.concat(frames),
    inputOptions: RAW_VIDEO_OPTIONS,
    outputOptions: [
      '-vf scale=out_color_matrix=bt709:flags=accurate_rnd+bitexact,format=yuv420p',
      '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv',
      // The output of x264 depends on its thread count.
      '-c:v libx264 -preset veryslow -profile:v high -level 3.0 -threads 1',
      // A constant quantizer keeps the last frame as sharp as the keyframe that follows it.
      `-qp ${String(quantizer)} -i_qfactor 1 -g ${String(frameCount)} -movflags +faststart`,
      BITEXACT_OPTIONS,
    ],
    outputPath,
  });
}

/** The still is the video's first frame, so that playback starts without a jump. */
export function encodeStill(animation: Animation, outputPath: string): void {
  runFfmpeg({
    input: renderFrame(animation, 0),
    inputOptions: RAW_VIDEO_OPTIONS,
    outputOptions: ['-c:v libwebp -quality 92', BITEXACT_OPTIONS],
    outputPath,
  });
}
