import { useEffect, useMemo } from 'react';

import { readEntitlement } from '../actions/entitlement';
import { setSessionAudioMode } from '../actions/sound/audioMode';
import { createClipCache } from '../actions/sound/clipCache';
import type { VoiceFailure } from '../actions/sound/Narrator';
import { SoundController } from '../actions/sound/SoundController';
import { useAccountScope } from '../context/AccountProvider';
import { useObservable } from '../context/useObservable';
import type { Session } from '../db/sessions';
import type { AudioMode } from '../domain/account';
import { composeNarration } from '../locales/composeNarration';
import { usePreferences } from './account';
import { useIsPro } from './subscription';
import { useAction } from './useAction';

interface PlaybackOptions {
  session: Session;
  mode: AudioMode;
  isActive: boolean;
  /** A new function restarts the sound, so memoize it. */
  onVoiceFailure: (failure: VoiceFailure) => void;
}

export interface SessionPlayback {
  isInterrupted: boolean;
  replay: () => void;
}

export function useSetSessionAudioMode(): (sessionId: string, mode: AudioMode) => Promise<void> {
  return useAction(setSessionAudioMode);
}

/** Plays the sound of `session` until the caller unmounts. */
export function useSessionPlayback(options: PlaybackOptions): SessionPlayback {
  const { session, mode, isActive, onVoiceFailure } = options;
  const scope = useAccountScope();
  const { ambientScene: scene, shouldPlayWhenLocked } = usePreferences();
  const isPro = useIsPro();
  const { isForeground } = scope.services.lifecycle;
  const controller = useMemo(
    () =>
      new SoundController(scope.services.audio, createClipCache(scope), (failure) =>
        // The server also answers 402 to a paid purchase that it has not confirmed yet.
        onVoiceFailure(readEntitlement(scope)?.isProvisional ? 'clipUnavailable' : failure),
      ),
    [scope, onVoiceFailure],
  );

  useEffect(() => {
    const taskKey = [session.outcomes.length, session.substepOutcomes?.length].join();
    const narration = composeNarration(session);
    const state = { mode, scene, shouldPlayWhenLocked, isActive, isPro, taskKey, narration };
    const applyState = (): void =>
      controller.setState({ ...state, isForeground: isForeground.get() });
    applyState();
    // Subscribed directly, because a render may not run once the app is in the background.
    return isForeground.subscribe(applyState);
  }, [controller, session, mode, scene, shouldPlayWhenLocked, isActive, isPro, isForeground]);

  useEffect(() => () => controller.setState(null), [controller]);

  return {
    isInterrupted: useObservable(controller.isInterrupted),
    replay: () => controller.replay(),
  };
}
