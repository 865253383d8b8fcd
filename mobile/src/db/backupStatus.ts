import type { Executor } from './database';
import { countPendingEntries, listRefusedRecords, type RefusedRecord } from './outbox';
import { countFailedUploads, countPendingUploads } from './pendingUploads';
import { getSyncState } from './syncState';

export interface BackupStatus {
  lastSyncedAt: number | null;
  isRestoring: boolean;
  /** Records and photos that will be sent without any action by the user. */
  waitingCount: number;
  /** Failed uploads and `refusedRecords`, which are sent only after a retry. */
  failureCount: number;
  failedUploadCount: number;
  refusedRecords: RefusedRecord[];
}

export async function getBackupStatus(executor: Executor): Promise<BackupStatus> {
  const { lastSyncedAt, isRestoring } = await getSyncState(executor);
  const failedUploadCount = await countFailedUploads(executor);
  const waitingUploadCount = (await countPendingUploads(executor)) - failedUploadCount;
  const refusedRecords = await listRefusedRecords(executor);
  return {
    lastSyncedAt,
    isRestoring,
    waitingCount: (await countPendingEntries(executor)) + waitingUploadCount,
    failureCount: failedUploadCount + refusedRecords.length,
    failedUploadCount,
    refusedRecords,
  };
}
