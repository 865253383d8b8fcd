import type { Random } from '../random.ts';
import { renderReverb } from './filters.ts';
import { createImpactLayer, createNoiseLayer } from './layers.ts';
import { mapChannels, mixLayers, type StereoSignal } from './signal.ts';

const CRACKLE_PEAK_LIMIT = 0.3;

/** Soft-clips the loudest crackles, which would startle a listener on headphones. */
function limitPeaks(samples: Float32Array): Float32Array {
  return samples.map((sample) => CRACKLE_PEAK_LIMIT * Math.tanh(sample / CRACKLE_PEAK_LIMIT));
}

export function synthesizeFireplace(sampleCount: number, random: Random): StereoSignal {
  const rumble = createNoiseLayer(sampleCount, random, {
    lowHz: 55,
    highHz: 150,
    modulation: { rateHz: 1.2, depth: 0.3 },
  });
  // Phone speakers reproduce little below 300 Hz, so this layer carries the fire on them.
  const flames = createNoiseLayer(sampleCount, random, {
    lowHz: 200,
    highHz: 520,
    modulation: { rateHz: 7, depth: 0.45 },
  });
  const hiss = createNoiseLayer(sampleCount, random, {
    lowHz: 2200,
    highHz: 4200,
    modulation: { rateHz: 0.6, depth: 0.7 },
  });
  const smallCrackles = createImpactLayer(sampleCount, random, {
    clustersPerSecond: 7,
    maxClusterSize: 9,
    frequencyHz: [1800, 5200],
    decayMs: [0.3, 1.4],
    noiseFraction: 0.9,
    gainExponent: 2,
  });
  const largeCrackles = createImpactLayer(sampleCount, random, {
    clustersPerSecond: 1.4,
    maxClusterSize: 4,
    frequencyHz: [600, 2000],
    decayMs: [2, 7],
    noiseFraction: 0.85,
    gainExponent: 1.3,
  });
  const crackles = mixLayers(sampleCount, [
    { signal: smallCrackles, levelDb: -35 },
    { signal: largeCrackles, levelDb: -36 },
  ]);
  const reverb = mapChannels(crackles, (channel, index) => renderReverb(channel, 0.45, index));
  return mixLayers(sampleCount, [
    { signal: rumble, levelDb: -27 },
    { signal: flames, levelDb: -29 },
    { signal: hiss, levelDb: -47 },
    { signal: mapChannels(crackles, limitPeaks), levelDb: -34 },
    { signal: reverb, levelDb: -40 },
  ]);
}
