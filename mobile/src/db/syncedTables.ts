import { checkIns } from './schema/checkIns';
import { letters } from './schema/letters';
import { plans } from './schema/plans';
import { rooms } from './schema/rooms';
import { cleanedDates, sessions } from './schema/sessions';

/** Each of these tables has a text `id` and an `updatedAt`. Parents precede their children. */
export const SYNCED_TABLES = {
  room: rooms,
  plan: plans,
  session: sessions,
  cleanedDate: cleanedDates,
  letter: letters,
  checkIn: checkIns,
};

export type RecordKind = keyof typeof SYNCED_TABLES;
export type SyncedRow<Kind extends RecordKind> = (typeof SYNCED_TABLES)[Kind]['$inferSelect'];

export const RECORD_KINDS = Object.keys(SYNCED_TABLES) as RecordKind[];

export const DELETABLE_KINDS = ['room', 'plan'] as const;
export type DeletableKind = (typeof DELETABLE_KINDS)[number];
