import { lightFormat, parseISO } from 'date-fns';

import type { LocalDate } from './localDate';

/** A wall-clock time, as `HH:mm`. */
export type LocalTime = string;

/** No time zone changed its offset on this day, so every wall-clock time exists in it. */
const REFERENCE_DATE = '2025-01-15';

export function toLocalTime(instant: Date | number): LocalTime {
  return lightFormat(instant, 'HH:mm');
}

/** Omit `date` where only the time of day is read, as in a picker or a label. */
export function toDateTime(time: LocalTime, date: LocalDate = REFERENCE_DATE): Date {
  return parseISO(`${date}T${time}`);
}
