import { getBillingMutex } from '../actions/billing/billingMutex';
import { confirmPurchase } from '../actions/billing/confirmation';
import { refreshStoreStatus } from '../actions/billing/storeStatus';
import { readIsPro, subscribeToEntitlement } from '../actions/entitlement';
import { refreshAccount } from '../actions/refreshAccount';
import type { BackgroundJob } from './scheduler';

/** A renewal is due at the moment when Pro ends. */
const subscribeToProEnd: NonNullable<BackgroundJob['subscribe']> = (scope, trigger) => {
  let wasPro = readIsPro(scope);
  return subscribeToEntitlement(scope, () => {
    const hasEnded = wasPro && !readIsPro(scope);
    wasPro = readIsPro(scope);
    if (hasEnded) trigger();
  });
};

/** Finds renewals, deferred purchases, and a purchase that the app was killed before saving. */
export const storeStatusJob: BackgroundJob = {
  requiresServer: false,
  async run(scope) {
    const { billing } = scope.services;
    if (billing !== null) await refreshStoreStatus(scope, billing);
  },
  subscribe: subscribeToProEnd,
};

/** Sends the pending receipt until the server's answer is final. */
export const purchaseConfirmationJob: BackgroundJob = {
  requiresServer: true,
  run: (scope) =>
    getBillingMutex(scope).runExclusive(async () => {
      const purchase = scope.purchase.get();
      if (purchase?.confirmation === 'pending') await confirmPurchase(scope, purchase);
    }),
  subscribe: (scope, trigger) => scope.purchase.subscribe(trigger),
};

/** Fetches a renewal that the server learned from the store, as for another device's purchase. */
export const serverRenewalJob: BackgroundJob = {
  requiresServer: true,
  async run(scope) {
    if (scope.accountCache.get().serverAccount.isPro && !readIsPro(scope)) {
      await refreshAccount(scope);
    }
  },
  subscribe: subscribeToProEnd,
};
