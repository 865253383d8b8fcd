export { Companion } from './Companion';
export { CompanionMessage } from './CompanionMessage';
export { MoodFace } from './MoodFace';
export type { CompanionPose } from './poseAnimations';
