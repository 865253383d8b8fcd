import type { NotificationDriver } from '../../src/services/notifications';

/** Shows nothing. The reminder service holds the schedule in memory, where the dev menu reads it. */
export const browserNotificationDriver: NotificationDriver = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve('granted'),
  schedule: () => Promise.resolve(),
  cancelAll: () => Promise.resolve(),
  subscribeToTaps: () => () => {},
};
