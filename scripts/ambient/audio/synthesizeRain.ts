import type { Random } from '../random.ts';
import { renderReverb } from './filters.ts';
import { createImpactLayer, createNoiseLayer } from './layers.ts';
import { mapChannels, mixLayers, type StereoSignal } from './signal.ts';

export function synthesizeRain(sampleCount: number, random: Random): StereoSignal {
  const lowNoise = createNoiseLayer(sampleCount, random, {
    lowHz: 70,
    highHz: 380,
    modulation: { rateHz: 0.15, depth: 0.2 },
  });
  const distantRain = createNoiseLayer(sampleCount, random, {
    lowHz: 350,
    highHz: 1700,
    modulation: { rateHz: 0.25, depth: 0.22 },
  });
  const smallDrops = createImpactLayer(sampleCount, random, {
    clustersPerSecond: 260,
    maxClusterSize: 1,
    frequencyHz: [1400, 4800],
    decayMs: [0.6, 2.5],
    noiseFraction: 0.7,
    gainExponent: 3,
  });
  const roofDrops = createImpactLayer(sampleCount, random, {
    clustersPerSecond: 22,
    maxClusterSize: 2,
    frequencyHz: [320, 1300],
    decayMs: [2, 6],
    noiseFraction: 0.75,
    gainExponent: 2,
  });
  const gutterDrops = createImpactLayer(sampleCount, random, {
    clustersPerSecond: 1.2,
    maxClusterSize: 2,
    frequencyHz: [650, 1500],
    decayMs: [6, 13],
    noiseFraction: 0.35,
    gainExponent: 1,
  });
  const drops = mixLayers(sampleCount, [
    { signal: smallDrops, levelDb: -29 },
    { signal: roofDrops, levelDb: -31 },
    { signal: gutterDrops, levelDb: -42 },
  ]);
  const reverb = mapChannels(drops, (channel, index) => renderReverb(channel, 0.9, index));
  return mixLayers(sampleCount, [
    { signal: lowNoise, levelDb: -30 },
    { signal: distantRain, levelDb: -29 },
    { signal: drops, levelDb: -28 },
    { signal: reverb, levelDb: -33 },
  ]);
}
