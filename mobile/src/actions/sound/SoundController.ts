import {
  getAudioFocus,
  type AmbientScene,
  type AudioFocus,
  type Narration,
  type SoundSettings,
} from '../../domain/sound';
import type { AudioService, Playback, PlaybackEvent } from '../../services/audio';
import { createObservable, type Unsubscribe } from '../../services/observable';
import type { ClipCache } from './clipCache';
import { Narrator, type VoiceFailure } from './Narrator';

const LOWERED_LOOP_VOLUME = 0.3;

export interface SoundState extends SoundSettings {
  /** True while the session is active and its screen has focus. */
  isActive: boolean;
  isForeground: boolean;
  isPro: boolean;
  /** Identifies the step or substep, since two of them can have the same text. */
  taskKey: string;
  narration: Narration;
}

interface Loop {
  scene: AmbientScene;
  focus: AudioFocus;
  playback: Playback;
}

/** Maps the state of a session to playback. */
export class SoundController {
  /** True from a pause by the system until the user asks for sound again. */
  readonly isInterrupted = createObservable(false);
  private readonly narrator: Narrator;
  private state: SoundState | null = null;
  private loop: Loop | null = null;
  private isSpeaking = false;
  private stopMonitor: Unsubscribe | null = null;
  private narratedTaskKey: string | null = null;
  private encouragedTaskKey: string | null = null;

  constructor(
    private readonly audio: AudioService,
    clips: ClipCache,
    onVoiceFailure: (failure: VoiceFailure) => void,
  ) {
    this.narrator = new Narrator(audio, clips, {
      onSpeakingChange: (isSpeaking) => this.handleSpeakingChange(isSpeaking),
      onInterruption: () => this.handleInterruption(),
      onFailure: onVoiceFailure,
    });
  }

  /** Null stops everything. */
  setState(state: SoundState | null): void {
    const previous = this.state;
    this.state = state;
    // The end of Pro also changes `mode`, and must not start sound during a call.
    const isUserChange =
      (state?.mode !== previous?.mode && state?.isPro === previous?.isPro) ||
      state?.scene !== previous?.scene ||
      state?.isActive !== previous?.isActive;
    if (isUserChange) this.clearInterruption();
    this.updatePlayback();
  }

  /** Reads the current task again, and restarts interrupted sound. */
  replay(): void {
    this.narratedTaskKey = null;
    this.clearInterruption();
    this.updatePlayback();
  }

  private updatePlayback(): void {
    const { state } = this;
    if (state === null || !isAudible(state)) {
      this.stopNarration();
      this.stopLoop();
    } else if (!this.isInterrupted.get()) {
      this.updateLoop(state);
      this.updateNarration(state);
    }
    this.updateMonitor();
  }

  private updateLoop(state: SoundState): void {
    const { scene } = state;
    const focus = getAudioFocus(state);
    if (this.loop?.scene === scene && this.loop.focus === focus) return;
    this.stopLoop();
    if (scene === 'none') return;
    const playback = this.audio.playLoop(scene, focus, (event) => this.handleLoopEvent(event));
    this.loop = { scene, focus, playback };
    this.updateLoopVolume();
  }

  private updateNarration(state: SoundState): void {
    const { mode, taskKey, narration } = state;
    if (mode !== 'voice') return this.stopNarration();
    if (taskKey === this.narratedTaskKey) return;
    const encouragement = taskKey === this.encouragedTaskKey ? null : narration.encouragement;
    this.narratedTaskKey = taskKey;
    this.encouragedTaskKey = taskKey;
    this.narrator.speak({ ...narration, encouragement }, getAudioFocus(state));
  }

  /** Without a loop, no player would notice headphones that disconnect between two clips. */
  private updateMonitor(): void {
    const isSilent = this.narratedTaskKey !== null && this.loop === null && !this.isSpeaking;
    if (isSilent) {
      this.stopMonitor ??= this.audio.monitorInterruptions(() => this.handleInterruption());
    } else {
      this.stopMonitor?.();
      this.stopMonitor = null;
    }
  }

  private handleSpeakingChange(isSpeaking: boolean): void {
    this.isSpeaking = isSpeaking;
    this.updateLoopVolume();
    this.updateMonitor();
  }

  private handleLoopEvent(event: PlaybackEvent): void {
    if (event !== 'resumed') return this.handleInterruption();
    this.isInterrupted.set(false);
    this.updatePlayback();
  }

  private handleInterruption(): void {
    this.isInterrupted.set(true);
    this.stopNarration();
    // An exclusive loop stays loaded, so that its lock-screen Play control works.
    if (this.loop?.focus !== 'exclusive') this.stopLoop();
  }

  private clearInterruption(): void {
    if (this.isInterrupted.get()) this.stopLoop();
    this.isInterrupted.set(false);
  }

  private updateLoopVolume(): void {
    this.loop?.playback.setVolume(this.isSpeaking ? LOWERED_LOOP_VOLUME : 1);
  }

  private stopNarration(): void {
    this.narratedTaskKey = null;
    this.narrator.stop();
  }

  private stopLoop(): void {
    this.loop?.playback.stop();
    this.loop = null;
  }
}

function isAudible(state: SoundState): boolean {
  const canPlay = state.isForeground || getAudioFocus(state) === 'exclusive';
  return state.isActive && state.mode !== 'off' && canPlay;
}
