import type { NotificationDriver } from '../../src/services/notifications';
import type { DevSettings } from '../devSettings';

/** Shows nothing. The reminder service holds the schedule in memory, where the dev menu reads it. */
export function createBrowserNotificationDriver(settings: DevSettings): NotificationDriver {
  return {
    getPermission: () => Promise.resolve(settings.get().notificationPermission),
    requestPermission: () => Promise.resolve(settings.get().notificationPermission),
    schedule: () => Promise.resolve(),
    cancelAll: () => Promise.resolve(),
    subscribeToTaps: () => () => {},
  };
}
