import { BITEXACT_OPTIONS, runFfmpeg } from '../ffmpeg.ts';
import { measureLoudness, PCM_OPTIONS, TARGET_LUFS } from './loudness.ts';
import { getLinearGain, getSample, mapChannels, type StereoSignal } from './signal.ts';

const AAC_FRAME_SAMPLES = 1024;
/** Long enough for the encoder's rate control to settle before the first kept packet. */
const CONTEXT_FRAME_COUNT = 96;

/** Interleaves the channels, with contextSampleCount samples of the loop repeated at each end. */
function interleaveChannels(signal: StereoSignal, contextSampleCount: number): Uint8Array {
  const [left, right] = signal;
  const pcm = new Float32Array(2 * (left.length + 2 * contextSampleCount)).map((_, index) =>
    getSample(index % 2 === 0 ? left : right, (index >> 1) + left.length - contextSampleCount),
  );
  return new Uint8Array(pcm.buffer);
}

function normalizeLoudness(signal: StereoSignal): StereoSignal {
  const { integratedLufs } = measureLoudness(interleaveChannels(signal, 0));
  const gain = getLinearGain(TARGET_LUFS - integratedLufs);
  return mapChannels(signal, (channel) => channel.map((sample) => sample * gain));
}

/**
 * AAC frames overlap, so encoding the loop alone would blend silence into both ends. This encodes
 * it between copies of its own ends, then keeps its packets and one priming packet. The priming
 * packet gets a negative timestamp, which the muxer writes as an edit list that players skip.
 */
export function encodeAudio(signal: StereoSignal, bitrateKbps: number, outputPath: string): void {
  const frameCount = signal[0].length / AAC_FRAME_SAMPLES;
  if (!Number.isInteger(frameCount)) {
    throw new Error(`frameCount must be an integer for ${outputPath}, got ${String(frameCount)}`);
  }
  const packetRange = [CONTEXT_FRAME_COUNT, CONTEXT_FRAME_COUNT + frameCount].join('\\,');
  const dropPackets = `noise=amount=0:drop=not(between(n\\,${packetRange}))`;
  const shiftTimestamps = `setts=ts=(N-1)*${String(AAC_FRAME_SAMPLES)}`;
  runFfmpeg({
    input: interleaveChannels(normalizeLoudness(signal), CONTEXT_FRAME_COUNT * AAC_FRAME_SAMPLES),
    inputOptions: [PCM_OPTIONS],
    outputOptions: [
      // The default twoloop coder adds bursts of noise to sustained piano notes.
      `-c:a aac -aac_coder fast -b:a ${String(bitrateKbps)}k -cutoff 12000`,
      `-bsf:a ${dropPackets},${shiftTimestamps}`,
      '-movflags +faststart',
      BITEXACT_OPTIONS,
    ],
    outputPath,
  });
}
