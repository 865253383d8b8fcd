import { and, desc, eq, gte, isNotNull, isNull, or } from 'drizzle-orm';

import type { LocalDate } from '../domain/localDate';
import type { Executor } from './database';
import { letters } from './schema/letters';

export type Letter = typeof letters.$inferSelect;
export type DeliveredLetter = Letter & { deliveredOn: LocalDate };

/** Returns the delivered letters, newest first, and then the waiting ones. */
export function listLetters(executor: Executor): Promise<Letter[]> {
  return executor.select().from(letters).orderBy(desc(letters.deliveredOn));
}

export async function listDeliveredLetters(executor: Executor): Promise<DeliveredLetter[]> {
  return (await listLetters(executor)).filter(
    (letter): letter is DeliveredLetter => letter.deliveredOn !== null,
  );
}

/** Returns the waiting letters, and the deliveries that can block one on `today`. */
export function listLetterQueue(executor: Executor, today: LocalDate): Promise<Letter[]> {
  const isQueued = or(isNull(letters.deliveredOn), gte(letters.deliveredOn, today));
  return executor.select().from(letters).where(isQueued);
}

export async function hasUnreadLetter(executor: Executor): Promise<boolean> {
  const isUnread = and(isNotNull(letters.deliveredOn), eq(letters.isRead, false));
  return (await executor.$count(letters, isUnread)) > 0;
}

export async function findLetter(executor: Executor, letterId: string): Promise<Letter | null> {
  return (await executor.select().from(letters).where(eq(letters.id, letterId)).get()) ?? null;
}
