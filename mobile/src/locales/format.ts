import { format, parseISO } from 'date-fns';
import { daysInWeek, daysInYear } from 'date-fns/constants';

import type { Range } from '../domain/limits';
import { countDaysSince, type LocalDate } from '../domain/localDate';
import { toDateTime, type LocalTime } from '../domain/localTime';
import { getTotalMinutes, type Step } from '../domain/plan';
import { getTextLength, validateText } from '../domain/text';
import { translate } from '.';

/** Past this age, a month and day alone could mean either of two years. */
const MAX_DAYS_WITHOUT_YEAR = daysInYear - 60;

/** Two words of this length fit one line of the largest type on the narrowest phone. */
const MAX_JOINED_LENGTH = 14;

/** Joins the last two words of a text of four or more, so its last line never holds only one. */
export function preventOrphan(text: string): string {
  const words = text.split(' ');
  const ending = words.splice(-2).join('\u00A0');
  return words.length < 2 || ending.length > MAX_JOINED_LENGTH
    ? text
    : [...words, ending].join(' ');
}

export function joinFacts(...facts: (string | null)[]): string {
  return facts.filter((fact) => fact !== null).join(', ');
}

/** "4 steps, 6 min" */
export function formatStepSummary(steps: Step[]): string {
  return joinFacts(
    translate('common.steps', { count: steps.length }),
    translate('common.minutes', { count: getTotalMinutes(steps) }),
  );
}

/** "Feb 1" */
export function formatDate(date: LocalDate): string {
  return format(parseISO(date), translate('dates.dayPattern'));
}

/** "Feb 1, 2027" */
export function formatDateWithYear(timestamp: number): string {
  return format(timestamp, translate('dates.dayWithYearPattern'));
}

/** "Feb 2027" */
export function formatMonth(date: LocalDate): string {
  return format(parseISO(date), translate('dates.monthPattern'));
}

/** "Sunday, January 10" */
export function formatLongDate(date: LocalDate): string {
  return format(parseISO(date), translate('dates.longDayPattern'));
}

/** "18:30" or "6:30 PM" */
export function formatTime(time: LocalTime, is24Hour: boolean): string {
  const pattern = translate(is24Hour ? 'dates.time24HourPattern' : 'dates.time12HourPattern');
  return format(toDateTime(time), pattern);
}

/** "Today", "Yesterday", "Friday", "Dec 28" or "Dec 28, 2025" */
export function formatPastDay(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysSince(date, today);
  if (dayCount === 0) return translate('dates.today');
  if (dayCount === 1) return translate('dates.yesterday');
  if (dayCount < daysInWeek) return format(parseISO(date), translate('dates.weekdayPattern'));
  if (dayCount < MAX_DAYS_WITHOUT_YEAR) return formatDate(date);
  return format(parseISO(date), translate('dates.dayWithYearPattern'));
}

/** "Cleaned today", "Cleaned on Friday" or "Cleaned Jan 2" */
export function formatLastCleaned(date: LocalDate | null, today: LocalDate): string {
  if (date === null) return translate('dates.cleanedNever');
  const dayCount = countDaysSince(date, today);
  if (dayCount === 0) return translate('dates.cleanedToday');
  if (dayCount === 1) return translate('dates.cleanedYesterday');
  const key = dayCount < daysInWeek ? 'dates.cleanedOnWeekday' : 'dates.cleanedOnDate';
  return translate(key, { day: formatPastDay(date, today) });
}

/** Returns the message for a text field, or undefined if `text` is valid. */
export function getTextErrorMessage(
  text: string,
  range: Range,
  emptyMessage: string,
): string | undefined {
  switch (validateText(text, range)) {
    case null:
      return undefined;
    case 'empty':
      return emptyMessage;
    case 'tooShort':
      return translate('errors.textTooShort', { min: range.min });
    case 'tooLong':
      return translate('errors.textTooLong', { length: getTextLength(text), max: range.max });
  }
}
