import { TAU } from '../math.ts';
import { getSample, getSampleCount, SAMPLE_RATE } from './signal.ts';

type Processor = (sample: number) => number;

const FILTER_SETTLING_SECONDS = 0.5;
const DIFFUSER_DELAYS = [229, 373, 607, 911];
const DIFFUSER_GAIN = 0.6;
const REVERB_DELAYS = [1433, 1777, 2099, 2543, 2957, 3391, 3847, 4409];
const REVERB_DAMPING_HZ = 3200;

/** Feeds the end of the loop first, so that the processor's state is continuous at the seam. */
function processLoop(
  samples: Float32Array,
  processSample: Processor,
  settlingSeconds: number,
): Float32Array {
  samples.subarray(-getSampleCount(settlingSeconds)).forEach(processSample);
  return samples.map(processSample);
}

/** First order: 6 dB per octave. */
function createLowPass(cutoffHz: number): Processor {
  const coefficient = 1 - Math.exp((-TAU * cutoffHz) / SAMPLE_RATE);
  let output = 0;
  return (sample) => (output += coefficient * (sample - output));
}

/** Second-order high-pass at lowHz and low-pass at highHz. */
export function applyBandPass(samples: Float32Array, lowHz: number, highHz: number): Float32Array {
  const highPassStages = [createLowPass(lowHz), createLowPass(lowHz)];
  const lowPassStages = [createLowPass(highHz), createLowPass(highHz)];
  const processSample: Processor = (sample) => {
    const highPassed = highPassStages.reduce((value, stage) => value - stage(value), sample);
    return lowPassStages.reduce((value, stage) => stage(value), highPassed);
  };
  return processLoop(samples, processSample, FILTER_SETTLING_SECONDS);
}

function createDelayLine(length: number): { read: () => number; write: (value: number) => void } {
  const buffer = new Float32Array(length);
  let index = 0;
  return {
    read: () => getSample(buffer, index),
    write: (value) => {
      buffer[index] = value;
      index = (index + 1) % length;
    },
  };
}

function createAllPass(length: number): Processor {
  const delayLine = createDelayLine(length);
  return (sample) => {
    const delayed = delayLine.read();
    const value = sample + DIFFUSER_GAIN * delayed;
    delayLine.write(value);
    return delayed - DIFFUSER_GAIN * value;
  };
}

/**
 * Returns the wet output of a Householder feedback delay network that falls by 60 dB in
 * decaySeconds. channelIndex offsets the delays, which decorrelates left from right.
 */
export function renderReverb(
  samples: Float32Array,
  decaySeconds: number,
  channelIndex: number,
): Float32Array {
  const diffusers = DIFFUSER_DELAYS.map((length) => createAllPass(length + 14 * channelIndex));
  const branches = REVERB_DELAYS.map((length) => ({
    delayLine: createDelayLine(length + 46 * channelIndex),
    applyDamping: createLowPass(REVERB_DAMPING_HZ),
    gain: 0.001 ** (length / getSampleCount(decaySeconds)),
  }));
  const processSample: Processor = (sample) => {
    const input = diffusers.reduce((value, diffuse) => diffuse(value), sample);
    const sum = branches.reduce((total, { delayLine }) => total + delayLine.read(), 0);
    for (const { delayLine, applyDamping, gain } of branches) {
      const feedback = delayLine.read() - (2 * sum) / branches.length;
      delayLine.write(input + gain * applyDamping(feedback));
    }
    return sum;
  };
  return processLoop(samples, processSample, 2 * decaySeconds);
}
