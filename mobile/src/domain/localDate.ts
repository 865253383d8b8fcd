import { addDays, endOfDay, lightFormat, parseISO, startOfISOWeek } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

/** A calendar day in the device's time zone, as `YYYY-MM-DD`. Sorts chronologically as text. */
export type LocalDate = string;

/** Travelling west can put a stored date up to two calendar days ahead of today. */
const MAX_DAYS_AHEAD = 2;

export function toLocalDate(instant: Date | number): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns the Monday of the ISO week. */
export function getWeekStartDate(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseISO(date)));
}

/** Returns 0 for a `date` after `today`. */
export function countDaysSince(date: LocalDate, today: LocalDate): number {
  // Both dates parse as UTC midnight, so the difference is a whole number of days.
  return Math.max(0, (Date.parse(today) - Date.parse(date)) / millisecondsInDay);
}

/** A stored date after the returned one came from a wrong clock and is ignored until its day. */
export function getLatestValidDate(today: LocalDate): LocalDate {
  return addLocalDays(today, MAX_DAYS_AHEAD);
}

export function getMsUntilMidnight(now: number): number {
  return endOfDay(now).getTime() - now + 1;
}

/** Cycles through `options`, one a day. */
export function pickByDate<Option>(options: readonly Option[], date: LocalDate): Option {
  const option = options.at((Date.parse(date) / millisecondsInDay) % options.length);
  if (option === undefined) throw new RangeError('options must not be empty');
  return option;
}
