import { and, count, eq, gte, not, notInArray, sql, type SQL } from 'drizzle-orm';

import { MAX_UPLOAD_ATTEMPTS, type PhotoAddress, type PhotoSlot } from '../domain/photo';
import type { Executor } from './database';
import { pendingUploads, photos, photoVersions, stagedPhotos } from './schema/photos';
import { remainderOffers, sessions } from './schema/sessions';
import { getNextVersion } from './syncedRecords';

export type Photo = typeof photos.$inferSelect;
export type SessionPhoto = Photo & { hasUploadFailed: boolean };
export type SessionPhotos = Partial<Record<PhotoSlot, SessionPhoto>>;
export type PendingUpload = typeof pendingUploads.$inferSelect & {
  roomId: string;
  updatedAt: number;
};

// `crossJoin` fixes the join order in this file. SQLite would otherwise scan every session.
const IS_UPLOADABLE = and(
  eq(sessions.id, pendingUploads.sessionId),
  eq(sessions.state, 'completed'),
);

/** Removals have no attempt limit, because no screen could offer their Retry. */
const HAS_FAILED = sql`(${pendingUploads.fileId} is not null
  and ${pendingUploads.attemptCount} >= ${MAX_UPLOAD_ATTEMPTS})`;

function matchAddress(
  table: typeof photos | typeof pendingUploads,
  { sessionId, slot }: PhotoAddress,
): SQL | undefined {
  return and(eq(table.sessionId, sessionId), eq(table.slot, slot));
}

export async function findSessionPhotos(
  executor: Executor,
  sessionId: string,
): Promise<SessionPhotos> {
  const rows = await executor
    .select({ photo: photos, attemptCount: pendingUploads.attemptCount })
    .from(photos)
    .leftJoin(
      pendingUploads,
      and(eq(pendingUploads.sessionId, photos.sessionId), eq(pendingUploads.slot, photos.slot)),
    )
    .where(eq(photos.sessionId, sessionId));
  return Object.fromEntries(
    rows.map(({ photo, attemptCount }) => [
      photo.slot,
      { ...photo, hasUploadFailed: (attemptCount ?? 0) >= MAX_UPLOAD_ATTEMPTS },
    ]),
  );
}

/** Fills a slot with a local file, or empties it if `fileId` is null, and queues the change. */
export async function setPhoto(
  executor: Executor,
  { sessionId, slot }: PhotoAddress,
  fileId: string | null,
  now: number,
): Promise<void> {
  await discardPhoto(executor, { sessionId, slot });
  await executor
    .insert(photoVersions)
    .values({ sessionId, slot, updatedAt: now })
    .onConflictDoUpdate({
      target: [photoVersions.sessionId, photoVersions.slot],
      set: { updatedAt: getNextVersion(photoVersions.updatedAt, now) },
    });
  // The new row takes a new id, so the result of an upload in flight cannot acknowledge it.
  await executor.insert(pendingUploads).values({ sessionId, slot, fileId });
  if (fileId === null) return;
  await executor.insert(photos).values({ sessionId, slot, fileId, hasLocalFile: true });
}

/** Empties a slot on this device only. */
export async function discardPhoto(executor: Executor, address: PhotoAddress): Promise<void> {
  await executor.delete(photos).where(matchAddress(photos, address));
  await executor.delete(pendingUploads).where(matchAddress(pendingUploads, address));
}

/** Excludes the session whose remaining steps are on offer: its successor inherits the photo. */
export async function discardAbandonedPhotos(executor: Executor): Promise<void> {
  const addresses = await executor
    .select({ sessionId: pendingUploads.sessionId, slot: pendingUploads.slot })
    .from(pendingUploads)
    .crossJoin(sessions)
    .where(
      and(
        eq(sessions.id, pendingUploads.sessionId),
        eq(sessions.state, 'abandoned'),
        notInArray(sessions.id, executor.select().from(remainderOffers)),
      ),
    );
  for (const address of addresses) await discardPhoto(executor, address);
}

export async function markPhotoDownloaded(executor: Executor, photo: Photo): Promise<void> {
  await executor
    .update(photos)
    .set({ hasLocalFile: true })
    .where(and(matchAddress(photos, photo), eq(photos.fileId, photo.fileId)));
}

/** Reads one aggregated row, because this runs after every write. */
export async function listReferencedFileIds(executor: Executor): Promise<string[]> {
  const [row] = await executor.values<[string]>(sql`
    select json_group_array(file_id)
    from (select file_id from ${photos} union all select file_id from ${stagedPhotos})`);
  return JSON.parse(row?.[0] ?? '[]') as string[];
}

/** Counts the uploads and removals that the server lacks, including failed ones. */
export async function countPendingUploads(executor: Executor): Promise<number> {
  const query = executor.select({ uploadCount: count() }).from(pendingUploads);
  return (await query.crossJoin(sessions).where(IS_UPLOADABLE).get())?.uploadCount ?? 0;
}

export async function countFailedUploads(executor: Executor): Promise<number> {
  const query = executor.select({ uploadCount: count() }).from(pendingUploads);
  return (await query.where(HAS_FAILED).get())?.uploadCount ?? 0;
}

export async function listRetryableUploads(executor: Executor): Promise<PendingUpload[]> {
  const rows = await executor
    .select({ upload: pendingUploads, roomId: sessions.roomId, updatedAt: photoVersions.updatedAt })
    .from(pendingUploads)
    .innerJoin(sessions, IS_UPLOADABLE)
    .innerJoin(
      photoVersions,
      and(eq(photoVersions.sessionId, sessions.id), eq(photoVersions.slot, pendingUploads.slot)),
    )
    .where(not(HAS_FAILED))
    .orderBy(pendingUploads.id);
  return rows.map(({ upload, roomId, updatedAt }) => ({ ...upload, roomId, updatedAt }));
}

/** Dequeues `upload` and stores the server's `key`, unless the slot has changed since. */
export async function finishUpload(
  executor: Executor,
  upload: PendingUpload,
  key: string | null,
): Promise<void> {
  const query = executor.delete(pendingUploads).where(eq(pendingUploads.id, upload.id));
  if ((await query.returning()).length === 0) return;
  await executor.update(photos).set({ key }).where(matchAddress(photos, upload));
}

export async function recordFailedAttempt(
  executor: Executor,
  uploadId: number,
  attempt: Pick<PendingUpload, 'attemptCount' | 'lastAttemptAt'>,
): Promise<void> {
  await executor.update(pendingUploads).set(attempt).where(eq(pendingUploads.id, uploadId));
}

/** Gives every upload that used all of its attempts a new set of them. */
export async function resetFailedUploads(executor: Executor): Promise<void> {
  await executor
    .update(pendingUploads)
    .set({ attemptCount: 0, lastAttemptAt: null })
    .where(gte(pendingUploads.attemptCount, MAX_UPLOAD_ATTEMPTS));
}
