import { getHouseState } from '../domain/houseState';
import { countDaysSince, pickByDate, type LocalDate } from '../domain/localDate';
import { isStreakActive } from '../domain/streak';
import { translate } from '.';
import type { home } from './en';

type Category = keyof typeof home.subtitles;

const VARIANT_NUMBERS = [1, 2, 3, 4, 5] as const;
const STATE_CATEGORIES = {
  1: 'sparkling',
  2: 'cozy',
  3: 'livedIn',
  4: 'wellLivedIn',
  5: 'longAbsence',
} as const;

function getCategory(lastCleanedOn: LocalDate | null, today: LocalDate): Category {
  if (lastCleanedOn !== null) {
    if (countDaysSince(lastCleanedOn, today) === 0) return 'cleanedToday';
    if (!isStreakActive(lastCleanedOn, today)) return 'longAbsence';
  }
  return STATE_CATEGORIES[getHouseState(lastCleanedOn, today)];
}

/** Differs from one day to the next, even while the house state stays the same. */
export function composeHomeSubtitle(lastCleanedOn: LocalDate | null, today: LocalDate): string {
  const category = getCategory(lastCleanedOn, today);
  return translate(`home.subtitles.${category}.${pickByDate(VARIANT_NUMBERS, today)}`);
}
