import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { VoiceFailure } from '../../actions/sound/Narrator';
import { useVoicePaywall } from '../../components/sound/useVoicePaywall';
import { useToast } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import type { Session } from '../../db/sessions';
import type { AudioMode } from '../../domain/account';
import { getAllowedAudioMode } from '../../domain/sound';
import { useApplySessionEvent } from '../../hooks/sessions';
import {
  useSessionPlayback,
  useSetSessionAudioMode,
  type SessionPlayback,
} from '../../hooks/sound';
import { useIsPro } from '../../hooks/subscription';
import { translate } from '../../locales';

interface SessionSound {
  mode: AudioMode;
  isActive: boolean;
  playback: SessionPlayback;
  /** Without Pro, `voice` pauses the session and opens the Paywall. */
  selectMode: (mode: AudioMode) => Promise<void>;
}

export function useSessionSound(session: Session): SessionSound {
  const sessionId = session.id;
  const isPro = useIsPro();
  const isActive = useIsFocused() && session.state === 'active';
  const showToast = useToast();
  const runWithErrorToast = useErrorToast();
  const applySessionEvent = useApplySessionEvent();
  const setSessionAudioMode = useSetSessionAudioMode();
  const mode = getAllowedAudioMode(session.audioMode, isPro);
  const hasProLapsed = mode !== session.audioMode && session.endedAt === null;

  const saveMode = useCallback(
    (nextMode: AudioMode) => runWithErrorToast(() => setSessionAudioMode(sessionId, nextMode)),
    [runWithErrorToast, setSessionAudioMode, sessionId],
  );
  const fallBackToAmbient = useCallback(
    (failure: VoiceFailure) => {
      showToast(translate(`sound.voiceFailures.${failure}`));
      void saveMode('ambient');
    },
    [showToast, saveMode],
  );
  const openPaywall = useVoicePaywall({ reason: 'voice', sessionId }, () => saveMode('voice'));
  const playback = useSessionPlayback({
    session,
    mode,
    isActive,
    onVoiceFailure: fallBackToAmbient,
  });

  useEffect(() => {
    if (hasProLapsed) fallBackToAmbient('proRequired');
  }, [hasProLapsed, fallBackToAmbient]);

  async function selectMode(nextMode: AudioMode): Promise<void> {
    if (nextMode === mode) return playback.replay();
    if (nextMode !== 'voice' || isPro) return saveMode(nextMode);
    await runWithErrorToast(async () => {
      await applySessionEvent(sessionId, { type: 'pause' });
      openPaywall();
    });
  }

  return { mode, isActive, playback, selectMode };
}
