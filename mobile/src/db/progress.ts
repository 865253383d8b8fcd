import { millisecondsInMinute } from 'date-fns/constants';
import { and, count, desc, eq, exists, gte, isNotNull, sql } from 'drizzle-orm';

import { getWeekStartDate, type LocalDate } from '../domain/localDate';
import type { Executor } from './database';
import { photos } from './schema/photos';
import { sessions } from './schema/sessions';
import type { Session } from './sessions';

export interface SessionTotals {
  sessionCount: number;
  minuteCount: number;
}

export interface CompletionCounts {
  totalCount: number;
  currentWeekCount: number;
}

export interface GalleryEntry extends Pick<Session, 'id' | 'planTitle'> {
  completedOn: LocalDate;
}

/** Rounds each session as `getDurationMinutes` does, so the total equals the sum of the history. */
export async function getSessionTotals(executor: Executor): Promise<SessionTotals> {
  const minutes = sql`max(1, round(1.0 * ${sessions.activeDurationMs} / ${millisecondsInMinute}))`;
  const totals = await executor
    .select({ sessionCount: count(), minuteCount: sql<number>`total(${minutes})` })
    .from(sessions)
    .where(isNotNull(sessions.completedOn))
    .get();
  return totals ?? { sessionCount: 0, minuteCount: 0 };
}

/** Counts all completed sessions, and those since the start of the ISO week of `today`. */
export async function countCompletions(
  executor: Executor,
  today: LocalDate,
): Promise<CompletionCounts> {
  const isThisWeek = gte(sessions.completedOn, getWeekStartDate(today));
  const counts = await executor
    .select({ totalCount: count(), currentWeekCount: sql<number>`total(${isThisWeek})` })
    .from(sessions)
    .where(isNotNull(sessions.completedOn))
    .get();
  return counts ?? { totalCount: 0, currentWeekCount: 0 };
}

/** Returns the latest `limit` completed sessions that have a photo, newest first. */
export function listGalleryEntries(executor: Executor, limit: number): Promise<GalleryEntry[]> {
  const sessionPhotos = executor.select().from(photos).where(eq(photos.sessionId, sessions.id));
  return executor
    .select({
      id: sessions.id,
      planTitle: sessions.planTitle,
      completedOn: sql<LocalDate>`${sessions.completedOn}`,
    })
    .from(sessions)
    .where(and(isNotNull(sessions.completedOn), exists(sessionPhotos)))
    .orderBy(desc(sessions.completedOn), desc(sessions.endedAt))
    .limit(limit);
}
