import type { AccountScope } from '../accountScope';
import { getCachedAccount } from '../db/accountCache';
import { loadRankingInput } from '../db/suggestions';
import { toLocalDate } from '../domain/localDate';
import { filterElapsedToday, getReminderSlots } from '../domain/reminders';
import { rankSuggestions } from '../domain/suggestion';
import { composeReminder } from '../locales/composeReminder';
import type { Reminder } from '../services/notifications';
import { combineSubscriptions } from '../services/observable';
import type { BackgroundJob } from './scheduler';

async function buildReminders(
  scope: AccountScope,
  now: number,
  hasFiredToday: boolean,
): Promise<Reminder[]> {
  const time = getCachedAccount(scope.accountCache.get()).reminderTime;
  if (time === null || scope.services.reminders.permission.get() !== 'granted') return [];

  const input = await scope.database.read((executor) =>
    loadRankingInput(executor, toLocalDate(now)),
  );
  const { lastCleanedOn } = input;
  return getReminderSlots({ time, now, lastCleanedOn, hasFiredToday }).map((slot) => {
    const mood = slot.date === input.today ? input.mood : null;
    const [suggestion] = rankSuggestions({ ...input, today: slot.date, mood }, 1);
    return { fireAt: slot.fireAt, ...composeReminder(slot, suggestion?.title) };
  });
}

function saveReminderTimestamps(scope: AccountScope, reminderTimestamps: number[]): Promise<void> {
  return scope.preferences.update((preferences) =>
    preferences.reminderTimestamps.join() === reminderTimestamps.join()
      ? preferences
      : { ...preferences, reminderTimestamps },
  );
}

/** Keeps the phone's notifications consistent with the reminder time and the cleaned dates. */
export const reminderJob: BackgroundJob = {
  requiresServer: false,
  async run(scope) {
    const { clock, reminders: reminderService } = scope.services;
    if (reminderService.permission.get() === null) return;

    const now = clock.now();
    const firedTimestamps = filterElapsedToday(scope.preferences.get().reminderTimestamps, now);
    const reminders = await buildReminders(scope, now, firedTimestamps.length > 0);
    // A sign-out during the read has cancelled the schedule, which must stay empty.
    if (scope.signal.aborted) return;
    await reminderService.replaceSchedule(reminders);
    await saveReminderTimestamps(scope, [
      ...firedTimestamps,
      ...reminders.map(({ fireAt }) => fireAt),
    ]);
  },
  subscribe({ accountCache, database, services }, trigger) {
    return combineSubscriptions([
      accountCache.subscribe(trigger),
      database.subscribeToMajorWrites(trigger),
      services.reminders.permission.subscribe(trigger),
    ]);
  },
};
