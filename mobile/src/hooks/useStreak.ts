import type { UseQueryResult } from '@tanstack/react-query';

import { listCleanedDates } from '../db/cleanedDates';
import { calculateStreak, type Streak } from '../domain/streak';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

export function useStreak(): UseQueryResult<Streak> {
  const today = useToday();
  return useDatabaseQuery(['streak', today], async (executor) =>
    calculateStreak(await listCleanedDates(executor), today),
  );
}
