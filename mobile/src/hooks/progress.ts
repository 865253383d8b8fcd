import type { UseQueryResult } from '@tanstack/react-query';

import { findLastCleanedDate, listCleanedDates } from '../db/cleanedDates';
import {
  countCompletions,
  getSessionTotals,
  listGalleryEntries,
  type CompletionCounts,
  type GalleryEntry,
  type SessionTotals,
} from '../db/progress';
import { getHouseState, type HouseState } from '../domain/houseState';
import type { LocalDate } from '../domain/localDate';
import { calculateStreak, type Streak } from '../domain/streak';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useToday } from './useToday';

export function useCleanedDates(): UseQueryResult<LocalDate[]> {
  return useDatabaseQuery(['cleanedDates'], listCleanedDates);
}

export function useSessionTotals(): UseQueryResult<SessionTotals> {
  return useDatabaseQuery(['sessionTotals'], getSessionTotals);
}

/** Keyed by `sessionId`, so a celebration never starts with the counts of the previous one. */
export function useCompletionCounts(sessionId: string): UseQueryResult<CompletionCounts> {
  const today = useToday();
  return useDatabaseQuery(['completionCounts', sessionId, today], (executor) =>
    countCompletions(executor, today),
  );
}

export function useGallery(): PagedQuery<GalleryEntry> {
  return usePagedQuery(['gallery'], listGalleryEntries);
}

export function useHouseState(): UseQueryResult<HouseState> {
  const today = useToday();
  return useDatabaseQuery(['houseState', today], async (executor) =>
    getHouseState(await findLastCleanedDate(executor, today), today),
  );
}

export function useStreak(): UseQueryResult<Streak> {
  const today = useToday();
  return useDatabaseQuery(['streak', today], async (executor) =>
    calculateStreak(await listCleanedDates(executor), today),
  );
}
