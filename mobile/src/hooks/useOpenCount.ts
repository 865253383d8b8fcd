import { useState } from 'react';

/** Counts how often `isOpen` has become true, including in the current render. */
export function useOpenCount(isOpen: boolean): number {
  const [{ wasOpen, openCount }, setState] = useState({ wasOpen: false, openCount: 0 });
  if (isOpen === wasOpen) return openCount;

  const nextCount = openCount + Number(isOpen);
  setState({ wasOpen: isOpen, openCount: nextCount });
  return nextCount;
}
