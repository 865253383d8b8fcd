import { randomUUID } from 'expo-crypto';

import type { AccountScope } from '../accountScope';
import type { Executor } from '../db/database';
import { listRoomPlans } from '../db/plans';
import { saveRecord } from '../db/syncedRecords';
import { findStarterPlan } from '../domain/starterPlans';

export interface StarterReference {
  starterId: string;
  roomId: string;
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
  const id = randomUUID();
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
    now,
  );
  return id;
}

export function saveStarterPlan(scope: AccountScope, reference: StarterReference): Promise<string> {
  return scope.database.write((executor) =>
    ensureStarterCopy(executor, reference, scope.services.clock.now()),
  );
}
