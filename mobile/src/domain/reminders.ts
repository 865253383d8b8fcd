import { daysInWeek } from 'date-fns/constants';

import { addLocalDays, type LocalDate, toLocalDate } from './localDate';
import { toDateTime, type LocalTime } from './localTime';

const DAILY_REMINDER_COUNT = 14;
const WEEKLY_REMINDER_COUNT = 8;

const DAY_OFFSETS = [
  ...Array.from({ length: DAILY_REMINDER_COUNT }, (_, index) => index),
  ...Array.from(
    { length: WEEKLY_REMINDER_COUNT },
    (_, index) => DAILY_REMINDER_COUNT - 1 + (index + 1) * daysInWeek,
  ),
];

export interface ReminderSlot {
  date: LocalDate;
  /** Milliseconds since the Unix epoch. */
  fireAt: number;
  cadence: 'daily' | 'weekly';
}

export interface ScheduleInput {
  time: LocalTime;
  now: number;
  lastCleanedOn: LocalDate | null;
  hasFiredToday: boolean;
}

/** Daily for two weeks from today, then weekly for eight, at the local wall-clock `time`. */
export function getReminderSlots(input: ScheduleInput): ReminderSlot[] {
  const { time, now, lastCleanedOn, hasFiredToday } = input;
  const today = toLocalDate(now);
  return DAY_OFFSETS.filter((dayOffset) => dayOffset > 0 || !hasFiredToday)
    .map((dayOffset): ReminderSlot => {
      const date = addLocalDays(today, dayOffset);
      const cadence = dayOffset < DAILY_REMINDER_COUNT ? 'daily' : 'weekly';
      return { date, fireAt: toDateTime(time, date).getTime(), cadence };
    })
    .filter(({ date, fireAt }) => fireAt > now && (lastCleanedOn === null || date > lastCleanedOn));
}

/** Returns those of `timestamps` that are earlier on the local day of `now`. */
export function filterElapsedToday(timestamps: number[], now: number): number[] {
  const today = toLocalDate(now);
  return timestamps.filter((timestamp) => timestamp <= now && toLocalDate(timestamp) === today);
}
