import type { AccountScope } from '../accountScope';
import { listCleanedDates } from '../db/cleanedDates';
import type { Executor } from '../db/database';
import {
  deferCompletion,
  dequeueDeferredCompletions,
  findEarlierCompletionDate,
} from '../db/deferredCompletions';
import { findLetter, listLetterQueue, listLetters } from '../db/letters';
import { getRoomSummary, type RoomSummary } from '../db/rooms';
import type { Session } from '../db/sessions';
import { saveRecord } from '../db/syncedRecords';
import { getSyncState } from '../db/syncState';
import { chooseTemplate, findDueLetter, getEarnedLetters } from '../domain/letters';
import { toLocalDate, type LocalDate } from '../domain/localDate';
import { countCompletedSteps } from '../domain/session';
import { composeLetter } from '../locales/composeLetter';

/** The state just before a session was completed on `today`. */
interface PriorState {
  today: LocalDate;
  cleanedDates: LocalDate[];
  room: RoomSummary;
}

/** Must run before the completion of `session` is saved, since triggers read the earlier state. */
export async function recordEarnedLetters(
  executor: Executor,
  session: Session,
  now: number,
): Promise<void> {
  // A partial history would earn false letters, such as a second firstClean.
  if ((await getSyncState(executor)).isRestoring) return deferCompletion(executor, session.id);

  const today = toLocalDate(now);
  const room = await getRoomSummary(executor, session.roomId, today);
  const cleanedDates = await listCleanedDates(executor);
  await saveEarnedLetters(executor, session, { today, cleanedDates, room }, now);
  await deliverDueLetter(executor, now);
}

/** Records the letters of the sessions completed during a restore. Call it when that has ended. */
export async function recordDeferredLetters(executor: Executor, now: number): Promise<void> {
  for (const session of await dequeueDeferredCompletions(executor)) {
    await saveEarnedLetters(executor, session, await rebuildPriorState(executor, session), now);
  }
  await deliverDueLetter(executor, now);
}

export async function deliverDueLetter(executor: Executor, now: number): Promise<void> {
  // The letter that another device delivered today may not have been pulled yet.
  if ((await getSyncState(executor)).isRestoring) return;
  const today = toLocalDate(now);
  const letter = findDueLetter(await listLetterQueue(executor, today), today);
  if (letter !== null) await saveRecord(executor, 'letter', { ...letter, deliveredOn: today }, now);
}

export function markLetterRead(scope: AccountScope, letterId: string): Promise<void> {
  return scope.database.write(async (executor) => {
    const letter = await findLetter(executor, letterId);
    if (letter === null || letter.isRead) return;
    await saveRecord(executor, 'letter', { ...letter, isRead: true }, scope.services.clock.now());
  });
}

async function rebuildPriorState(executor: Executor, session: Session): Promise<PriorState> {
  const { id, roomId, completedOn: today, endedAt } = session;
  if (today === null || endedAt === null) throw new Error(`Session ${id} is not completed`);

  const hasEarlierSessionToday = (await findEarlierCompletionDate(executor, endedAt)) === today;
  const cleanedDates = (await listCleanedDates(executor)).filter(
    (date) => date < today || (date === today && hasEarlierSessionToday),
  );
  const lastCleanedOn = await findEarlierCompletionDate(executor, endedAt, roomId);
  const room = { ...(await getRoomSummary(executor, roomId, today)), lastCleanedOn };
  return { today, cleanedDates, room };
}

async function saveEarnedLetters(
  executor: Executor,
  session: Session,
  { today, cleanedDates, room }: PriorState,
  now: number,
): Promise<void> {
  const earnedLetters = getEarnedLetters({
    today,
    cleanedDates,
    room: { ...room, createdOn: toLocalDate(room.createdAt) },
  });
  if (earnedLetters.length === 0) return;

  const existingLetters = await listLetters(executor);
  for (const { id, trigger, weekCount } of earnedLetters) {
    if (existingLetters.some((letter) => letter.id === id)) continue;
    const usedNumbers = existingLetters
      .filter((letter) => letter.trigger === trigger)
      .map((letter) => letter.templateNumber);
    const templateNumber = chooseTemplate(usedNumbers, today);
    const text = composeLetter(trigger, templateNumber, {
      roomName: room.name,
      planTitle: session.planTitle,
      stepCount: countCompletedSteps(session),
      weekCount,
    });
    const status = { isRead: false, deliveredOn: null, createdAt: now };
    const letter = { id, trigger, templateNumber, sessionId: session.id, ...text, ...status };
    await saveRecord(executor, 'letter', letter, now);
  }
}
