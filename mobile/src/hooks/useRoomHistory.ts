import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { listRoomHistory, type HistoryEntry } from '../db/history';
import { useDatabaseQuery } from './useDatabaseQuery';

const PAGE_SIZE = 30;

interface RoomHistory {
  history: UseQueryResult<HistoryEntry[]>;
  loadNextPage: () => void;
}

/** Pages by raising the limit, so a write refreshes every loaded row in one query. */
export function useRoomHistory(roomId: string): RoomHistory {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const history = useDatabaseQuery(['roomHistory', roomId, limit], (executor) =>
    listRoomHistory(executor, roomId, limit),
  );

  function loadNextPage(): void {
    if (history.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { history, loadNextPage };
}
