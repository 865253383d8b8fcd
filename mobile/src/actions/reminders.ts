import type { AccountScope } from '../accountScope';
import { getCachedAccount } from '../db/accountCache';
import type { LocalTime } from '../domain/localTime';
import { updateAccountSettings } from './settings';

/**
 * Asks for notification permission, and resolves to whether it is granted. A refusal leaves
 * reminders off, unless they are already on: the account's other devices use the same time.
 */
export async function setReminderTime(scope: AccountScope, time: LocalTime): Promise<boolean> {
  const isGranted = await scope.services.reminders.requestPermission();
  if (isGranted || getCachedAccount(scope.accountCache.get()).reminderTime !== null) {
    await updateAccountSettings(scope, { reminderTime: time });
  }
  return isGranted;
}

/** Assigns the one reminder offer to a session's celebration, unless a time is already set. */
export function claimReminderOffer(scope: AccountScope, sessionId: string): Promise<void> {
  const hasReminder = getCachedAccount(scope.accountCache.get()).reminderTime !== null;
  return scope.preferences.update((preferences) =>
    hasReminder || preferences.reminderOfferSessionId !== null
      ? preferences
      : { ...preferences, reminderOfferSessionId: sessionId },
  );
}
