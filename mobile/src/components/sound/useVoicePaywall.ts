import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsPro } from '../../hooks/subscription';
import type { StackRoutes } from '../../navigation/routes';

/** Returns a function that opens the Paywall. `onSubscribed` runs on a return with Pro. */
export function useVoicePaywall(
  params: StackRoutes['Paywall'],
  onSubscribed: () => unknown,
): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const isOpenRef = useRef(false);

  const handleReturn = useEffectEvent(() => {
    if (isOpenRef.current && isPro) onSubscribed();
    isOpenRef.current = false;
  });

  useEffect(() => {
    if (isFocused) handleReturn();
  }, [isFocused]);

  return () => {
    isOpenRef.current = true;
    navigation.navigate('Paywall', params);
  };
}
