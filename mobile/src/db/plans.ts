import { and, count, desc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';

import type { Executor } from './database';
import { plans } from './schema/plans';
import { sessions } from './schema/sessions';
import { tombstones } from './schema/syncState';

export type Plan = typeof plans.$inferSelect;

export interface PlanSummary extends Plan {
  /** Completed sessions of this plan. */
  completionCount: number;
}

/** Returns a room's saved plans and drafts, newest first. */
export function listRoomPlans(executor: Executor, roomId: string): Promise<PlanSummary[]> {
  const completionCount = executor
    .select({ value: count() })
    .from(sessions)
    .where(and(eq(sessions.planId, plans.id), isNotNull(sessions.completedOn)));

  return executor
    .select({ ...getTableColumns(plans), completionCount: sql<number>`${completionCount}` })
    .from(plans)
    .where(eq(plans.roomId, roomId))
    .orderBy(desc(plans.createdAt));
}

export async function findPlan(executor: Executor, planId: string): Promise<Plan | null> {
  return (await executor.select().from(plans).where(eq(plans.id, planId)).get()) ?? null;
}

export async function getPlan(executor: Executor, planId: string): Promise<Plan> {
  const plan = await findPlan(executor, planId);
  if (plan === null) throw new Error(`Plan ${planId} does not exist`);
  return plan;
}

/** True if a plan has this id, or had it before its deletion. */
export async function isPlanIdUsed(executor: Executor, planId: string): Promise<boolean> {
  const tombstone = await executor
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.kind, 'plan'), eq(tombstones.recordId, planId)))
    .get();
  return tombstone !== undefined || (await findPlan(executor, planId)) !== null;
}
