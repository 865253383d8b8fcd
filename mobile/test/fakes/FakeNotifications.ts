import type {
  NotificationDriver,
  NotificationPermission,
  Reminder,
} from '../../src/services/notifications';

/** The phone's notification store, which outlives a launch of the app. */
export class FakeNotifications implements NotificationDriver {
  permission: NotificationPermission = 'requestable';
  /** What the user answers at the permission prompt. */
  promptResult: NotificationPermission = 'granted';
  promptCount = 0;
  writeCount = 0;
  scheduled: Reminder[] = [];
  private tapListener: (() => void) | null = null;
  private hasPendingTap = false;

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'requestable') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.permission;
  };

  schedule = async (reminders: Reminder[]) => {
    this.writeCount += 1;
    this.scheduled = [...this.scheduled, ...reminders];
  };

  cancelAll = async () => {
    this.writeCount += 1;
    this.scheduled = [];
  };

  subscribeToTaps = (listener: () => void) => {
    this.tapListener = listener;
    if (this.hasPendingTap) this.tapReminder();
    return () => void (this.tapListener = null);
  };

  /** While the app is closed, the tap is reported at its next launch. */
  tapReminder() {
    this.hasPendingTap = this.tapListener === null;
    this.tapListener?.();
  }
}
