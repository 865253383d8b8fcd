import { isProRequiredError } from '../../api/voice';
import type { AudioFocus, Narration } from '../../domain/sound';
import type { AudioService, Playback, PlaybackEvent } from '../../services/audio';
import type { ClipCache } from './clipCache';

export type VoiceFailure = 'proRequired' | 'clipUnavailable';

interface NarratorListener {
  onSpeakingChange: (isSpeaking: boolean) => void;
  onInterruption: () => void;
  onFailure: (failure: VoiceFailure) => void;
}

/** Speaks one narration at a time. */
export class Narrator {
  private abortController = new AbortController();
  private playback: Playback | null = null;

  constructor(
    private readonly audio: AudioService,
    private readonly clips: ClipCache,
    private readonly listener: NarratorListener,
  ) {}

  /** Replaces the current narration, including one that still waits for its download. */
  speak(narration: Narration, focus: AudioFocus): void {
    this.stop();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const reportFailure = (error: unknown): void => {
      if (signal.aborted) return;
      this.stop();
      this.listener.onFailure(isProRequiredError(error) ? 'proRequired' : 'clipUnavailable');
    };

    this.playNarration(narration, focus, signal).catch(reportFailure);
    // Another prefetch error matters only if that clip is still missing at its step.
    this.prefetchClips([narration.text, ...narration.prefetchTexts], signal).catch(
      (error: unknown) => isProRequiredError(error) && reportFailure(error),
    );
  }

  stop(): void {
    this.abortController.abort();
    this.releasePlayback();
    this.listener.onSpeakingChange(false);
  }

  private async playNarration(
    { text, encouragement }: Narration,
    focus: AudioFocus,
    signal: AbortSignal,
  ): Promise<void> {
    if (encouragement !== null) {
      const uri = await this.clips.findUri(encouragement);
      if (uri !== null && !signal.aborted && (await this.playClip(uri, focus)) === 'failed') {
        await this.clips.deleteClip(encouragement);
      }
    }
    if (signal.aborted) return;

    const cachedUri = await this.clips.findUri(text);
    // A download can take half a minute, during which the loop must not stay lowered.
    if (cachedUri === null && !signal.aborted) this.listener.onSpeakingChange(false);
    const uri = cachedUri ?? (await this.clips.loadUri(text));
    if (signal.aborted) return;
    if ((await this.playClip(uri, focus)) === 'failed') {
      await this.clips.deleteClip(text);
      throw new Error(`The player could not play ${uri}`);
    }
    if (!signal.aborted) this.listener.onSpeakingChange(false);
  }

  /** Stays pending if `stop` interrupts the clip, which ends the narration there. */
  private playClip(uri: string, focus: AudioFocus): Promise<PlaybackEvent> {
    this.listener.onSpeakingChange(true);
    return new Promise((resolve) => {
      this.playback = this.audio.playClip(uri, focus, (event) => {
        this.releasePlayback();
        if (event === 'interrupted') this.listener.onInterruption();
        resolve(event);
      });
    });
  }

  /** Sequential, because a speech server may synthesize one clip at a time. */
  private async prefetchClips(texts: string[], signal: AbortSignal): Promise<void> {
    for (const text of texts) {
      if (signal.aborted) return;
      await this.clips.loadUri(text);
    }
  }

  private releasePlayback(): void {
    this.playback?.stop();
    this.playback = null;
  }
}
