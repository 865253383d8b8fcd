import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Mood } from '../../domain/mood';

export const checkIns = sqliteTable('check_ins', {
  /** A local date, so a day has one check-in. */
  id: text('id').primaryKey(),
  mood: integer('mood').$type<Mood>().notNull(),
  note: text('note'),
  updatedAt: integer('updated_at').notNull(),
});
