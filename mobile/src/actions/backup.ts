import type { AccountScope } from '../accountScope';
import { createExportUrl } from '../api/sync';
import { requeueRefusedEntries } from '../db/outbox';
import { updateSyncState } from '../db/syncState';

export function requestSync({ syncRequests }: AccountScope): void {
  syncRequests.set(syncRequests.get() + 1);
}

/** Sends refused records again, and ends the backoff of a failed sync. */
export async function retryBackup(scope: AccountScope): Promise<void> {
  await scope.database.write(requeueRefusedEntries);
  requestSync(scope);
}

/** The browser downloads the archive, so its size never passes through the app's memory. */
export async function exportAccountData({ api, services }: AccountScope): Promise<void> {
  await services.openBrowser(await createExportUrl(api));
}

export function dismissPermissionOffer({ database }: AccountScope): Promise<void> {
  return database.write((executor) =>
    updateSyncState(executor, { isPermissionOfferPending: false }),
  );
}
