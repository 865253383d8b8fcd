import type { AccountScope } from '../../accountScope';
import { isPurchaser } from '../../db/purchase';
import type { BillingService } from '../../services/billing';
import { getBillingMutex } from './billingMutex';
import { savePendingPurchase } from './confirmation';

/** Copies the store's subscription to the purchaser's account. A new period becomes pending. */
export function refreshStoreStatus(scope: AccountScope, billing: BillingService): Promise<void> {
  return getBillingMutex(scope).runExclusive(async () => {
    if (!(await isPurchaser(scope.services.settingsStorage, scope.accountId))) return;
    const subscription = await billing.getStatus();
    const purchase = scope.purchase.get();
    const isPending = purchase?.confirmation === 'pending';

    if (subscription === null) {
      // The user may only have signed out of the store, so the server verifies a pending receipt.
      if (!isPending) await scope.purchase.update(() => null);
    } else if (
      // A Google Play receipt stays the same across renewals.
      purchase?.receipt !== subscription.receipt ||
      purchase.expiresAt !== subscription.expiresAt
    ) {
      await savePendingPurchase(scope, subscription, isPending && purchase.isRestore);
    } else if (purchase.willRenew !== subscription.willRenew) {
      await scope.purchase.update(() => ({ ...purchase, ...subscription }));
    }
  });
}

export async function manageSubscription(
  scope: AccountScope,
  billing: BillingService,
): Promise<void> {
  await billing.openManagement();
  // The App Store's sheet opens inside the app, so no foreground event follows it.
  await refreshStoreStatus(scope, billing);
}
