import {
  addLocalDays,
  countDaysSince,
  getLatestValidDate,
  pickByDate,
  type LocalDate,
} from './localDate';
import { calculateStreak } from './streak';

/** In order of delivery. */
export const LETTER_TRIGGERS = ['firstClean', 'comeback', 'streak', 'roomDone'] as const;
export type LetterTrigger = (typeof LETTER_TRIGGERS)[number];

/** Every trigger has a template for each of these numbers. */
export const TEMPLATE_NUMBERS = [1, 2, 3, 4, 5, 6] as const;
export type TemplateNumber = (typeof TEMPLATE_NUMBERS)[number];

const STREAK_MILESTONES = [2, 4, 8] as const;
/** A streak that fills this window is past every milestone, so earlier dates need no parsing. */
const STREAK_WINDOW_DAYS = 7 * (Math.max(...STREAK_MILESTONES) + 2);
const MIN_ABSENCE_DAYS = 14;

export interface EarnedLetter {
  /** Trigger and subject, so two devices that see the same event write the same record. */
  id: string;
  trigger: LetterTrigger;
  weekCount?: (typeof STREAK_MILESTONES)[number];
}

/** The state just before a session in `room` was completed. */
export interface CompletionContext {
  today: LocalDate;
  cleanedDates: LocalDate[];
  room: { id: string; createdOn: LocalDate; lastCleanedOn: LocalDate | null };
}

interface QueuedLetter {
  trigger: LetterTrigger;
  createdAt: number;
  deliveredOn: LocalDate | null;
}

export function getEarnedLetters(context: CompletionContext): EarnedLetter[] {
  return [getFirstCleanLetter(context), getAbsenceLetter(context), getStreakLetter(context)].filter(
    (letter) => letter !== null,
  );
}

function getFirstCleanLetter({ cleanedDates }: CompletionContext): EarnedLetter | null {
  return cleanedDates.length === 0 ? { id: 'firstClean:home', trigger: 'firstClean' } : null;
}

/** The subject is the start of the absence, which is the same whichever device ends it. */
function getAbsenceLetter({ today, cleanedDates, room }: CompletionContext): EarnedLetter | null {
  if (countDaysSince(room.lastCleanedOn ?? room.createdOn, today) < MIN_ABSENCE_DAYS) return null;

  const latestValidDate = getLatestValidDate(today);
  const homeCleanedOn = cleanedDates
    .filter((date) => date <= latestValidDate)
    .sort()
    .at(-1);
  if (homeCleanedOn === undefined || countDaysSince(homeCleanedOn, today) >= MIN_ABSENCE_DAYS) {
    return { id: `comeback:${homeCleanedOn ?? 'never'}`, trigger: 'comeback' };
  }
  return { id: `roomDone:${room.id}:${room.lastCleanedOn ?? 'never'}`, trigger: 'roomDone' };
}

function getStreakLetter({ today, cleanedDates }: CompletionContext): EarnedLetter | null {
  const firstDate = addLocalDays(today, -STREAK_WINDOW_DAYS);
  const recentDates = cleanedDates.filter((date) => date >= firstDate);
  const previousStreak = calculateStreak(recentDates, today);
  const streak = calculateStreak([...recentDates, today], today);
  const weekCount = STREAK_MILESTONES.find((milestone) => milestone === streak.current);
  if (weekCount === undefined || streak.current === previousStreak.current) return null;
  return { id: `streak:${streak.lastCountedWeek}`, trigger: 'streak', weekCount };
}

/** Picks among the least used templates, so none repeats until all were used. */
export function chooseTemplate(usedNumbers: TemplateNumber[], today: LocalDate): TemplateNumber {
  const useCounts = TEMPLATE_NUMBERS.map(
    (number) => usedNumbers.filter((usedNumber) => usedNumber === number).length,
  );
  const minUseCount = Math.min(...useCounts);
  return pickByDate(
    TEMPLATE_NUMBERS.filter((_, index) => useCounts[index] === minUseCount),
    today,
  );
}

/**
 * Returns the waiting letter to deliver, or null if none is due. A delivery dated just after `today`
 * (travel) counts as today's; one dated far ahead (a wrong clock) does not block the queue.
 */
export function findDueLetter<Letter extends QueuedLetter>(
  letters: Letter[],
  today: LocalDate,
): Letter | null {
  const latestValidDate = getLatestValidDate(today);
  const hasDeliveryToday = letters.some(
    ({ deliveredOn }) =>
      deliveredOn !== null && deliveredOn >= today && deliveredOn <= latestValidDate,
  );
  if (hasDeliveryToday) return null;
  return letters.filter(({ deliveredOn }) => deliveredOn === null).sort(compareLetters)[0] ?? null;
}

function compareLetters(first: QueuedLetter, second: QueuedLetter): number {
  return (
    LETTER_TRIGGERS.indexOf(first.trigger) - LETTER_TRIGGERS.indexOf(second.trigger) ||
    first.createdAt - second.createdAt
  );
}
