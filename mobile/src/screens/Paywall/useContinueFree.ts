import { useErrorToast } from '../../components/useErrorToast';
import { useSetSessionAudioMode } from '../../hooks/sound';
import type { StackScreenProps } from '../../navigation/routes';

/** Returns a function that leaves the Paywall for the free alternative to what opened it. */
export function useContinueFree({
  navigation,
  route: { params },
}: StackScreenProps<'Paywall'>): () => void {
  const setSessionAudioMode = useSetSessionAudioMode();
  const runWithErrorToast = useErrorToast();

  return () => {
    if (params.reason === 'planLimit') {
      return navigation.replace('StarterPlans', { roomId: params.roomId });
    }
    if (params.reason === 'voice') {
      void runWithErrorToast(() => setSessionAudioMode(params.sessionId, 'ambient'));
    }
    navigation.goBack();
  };
}
