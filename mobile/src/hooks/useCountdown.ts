import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Starts at mount. It reads the clock, because timers stop while the app is in the background. */
export function useCountdown(durationMs: number): Countdown {
  const { clock, lifecycle } = useServices();
  const [startMs, setStartMs] = useState(() => clock.now());

  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, millisecondsInSecond);
      const unsubscribe = lifecycle.isForeground.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  const remainingSeconds = useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((startMs + durationMs - clock.now()) / millisecondsInSecond)),
  );

  return { remainingSeconds, restart: () => setStartMs(clock.now()) };
}
