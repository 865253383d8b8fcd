import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RoomType } from '../../domain/roomType';

export const rooms = sqliteTable('rooms', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  icon: text('icon').$type<RoomType>().notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
});
