import { and, eq, sql } from 'drizzle-orm';

import type { Executor } from './database';
import { checkIns } from './schema/checkIns';
import { letters } from './schema/letters';
import { outbox } from './schema/outbox';
import { plans } from './schema/plans';
import { rooms } from './schema/rooms';
import { cleanedDates, sessions } from './schema/sessions';

/** Each of these tables has a text `id` and an `updatedAt`. */
const SYNCED_TABLES = {
  room: rooms,
  plan: plans,
  session: sessions,
  cleanedDate: cleanedDates,
  letter: letters,
  checkIn: checkIns,
};

export type RecordKind = keyof typeof SYNCED_TABLES;

type RecordValues<Kind extends RecordKind> = Omit<
  (typeof SYNCED_TABLES)[Kind]['$inferSelect'],
  'updatedAt'
>;

/** Inserts or replaces a synced record, and queues it in the outbox. */
export async function saveRecord<Kind extends RecordKind>(
  executor: Executor,
  kind: Kind,
  values: RecordValues<Kind>,
  now: number,
): Promise<void> {
  const table: (typeof SYNCED_TABLES)[RecordKind] = SYNCED_TABLES[kind];
  const row = { ...values, updatedAt: now } as typeof table.$inferInsert;
  await executor
    .insert(table)
    .values(row)
    .onConflictDoUpdate({
      target: table.id,
      // An edit must supersede the version that it was made on, even if the clock is behind.
      set: { ...row, updatedAt: sql`max(${now}, ${table.updatedAt} + 1)` },
    });
  await enqueueChange(executor, kind, row.id, 'save');
}

/** Deletes a synced record with its dependents, and queues the deletion in the outbox. */
export async function deleteRecord(
  executor: Executor,
  kind: RecordKind,
  recordId: string,
): Promise<void> {
  const table = SYNCED_TABLES[kind];
  await executor.delete(table).where(eq(table.id, recordId));
  await enqueueChange(executor, kind, recordId, 'delete');
}

async function enqueueChange(
  executor: Executor,
  kind: RecordKind,
  recordId: string,
  operation: 'save' | 'delete',
): Promise<void> {
  // The new row takes a new sequence, so acknowledging an earlier change cannot remove it.
  await executor.delete(outbox).where(and(eq(outbox.kind, kind), eq(outbox.recordId, recordId)));
  await executor.insert(outbox).values({ kind, recordId, operation });
}
