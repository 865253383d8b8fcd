import { useEffect, useState } from 'react';

/** Returns true once `key` has stayed the same for `durationMs`. */
export function useHasElapsed(key: string, durationMs: number): boolean {
  const [timer, setTimer] = useState({ key, hasElapsed: false });
  if (timer.key !== key) setTimer({ key, hasElapsed: false });

  useEffect(() => {
    const timeout = setTimeout(() => setTimer({ key, hasElapsed: true }), durationMs);
    return () => clearTimeout(timeout);
  }, [key, durationMs]);

  return timer.key === key && timer.hasElapsed;
}
