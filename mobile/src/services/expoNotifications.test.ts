import * as Notifications from 'expo-notifications';

import { expoNotificationDriver } from './expoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

it.each([
  [true, true, 'granted'],
  [false, true, 'requestable'],
  [false, false, 'blocked'],
])('maps granted %s and canAskAgain %s to %s', async (granted, canAskAgain, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain } as never);

  expect(await expoNotificationDriver.getPermission()).toBe(expected);
});

it('schedules a reminder with a dated trigger on the reminder channel', async () => {
  await expoNotificationDriver.schedule([{ fireAt: 1_800_000_000_000, title: 'Hi', body: 'Tea?' }]);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining({ title: 'Hi', body: 'Tea?' }),
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

it('presents no reminder while the app is in the foreground', async () => {
  await expoNotificationDriver.schedule([{ fireAt: 1_800_000_000_000, title: 'Hi', body: 'Tea?' }]);

  const handler = notifications.setNotificationHandler.mock.lastCall?.[0];
  expect(await handler?.handleNotification({} as never)).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

it('removes delivered reminders together with the scheduled ones', async () => {
  await expoNotificationDriver.cancelAll();

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('reports the tap that launched the app to the first subscriber only', () => {
  notifications.getLastNotificationResponse.mockReturnValue({} as never);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
  const listener = jest.fn();

  expoNotificationDriver.subscribeToTaps(listener);
  expoNotificationDriver.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
