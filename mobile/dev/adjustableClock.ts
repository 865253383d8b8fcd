import { createObservable } from '../src/services/observable';
import type { Services } from '../src/services/types';
import type { DevSettings } from './devSettings';

export function createAdjustableClock(
  { clock, lifecycle }: Services,
  settings: DevSettings,
): Pick<Services, 'clock' | 'lifecycle'> {
  const isForeground = createObservable(lifecycle.isForeground.get());
  lifecycle.isForeground.subscribe(() => isForeground.set(lifecycle.isForeground.get()));

  let { clockOffsetMs } = settings.get();
  settings.subscribe(() => {
    if (settings.get().clockOffsetMs === clockOffsetMs) return;
    // The app sees the jump as time spent in the background.
    isForeground.set(false);
    clockOffsetMs = settings.get().clockOffsetMs;
    isForeground.set(true);
  });

  return {
    clock: { ...clock, now: () => clock.now() + clockOffsetMs },
    lifecycle: { isForeground },
  };
}
