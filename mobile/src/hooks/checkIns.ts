import type { UseQueryResult } from '@tanstack/react-query';

import { saveCheckIn } from '../actions/checkIns';
import { findCheckIn, type CheckIn } from '../db/checkIns';
import type { CheckInInput } from '../domain/checkIn';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

export function useTodayCheckIn(): UseQueryResult<CheckIn | null> {
  const today = useToday();
  return useDatabaseQuery(['checkIn', today], (executor) => findCheckIn(executor, today));
}

export function useSaveCheckIn(): (input: CheckInInput) => Promise<void> {
  return useAction(saveCheckIn);
}
