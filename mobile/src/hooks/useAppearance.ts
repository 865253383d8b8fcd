import { useSyncExternalStore } from 'react';

import { useAuthState } from '../context/AuthProvider';
import type { Unsubscribe } from '../services/observable';
import type { Appearance } from '../theme';

function subscribeToNothing(): Unsubscribe {
  return () => {};
}

/** Returns the account's choice, or 'system' while signed out. */
export function useAppearance(): Appearance {
  const authState = useAuthState();
  const preferences = authState.status === 'signedIn' ? authState.scope.preferences : null;
  return useSyncExternalStore(
    preferences?.subscribe ?? subscribeToNothing,
    () => preferences?.get().appearance ?? 'system',
  );
}
