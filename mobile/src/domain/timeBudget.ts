import { daysInWeek } from 'date-fns/constants';

import { countDaysSince, type LocalDate } from './localDate';
import type { Mood } from './mood';
import { isStreakActive } from './streak';

export const AVAILABLE_MINUTES = [2, 5, 15, 30] as const;

export interface BudgetInput {
  today: LocalDate;
  /** The latest completion in any room. */
  lastCleanedOn: LocalDate | null;
  mood: Mood | null;
  availableMinutes: number | null;
}

export type BudgetReason =
  'availableTime' | 'longAbsence' | 'lowMood' | 'highMood' | 'firstClean' | 'cleanedToday';

export interface TimeBudget {
  targetMinutes: number;
  maxMinutes: number;
  reason: BudgetReason | null;
}

const DEFAULT_BUDGET: TimeBudget = { targetMinutes: 7, maxMinutes: Infinity, reason: null };
const SHORT_BUDGET: TimeBudget = { ...DEFAULT_BUDGET, targetMinutes: 3 };
const FIRST_CLEAN_BUDGET: TimeBudget = {
  ...DEFAULT_BUDGET,
  targetMinutes: 2,
  reason: 'firstClean',
};
const LONG_ABSENCE_BUDGET: TimeBudget = { targetMinutes: 2, maxMinutes: 2, reason: 'longAbsence' };
const MOOD_BUDGETS: Record<Mood, TimeBudget> = {
  1: { targetMinutes: 2, maxMinutes: 2, reason: 'lowMood' },
  2: { targetMinutes: 3, maxMinutes: 5, reason: 'lowMood' },
  3: { targetMinutes: 7, maxMinutes: 15, reason: null },
  4: { targetMinutes: 12, maxMinutes: 30, reason: 'highMood' },
  5: { targetMinutes: 22, maxMinutes: Infinity, reason: 'highMood' },
};

export function getTimeBudget({
  today,
  lastCleanedOn,
  mood,
  availableMinutes,
}: BudgetInput): TimeBudget {
  if (availableMinutes !== null) {
    const targetMinutes = mood === 1 || mood === 2 ? availableMinutes / 2 : availableMinutes;
    return { targetMinutes, maxMinutes: availableMinutes, reason: 'availableTime' };
  }
  if (lastCleanedOn !== null && !isStreakActive(lastCleanedOn, today)) return LONG_ABSENCE_BUDGET;
  if (lastCleanedOn === null) return mood === null ? FIRST_CLEAN_BUDGET : MOOD_BUDGETS[mood];

  const dayCount = countDaysSince(lastCleanedOn, today);
  const defaultBudget = dayCount === 0 || dayCount >= daysInWeek ? SHORT_BUDGET : DEFAULT_BUDGET;
  const budget = mood === null ? defaultBudget : MOOD_BUDGETS[mood];
  return dayCount === 0 ? { ...budget, reason: 'cleanedToday' } : budget;
}
