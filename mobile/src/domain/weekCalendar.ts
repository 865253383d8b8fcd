import { daysInWeek } from 'date-fns/constants';

import { addLocalDays, getWeekStartDate, type LocalDate } from './localDate';
import { getWeekIndex } from './streak';

const WEEKS_PER_PAGE = 12;

export interface CalendarWeek {
  /** The Monday of the ISO week. */
  startDate: LocalDate;
  /** Relative to the current week: -1 is last week. */
  weekOffset: number;
  isCleaned: boolean;
}

export interface WeekCalendar {
  /** One page, oldest first. */
  weeks: CalendarWeek[];
  hasEarlierPage: boolean;
  /** Counts all pages. */
  cleanedWeekCount: number;
}

/**
 * Page 0 holds the current week. No page starts before the first cleaned week, so a short history
 * is followed by future weeks instead of being preceded by empty ones.
 */
export function getWeekCalendar(
  cleanedDates: LocalDate[],
  today: LocalDate,
  pageIndex: number,
): WeekCalendar {
  const currentIndex = getWeekIndex(today);
  const currentStartDate = getWeekStartDate(today);
  const cleanedOffsets = new Set(
    cleanedDates.map((date) => getWeekIndex(date) - currentIndex).filter((offset) => offset <= 0),
  );
  const firstOffset = Math.min(0, ...cleanedOffsets);
  const pageOffset = Math.max(firstOffset, 1 - (pageIndex + 1) * WEEKS_PER_PAGE);

  return {
    weeks: Array.from({ length: WEEKS_PER_PAGE }, (_, index) => {
      const weekOffset = pageOffset + index;
      const startDate = addLocalDays(currentStartDate, weekOffset * daysInWeek);
      return { startDate, weekOffset, isCleaned: cleanedOffsets.has(weekOffset) };
    }),
    hasEarlierPage: pageOffset > firstOffset,
    cleanedWeekCount: cleanedOffsets.size,
  };
}
