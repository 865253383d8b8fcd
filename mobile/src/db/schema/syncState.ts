import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DeletableKind } from '../syncedTables';

/** At most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  /** The server epoch that `cursor` belongs to. */
  epoch: text('epoch'),
  /** The last revision that was pulled. */
  cursor: integer('cursor').notNull(),
  latestRevision: integer('latest_revision').notNull(),
  lastSyncedAt: integer('last_synced_at'),
  /** True from sign-in on a new device until the first full pull ends. */
  isRestoring: integer('is_restoring', { mode: 'boolean' }).notNull(),
  /** True from the end of a restore until the notification permission was offered. */
  isPermissionOfferPending: integer('is_permission_offer_pending', { mode: 'boolean' }).notNull(),
});

/** Every deletion that this device has made or pulled, so that a server backup cannot undo one. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    kind: text('kind').$type<DeletableKind>().notNull(),
    recordId: text('record_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.recordId] })],
);
