import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { LocalDate } from '../domain/localDate';
import type { Executor } from './database';
import { plans } from './schema/plans';
import { sessions } from './schema/sessions';
import type { Session } from './sessions';

export interface HistoryEntry extends Pick<Session, 'id' | 'planTitle' | 'activeDurationMs'> {
  completedOn: LocalDate;
  isPlanDeleted: boolean;
}

/** Returns a room's latest `limit` completed sessions, newest first. */
export function listRoomHistory(
  executor: Executor,
  roomId: string,
  limit: number,
): Promise<HistoryEntry[]> {
  return executor
    .select({
      id: sessions.id,
      planTitle: sessions.planTitle,
      activeDurationMs: sessions.activeDurationMs,
      completedOn: sql<LocalDate>`${sessions.completedOn}`,
      isPlanDeleted: sql`${plans.id} is null`.mapWith(Boolean),
    })
    .from(sessions)
    .leftJoin(plans, eq(plans.id, sessions.planId))
    .where(and(eq(sessions.roomId, roomId), isNotNull(sessions.completedOn)))
    .orderBy(desc(sessions.completedOn), desc(sessions.endedAt))
    .limit(limit);
}
