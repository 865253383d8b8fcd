import { useCallback } from 'react';

import { getErrorMessage } from '../errorMessage';
import type { MessageKey } from '../locales';
import { useToast } from './ui';

type RunWithErrorToast = (operation: () => Promise<unknown>) => Promise<void>;

/**
 * Returns a function that runs an operation and shows its failure as a toast. `localErrorKey`
 * words a failure that did not come from a request.
 */
export function useErrorToast(localErrorKey?: MessageKey): RunWithErrorToast {
  const showToast = useToast();
  return useCallback(
    async (operation) => {
      try {
        await operation();
      } catch (error) {
        showToast(getErrorMessage(error, localErrorKey));
      }
    },
    [showToast, localErrorKey],
  );
}
