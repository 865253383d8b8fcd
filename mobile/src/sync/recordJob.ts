import type { AccountScope } from '../accountScope';
import { countPendingEntries, getLatestSequence } from '../db/outbox';
import { updateSyncState } from '../db/syncState';
import { combineSubscriptions, type Unsubscribe } from '../services/observable';
import { pullAllPages } from './pull';
import { drainOutbox } from './push';
import type { BackgroundJob } from './scheduler';

/** Pushes and pulls until the device and the server agree. Calls must not overlap. */
export async function syncRecords(scope: AccountScope): Promise<void> {
  const { database, services } = scope;
  do {
    await drainOutbox(scope);
    await pullAllPages(scope);
  } while ((await database.read(countPendingEntries)) > 0);
  const lastSyncedAt = services.clock.now();
  await database.write((executor) => updateSyncState(executor, { lastSyncedAt }));
}

/** Ignores writes that queue nothing, such as a session's start or a pulled page. */
function subscribeToOutbox({ database, signal }: AccountScope, listener: () => void): Unsubscribe {
  let seenSequence = 0;
  return database.subscribeToMajorWrites(() => {
    if (signal.aborted) return;
    void database.read(getLatestSequence).then((sequence) => {
      if (sequence <= seenSequence) return;
      seenSequence = sequence;
      listener();
    });
  });
}

export const recordJob: BackgroundJob = {
  requiresServer: true,
  run: syncRecords,
  subscribe(scope, trigger) {
    return combineSubscriptions([
      subscribeToOutbox(scope, trigger),
      scope.syncRequests.subscribe(trigger),
    ]);
  },
};
