import type { AmbientScene, AudioFocus } from '../domain/sound';
import type { Unsubscribe } from './observable';

/**
 * `interrupted` is a pause by the system: a call, a disconnected output or a lock-screen control.
 * It is also a refusal to start. `resumed` can follow it. `failed` is an unplayable source.
 */
export type PlaybackEvent = 'finished' | 'failed' | 'interrupted' | 'resumed';

export type PlaybackListener = (event: PlaybackEvent) => void;

export interface Playback {
  /** `volume` is 0 to 1. */
  setVolume: (volume: number) => void;
  /** Releases the player. No event follows. */
  stop: () => void;
}

export interface AudioService {
  playLoop: (scene: AmbientScene, focus: AudioFocus, listener: PlaybackListener) => Playback;
  playClip: (uri: string, focus: AudioFocus, listener: PlaybackListener) => Playback;
  /** Reports interruptions while nothing plays. Leaves the audio of other apps unchanged. */
  monitorInterruptions: (onInterruption: () => void) => Unsubscribe;
}
