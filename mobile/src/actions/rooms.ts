import { randomUUID } from 'expo-crypto';

import type { AccountScope } from '../accountScope';
import { getRoom, type Room } from '../db/rooms';
import { deleteRecord, saveRecord } from '../db/syncedRecords';
import { LIMITS } from '../domain/limits';
import { parseText } from '../domain/text';

export type RoomInput = Pick<Room, 'name' | 'icon'>;

/** Returns the new room's id. */
export async function createRoom(scope: AccountScope, input: RoomInput): Promise<string> {
  const now = scope.services.clock.now();
  const room = { id: randomUUID(), ...parseRoomInput(input), createdAt: now };
  await scope.database.write((executor) => saveRecord(executor, 'room', room, now));
  return room.id;
}

export function updateRoom(scope: AccountScope, roomId: string, input: RoomInput): Promise<void> {
  return scope.database.write(async (executor) => {
    const room = await getRoom(executor, roomId);
    const values = { ...room, ...parseRoomInput(input) };
    await saveRecord(executor, 'room', values, scope.services.clock.now());
  });
}

/** Also deletes the room's plans and sessions. Cleaned dates remain. */
export function deleteRoom(scope: AccountScope, roomId: string): Promise<void> {
  return scope.database.write((executor) => deleteRecord(executor, 'room', roomId));
}

function parseRoomInput({ name, icon }: RoomInput): RoomInput {
  return { name: parseText('name', name, LIMITS.roomName), icon };
}
