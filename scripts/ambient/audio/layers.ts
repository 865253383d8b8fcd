import { TAU } from '../math.ts';
import type { Random } from '../random.ts';
import { applyBandPass } from './filters.ts';
import {
  addClip,
  createNoise,
  createStereoSignal,
  getSampleCount,
  modulateGain,
  SAMPLE_RATE,
  type StereoSignal,
} from './signal.ts';

interface NoiseLayerOptions {
  lowHz: number;
  highHz: number;
  modulation: { rateHz: number; depth: number };
}

interface ImpactLayerOptions {
  clustersPerSecond: number;
  maxClusterSize: number;
  frequencyHz: [minimum: number, maximum: number];
  decayMs: [minimum: number, maximum: number];
  /** 0 gives a damped sine, 1 a burst of noise around the same frequency. */
  noiseFraction: number;
  /** Higher values make loud impacts rarer. */
  gainExponent: number;
}

const IMPACT_ATTACK_SECONDS = 0.0004;
const CLUSTER_SECONDS = 0.22;

export function createNoiseLayer(
  sampleCount: number,
  random: Random,
  { lowHz, highHz, modulation }: NoiseLayerOptions,
): StereoSignal {
  return createStereoSignal(() => {
    const noise = applyBandPass(createNoise(sampleCount, random), lowHz, highHz);
    return modulateGain(noise, modulation, random);
  });
}

function createImpact(random: Random, options: ImpactLayerOptions): Float32Array {
  const frequencyHz = random(...options.frequencyHz);
  const decaySeconds = random(...options.decayMs) / 1000;
  const noise = createNoise(getSampleCount(7 * decaySeconds), random);
  return applyBandPass(noise, frequencyHz / 2, frequencyHz).map((noiseSample, index) => {
    const time = index / SAMPLE_RATE;
    const envelope = Math.min(1, time / IMPACT_ATTACK_SECONDS) * Math.exp(-time / decaySeconds);
    const tone = 0.2 * Math.sin(TAU * frequencyHz * time);
    return envelope * (options.noiseFraction * noiseSample + (1 - options.noiseFraction) * tone);
  });
}

/** Distributes clusters of short impacts (raindrops, crackles) at random over the loop. */
export function createImpactLayer(
  sampleCount: number,
  random: Random,
  options: ImpactLayerOptions,
): StereoSignal {
  const signal = createStereoSignal(() => new Float32Array(sampleCount));
  const clusterCount = Math.round((options.clustersPerSecond * sampleCount) / SAMPLE_RATE);
  for (let clusterIndex = 0; clusterIndex < clusterCount; clusterIndex++) {
    // Stratified start times leave no long gap or burst by which to recognize the loop.
    const clusterStart = ((clusterIndex + random(0, 2)) * sampleCount) / clusterCount;
    const impactCount = Math.ceil(random(0, options.maxClusterSize));
    const pan = random(-0.75, 0.75);
    for (let impactIndex = 0; impactIndex < impactCount; impactIndex++) {
      addClip(signal, createImpact(random, options), {
        startIndex: clusterStart + getSampleCount(random(0, CLUSTER_SECONDS)),
        gain: random(0.3, 1) ** options.gainExponent,
        pan,
      });
    }
  }
  return signal;
}
