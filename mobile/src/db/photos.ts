import { and, eq, notInArray, sql, type SQL } from 'drizzle-orm';

import { MAX_UPLOAD_ATTEMPTS, type PhotoAddress, type PhotoSlot } from '../domain/photo';
import type { Executor } from './database';
import { pendingUploads, photos, photoVersions, stagedPhotos } from './schema/photos';
import { remainderOffers, sessions } from './schema/sessions';
import { getNextVersion } from './syncedRecords';

export type Photo = typeof photos.$inferSelect;
export type SessionPhoto = Photo & { hasUploadFailed: boolean };
export type SessionPhotos = Partial<Record<PhotoSlot, SessionPhoto>>;

export function matchAddress(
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
  // `crossJoin` fixes the join order. SQLite would otherwise scan every session.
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

/** Reads one aggregated row, because this runs after every major write. */
export async function listReferencedFileIds(executor: Executor): Promise<string[]> {
  const [row] = await executor.values<[string]>(sql`
    select json_group_array(file_id)
    from (select file_id from ${photos} union all select file_id from ${stagedPhotos})`);
  return JSON.parse(row?.[0] ?? '[]') as string[];
}
