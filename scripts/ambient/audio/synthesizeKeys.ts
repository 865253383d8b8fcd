import { getSmoothStep, TAU } from '../math.ts';
import type { Random } from '../random.ts';
import { renderReverb } from './filters.ts';
import { BEATS_PER_BAR, SCORE } from './keysScore.ts';
import {
  addClip,
  createStereoSignal,
  getSampleCount,
  mapChannels,
  mixLayers,
  SAMPLE_RATE,
  type StereoSignal,
} from './signal.ts';

const PARTIAL_COUNT = 8;
const INHARMONICITY = 0.0003;
const STRING_DETUNE_RATIO = 1.0009;
const ATTACK_SECONDS = 0.008;
const RELEASE_SECONDS = 0.6;
/** Puts the seam in the decay before the first chord, where a player's gap is least audible. */
const LEAD_IN_SECONDS = 0.15;
const ARPEGGIO_BEATS = [
  [0, 0.5, 1, 2.5],
  [0, 1, 1.5, 2.5],
];

/** Models a felt piano note: two detuned strings whose upper partials decay first. */
function createNote(pitch: number, velocity: number, holdSeconds: number): Float32Array {
  const fundamentalHz = 440 * 2 ** ((pitch - 69) / 12);
  const partials = Array.from({ length: PARTIAL_COUNT }, (_, index) => {
    const harmonic = index + 1;
    const frequencyHz = fundamentalHz * harmonic * Math.sqrt(1 + INHARMONICITY * index ** 2);
    return {
      angularFrequency: TAU * frequencyHz,
      amplitude: Math.exp(-(frequencyHz - fundamentalHz) / (700 + 1100 * velocity)) / harmonic,
      decayRate: 0.25 + frequencyHz / 1500,
    };
  });
  return new Float32Array(getSampleCount(holdSeconds + RELEASE_SECONDS)).map((_, index) => {
    const time = index / SAMPLE_RATE;
    let sample = 0;
    for (const { angularFrequency, amplitude, decayRate } of partials) {
      const decay = Math.exp(-decayRate * time);
      const sustainedString = decay * Math.sin(angularFrequency * time);
      const promptString = decay ** 5 * Math.sin(angularFrequency * STRING_DETUNE_RATIO * time);
      sample += amplitude * (sustainedString + promptString);
    }
    const release = 1 - getSmoothStep(0, RELEASE_SECONDS, time - holdSeconds);
    return sample * getSmoothStep(0, ATTACK_SECONDS, time) * release;
  });
}

export function synthesizeKeys(sampleCount: number, random: Random): StereoSignal {
  const piano = createStereoSignal(() => new Float32Array(sampleCount));
  const beatSeconds = sampleCount / SAMPLE_RATE / (SCORE.length * BEATS_PER_BAR);

  SCORE.forEach(({ chord, melody }, barIndex) => {
    const arpeggioBeats = ARPEGGIO_BEATS[barIndex % ARPEGGIO_BEATS.length];
    const notes = [
      ...chord.map((pitch, index) => ({
        beat: arpeggioBeats?.[index] ?? 0,
        pitch,
        velocity: random(0.34, 0.42),
      })),
      ...melody.map(([beat, pitch]) => ({ beat, pitch, velocity: random(0.5, 0.6) })),
    ];
    for (const { beat, pitch, velocity } of notes) {
      // Notes are held to the bar line, as with a sustain pedal lifted at each chord change.
      const note = createNote(pitch, velocity, (BEATS_PER_BAR - beat) * beatSeconds);
      const startSeconds = LEAD_IN_SECONDS + (barIndex * BEATS_PER_BAR + beat) * beatSeconds;
      addClip(piano, note, {
        startIndex: getSampleCount(startSeconds + random(0, 0.035)),
        gain: velocity,
        pan: (pitch - 65) / 50,
      });
    }
  });

  const reverb = mapChannels(piano, (channel, index) => renderReverb(channel, 3.2, index));
  return mixLayers(sampleCount, [
    { signal: piano, levelDb: -24 },
    { signal: reverb, levelDb: -30 },
  ]);
}
