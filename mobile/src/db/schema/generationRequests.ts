import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { rooms } from './rooms';

/** One row for each generation that the server has neither answered nor refused. */
export const generationRequests = sqliteTable('generation_requests', {
  /** Sent as the Idempotency-Key header. */
  id: text('id').primaryKey(),
  roomId: text('room_id')
    .notNull()
    .references(() => rooms.id, { onDelete: 'cascade' }),
  roomName: text('room_name').notNull(),
  text: text('text').notNull(),
  /** The plan to regenerate. Not a foreign key: the result outlives a deleted plan as a draft. */
  planId: text('plan_id'),
  /** The version of the plan that the result may replace. */
  planUpdatedAt: integer('plan_updated_at'),
  createdAt: integer('created_at').notNull(),
});
