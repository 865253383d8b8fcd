import { and, eq, getTableColumns, lt, max } from 'drizzle-orm';

import type { LocalDate } from '../domain/localDate';
import type { Executor } from './database';
import { deferredCompletions } from './schema/letters';
import { sessions } from './schema/sessions';
import type { Session } from './sessions';

export async function deferCompletion(executor: Executor, sessionId: string): Promise<void> {
  await executor.insert(deferredCompletions).values({ sessionId });
}

/** Empties the queue and returns its sessions, oldest first. */
export async function dequeueDeferredCompletions(executor: Executor): Promise<Session[]> {
  const deferredSessions = await executor
    .select(getTableColumns(sessions))
    .from(deferredCompletions)
    .innerJoin(sessions, eq(sessions.id, deferredCompletions.sessionId))
    .orderBy(sessions.endedAt);
  await executor.delete(deferredCompletions);
  return deferredSessions;
}

/** Returns the latest completion date among sessions that ended before `endedAt`. */
export async function findEarlierCompletionDate(
  executor: Executor,
  endedAt: number,
  roomId?: string,
): Promise<LocalDate | null> {
  const isInRoom = roomId === undefined ? undefined : eq(sessions.roomId, roomId);
  const row = await executor
    .select({ date: max(sessions.completedOn) })
    .from(sessions)
    .where(and(lt(sessions.endedAt, endedAt), isInRoom))
    .get();
  return row?.date ?? null;
}
