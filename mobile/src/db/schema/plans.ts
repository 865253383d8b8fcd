import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PlanOrigin, Step } from '../../domain/plan';
import { rooms } from './rooms';

export const plans = sqliteTable(
  'plans',
  {
    id: text('id').primaryKey(),
    roomId: text('room_id')
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    title: text('title').notNull(),
    /** The text that a regeneration sends to the model. */
    sourcePrompt: text('source_prompt').notNull(),
    steps: text('steps', { mode: 'json' }).$type<Step[]>().notNull(),
    origin: text('origin').$type<PlanOrigin>().notNull(),
    /** The catalog entry that this plan was copied from. */
    starterId: text('starter_id'),
    /** The repeat interval, counted from the last completion. */
    recurrenceDays: integer('recurrence_days'),
    isDraft: integer('is_draft', { mode: 'boolean' }).notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [index('plans_room').on(table.roomId, table.isDraft)],
);
