import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { AccountScope } from '../accountScope';
import { useRequiredContext } from './useRequiredContext';

/** The first element of every query key that a database write invalidates. */
export const DATABASE_QUERY_KEY = 'database';

const AccountScopeContext = createContext<AccountScope | null>(null);

// The default scheduler is a timer, which can let a frame pass between a write and its render.
notifyManager.setScheduler(queueMicrotask);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // A screen that opens again reads the database, and never starts from an outdated copy.
        gcTime: 0,
        placeholderData: keepPreviousData,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

type AccountProviderProps = { scope: AccountScope; children: ReactNode };

export function AccountProvider({ scope, children }: AccountProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      scope.database.subscribe(
        () => void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] }),
      ),
    [scope, queryClient],
  );

  return (
    <AccountScopeContext value={scope}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountScopeContext>
  );
}

export function useAccountScope(): AccountScope {
  return useRequiredContext(AccountScopeContext, 'AccountProvider');
}
