import { useSyncExternalStore } from 'react';

import { readEntitlement, readIsPro, subscribeToEntitlement } from '../actions/entitlement';
import { useAccountScope } from '../context/AccountProvider';
import type { Entitlement } from '../domain/subscription';
import { useAction } from './useAction';

/** Jobs and actions use `readIsPro`. */
export function useIsPro(): boolean {
  return useSyncExternalStore(useAction(subscribeToEntitlement), useAction(readIsPro));
}

export function useEntitlement(): Entitlement | null {
  const scope = useAccountScope();
  const subscribe = useAction(subscribeToEntitlement);
  // A snapshot must keep its identity between changes, so each field is read as a primitive.
  const expiresAt = useSyncExternalStore(subscribe, () => readEntitlement(scope)?.expiresAt);
  const willRenew = useSyncExternalStore(
    subscribe,
    () => readEntitlement(scope)?.willRenew ?? null,
  );
  const isProvisional = useSyncExternalStore(
    subscribe,
    () => readEntitlement(scope)?.isProvisional ?? false,
  );
  return expiresAt === undefined ? null : { expiresAt, willRenew, isProvisional };
}
