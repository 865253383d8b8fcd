import { getTableColumns, inArray, sql, type Column, type SQL } from 'drizzle-orm';

import type { Executor } from './database';
import { enqueueChange, removeChanges } from './outbox';
import { rooms } from './schema/rooms';
import { tombstones } from './schema/syncState';
import { SYNCED_TABLES, type DeletableKind, type RecordKind, type SyncedRow } from './syncedTables';

/** An edit must supersede the version that it was made on, even if the clock is behind. */
export function getNextVersion(updatedAt: Column, now: number): SQL {
  return sql`max(${now}, ${updatedAt} + 1)`;
}

/** Inserts or replaces a synced record, and queues it in the outbox. */
export async function saveRecord<Kind extends RecordKind>(
  executor: Executor,
  kind: Kind,
  values: Omit<SyncedRow<Kind>, 'updatedAt'>,
  now: number,
): Promise<void> {
  const table: (typeof SYNCED_TABLES)[RecordKind] = SYNCED_TABLES[kind];
  const row = { ...values, updatedAt: now } as typeof table.$inferInsert;
  await executor
    .insert(table)
    .values(row)
    .onConflictDoUpdate({
      target: table.id,
      set: { ...row, updatedAt: getNextVersion(table.updatedAt, now) },
    });
  await enqueueChange(executor, { kind, recordId: row.id, operation: 'save' });
}

/** Deletes a synced record with its dependents, and queues the deletion. Its id is never reused. */
export async function deleteRecord(
  executor: Executor,
  kind: DeletableKind,
  recordId: string,
): Promise<void> {
  await applyDeletions(executor, kind, [recordId]);
  await enqueueChange(executor, { kind, recordId, operation: 'delete' });
}

/** Deletes records with their dependents and their queued changes, and leaves tombstones. */
export async function applyDeletions(
  executor: Executor,
  kind: DeletableKind,
  recordIds: string[],
): Promise<void> {
  if (recordIds.length === 0) return;
  if (kind === 'room') await removeChildChanges(executor, recordIds);
  await removeChanges(executor, kind, recordIds);
  const table = SYNCED_TABLES[kind];
  await executor.delete(table).where(inArray(table.id, recordIds));
  await executor
    .insert(tombstones)
    .values(recordIds.map((recordId) => ({ kind, recordId })))
    .onConflictDoNothing();
}

/**
 * Stores pulled records, except those that are deleted or newer on this device. At equal
 * `updatedAt` the pulled version wins, because the server has kept it too.
 */
export async function applyPulledRecords<Kind extends RecordKind>(
  executor: Executor,
  kind: Kind,
  records: SyncedRow<Kind>[],
): Promise<void> {
  if (records.length === 0) return;
  const table: (typeof SYNCED_TABLES)[RecordKind] = SYNCED_TABLES[kind];
  const columns = Object.entries(getTableColumns(table));
  const joinColumns = (format: (key: string, name: string) => string): SQL =>
    sql.raw(columns.map(([key, { name }]) => format(key, `"${name}"`)).join(', '));
  const deletedIds = executor
    .select({ id: tombstones.recordId })
    .from(tombstones)
    .where(sql`${tombstones.kind} = ${kind} and ${tombstones.recordId} = value ->> 'id'`);
  const hasRoom =
    'roomId' in table ? sql`value ->> 'roomId' in (select id from ${rooms})` : sql`true`;

  // One JSON parameter keeps a page's row handling in SQLite, off the JavaScript thread, and
  // jsonb parses each record once for all of its columns.
  const storedIds = await executor.values<[string]>(sql`
    with pulled as materialized (
      select jsonb(value) as value from json_each(${JSON.stringify(records)})
    )
    insert into ${table} (${joinColumns((_, name) => name)})
    select ${joinColumns((key) => `value ->> '${key}'`)} from pulled
    where ${hasRoom} and not exists ${deletedIds}
    on conflict (id) do update set ${joinColumns((_, name) => `${name} = excluded.${name}`)}
    where excluded.updated_at >= ${table.updatedAt}
    returning id`);
  const storedIdsJson = JSON.stringify(storedIds.flat());
  await removeChanges(executor, kind, sql`(select value from json_each(${storedIdsJson}))`);
}

export async function listRecords<Kind extends RecordKind>(
  executor: Executor,
  kind: Kind,
  recordIds: string[],
): Promise<SyncedRow<Kind>[]> {
  if (recordIds.length === 0) return [];
  const table: (typeof SYNCED_TABLES)[RecordKind] = SYNCED_TABLES[kind];
  return executor.select().from(table).where(inArray(table.id, recordIds));
}

async function removeChildChanges(executor: Executor, roomIds: string[]): Promise<void> {
  for (const kind of ['plan', 'session'] as const) {
    const table = SYNCED_TABLES[kind];
    const childIds = executor
      .select({ id: table.id })
      .from(table)
      .where(inArray(table.roomId, roomIds));
    await removeChanges(executor, kind, childIds);
  }
}
