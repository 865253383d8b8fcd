import { combineSubscriptions, createObservable } from '../src/services/observable';
import type { ReminderService } from '../src/services/reminders';

const tapCount = createObservable(0);

export function simulateReminderTap(): void {
  tapCount.set(tapCount.get() + 1);
}

/** Returns a service that reports simulated taps as well as real ones. */
export function addSimulatedTaps(reminders: ReminderService): ReminderService {
  return {
    ...reminders,
    subscribeToTaps(listener) {
      return combineSubscriptions([
        reminders.subscribeToTaps(listener),
        tapCount.subscribe(listener),
      ]);
    },
  };
}
