import type { UseQueryResult } from '@tanstack/react-query';

import { createRoom, deleteRoom, updateRoom, type RoomInput } from '../actions/rooms';
import { listRoomHistory, type HistoryEntry } from '../db/history';
import { listRooms, type RoomSummary } from '../db/rooms';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useToday } from './useToday';

export function useRooms(): UseQueryResult<RoomSummary[]> {
  const today = useToday();
  return useDatabaseQuery(['rooms', today], (executor) => listRooms(executor, today));
}

export function useCreateRoom(): (input: RoomInput) => Promise<string> {
  return useAction(createRoom);
}

export function useUpdateRoom(): (roomId: string, input: RoomInput) => Promise<void> {
  return useAction(updateRoom);
}

export function useDeleteRoom(): (roomId: string) => Promise<void> {
  return useAction(deleteRoom);
}

export function useRoomHistory(roomId: string): PagedQuery<HistoryEntry> {
  return usePagedQuery(['roomHistory', roomId], (executor, limit) =>
    listRoomHistory(executor, roomId, limit),
  );
}
