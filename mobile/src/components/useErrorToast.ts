import { useCallback } from 'react';

import { getErrorMessage } from '../errorMessage';
import { useToast } from './ui';

type RunWithErrorToast = (operation: () => Promise<unknown>) => Promise<void>;

/** Returns a function that runs an operation and shows its failure as a toast. */
export function useErrorToast(): RunWithErrorToast {
  const showToast = useToast();
  return useCallback(
    async (operation) => {
      try {
        await operation();
      } catch (error) {
        showToast(getErrorMessage(error));
      }
    },
    [showToast],
  );
}
