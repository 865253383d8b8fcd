import type { UseQueryResult } from '@tanstack/react-query';

import { dismissPermissionOffer, exportAccountData, retryBackup } from '../actions/backup';
import { getBackupStatus, type BackupStatus } from '../db/backupStatus';
import { getSyncState } from '../db/syncState';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface RestoreState {
  /** From 0 to 1, or null unless a restore is in progress. */
  progress: number | null;
  isPermissionOfferPending: boolean;
}

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useDatabaseQuery(['backupStatus'], getBackupStatus);
}

/** Call it after `useRooms`: queries refresh in that order, so rooms appear before a restore ends. */
export function useRestoreState(): UseQueryResult<RestoreState> {
  return useDatabaseQuery(['restoreState'], async (executor) => {
    const { isRestoring, cursor, latestRevision, isPermissionOfferPending } =
      await getSyncState(executor);
    const progress = isRestoring ? cursor / Math.max(latestRevision, 1) : null;
    return { progress, isPermissionOfferPending };
  });
}

export function useRetryBackup(): () => Promise<void> {
  return useAction(retryBackup);
}

export function useExportAccountData(): () => Promise<void> {
  return useAction(exportAccountData);
}

export function useDismissPermissionOffer(): () => Promise<void> {
  return useAction(dismissPermissionOffer);
}
