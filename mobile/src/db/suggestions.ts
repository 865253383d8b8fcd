import { and, desc, eq, isNull, lte, max, sql } from 'drizzle-orm';

import { getLatestValidDate, toLocalDate, type LocalDate } from '../domain/localDate';
import { createPlanCandidates, type PlanCandidate, type SavedPlan } from '../domain/planCandidates';
import type { RankingInput } from '../domain/suggestion';
import { findCheckIn } from './checkIns';
import { findLastCleanedDate } from './cleanedDates';
import type { Executor } from './database';
import { listRooms } from './rooms';
import { plans } from './schema/plans';
import { sessions } from './schema/sessions';

/** Aggregates the steps in SQL, so their JSON never crosses the native bridge. */
async function listSavedPlans(executor: Executor, today: LocalDate): Promise<SavedPlan[]> {
  const lastCompletedOn = executor
    .select({ value: max(sessions.completedOn) })
    .from(sessions)
    .where(
      and(eq(sessions.planId, plans.id), lte(sessions.completedOn, getLatestValidDate(today))),
    );
  const lastAbandonedAt = executor
    .select({ value: max(sessions.endedAt) })
    .from(sessions)
    .where(and(eq(sessions.planId, plans.id), isNull(sessions.completedOn)));

  const rows = await executor
    .select({
      id: plans.id,
      roomId: plans.roomId,
      title: plans.title,
      starterId: plans.starterId,
      recurrenceDays: plans.recurrenceDays,
      stepCount: sql<number>`json_array_length(${plans.steps})`,
      totalMinutes: sql<number>`(select sum(atom) from json_tree(${plans.steps})
        where key = 'estMinutes')`,
      lastCompletedOn: sql<LocalDate | null>`${lastCompletedOn}`,
      lastAbandonedAt: sql<number | null>`${lastAbandonedAt}`,
    })
    .from(plans)
    .where(eq(plans.isDraft, false))
    .orderBy(desc(plans.createdAt), plans.id);
  return rows.map(({ lastAbandonedAt: timestamp, ...plan }) => ({
    ...plan,
    lastAbandonedOn: timestamp === null ? null : toLocalDate(timestamp),
  }));
}

export async function listPlanCandidates(
  executor: Executor,
  today: LocalDate,
): Promise<PlanCandidate[]> {
  const rooms = await listRooms(executor, today);
  return createPlanCandidates(
    rooms.map((room) => ({ ...room, createdOn: toLocalDate(room.createdAt) })),
    await listSavedPlans(executor, today),
  );
}

export async function loadRankingInput(
  executor: Executor,
  today: LocalDate,
): Promise<RankingInput> {
  return {
    today,
    candidates: await listPlanCandidates(executor, today),
    lastCleanedOn: await findLastCleanedDate(executor, today),
    mood: (await findCheckIn(executor, today))?.mood ?? null,
    availableMinutes: null,
  };
}
