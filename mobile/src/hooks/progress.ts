import type { UseQueryResult } from '@tanstack/react-query';

import { listCleanedDates } from '../db/cleanedDates';
import {
  getSessionTotals,
  listGalleryEntries,
  type GalleryEntry,
  type SessionTotals,
} from '../db/progress';
import type { LocalDate } from '../domain/localDate';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useCleanedDates(): UseQueryResult<LocalDate[]> {
  return useDatabaseQuery(['cleanedDates'], listCleanedDates);
}

export function useSessionTotals(): UseQueryResult<SessionTotals> {
  return useDatabaseQuery(['sessionTotals'], getSessionTotals);
}

export function useGallery(): PagedQuery<GalleryEntry> {
  return usePagedQuery(['gallery'], listGalleryEntries);
}
