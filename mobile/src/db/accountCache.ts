import * as v from 'valibot';

import { accountPatchSchema, accountSchema, type Account } from '../domain/account';
import type { KeyValueStorage } from '../services/storage';
import { loadPersistedStore, type PersistedStore } from './persistedStore';

const accountCacheSchema = v.object({
  serverAccount: accountSchema,
  /** Settings changed on this device that the server does not have yet. */
  pendingPatch: accountPatchSchema,
});

export type AccountCache = v.InferOutput<typeof accountCacheSchema>;

export function loadAccountCache(
  storage: KeyValueStorage,
  account: Account,
): Promise<PersistedStore<AccountCache>> {
  return loadPersistedStore(storage, `account.${account.id}`, accountCacheSchema, {
    serverAccount: account,
    pendingPatch: {},
  });
}

export function getCachedAccount({ serverAccount, pendingPatch }: AccountCache): Account {
  return { ...serverAccount, ...pendingPatch };
}

/** Pending settings still override `serverAccount`. */
export function saveServerAccount(
  accountCache: PersistedStore<AccountCache>,
  serverAccount: Account,
): Promise<void> {
  return accountCache.update((cache) => ({ ...cache, serverAccount }));
}
