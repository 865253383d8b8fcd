import { listRoomHistory, type HistoryEntry } from '../db/history';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useRoomHistory(roomId: string): PagedQuery<HistoryEntry> {
  return usePagedQuery(['roomHistory', roomId], (executor, limit) =>
    listRoomHistory(executor, roomId, limit),
  );
}
