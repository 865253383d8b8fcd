import { type ComponentType, type PropsWithChildren, useEffect, useRef, useState } from 'react';

import { useObservable } from '../../context/useObservable';
import { createObservable, type Observable } from '../../services/observable';
import { SheetContainer } from './SheetProvider';

const CLOSE_TIMEOUT_MS = 1_000;

function createContainer(isExpired: Observable<boolean>): ComponentType<PropsWithChildren> {
  return function ExpiringContainer({ children }) {
    return useObservable(isExpired) ? null : <SheetContainer>{children}</SheetContainer>;
  };
}

/**
 * Returns a container that removes its sheet `CLOSE_TIMEOUT_MS` after it closes or unmounts. The
 * library can lose a dismissal that races the opening animation, and the sheet would block the app.
 */
export function useExpiringContainer(isOpen: boolean): ComponentType<PropsWithChildren> {
  // Not React state: the portal keeps rendering the container after this hook has unmounted.
  const [isExpired] = useState(() => createObservable(false));
  const [Container] = useState(() => createContainer(isExpired));
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (!isOpen) return;
    // Fast Refresh runs the cleanup while the sheet stays open.
    clearTimeout(timerRef.current);
    return () => {
      timerRef.current = setTimeout(() => isExpired.set(true), CLOSE_TIMEOUT_MS);
    };
  }, [isOpen, isExpired]);

  return Container;
}
