import { randomUUID } from 'expo-crypto';

import type { AccountScope } from '../accountScope';
import type { ReportReason } from '../api/generated';
import { sendPlanReport } from '../api/plans';
import { getPlan, type Plan } from '../db/plans';
import { assignStagedPhoto } from '../db/stagedPhotos';
import { deleteRecord, saveRecord } from '../db/syncedRecords';
import { parsePlanContent, type PlanContent } from '../domain/plan';
import { applyStepEdit, type StepEdit } from '../domain/stepEdits';
import { normalizeText } from '../domain/text';

export type PlanInput = PlanContent & Pick<Plan, 'roomId' | 'origin'> & { isDraft?: boolean };
export type PlanChanges = Partial<Pick<Plan, 'title' | 'steps' | 'isDraft' | 'recurrenceDays'>>;

/** Stores a plan, saved unless `isDraft` is set, and returns its id. */
export async function createPlan(scope: AccountScope, input: PlanInput): Promise<string> {
  const now = scope.services.clock.now();
  const content = parsePlanContent(input);
  const plan = {
    starterId: null,
    recurrenceDays: null,
    ...input,
    ...content,
    id: randomUUID(),
    sourcePrompt: content.title,
    isDraft: input.isDraft ?? false,
    createdAt: now,
  };
  await scope.database.write(async (executor) => {
    await saveRecord(executor, 'plan', plan, now);
    await assignStagedPhoto(executor, plan, now);
  });
  return plan.id;
}

export function updatePlan(
  scope: AccountScope,
  planId: string,
  changes: PlanChanges,
): Promise<void> {
  return scope.database.write(async (executor) => {
    const plan = await getPlan(executor, planId);
    const changedPlan = { ...plan, ...changes };
    const values = { ...changedPlan, ...parsePlanContent(changedPlan) };
    await saveRecord(executor, 'plan', values, scope.services.clock.now());
  });
}

/** The plan's sessions remain in its room's history. */
export function deletePlan(scope: AccountScope, planId: string): Promise<void> {
  return scope.database.write((executor) => deleteRecord(executor, 'plan', planId));
}

/** Applies `edit` to the stored steps, so consecutive edits never overwrite each other. */
export function editPlanSteps(scope: AccountScope, planId: string, edit: StepEdit): Promise<void> {
  return scope.database.write(async (executor) => {
    const plan = await getPlan(executor, planId);
    const content = parsePlanContent({ ...plan, steps: applyStepEdit(plan.steps, edit) });
    await saveRecord(executor, 'plan', { ...plan, ...content }, scope.services.clock.now());
  });
}

export interface PlanReport {
  reason: ReportReason;
  comment: string;
}

export function reportPlan(scope: AccountScope, plan: Plan, report: PlanReport): Promise<void> {
  return sendPlanReport(scope.api, {
    title: plan.title,
    steps: plan.steps.map(({ text, estMinutes }) => ({ text, estMinutes })),
    text: plan.sourcePrompt,
    reason: report.reason,
    comment: normalizeText(report.comment),
  });
}
