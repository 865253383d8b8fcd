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
