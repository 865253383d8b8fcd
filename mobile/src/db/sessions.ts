import { eq, getTableColumns, isNull } from 'drizzle-orm';

import type { Executor } from './database';
import { remainderOffers, sessions } from './schema/sessions';
import { saveRecord } from './syncedRecords';

export type Session = typeof sessions.$inferSelect;

export async function findSession(executor: Executor, sessionId: string): Promise<Session | null> {
  return (await executor.select().from(sessions).where(eq(sessions.id, sessionId)).get()) ?? null;
}

export async function getSession(executor: Executor, sessionId: string): Promise<Session> {
  const session = await findSession(executor, sessionId);
  if (session === null) throw new Error(`Session ${sessionId} does not exist`);
  return session;
}

/** Returns the active or paused session. A device has at most one. */
export async function findOpenSession(executor: Executor): Promise<Session | null> {
  return (await executor.select().from(sessions).where(isNull(sessions.endedAt)).get()) ?? null;
}

/** An open session stays on this device; it becomes a synced record when it ends. */
export async function saveSession(
  executor: Executor,
  session: Omit<Session, 'updatedAt'>,
  now: number,
): Promise<void> {
  if (session.endedAt !== null) {
    await saveRecord(executor, 'session', session, now);
    return;
  }
  const row = { ...session, updatedAt: now };
  await executor.insert(sessions).values(row).onConflictDoUpdate({ target: sessions.id, set: row });
}

/** Returns the expired session whose remaining steps are on offer. */
export async function findRemainderOffer(executor: Executor): Promise<Session | null> {
  const session = await executor
    .select(getTableColumns(sessions))
    .from(remainderOffers)
    .innerJoin(sessions, eq(sessions.id, remainderOffers.sessionId))
    .get();
  return session ?? null;
}

/** Replaces the offer. A null `sessionId` withdraws it. */
export async function setRemainderOffer(
  executor: Executor,
  sessionId: string | null,
): Promise<void> {
  await executor.delete(remainderOffers);
  if (sessionId !== null) await executor.insert(remainderOffers).values({ sessionId });
}
