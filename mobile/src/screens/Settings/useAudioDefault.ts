import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useErrorToast } from '../../components/useErrorToast';
import type { AudioMode } from '../../domain/account';
import { useAccount, useUpdateAccountSettings } from '../../hooks/account';
import { useIsPro } from '../../hooks/subscription';

interface AudioDefault {
  audioDefault: AudioMode;
  /** Without Pro, `voice` opens the Paywall and applies only after a purchase there. */
  selectAudioDefault: (mode: AudioMode) => Promise<void>;
}

export function useAudioDefault(): AudioDefault {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const { audioDefault } = useAccount();
  const updateAccountSettings = useUpdateAccountSettings();
  const runWithErrorToast = useErrorToast();
  const isVoiceRequestedRef = useRef(false);

  useEffect(() => {
    if (!isFocused || !isVoiceRequestedRef.current) return;
    isVoiceRequestedRef.current = false;
    if (isPro) void runWithErrorToast(() => updateAccountSettings({ audioDefault: 'voice' }));
  }, [isFocused, isPro, runWithErrorToast, updateAccountSettings]);

  async function selectAudioDefault(mode: AudioMode): Promise<void> {
    if (mode !== 'voice' || isPro) return updateAccountSettings({ audioDefault: mode });
    isVoiceRequestedRef.current = true;
    navigation.navigate('Paywall', { reason: 'voice' });
  }

  return {
    audioDefault: audioDefault === 'voice' && !isPro ? 'ambient' : audioDefault,
    selectAudioDefault,
  };
}
