import type { AccountScope } from '../accountScope';
import { listCleanedDates } from '../db/cleanedDates';
import type { Executor } from '../db/database';
import { findLetter, listLetters } from '../db/letters';
import { listRooms } from '../db/rooms';
import type { Session } from '../db/sessions';
import { saveRecord } from '../db/syncedRecords';
import { getSyncState } from '../db/syncState';
import { chooseTemplate, findDueLetter, getEarnedLetters } from '../domain/letters';
import { toLocalDate } from '../domain/localDate';
import { countCompletedSteps } from '../domain/session';
import { composeLetter } from '../locales/composeLetter';

/** Must run before the completion of `session` is saved, since triggers read the earlier state. */
export async function recordEarnedLetters(
  executor: Executor,
  session: Session,
  now: number,
): Promise<void> {
  // A partial history would earn false letters, such as a second firstClean.
  if ((await getSyncState(executor)).isRestoring) return;

  const today = toLocalDate(now);
  const room = (await listRooms(executor, today)).find(({ id }) => id === session.roomId);
  if (room === undefined) throw new Error(`Room ${session.roomId} does not exist`);

  const existingLetters = await listLetters(executor);
  const earnedLetters = getEarnedLetters({
    today,
    cleanedDates: await listCleanedDates(executor),
    room: { ...room, createdOn: toLocalDate(room.createdAt) },
  });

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
  await deliverDueLetter(executor, now);
}

export async function deliverDueLetter(executor: Executor, now: number): Promise<void> {
  const today = toLocalDate(now);
  const letter = findDueLetter(await listLetters(executor), today);
  if (letter !== null) await saveRecord(executor, 'letter', { ...letter, deliveredOn: today }, now);
}

export function markLetterRead(scope: AccountScope, letterId: string): Promise<void> {
  return scope.database.write(async (executor) => {
    const letter = await findLetter(executor, letterId);
    if (letter === null || letter.isRead) return;
    await saveRecord(executor, 'letter', { ...letter, isRead: true }, scope.services.clock.now());
  });
}
