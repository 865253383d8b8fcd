import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { AccountScope } from '../accountScope';
import type { Executor } from '../db/database';
import { isPlanIdUsed, listRoomPlans } from '../db/plans';
import { saveRecord } from '../db/syncedRecords';
import { findStarterPlan } from '../domain/starterPlans';

export interface StarterReference {
  starterId: string;
  roomId: string;
}

/** Older than any edit, so another device's new copy never overwrites an edited one. */
const UNEDITED_UPDATED_AT = 0;

/**
 * Returns a version 8 UUID that is the same on every device, so concurrent copies merge in sync.
 * It skips the ids of earlier copies that were deleted or regenerated.
 */
async function deriveCopyId(
  executor: Executor,
  { roomId, starterId }: StarterReference,
): Promise<string> {
  for (let copyIndex = 0; ; copyIndex += 1) {
    const hash = await digestStringAsync(
      CryptoDigestAlgorithm.SHA256,
      [roomId, starterId, copyIndex].join('/'),
    );
    const id = hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
    if (!(await isPlanIdUsed(executor, id))) return id;
  }
}

/** Returns the id of the room's copy of the starter plan, and creates the copy if there is none. */
export async function ensureStarterCopy(
  executor: Executor,
  { starterId, roomId }: StarterReference,
  now: number,
): Promise<string> {
  const copy = (await listRoomPlans(executor, roomId)).find((plan) => plan.starterId === starterId);
  if (copy) return copy.id;

  const starterPlan = findStarterPlan(starterId);
  if (starterPlan === null) throw new Error(`Starter plan ${starterId} does not exist`);
  const { title, steps } = starterPlan;
  const id = await deriveCopyId(executor, { roomId, starterId });
  await saveRecord(
    executor,
    'plan',
    {
      id,
      roomId,
      title,
      steps,
      starterId,
      sourcePrompt: title,
      origin: 'starter',
      recurrenceDays: null,
      isDraft: false,
      createdAt: now,
    },
    UNEDITED_UPDATED_AT,
  );
  return id;
}

export function saveStarterPlan(scope: AccountScope, reference: StarterReference): Promise<string> {
  return scope.database.write((executor) =>
    ensureStarterCopy(executor, reference, scope.services.clock.now()),
  );
}
