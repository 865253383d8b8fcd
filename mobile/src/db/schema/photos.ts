import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { PhotoSlot, PhotoTarget } from '../../domain/photo';
import { plans } from './plans';
import { rooms } from './rooms';
import { sessions } from './sessions';

export const photos = sqliteTable(
  'photos',
  {
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    slot: text('slot').$type<PhotoSlot>().notNull(),
    /** The stem of the file names. Never a URI, because iOS moves the container on update. */
    fileId: text('file_id').notNull(),
    /** False until the full size of a pulled photo has been downloaded. */
    hasLocalFile: integer('has_local_file', { mode: 'boolean' }).notNull(),
    /** The server's key. Null until the upload succeeds. */
    key: text('key'),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.slot] })],
);

/** The version of each slot that has held a photo. Without a row in `photos`, it is a tombstone. */
export const photoVersions = sqliteTable(
  'photo_versions',
  {
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    slot: text('slot').$type<PhotoSlot>().notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.slot] })],
);

/** One row for each slot whose latest change the server does not have. */
export const pendingUploads = sqliteTable(
  'pending_uploads',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    slot: text('slot').$type<PhotoSlot>().notNull(),
    /** Null for a removal. */
    fileId: text('file_id'),
    attemptCount: integer('attempts').notNull().default(0),
    lastAttemptAt: integer('last_attempt_at'),
  },
  (table) => [uniqueIndex('pending_uploads_slot').on(table.sessionId, table.slot)],
);

/** Before photos whose session has not started. They stay on this device. */
export const stagedPhotos = sqliteTable('staged_photos', {
  fileId: text('file_id').primaryKey(),
  roomId: text('room_id')
    .notNull()
    .references(() => rooms.id, { onDelete: 'cascade' }),
  /** Null until the chore has a plan. A room has at most one such row. */
  planId: text('plan_id').references(() => plans.id, { onDelete: 'cascade' }),
  createdAt: integer('created_at').notNull(),
});

/** At most one row: the target of the open picker, in case Android kills the app behind it. */
export const pickerTargets = sqliteTable('picker_targets', {
  target: text('target', { mode: 'json' }).$type<PhotoTarget>().notNull(),
});
