import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AudioMode } from '../../domain/account';
import type { HouseState } from '../../domain/houseState';
import type { Step } from '../../domain/plan';
import type { SessionState, StepOutcome } from '../../domain/session';
import { rooms } from './rooms';

export const sessions = sqliteTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    roomId: text('room_id')
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    /** Not a foreign key: a session outlives its plan. */
    planId: text('plan_id').notNull(),
    planTitle: text('plan_title').notNull(),
    steps: text('steps', { mode: 'json' }).$type<Step[]>().notNull(),
    outcomes: text('outcomes', { mode: 'json' }).$type<StepOutcome[]>().notNull(),
    substepOutcomes: text('substep_outcomes', { mode: 'json' }).$type<StepOutcome[]>(),
    state: text('state').$type<SessionState>().notNull(),
    audioMode: text('audio_mode').$type<AudioMode>().notNull(),
    initialHouseState: integer('initial_house_state').$type<HouseState>().notNull(),
    initialRoomState: integer('initial_room_state').$type<HouseState>().notNull(),
    activeDurationMs: integer('active_duration_ms').notNull(),
    startedAt: integer('started_at').notNull(),
    lastActionAt: integer('last_action_at').notNull(),
    endedAt: integer('ended_at'),
    /** The local date of completion. Null in every other state. */
    completedOn: text('completed_on'),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [
    index('sessions_room').on(table.roomId, table.completedOn, table.endedAt),
    index('sessions_plan').on(table.planId, table.completedOn, table.endedAt),
    index('sessions_ended_at').on(table.endedAt),
    // Covers the totals and the gallery's scan, so neither reads the rows with their steps.
    index('sessions_progress').on(
      table.completedOn,
      table.endedAt,
      table.id,
      table.activeDurationMs,
    ),
  ],
);

/** At most one row: an expired session whose remaining steps Home offers once. */
export const remainderOffers = sqliteTable('remainder_offers', {
  sessionId: text('session_id')
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});

/** Stored apart from rooms and sessions, so that deleting those never shortens a streak. */
export const cleanedDates = sqliteTable('cleaned_dates', {
  /** A local date. */
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
});
