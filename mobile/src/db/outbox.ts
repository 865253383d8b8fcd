import { and, count, desc, eq, inArray, isNotNull, isNull, max, sql } from 'drizzle-orm';
import type { SQLWrapper } from 'drizzle-orm';

import type { Executor } from './database';
import { outbox } from './schema/outbox';
import { sessions } from './schema/sessions';
import { tombstones } from './schema/syncState';
import { RECORD_KINDS, SYNCED_TABLES, type RecordKind } from './syncedTables';

export type OutboxEntry = typeof outbox.$inferSelect;
export type Change = Pick<OutboxEntry, 'kind' | 'recordId' | 'operation'>;
export type RefusalReason = 'invalid' | 'limit';

export interface RefusedRecord {
  kind: RecordKind;
  recordId: string;
  reason: RefusalReason;
  /** The record's name or title, if it has one. */
  label: string | null;
}

export async function enqueueChange(executor: Executor, change: Change): Promise<void> {
  // The new row takes a new sequence, so acknowledging an earlier change cannot remove it.
  await removeChanges(executor, change.kind, [change.recordId]);
  await executor.insert(outbox).values(change);
}

export async function removeChanges(
  executor: Executor,
  kind: RecordKind,
  recordIds: string[] | SQLWrapper,
): Promise<void> {
  await executor
    .delete(outbox)
    .where(and(eq(outbox.kind, kind), inArray(outbox.recordId, recordIds)));
}

/** Replaces the outbox with every deletion and every record that this device knows. */
export async function enqueueEverything(executor: Executor): Promise<void> {
  const insert = sql`insert into ${outbox} (kind, record_id, operation)`;
  await executor.delete(outbox);
  await executor.run(sql`${insert} select kind, record_id, 'delete' from ${tombstones}`);
  for (const kind of RECORD_KINDS) {
    const isSynced = kind === 'session' ? isNotNull(sessions.endedAt) : sql`true`;
    await executor.run(
      sql`${insert} select ${kind}, id, 'save' from ${SYNCED_TABLES[kind]} where ${isSynced}`,
    );
  }
}

/** Lists rooms first: renaming one moves it behind its children, which the server refuses alone. */
export function listPendingEntries(executor: Executor, limit: number): Promise<OutboxEntry[]> {
  return executor
    .select()
    .from(outbox)
    .where(isNull(outbox.refusalReason))
    .orderBy(desc(eq(outbox.kind, 'room')), outbox.sequence)
    .limit(limit);
}

export async function countPendingEntries(executor: Executor): Promise<number> {
  const row = await executor
    .select({ value: count() })
    .from(outbox)
    .where(isNull(outbox.refusalReason))
    .get();
  return row?.value ?? 0;
}

/** Returns 0 for an empty outbox. */
export async function getLatestSequence(executor: Executor): Promise<number> {
  const row = await executor
    .select({ value: max(outbox.sequence) })
    .from(outbox)
    .get();
  return row?.value ?? 0;
}

export async function acknowledgeEntries(executor: Executor, sequences: number[]): Promise<void> {
  await executor.delete(outbox).where(inArray(outbox.sequence, sequences));
}

/** The entry stays out of later pushes until its record changes or the user retries. */
export async function refuseEntry(
  executor: Executor,
  sequence: number,
  refusalReason: RefusalReason,
): Promise<void> {
  await executor.update(outbox).set({ refusalReason }).where(eq(outbox.sequence, sequence));
}

export async function requeueRefusedEntries(executor: Executor): Promise<void> {
  await executor.run(sql`
    insert or replace into ${outbox} (kind, record_id, operation)
    select kind, record_id, operation from ${outbox} where ${isNotNull(outbox.refusalReason)}`);
}

export function listRefusedRecords(executor: Executor): Promise<RefusedRecord[]> {
  const { room, plan, session, letter } = SYNCED_TABLES;
  const label = sql`coalesce(${room.name}, ${plan.title}, ${session.planTitle}, ${letter.title})`;
  return executor
    .select({
      kind: outbox.kind,
      recordId: outbox.recordId,
      reason: sql<RefusalReason>`${outbox.refusalReason}`,
      label: sql<string | null>`${label}`,
    })
    .from(outbox)
    .leftJoin(room, eq(room.id, outbox.recordId))
    .leftJoin(plan, eq(plan.id, outbox.recordId))
    .leftJoin(session, eq(session.id, outbox.recordId))
    .leftJoin(letter, eq(letter.id, outbox.recordId))
    .where(isNotNull(outbox.refusalReason))
    .orderBy(outbox.sequence);
}
