import { mean, quantile } from 'simple-statistics';

import { runFfmpeg } from '../ffmpeg.ts';
import { measureLoudness, PCM_OPTIONS } from './loudness.ts';
import { getSample, getSampleCount } from './signal.ts';

const CHANNEL_COUNT = 2;
const BLOCK_LENGTH = CHANNEL_COUNT * getSampleCount(0.01);
const NEIGHBOR_BLOCK_COUNT = 100;

interface AudioMeasurement extends ReturnType<typeof measureLoudness> {
  sampleCount: number;
  seamStepRatio: number;
  seamLevelRatio: number;
}

/** Divides the value at the seam (offset 0) by the 99th percentile of the values around it. */
function getSeamRatio(getValue: (offset: number) => number, neighborCount: number): number {
  const neighbors = Array.from({ length: neighborCount }, (_, index) => [
    getValue(-index - 1),
    getValue(index + 1),
  ]);
  return getValue(0) / quantile(neighbors.flat(), 0.99);
}

export function measureAudio(filePath: string): AudioMeasurement {
  const { stdout } = runFfmpeg({ input: filePath, outputOptions: [PCM_OPTIONS] });
  const pcm = new Float32Array(new Uint8Array(stdout).buffer);
  const getValueFromSeam = (offset: number): number => getSample(pcm, pcm.length + offset);

  const getSampleStep = (sampleOffset: number): number => {
    const steps = [0, 1].map((channelIndex) => {
      const offset = CHANNEL_COUNT * sampleOffset + channelIndex;
      return Math.abs(getValueFromSeam(offset) - getValueFromSeam(offset - CHANNEL_COUNT));
    });
    return Math.max(...steps);
  };
  const getBlockLevelDb = (blockOffset: number): number => {
    const squares = Array.from(
      { length: BLOCK_LENGTH },
      (_, index) => getValueFromSeam(blockOffset * BLOCK_LENGTH + index) ** 2,
    );
    return 10 * Math.log10(mean(squares) + Number.EPSILON);
  };
  const getLevelStep = (blockOffset: number): number =>
    Math.abs(getBlockLevelDb(blockOffset) - getBlockLevelDb(blockOffset - 1));

  return {
    ...measureLoudness(stdout),
    sampleCount: pcm.length / CHANNEL_COUNT,
    seamStepRatio: getSeamRatio(getSampleStep, getSampleCount(0.05)),
    seamLevelRatio: getSeamRatio(getLevelStep, NEIGHBOR_BLOCK_COUNT),
  };
}
