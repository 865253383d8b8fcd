import type { UseQueryResult } from '@tanstack/react-query';

import { saveStarterPlan, type StarterReference } from '../actions/starterPlans';
import { listPlanCandidates, loadRankingInput } from '../db/suggestions';
import type { PlanCandidate } from '../domain/planCandidates';
import type { RankingInput } from '../domain/suggestion';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

export function usePlanCandidates(): UseQueryResult<PlanCandidate[]> {
  const today = useToday();
  return useDatabaseQuery(['planCandidates', today], (executor) =>
    listPlanCandidates(executor, today),
  );
}

export function useRankingInput(): UseQueryResult<RankingInput> {
  const today = useToday();
  return useDatabaseQuery(['rankingInput', today], (executor) => loadRankingInput(executor, today));
}

export function useSaveStarterPlan(): (reference: StarterReference) => Promise<string> {
  return useAction(saveStarterPlan);
}
