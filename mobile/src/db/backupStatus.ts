import type { Executor } from './database';
import { countPendingEntries, listRefusedRecords, type RefusedRecord } from './outbox';
import { countPendingUploads } from './photos';
import { getSyncState } from './syncState';

export interface BackupStatus {
  lastSyncedAt: number | null;
  isRestoring: boolean;
  /** Records and photos that the server lacks, without `refusedRecords`. */
  waitingCount: number;
  refusedRecords: RefusedRecord[];
}

export async function getBackupStatus(executor: Executor): Promise<BackupStatus> {
  const { lastSyncedAt, isRestoring } = await getSyncState(executor);
  return {
    lastSyncedAt,
    isRestoring,
    waitingCount: (await countPendingEntries(executor)) + (await countPendingUploads(executor)),
    refusedRecords: await listRefusedRecords(executor),
  };
}
