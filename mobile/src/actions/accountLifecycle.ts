import type { AccountScope } from '../accountScope';
import { createAuthenticatedClient } from '../api/authenticatedClient';
import { loadAccountCache } from '../db/accountCache';
import { loadCredentials } from '../db/credentials';
import { openDatabase } from '../db/database';
import { loadPreferences } from '../db/preferences';
import { deletePurchaser, loadPurchase } from '../db/purchase';
import type { Account } from '../domain/account';
import { createObservable } from '../services/observable';
import type { Services } from '../services/types';
import { erasePhotoFiles } from './photos/files';

export interface AccountHandle {
  scope: AccountScope;
  /** Aborts the account's requests and jobs, and closes its database. */
  close: () => Promise<void>;
}

function getDatabaseFileName(accountId: string): string {
  return `account-${accountId}.db`;
}

export async function openAccount(
  services: Services,
  account: Account,
  onAccountDeleted: () => void,
): Promise<AccountHandle> {
  const [accountCache, credentials, preferences, purchase] = await Promise.all([
    loadAccountCache(services.settingsStorage, account),
    loadCredentials(services.secureStorage, account.id),
    loadPreferences(services.settingsStorage, account.id),
    loadPurchase(services.settingsStorage, account.id),
  ]);
  const connection = await services.sqlite.openDatabase(getDatabaseFileName(account.id));
  const database = await openDatabase(connection);
  const abortController = new AbortController();
  const { signal } = abortController;

  return {
    scope: {
      accountId: account.id,
      services,
      database,
      api: createAuthenticatedClient({ services, credentials, signal, onAccountDeleted }),
      accountCache,
      credentials,
      preferences,
      purchase,
      syncRequests: createObservable(0),
      signal,
    },
    close() {
      abortController.abort();
      return database.close();
    },
  };
}

/** Removes everything that a closed account has on this device. */
export async function eraseAccountData(scope: AccountScope): Promise<void> {
  await scope.services.sqlite.deleteDatabase(getDatabaseFileName(scope.accountId));
  await erasePhotoFiles(scope);
  await scope.services.getFileDirectory('voice', scope.accountId).erase();
  await scope.accountCache.erase();
  await scope.preferences.erase();
  await scope.purchase.erase();
  await deletePurchaser(scope.services.settingsStorage, scope.accountId);
}
