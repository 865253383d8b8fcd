import { and, count, eq, gte, not, sql } from 'drizzle-orm';

import { MAX_UPLOAD_ATTEMPTS } from '../domain/photo';
import type { Executor } from './database';
import { matchAddress } from './photos';
import { pendingUploads, photos, photoVersions } from './schema/photos';
import { sessions } from './schema/sessions';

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
