import type { AccountScope } from '../accountScope';
import { getPlan } from '../db/plans';
import { saveRecord } from '../db/syncedRecords';
import { parsePlanContent } from '../domain/plan';
import { applyStepEdit, type StepEdit } from '../domain/stepEdits';

/** Applies `edit` to the stored steps, so consecutive edits never overwrite each other. */
export function editPlanSteps(scope: AccountScope, planId: string, edit: StepEdit): Promise<void> {
  return scope.database.write(async (executor) => {
    const plan = await getPlan(executor, planId);
    const content = parsePlanContent({ ...plan, steps: applyStepEdit(plan.steps, edit) });
    await saveRecord(executor, 'plan', { ...plan, ...content }, scope.services.clock.now());
  });
}
