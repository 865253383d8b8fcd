import type { Executor } from '../db/database';
import { enqueueEverything } from '../db/outbox';
import { requeuePhotos } from '../db/pulledPhotos';
import { getSyncState, updateSyncState } from '../db/syncState';

/**
 * A new epoch means that the server was restored from a backup, and may lack anything. Returns
 * whether `epoch` is new, in which case the cursor is reset and everything is queued again.
 */
export async function adoptEpoch(executor: Executor, epoch: string): Promise<boolean> {
  const previousEpoch = (await getSyncState(executor)).epoch;
  if (previousEpoch === epoch) return false;
  await updateSyncState(executor, { epoch, cursor: 0 });
  await enqueueEverything(executor);
  if (previousEpoch !== null) await requeuePhotos(executor);
  return true;
}
