import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { RefusalReason } from '../outbox';
import type { RecordKind } from '../syncedTables';

/** One row for each record whose latest change the server does not have. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    kind: text('kind').$type<RecordKind>().notNull(),
    recordId: text('record_id').notNull(),
    operation: text('operation').$type<'save' | 'delete'>().notNull(),
    /** Null unless the server has refused this change. */
    refusalReason: text('refusal_reason').$type<RefusalReason>(),
  },
  (table) => [uniqueIndex('outbox_record').on(table.kind, table.recordId)],
);
