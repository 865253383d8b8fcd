import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import { getMsUntilMidnight, toLocalDate, type LocalDate } from '../domain/localDate';

/** Returns the local date, which changes at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  const { clock, lifecycle } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function refreshDate(): void {
        const now = clock.now();
        clearTimeout(timer);
        timer = setTimeout(refreshDate, getMsUntilMidnight(now));
        onChange();
      }
      refreshDate();
      const unsubscribe = lifecycle.isForeground.subscribe(refreshDate);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );

  return useSyncExternalStore(subscribe, () => toLocalDate(clock.now()));
}
