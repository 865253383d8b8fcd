import type { ViewStyle } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

import type { POSE_LAYERS } from './generated/art';

export type CompanionPose = keyof typeof POSE_LAYERS;

type PoseSection = 'background' | 'figure' | 'foreground';
export type CompanionLayer = (typeof POSE_LAYERS)[CompanionPose][PoseSection][number];

/** `figure` moves all body parts together; a layer's own animation is applied on top. */
export type PoseAnimations = Partial<
  Record<CompanionLayer['id'] | 'figure', CSSAnimationProperties>
>;

type Keyframe = Pick<ViewStyle, 'opacity' | 'transform'>;

/** Spaces `keyframes` evenly over `durationMs`, then returns to the first one. */
function createLoop(durationMs: number, keyframes: Keyframe[]): CSSAnimationProperties {
  const closedKeyframes = [...keyframes, ...keyframes.slice(0, 1)];
  return {
    animationName: Object.fromEntries(
      closedKeyframes.map((keyframe, index) => [`${(100 * index) / keyframes.length}%`, keyframe]),
    ),
    animationDuration: durationMs,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };
}

/** Angles beyond about 10 degrees expose the joints of the art. */
function createRotation(durationMs: number, angles: number[]): CSSAnimationProperties {
  return createLoop(
    durationMs,
    angles.map((angle) => ({ transform: [{ rotate: `${angle}deg` }] })),
  );
}

function createBreathing(durationMs: number, amplitude: number): CSSAnimationProperties {
  return createLoop(durationMs, [
    { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
    { transform: [{ scaleX: 1 - amplitude / 3 }, { scaleY: 1 + amplitude }] },
  ]);
}

function createFloat(durationMs: number, minOpacity: number): CSSAnimationProperties {
  return createLoop(durationMs, [
    { opacity: minOpacity, transform: [{ translateY: '1%' }, { scale: 0.96 }] },
    { opacity: 1, transform: [{ translateY: '-1.5%' }, { scale: 1.03 }] },
  ]);
}

/** The broom shares the pivot of the left arm, so the same rotation keeps it in the paw. */
function createBroomRotation(durationMs: number, angles: number[]): PoseAnimations {
  const rotation = createRotation(durationMs, angles);
  return { 'arm-left': rotation, prop: rotation };
}

const BREATHING_MS = 3400;
const SWEEP_MS = 1100;
const JUMP_MS = 1000;

const IDLE: PoseAnimations = {
  figure: createBreathing(BREATHING_MS, 0.025),
  'ear-left': createRotation(BREATHING_MS, [0, -3]),
  'ear-right': createRotation(5200, [0, 1, 2, 2, 1, 0, 0, 0, 0, 0, 0, 0, 8, -2, 6, 0]),
};

export const POSE_ANIMATIONS: Record<CompanionPose, PoseAnimations> = {
  idle: {
    ...IDLE,
    ...createBroomRotation(BREATHING_MS, [0, -2.5]),
    'arm-right': createRotation(BREATHING_MS, [0, 4]),
  },
  wave: {
    ...IDLE,
    figure: createRotation(2800, [0, -2.5]),
    'arm-right': createRotation(2800, [0, -11, 10, -11, 10, -11, 6, 0, 0, 0]),
    effects: createLoop(
      2800,
      [0, 1, 1, 1, 0].map((opacity) => ({ opacity })),
    ),
  },
  thinking: {
    figure: createRotation(3600, [-2.5, 2]),
    'ear-left': createRotation(3600, [3, -6]),
    'ear-right': createRotation(3600, [-4, 4]),
    'arm-left': createRotation(1800, [0, 7, 0, 7, 0, 0]),
    prop: createFloat(1800, 0.8),
  },
  sweeping: {
    ...createBroomRotation(SWEEP_MS, [-8, 10]),
    figure: createRotation(SWEEP_MS, [1.5, -2]),
    'ear-left': createRotation(SWEEP_MS, [-4, 4]),
    'ear-right': createRotation(SWEEP_MS, [-3, 6]),
    effects: createFloat(SWEEP_MS, 0.25),
  },
  celebrating: {
    ...createBroomRotation(JUMP_MS, [-6, 7]),
    figure: createLoop(JUMP_MS, [
      { transform: [{ translateY: '4%' }, { scaleX: 1.04 }, { scaleY: 0.95 }] },
      { transform: [{ translateY: '-1.5%' }, { scaleX: 0.99 }, { scaleY: 1.01 }] },
    ]),
    shadow: createLoop(JUMP_MS, [
      { opacity: 1, transform: [{ scale: 1.15 }] },
      { opacity: 0.6, transform: [{ scale: 0.85 }] },
    ]),
    'ear-left': createRotation(JUMP_MS, [-7, 4]),
    'ear-right': createRotation(JUMP_MS, [7, -4]),
    'arm-right': createRotation(JUMP_MS, [9, -9]),
    effects: createFloat(JUMP_MS, 0.6),
  },
  resting: {
    figure: createBreathing(4800, 0.035),
    'ear-left': createRotation(4800, [0, 3]),
    'ear-right': createRotation(4800, [0, -3]),
    effects: createFloat(4800, 0.3),
  },
  letter: { ...IDLE, effects: createFloat(2200, 0.6) },
};
