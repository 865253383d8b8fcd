import type { AccountScope } from '../accountScope';
import { getEntitlement, getExpiryCheckDelayMs, type Entitlement } from '../domain/subscription';
import { combineSubscriptions, type Unsubscribe } from '../services/observable';

export function readEntitlement(scope: AccountScope): Entitlement | null {
  const { serverAccount } = scope.accountCache.get();
  return getEntitlement(serverAccount, scope.purchase.get(), scope.services.clock.now());
}

/** Includes provisional Pro. Unlike the cached `account.isPro`, it ends at `proExpiresAt`. */
export function readIsPro(scope: AccountScope): boolean {
  return readEntitlement(scope) !== null;
}

/** Calls `listener` whenever the entitlement may have changed, its expiry included. */
export function subscribeToEntitlement(scope: AccountScope, listener: () => void): Unsubscribe {
  const { clock, lifecycle } = scope.services;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleExpiryCheck(): void {
    clearTimeout(timer);
    const entitlement = readEntitlement(scope);
    if (entitlement === null) return;
    timer = setTimeout(handleChange, getExpiryCheckDelayMs(entitlement, clock.now()));
  }

  function handleChange(): void {
    scheduleExpiryCheck();
    listener();
  }

  scheduleExpiryCheck();
  const unsubscribe = combineSubscriptions(
    [scope.accountCache, scope.purchase, lifecycle.isForeground].map((source) =>
      source.subscribe(handleChange),
    ),
  );
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
