import type { AccountScope } from '../accountScope';
import { recordDeferredLetters } from '../actions/letters';
import type { PullPage } from '../api/generated';
import { pullChanges } from '../api/sync';
import type { Executor } from '../db/database';
import { applyPulledPhotos } from '../db/pulledPhotos';
import { findOpenSession } from '../db/sessions';
import { applyDeletions, applyPulledRecords } from '../db/syncedRecords';
import { DELETABLE_KINDS } from '../db/syncedTables';
import { getSyncState, updateSyncState } from '../db/syncState';
import { adoptEpoch } from './epoch';
import { API_RECORD_KINDS } from './recordKinds';

/** The server's maximum. */
const PAGE_SIZE = 500;
/** A Done tap waits for the transaction of the current page, so a session keeps pages short. */
const SESSION_PAGE_SIZE = 50;

/** Applies each page in its own transaction, so screens and actions run between pages. */
export async function pullAllPages(scope: AccountScope): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const { cursor } = await scope.database.read(getSyncState);
    const isSessionActive = (await scope.database.read(findOpenSession))?.state === 'active';
    const page = await pullChanges(
      scope.api,
      cursor,
      isSessionActive ? SESSION_PAGE_SIZE : PAGE_SIZE,
    );
    // Refreshing every screen and job after each page would take longer than the pages do.
    const write = page.hasMore ? scope.database.writeThrottled : scope.database.write;
    hasMore = await write(async (executor) => {
      // A page after another epoch's cursor starts at an arbitrary revision.
      if ((await adoptEpoch(executor, page.syncEpoch)) && cursor > 0) return true;
      await applyPage(executor, page, scope.services.clock.now());
      return page.hasMore;
    });
  }
}

async function applyPage(executor: Executor, page: PullPage, now: number): Promise<void> {
  for (const kind of DELETABLE_KINDS) await applyDeletions(executor, kind, page.deletedIds[kind]);
  for (const kind of API_RECORD_KINDS) {
    await applyPulledRecords(executor, kind, page.records[kind] ?? []);
  }
  await applyPulledPhotos(executor, page.records.photo ?? []);

  const isRestoreComplete = !page.hasMore && (await getSyncState(executor)).isRestoring;
  await updateSyncState(executor, {
    cursor: page.cursor,
    latestRevision: page.latestRevision,
    ...(isRestoreComplete && { isRestoring: false, isPermissionOfferPending: true }),
  });
  if (isRestoreComplete) await recordDeferredLetters(executor, now);
}
