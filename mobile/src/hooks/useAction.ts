import { useCallback } from 'react';

import type { AccountScope } from '../accountScope';
import { useAccountScope } from '../context/AccountProvider';

/** Binds `action` to the signed-in account. */
export function useAction<Args extends unknown[], Result>(
  action: (scope: AccountScope, ...args: Args) => Result,
): (...args: Args) => Result {
  const scope = useAccountScope();
  return useCallback((...args) => action(scope, ...args), [action, scope]);
}
