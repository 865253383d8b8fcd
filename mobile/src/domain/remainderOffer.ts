import { daysInWeek } from 'date-fns/constants';

import { countDaysSince, toLocalDate, type LocalDate } from './localDate';
import type { SessionProgress } from './session';

/**
 * An offer lasts through the day after the expiry was detected. A session that was left a week
 * ago is not offered, because its remaining steps depend on the earlier ones.
 */
export function isRemainderOffered(
  { lastActionAt, endedAt }: Pick<SessionProgress, 'lastActionAt' | 'endedAt'>,
  today: LocalDate,
): boolean {
  return (
    endedAt !== null &&
    countDaysSince(toLocalDate(endedAt), today) <= 1 &&
    countDaysSince(toLocalDate(lastActionAt), today) < daysInWeek
  );
}
