import { lte, max, sql } from 'drizzle-orm';

import { getLatestValidDate, type LocalDate } from '../domain/localDate';
import type { Executor } from './database';
import { cleanedDates } from './schema/sessions';

export async function listCleanedDates(executor: Executor): Promise<LocalDate[]> {
  // One aggregated row crosses the native bridge much faster than years of single dates.
  const row = await executor
    .select({ json: sql<string>`json_group_array(${cleanedDates.id})` })
    .from(cleanedDates)
    .get();
  return JSON.parse(row?.json ?? '[]') as LocalDate[];
}

export async function findLastCleanedDate(
  executor: Executor,
  today: LocalDate,
): Promise<LocalDate | null> {
  const row = await executor
    .select({ date: max(cleanedDates.id) })
    .from(cleanedDates)
    .where(lte(cleanedDates.id, getLatestValidDate(today)))
    .get();
  return row?.date ?? null;
}
