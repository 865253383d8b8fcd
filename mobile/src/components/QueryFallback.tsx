import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState, LoadingState } from './ui';

type QueryFallbackProps = { queries: readonly UseQueryResult[] };

/** The body of a screen until all of its `queries` have data. */
export function QueryFallback({ queries }: QueryFallbackProps): ReactElement {
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length === 0) return <LoadingState />;
  return <ErrorState onRetry={() => Promise.all(failedQueries.map((query) => query.refetch()))} />;
}
