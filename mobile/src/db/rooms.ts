import { and, count, eq, getTableColumns, lte, max, sql } from 'drizzle-orm';

import { getLatestValidDate, type LocalDate } from '../domain/localDate';
import type { Executor } from './database';
import { plans } from './schema/plans';
import { rooms } from './schema/rooms';
import { sessions } from './schema/sessions';

export type Room = typeof rooms.$inferSelect;

export interface RoomSummary extends Room {
  lastCleanedOn: LocalDate | null;
  /** Saved plans, without drafts. */
  planCount: number;
}

/** Returns every room, oldest first. */
export function listRooms(executor: Executor, today: LocalDate): Promise<RoomSummary[]> {
  const lastCleanedOn = executor
    .select({ value: max(sessions.completedOn) })
    .from(sessions)
    .where(
      and(eq(sessions.roomId, rooms.id), lte(sessions.completedOn, getLatestValidDate(today))),
    );
  const planCount = executor
    .select({ value: count() })
    .from(plans)
    .where(and(eq(plans.roomId, rooms.id), eq(plans.isDraft, false)));

  return executor
    .select({
      ...getTableColumns(rooms),
      lastCleanedOn: sql<LocalDate | null>`${lastCleanedOn}`,
      planCount: sql<number>`${planCount}`,
    })
    .from(rooms)
    .orderBy(rooms.createdAt, sql`rowid`);
}

export async function findRoom(executor: Executor, roomId: string): Promise<Room | null> {
  return (await executor.select().from(rooms).where(eq(rooms.id, roomId)).get()) ?? null;
}

export async function getRoom(executor: Executor, roomId: string): Promise<Room> {
  const room = await findRoom(executor, roomId);
  if (room === null) throw new Error(`Room ${roomId} does not exist`);
  return room;
}

export async function getRoomSummary(
  executor: Executor,
  roomId: string,
  today: LocalDate,
): Promise<RoomSummary> {
  const room = (await listRooms(executor, today)).find(({ id }) => id === roomId);
  if (room === undefined) throw new Error(`Room ${roomId} does not exist`);
  return room;
}
