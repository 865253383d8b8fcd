import type { AudioMode } from './account';

/** `none` plays no ambient sound, and leaves the phone's audio to other apps. */
export const SCENE_CHOICES = ['rain', 'fireplace', 'keys', 'none'] as const;

export type SceneChoice = (typeof SCENE_CHOICES)[number];
export type AmbientScene = Exclude<SceneChoice, 'none'>;

/** How playback treats the audio of other apps. `exclusive` also shows lock-screen controls. */
export type AudioFocus = 'mix' | 'duck' | 'exclusive';

export interface SoundSettings {
  mode: AudioMode;
  scene: SceneChoice;
  shouldPlayWhenLocked: boolean;
}

export interface Narration {
  text: string;
  /** Spoken before `text`, but only if cached, so that it never delays the step. */
  encouragement: string | null;
  /** Downloaded in this order after `text`. */
  prefetchTexts: string[];
}

export function getAllowedAudioMode(mode: AudioMode, isPro: boolean): AudioMode {
  return mode === 'voice' && !isPro ? 'ambient' : mode;
}

export function getAudioFocus({ mode, scene, shouldPlayWhenLocked }: SoundSettings): AudioFocus {
  if (shouldPlayWhenLocked && scene !== 'none') return 'exclusive';
  return mode === 'voice' ? 'duck' : 'mix';
}
