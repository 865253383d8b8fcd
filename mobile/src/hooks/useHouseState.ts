import type { UseQueryResult } from '@tanstack/react-query';

import { findLastCleanedDate } from '../db/cleanedDates';
import { getHouseState, type HouseState } from '../domain/houseState';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

export function useHouseState(): UseQueryResult<HouseState> {
  const today = useToday();
  return useDatabaseQuery(['houseState', today], async (executor) =>
    getHouseState(await findLastCleanedDate(executor, today), today),
  );
}
