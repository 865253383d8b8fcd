import type { AccountScope } from '../accountScope';
import type { ReportReason } from '../api/generated';
import { sendPlanReport } from '../api/plans';
import type { Plan } from '../db/plans';
import { normalizeText } from '../domain/text';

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
