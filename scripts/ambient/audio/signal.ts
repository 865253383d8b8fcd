import { getSmoothStep, interpolateLinear, TAU } from '../math.ts';
import type { Random } from '../random.ts';

export const SAMPLE_RATE = 48_000;

/** One period of a periodic signal: every operation wraps from the last sample to the first. */
export type StereoSignal = [left: Float32Array, right: Float32Array];

export function createStereoSignal(createChannel: () => Float32Array): StereoSignal {
  return [createChannel(), createChannel()];
}

export function mapChannels(
  signal: StereoSignal,
  transform: (channel: Float32Array, channelIndex: number) => Float32Array,
): StereoSignal {
  return [transform(signal[0], 0), transform(signal[1], 1)];
}

export function getSample(samples: Float32Array, index: number): number {
  return samples[index % samples.length] ?? 0;
}

export function getSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function getLinearGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function createNoise(sampleCount: number, random: Random): Float32Array {
  return new Float32Array(sampleCount).map(() => random(-1, 1));
}

/** Varies the gain between 1 - depth and 1 + depth, through rateHz random values a second. */
export function modulateGain(
  samples: Float32Array,
  { rateHz, depth }: { rateHz: number; depth: number },
  random: Random,
): Float32Array {
  const values = createNoise(Math.round((rateHz * samples.length) / SAMPLE_RATE), random);
  return samples.map((sample, index) => {
    const position = (index / samples.length) * values.length;
    const valueIndex = Math.floor(position);
    const value = interpolateLinear(
      getSample(values, valueIndex),
      getSample(values, valueIndex + 1),
      getSmoothStep(0, 1, position - valueIndex),
    );
    return sample * (1 + depth * value);
  });
}

/** Adds a mono clip with constant-power panning; pan runs from -1 (left) to 1 (right). */
export function addClip(
  signal: StereoSignal,
  clip: Float32Array,
  { startIndex, gain, pan }: { startIndex: number; gain: number; pan: number },
): void {
  const angle = ((pan + 1) * TAU) / 8;
  signal.forEach((channel, channelIndex) => {
    const channelGain = gain * (channelIndex === 0 ? Math.cos(angle) : Math.sin(angle));
    clip.forEach((sample, offset) => {
      const index = (Math.round(startIndex) + offset) % channel.length;
      channel[index] = getSample(channel, index) + sample * channelGain;
    });
  });
}

/** Sums layers of equal length, each scaled to its RMS level in dBFS. */
export function mixLayers(
  sampleCount: number,
  layers: { signal: StereoSignal; levelDb: number }[],
): StereoSignal {
  const mix = createStereoSignal(() => new Float32Array(sampleCount));
  for (const { signal, levelDb } of layers) {
    signal.forEach((channel, channelIndex) => {
      const energy = channel.reduce((sum, sample) => sum + sample * sample, 0);
      const gain = getLinearGain(levelDb) / Math.sqrt(energy / sampleCount);
      addClip(mix, channel, { startIndex: 0, gain, pan: channelIndex === 0 ? -1 : 1 });
    });
  }
  return mix;
}
