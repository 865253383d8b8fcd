import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { RecordKind } from '../syncedRecords';

/** One row for each record whose latest change the server does not have. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    kind: text('kind').$type<RecordKind>().notNull(),
    recordId: text('record_id').notNull(),
    operation: text('operation').$type<'save' | 'delete'>().notNull(),
  },
  (table) => [uniqueIndex('outbox_record').on(table.kind, table.recordId)],
);
