import type { Executor } from './database';
import { syncState } from './schema/syncState';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

const INITIAL_STATE: SyncState = {
  epoch: null,
  cursor: 0,
  latestRevision: 0,
  lastSyncedAt: null,
  isRestoring: false,
  isPermissionOfferPending: false,
};

export async function getSyncState(executor: Executor): Promise<SyncState> {
  return (await executor.select().from(syncState).get()) ?? INITIAL_STATE;
}

export async function updateSyncState(
  executor: Executor,
  changes: Partial<SyncState>,
): Promise<void> {
  await executor
    .insert(syncState)
    .values({ ...INITIAL_STATE, ...changes, id: 1 })
    .onConflictDoUpdate({ target: syncState.id, set: changes });
}

/** Has no effect on a device that has already completed a pull. */
export async function beginRestore(executor: Executor): Promise<void> {
  const { lastSyncedAt } = await getSyncState(executor);
  if (lastSyncedAt === null) await updateSyncState(executor, { isRestoring: true });
}
