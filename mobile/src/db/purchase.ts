import * as v from 'valibot';

import { purchaseSchema, type Purchase } from '../domain/subscription';
import type { KeyValueStorage } from '../services/storage';
import { loadPersistedStore, type PersistedStore } from './persistedStore';

export function loadPurchase(
  storage: KeyValueStorage,
  accountId: string,
): Promise<PersistedStore<Purchase | null>> {
  return loadPersistedStore(storage, `purchase.${accountId}`, v.nullable(purchaseSchema), null);
}

const PURCHASER_KEY = 'purchaserAccountId';

/**
 * The store has one subscription for the whole device. It belongs to the purchaser: the account
 * that last started a purchase or restored one.
 */
export function findPurchaserId(storage: KeyValueStorage): Promise<string | null> {
  return storage.getItem(PURCHASER_KEY);
}

export async function isPurchaser(storage: KeyValueStorage, accountId: string): Promise<boolean> {
  return (await findPurchaserId(storage)) === accountId;
}

export function savePurchaser(storage: KeyValueStorage, accountId: string): Promise<void> {
  return storage.setItem(PURCHASER_KEY, accountId);
}

export async function deletePurchaser(storage: KeyValueStorage, accountId: string): Promise<void> {
  if (await isPurchaser(storage, accountId)) await storage.removeItem(PURCHASER_KEY);
}
