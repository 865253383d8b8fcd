import type { Unsubscribe } from './observable';

/** `blocked` means that the system shows no further prompt, so only its settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface Reminder {
  /** Milliseconds since the Unix epoch. */
  fireAt: number;
  title: string;
  body: string;
}

/** The phone's local notifications. */
export interface NotificationDriver {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** A reminder that is due while the app is on the screen is not presented. */
  schedule: (reminders: Reminder[]) => Promise<void>;
  /** Also removes delivered reminders, which name a plan of the account. */
  cancelAll: () => Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps: (listener: () => void) => Unsubscribe;
}
