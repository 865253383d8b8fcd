import { useVoicePaywall } from '../../components/sound/useVoicePaywall';
import { useErrorToast } from '../../components/useErrorToast';
import type { AudioMode } from '../../domain/account';
import { getAllowedAudioMode } from '../../domain/sound';
import { useAccount, useUpdateAccountSettings } from '../../hooks/account';
import { useIsPro } from '../../hooks/subscription';

interface AudioDefault {
  audioDefault: AudioMode;
  /** Without Pro, `voice` opens the Paywall and applies only after a purchase there. */
  selectAudioDefault: (mode: AudioMode) => Promise<void>;
}

export function useAudioDefault(): AudioDefault {
  const isPro = useIsPro();
  const { audioDefault } = useAccount();
  const updateAccountSettings = useUpdateAccountSettings();
  const runWithErrorToast = useErrorToast();
  const openPaywall = useVoicePaywall({ reason: 'settings' }, () =>
    runWithErrorToast(() => updateAccountSettings({ audioDefault: 'voice' })),
  );

  async function selectAudioDefault(mode: AudioMode): Promise<void> {
    if (mode !== 'voice' || isPro) return updateAccountSettings({ audioDefault: mode });
    openPaywall();
  }

  return { audioDefault: getAllowedAudioMode(audioDefault, isPro), selectAudioDefault };
}
