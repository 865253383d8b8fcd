import { millisecondsInHour } from 'date-fns/constants';
import { and, desc, eq, isNull, lt, lte, notInArray, or, type SQL } from 'drizzle-orm';

import type { PhotoTarget } from '../domain/photo';
import type { Executor } from './database';
import { findSessionPhotos, setPhoto } from './photos';
import { generationRequests } from './schema/generationRequests';
import { pickerTargets, stagedPhotos } from './schema/photos';

export type StagedPhoto = typeof stagedPhotos.$inferSelect;

/** After this long, a photo without a plan no longer shows the room as the next session finds it. */
const UNASSIGNED_LIFETIME_MS = 12 * millisecondsInHour;

function matchUnassigned(roomId: string): SQL | undefined {
  return and(eq(stagedPhotos.roomId, roomId), isNull(stagedPhotos.planId));
}

/** Returns the room's photo that has no plan yet. */
export async function findStagedPhoto(
  executor: Executor,
  roomId: string,
): Promise<StagedPhoto | null> {
  return (await executor.select().from(stagedPhotos).where(matchUnassigned(roomId)).get()) ?? null;
}

/** Replaces the room's photo that has no plan yet. A null `fileId` removes it. */
export async function setStagedPhoto(
  executor: Executor,
  roomId: string,
  fileId: string | null,
  now: number,
): Promise<void> {
  await executor.delete(stagedPhotos).where(matchUnassigned(roomId));
  if (fileId === null) return;
  await executor.insert(stagedPhotos).values({ fileId, roomId, createdAt: now });
}

/** Reserves the room's photo for a new plan, unless it was taken after `requestedAt`. */
export async function assignStagedPhoto(
  executor: Executor,
  plan: { id: string; roomId: string },
  requestedAt: number,
): Promise<void> {
  await executor
    .update(stagedPhotos)
    .set({ planId: plan.id })
    .where(and(matchUnassigned(plan.roomId), lte(stagedPhotos.createdAt, requestedAt)));
}

/** Makes the newest photo staged for the plan or its room the session's before photo. */
export async function claimStagedPhoto(
  executor: Executor,
  sessionId: string,
  { planId, roomId }: { planId: string; roomId: string },
  now: number,
): Promise<void> {
  const isCandidate = or(eq(stagedPhotos.planId, planId), matchUnassigned(roomId));
  const query = executor.select().from(stagedPhotos).where(isCandidate);
  const photo = await query.orderBy(desc(stagedPhotos.createdAt)).get();
  if (photo === undefined) return;
  await executor.delete(stagedPhotos).where(isCandidate);
  await setPhoto(executor, { sessionId, slot: 'before' }, photo.fileId, now);
}

/** Gives a session the before photo of the expired session that it continues. */
export async function inheritBeforePhoto(
  executor: Executor,
  sessionId: string,
  expiredSessionId: string,
  now: number,
): Promise<void> {
  const { before } = await findSessionPhotos(executor, expiredSessionId);
  if (before) await setPhoto(executor, { sessionId, slot: 'before' }, before.fileId, now);
}

/** Excludes rooms with an unresolved generation, whose draft will take the photo. */
export async function deleteExpiredStagedPhotos(executor: Executor, now: number): Promise<void> {
  const generatingRoomIds = executor
    .select({ roomId: generationRequests.roomId })
    .from(generationRequests);
  await executor
    .delete(stagedPhotos)
    .where(
      and(
        isNull(stagedPhotos.planId),
        lt(stagedPhotos.createdAt, now - UNASSIGNED_LIFETIME_MS),
        notInArray(stagedPhotos.roomId, generatingRoomIds),
      ),
    );
}

export async function findPickerTarget(executor: Executor): Promise<PhotoTarget | null> {
  return (await executor.select().from(pickerTargets).get())?.target ?? null;
}

export async function setPickerTarget(
  executor: Executor,
  target: PhotoTarget | null,
): Promise<void> {
  await executor.delete(pickerTargets);
  if (target !== null) await executor.insert(pickerTargets).values({ target });
}
