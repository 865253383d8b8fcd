import { format, parseISO } from 'date-fns';
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';

import { getLatestValidDate, type LocalDate } from './localDate';

export interface Streak {
  current: number;
  best: number;
  lastCleanedOn: LocalDate | null;
  /** An ISO week such as `2026-W53`. */
  lastCountedWeek: string | null;
  /** False once a whole week has passed since `lastCountedWeek`. */
  isActive: boolean;
}

/** 1970-01-01 was a Thursday, three days into its ISO week. */
const EPOCH_WEEKDAY_OFFSET = 3;

/** Numbers ISO weeks consecutively, across years. */
export function getWeekIndex(date: LocalDate): number {
  return Math.floor((Date.parse(date) / millisecondsInDay + EPOCH_WEEKDAY_OFFSET) / daysInWeek);
}

export function isStreakActive(lastCleanedOn: LocalDate, today: LocalDate): boolean {
  return getWeekIndex(lastCleanedOn) >= getWeekIndex(today) - 1;
}

export function formatIsoWeek(date: LocalDate): string {
  return format(parseISO(date), "RRRR-'W'II");
}

export function calculateStreak(cleanedDates: LocalDate[], today: LocalDate): Streak {
  const latestValidDate = getLatestValidDate(today);
  const validDates = cleanedDates.filter((date) => date <= latestValidDate).sort();
  const lastDate = validDates.at(-1);
  if (lastDate === undefined) {
    return { current: 0, best: 0, lastCleanedOn: null, lastCountedWeek: null, isActive: false };
  }

  const weekIndexes = new Set(validDates.map(getWeekIndex));
  let current = 0;
  let best = 0;
  for (const weekIndex of weekIndexes) {
    current = weekIndexes.has(weekIndex - 1) ? current + 1 : 1;
    best = Math.max(best, current);
  }

  return {
    current,
    best,
    lastCleanedOn: lastDate,
    lastCountedWeek: formatIsoWeek(lastDate),
    isActive: isStreakActive(lastDate, today),
  };
}
