import type { AccountScope } from '../accountScope';
import { saveRecord } from '../db/syncedRecords';
import { parseNote, type CheckInInput } from '../domain/checkIn';
import { toLocalDate } from '../domain/localDate';

/** Creates or replaces the check-in of the current local day. */
export async function saveCheckIn(scope: AccountScope, input: CheckInInput): Promise<void> {
  const now = scope.services.clock.now();
  const checkIn = { id: toLocalDate(now), mood: input.mood, note: parseNote(input.note) };
  await scope.database.write((executor) => saveRecord(executor, 'checkIn', checkIn, now));
}
