import { eq } from 'drizzle-orm';

import type { LocalDate } from '../domain/localDate';
import type { Executor } from './database';
import { checkIns } from './schema/checkIns';

export type CheckIn = typeof checkIns.$inferSelect;

export async function findCheckIn(executor: Executor, date: LocalDate): Promise<CheckIn | null> {
  return (await executor.select().from(checkIns).where(eq(checkIns.id, date)).get()) ?? null;
}
