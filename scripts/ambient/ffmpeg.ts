import { spawnSync } from 'node:child_process';

/** Omits version strings from the output, so identical input gives identical files. */
export const BITEXACT_OPTIONS = '-fflags +bitexact -flags +bitexact';

interface FfmpegJob {
  /** A file path, or the bytes to write to stdin. */
  input: string | Uint8Array;
  /** Options are split on spaces, so no option value may contain one. */
  inputOptions?: string[];
  outputOptions: string[];
  /** Defaults to stdout. */
  outputPath?: string;
}

export function runFfmpeg(job: FfmpegJob): { stdout: Buffer; log: string } {
  const { input, inputOptions = [], outputOptions, outputPath = 'pipe:1' } = job;
  const args = [
    ...['-hide_banner', '-nostats', '-y'],
    ...inputOptions.flatMap((options) => options.split(' ')),
    ...['-i', typeof input === 'string' ? input : 'pipe:0'],
    ...outputOptions.flatMap((options) => options.split(' ')),
    outputPath,
  ];
  const result = spawnSync('ffmpeg', args, {
    input: typeof input === 'string' ? undefined : input,
    maxBuffer: Infinity,
  });
  if (result.status !== 0) {
    const reason = result.status === null ? result.error?.message : result.stderr.toString();
    throw new Error(`ffmpeg ${args.join(' ')} failed: ${reason ?? String(result.signal)}`);
  }
  return { stdout: result.stdout, log: result.stderr.toString() };
}
