import type { UseQueryResult } from '@tanstack/react-query';

import { listCleanedDates } from '../db/cleanedDates';
import {
  countCompletions,
  getSessionTotals,
  listGalleryEntries,
  type CompletionCounts,
  type GalleryEntry,
  type SessionTotals,
} from '../db/progress';
import type { LocalDate } from '../domain/localDate';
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
