import type { AccountScope } from '../../accountScope';
import { ApiError } from '../../api/apiError';
import { deletePurchaser, findPurchaserId, savePurchaser } from '../../db/purchase';
import type { Purchase, StoreSubscription } from '../../domain/subscription';
import type { BillingService } from '../../services/billing';
import { getBillingMutex } from './billingMutex';
import { confirmPurchase, savePendingPurchase } from './confirmation';

export type CheckoutOutcome =
  Purchase['confirmation'] | 'cancelled' | 'deferred' | 'alreadySubscribed' | 'nothingToRestore';

export function purchaseProduct(
  scope: AccountScope,
  billing: BillingService,
  productId: string,
): Promise<CheckoutOutcome> {
  const { settingsStorage } = scope.services;
  return getBillingMutex(scope).runExclusive(async () => {
    const previousPurchaserId = await findPurchaserId(settingsStorage);
    const activeSubscription = await billing.getStatus();
    if (activeSubscription !== null) {
      return previousPurchaserId === scope.accountId
        ? submitSubscription(scope, activeSubscription, false)
        : 'alreadySubscribed';
    }

    // Saved first, so that the subscription job finds the purchase if the app is killed.
    await savePurchaser(settingsStorage, scope.accountId);
    const result = await billing.purchase(productId);
    if (result.status === 'purchased') return submitSubscription(scope, result.subscription, false);
    if (result.status === 'cancelled') {
      // A deferred purchase of the previous purchaser can still complete.
      if (previousPurchaserId === null) await deletePurchaser(settingsStorage, scope.accountId);
      else await savePurchaser(settingsStorage, previousPurchaserId);
    }
    return result.status;
  });
}

/** Moves the store's subscription to this account, also from another one. */
export function restorePurchase(
  scope: AccountScope,
  billing: BillingService,
): Promise<CheckoutOutcome> {
  return getBillingMutex(scope).runExclusive(async () => {
    const subscription = await billing.restore();
    if (subscription === null) return 'nothingToRestore';
    await savePurchaser(scope.services.settingsStorage, scope.accountId);
    return submitSubscription(scope, subscription, true);
  });
}

async function submitSubscription(
  scope: AccountScope,
  subscription: StoreSubscription,
  isRestore: boolean,
): Promise<CheckoutOutcome> {
  const purchase = await savePendingPurchase(scope, subscription, isRestore);
  try {
    return await confirmPurchase(scope, purchase);
  } catch (error) {
    if (error instanceof ApiError) return 'pending';
    throw error;
  }
}
