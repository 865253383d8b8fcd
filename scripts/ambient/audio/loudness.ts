import { runFfmpeg } from '../ffmpeg.ts';
import { SAMPLE_RATE } from './signal.ts';

export const TARGET_LUFS = -22;
export const PCM_OPTIONS = `-f f32le -ar ${String(SAMPLE_RATE)} -ac 2`;

interface Loudness {
  integratedLufs: number;
  loudnessRangeLu: number;
  truePeakDbtp: number;
}

/** Measures interleaved stereo PCM according to EBU R 128. */
export function measureLoudness(pcm: Uint8Array): Loudness {
  const { log } = runFfmpeg({
    input: pcm,
    inputOptions: [PCM_OPTIONS],
    outputOptions: ['-af ebur128=peak=true:framelog=verbose -f null'],
  });
  const summary = log.slice(log.lastIndexOf('Summary:'));
  const parseValue = (label: string): number => {
    const value = new RegExp(`${label}:\\s+(-?[\\d.]+)`).exec(summary)?.[1];
    if (value === undefined) {
      throw new Error(`ebur128 summary has no numeric ${label} value: ${summary}`);
    }
    return Number(value);
  };
  return {
    integratedLufs: parseValue('I'),
    loudnessRangeLu: parseValue('LRA'),
    truePeakDbtp: parseValue('Peak'),
  };
}
