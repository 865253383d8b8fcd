import { pickByDate } from '../domain/localDate';
import type { ReminderSlot } from '../domain/reminders';
import { translate } from '.';

/** Neither count is a multiple of 7, so the text does not repeat on the same weekday. */
const DAILY_TEXT_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
const WEEKLY_TEXT_NUMBERS = [1, 2, 3, 4] as const;

/**
 * Deterministic, so a rebuilt schedule equals the previous one. A lock screen shows this text,
 * so it names the plan but no mood or time since the last clean.
 */
export function composeReminder(
  { date, cadence }: ReminderSlot,
  planTitle: string | undefined,
): { title: string; body: string } {
  const text =
    cadence === 'daily'
      ? (`reminders.daily.${pickByDate(DAILY_TEXT_NUMBERS, date)}` as const)
      : (`reminders.weekly.${pickByDate(WEEKLY_TEXT_NUMBERS, date)}` as const);
  const message = translate(`${text}.body`);
  const body =
    planTitle === undefined
      ? message
      : translate('suggestion.reminderBody', { message, title: planTitle });
  return { title: translate(`${text}.title`), body };
}
