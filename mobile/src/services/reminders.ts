import { Mutex } from 'async-mutex';

import type { AppLifecycle } from './lifecycle';
import type { NotificationDriver, NotificationPermission, Reminder } from './notifications';
import { createObservable, type Observable } from './observable';

export interface ReminderService extends Pick<NotificationDriver, 'subscribeToTaps'> {
  /** Null until it is first read. Read again on foreground, as system settings can change it. */
  permission: Observable<NotificationPermission | null>;
  /** What the phone holds. Null until a `replaceSchedule` of this launch has succeeded. */
  schedule: Observable<Reminder[] | null>;
  /** Prompts if the system still allows it, and resolves to whether permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Makes no native call if `reminders` equals `schedule`. */
  replaceSchedule: (reminders: Reminder[]) => Promise<void>;
}

export function createReminderService(
  driver: NotificationDriver,
  { isForeground }: AppLifecycle,
): ReminderService {
  const permission = createObservable<NotificationPermission | null>(null);
  const schedule = createObservable<Reminder[] | null>(null);
  const mutex = new Mutex();

  function refreshPermission(): void {
    driver.getPermission().then(permission.set, console.error);
  }
  refreshPermission();
  isForeground.subscribe(() => isForeground.get() && refreshPermission());

  return {
    permission,
    schedule,
    subscribeToTaps: driver.subscribeToTaps,
    async requestPermission() {
      permission.set(await driver.requestPermission());
      return permission.get() === 'granted';
    },
    replaceSchedule: (reminders) =>
      mutex.runExclusive(async () => {
        if (JSON.stringify(reminders) === JSON.stringify(schedule.get())) return;
        schedule.set(null);
        await driver.cancelAll();
        if (reminders.length > 0) await driver.schedule(reminders);
        schedule.set(reminders);
      }),
  };
}
