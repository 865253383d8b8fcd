import { countDaysSince, type LocalDate } from './localDate';

export const RECURRENCE_DAYS = [1, 3, 7, 30] as const;

export type RecurrenceDays = (typeof RECURRENCE_DAYS)[number];

export interface Recurrence {
  recurrenceDays: number | null;
  lastCompletedOn: LocalDate | null;
}

export function isRecurrenceDays(dayCount: number | null): dayCount is RecurrenceDays {
  return RECURRENCE_DAYS.some((option) => option === dayCount);
}

/** A boolean by design: further elapsed intervals never accumulate. */
export function hasIntervalElapsed(
  { recurrenceDays, lastCompletedOn }: Recurrence,
  today: LocalDate,
): boolean {
  if (recurrenceDays === null) return false;
  return lastCompletedOn === null || countDaysSince(lastCompletedOn, today) >= recurrenceDays;
}
