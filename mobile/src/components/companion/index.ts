export { Companion } from './Companion';
export { MoodFace } from './MoodFace';
export type { CompanionPose } from './poseAnimations';
