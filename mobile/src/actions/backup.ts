import type { AccountScope } from '../accountScope';
import { createExportUrl } from '../api/sync';
import { requeueRefusedEntries } from '../db/outbox';
import { resetFailedUploads } from '../db/pendingUploads';
import { updateSyncState } from '../db/syncState';

export function requestSync({ syncRequests }: AccountScope): void {
  syncRequests.set(syncRequests.get() + 1);
}

/** Sends refused records and failed photos again, and ends the backoff of a failed sync. */
export async function retryBackup(scope: AccountScope): Promise<void> {
  await scope.database.write(async (executor) => {
    await requeueRefusedEntries(executor);
    await resetFailedUploads(executor);
  });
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
