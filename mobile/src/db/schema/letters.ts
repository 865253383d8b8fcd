import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LetterTrigger, TemplateNumber } from '../../domain/letters';
import { sessions } from './sessions';

export const letters = sqliteTable('letters', {
  /** Trigger and subject, such as `streak:2027-W02`. */
  id: text('id').primaryKey(),
  trigger: text('trigger').$type<LetterTrigger>().notNull(),
  templateNumber: integer('template_number').$type<TemplateNumber>().notNull(),
  /** Not a foreign key: a letter outlives the session that earned it. */
  sessionId: text('session_id').notNull(),
  title: text('title').notNull(),
  /** Paragraphs, separated by line feeds. */
  body: text('body').notNull(),
  isRead: integer('is_read', { mode: 'boolean' }).notNull(),
  /** A local date. Null while the letter waits for a day without a delivery. */
  deliveredOn: text('delivered_on'),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

/** Sessions completed during a restore, whose letters depend on a history that has not arrived. */
export const deferredCompletions = sqliteTable('deferred_completions', {
  sessionId: text('session_id')
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});
