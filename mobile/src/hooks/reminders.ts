import { useEffect } from 'react';

import { claimReminderOffer, setReminderTime } from '../actions/reminders';
import { useServices } from '../context/ServicesContext';
import { useObservable } from '../context/useObservable';
import type { LocalTime } from '../domain/localTime';
import { formatTime } from '../locales/format';
import type { NotificationPermission } from '../services/notifications';
import { useAccount, usePreferences } from './account';
import { useAction } from './useAction';

export function useNotificationPermission(): NotificationPermission | null {
  return useObservable(useServices().reminders.permission);
}

/** The reminder time in the phone's 12 or 24 hour format, or null while reminders are off. */
export function useReminderTimeLabel(): string | null {
  const { reminderTime } = useAccount();
  const { timePicker } = useServices();
  return reminderTime === null ? null : formatTime(reminderTime, timePicker.uses24HourClock());
}

export function useSetReminderTime(): (time: LocalTime) => Promise<boolean> {
  return useAction(setReminderTime);
}

/** True on the celebration of one session only: the first that this device shows. */
export function useHasReminderOffer(sessionId: string): boolean {
  const claimOffer = useAction(claimReminderOffer);
  useEffect(() => {
    claimOffer(sessionId).catch(console.error);
  }, [claimOffer, sessionId]);
  return usePreferences().reminderOfferSessionId === sessionId;
}
