import { HttpStatusCode } from 'axios';

import type { AccountScope } from '../../accountScope';
import { ApiError } from '../../api/apiError';
import { confirmSubscription } from '../../api/subscription';
import { saveServerAccount } from '../../db/accountCache';
import { isPurchaser } from '../../db/purchase';
import type { Purchase, Refusal, StoreSubscription } from '../../domain/subscription';

/** Grants provisional Pro until the server confirms or refuses the receipt. */
export async function savePendingPurchase(
  scope: AccountScope,
  subscription: StoreSubscription,
  isRestore: boolean,
): Promise<Purchase> {
  const purchase: Purchase = { ...subscription, confirmation: 'pending', isRestore };
  await scope.purchase.update(() => purchase);
  return purchase;
}

/** Rejects, and leaves `purchase` pending, unless the server's answer is final. */
export async function confirmPurchase(
  scope: AccountScope,
  purchase: Purchase,
): Promise<'confirmed' | Refusal> {
  const { store, receipt } = purchase;
  // A delayed restore must not undo a later one by another account.
  const isRestore =
    purchase.isRestore && (await isPurchaser(scope.services.settingsStorage, scope.accountId));
  try {
    const serverAccount = await confirmSubscription(scope.api, { store, receipt, isRestore });
    await saveServerAccount(scope.accountCache, serverAccount);
    await scope.purchase.update(() => ({ ...purchase, confirmation: 'confirmed' }));
    return 'confirmed';
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    const refusal = toRefusal(error);
    await scope.purchase.update(() => ({ ...purchase, confirmation: refusal }));
    return refusal;
  }
}

function isFinalRefusal(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? error.status : null;
  return status === HttpStatusCode.BadRequest || status === HttpStatusCode.UnprocessableEntity;
}

function toRefusal({ code }: ApiError): Refusal {
  if (code === 'receipt_in_use') return 'receiptInUse';
  return code === 'receipt_expired' || code === 'receipt_revoked'
    ? 'receiptEnded'
    : 'receiptInvalid';
}
