import type { UseQueryResult } from '@tanstack/react-query';

import {
  createPlan,
  deletePlan,
  editPlanSteps,
  reportPlan,
  updatePlan,
  type PlanChanges,
  type PlanInput,
  type PlanReport,
} from '../actions/plans';
import { findPlan, listRoomPlans, type Plan, type PlanSummary } from '../db/plans';
import type { StepEdit } from '../domain/stepEdits';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function usePlan(planId: string): UseQueryResult<Plan | null> {
  return useDatabaseQuery(['plan', planId], (executor) => findPlan(executor, planId));
}

export function useRoomPlans(roomId: string): UseQueryResult<PlanSummary[]> {
  return useDatabaseQuery(['roomPlans', roomId], (executor) => listRoomPlans(executor, roomId));
}

export function useCreatePlan(): (input: PlanInput) => Promise<string> {
  return useAction(createPlan);
}

export function useUpdatePlan(): (planId: string, changes: PlanChanges) => Promise<void> {
  return useAction(updatePlan);
}

export function useEditPlanSteps(): (planId: string, edit: StepEdit) => Promise<void> {
  return useAction(editPlanSteps);
}

export function useReportPlan(): (plan: Plan, report: PlanReport) => Promise<void> {
  return useAction(reportPlan);
}

export function useDeletePlan(): (planId: string) => Promise<void> {
  return useAction(deletePlan);
}
