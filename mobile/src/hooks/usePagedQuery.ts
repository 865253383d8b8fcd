import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Executor } from '../db/database';
import { useDatabaseQuery } from './useDatabaseQuery';

const PAGE_SIZE = 30;

export interface PagedQuery<Row> {
  query: UseQueryResult<Row[]>;
  loadNextPage: () => void;
}

/** Pages by raising the limit, so a write refreshes every loaded row in one query. */
export function usePagedQuery<Row>(
  key: QueryKey,
  listRows: (executor: Executor, limit: number) => Promise<Row[]>,
): PagedQuery<Row> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery([...key, limit], (executor) => listRows(executor, limit));

  function loadNextPage(): void {
    if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { query, loadNextPage };
}
