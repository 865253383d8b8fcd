import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { translate } from '../locales';
import type { NotificationDriver, NotificationPermission } from './notifications';

const CHANNEL_ID = 'reminders';

const MUTED: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function registerChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('reminders.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

export const expoNotificationDriver: NotificationDriver = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows its prompt only after a channel exists.
    await registerChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  async schedule(reminders) {
    // The default handler would ring over the open app, in the middle of a session too.
    Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(MUTED) });
    await registerChannel();
    for (const { fireAt, title, body } of reminders) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    }
  },
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  subscribeToTaps(listener) {
    function handleResponse(): void {
      // The stored response would otherwise be reported again to the next subscriber.
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse() !== null) handleResponse();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
