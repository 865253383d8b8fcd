import { countDaysSince, type LocalDate } from './localDate';
import type { Mood } from './mood';
import { removeRepeatedStarters, type CandidateRoom, type PlanCandidate } from './planCandidates';
import { hasIntervalElapsed } from './recurrence';
import { getWeekIndex } from './streak';

export const AVAILABLE_MINUTES = [2, 5, 15, 30] as const;

export interface RankingInput {
  candidates: PlanCandidate[];
  today: LocalDate;
  /** The latest completion in any room. */
  lastCleanedOn: LocalDate | null;
  mood: Mood | null;
  availableMinutes: number | null;
}

type BudgetReason = 'availableTime' | 'longAbsence' | 'lowMood' | 'highMood' | 'firstClean';

export type SuggestionReason = BudgetReason | 'recurrence' | 'idleRoom' | 'savedPlan' | 'default';

export interface Suggestion extends PlanCandidate {
  reason: SuggestionReason;
}

interface TimeBudget {
  targetMinutes: number;
  maxMinutes: number;
  reason: BudgetReason | null;
}

const DEFAULT_BUDGET: TimeBudget = { targetMinutes: 7, maxMinutes: Infinity, reason: null };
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

/** Score weights. `ownPlan` exceeds `dailyJitter`, so jitter alone never displaces an own plan. */
const WEIGHTS = {
  recurrence: 80,
  roomIdleTime: 70,
  ownPlan: 26,
  dailyJitter: 12,
  genericStarter: -6,
  /** Per factor of two between a plan's duration and the target. */
  durationMismatch: -9,
  recentCompletion: -60,
  completionToday: -1000,
};

/** A room idle for this long gets half of `roomIdleTime`, and a completion this old no penalty. */
const IDLE_DAY_COUNT = 7;

function getTimeBudget({ today, lastCleanedOn, mood, availableMinutes }: RankingInput): TimeBudget {
  if (availableMinutes !== null) {
    const targetMinutes = mood === 1 || mood === 2 ? availableMinutes / 2 : availableMinutes;
    return { targetMinutes, maxMinutes: availableMinutes, reason: 'availableTime' };
  }
  // The condition under which the streak is inactive and Home says "Welcome back".
  if (lastCleanedOn !== null && getWeekIndex(lastCleanedOn) < getWeekIndex(today) - 1) {
    return LONG_ABSENCE_BUDGET;
  }
  if (mood !== null) return MOOD_BUDGETS[mood];
  return lastCleanedOn === null ? FIRST_CLEAN_BUDGET : DEFAULT_BUDGET;
}

function countIdleDays({ lastCleanedOn, createdOn }: CandidateRoom, today: LocalDate): number {
  if (lastCleanedOn !== null) return countDaysSince(lastCleanedOn, today);
  return Math.max(IDLE_DAY_COUNT, countDaysSince(createdOn, today));
}

/** Returns a value in [0, 1) from the 32-bit FNV-1a hash of `text`. */
function hashToFraction(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0) / 2 ** 32;
}

function scoreHistory(candidate: PlanCandidate, today: LocalDate): number {
  if (hasIntervalElapsed(candidate, today)) return WEIGHTS.recurrence;
  if (candidate.lastCompletedOn === null) return 0;
  const dayCount = countDaysSince(candidate.lastCompletedOn, today);
  if (dayCount === 0) return WEIGHTS.completionToday;
  return WEIGHTS.recentCompletion * Math.max(0, 1 - dayCount / IDLE_DAY_COUNT);
}

function scoreCandidate(candidate: PlanCandidate, budget: TimeBudget, today: LocalDate): number {
  const idleDayCount = countIdleDays(candidate.room, today);
  return (
    scoreHistory(candidate, today) +
    WEIGHTS.roomIdleTime * (idleDayCount / (idleDayCount + IDLE_DAY_COUNT)) +
    WEIGHTS.durationMismatch * Math.abs(Math.log2(candidate.totalMinutes / budget.targetMinutes)) +
    // A copy of a starter plan gets no bonus, or the first few would exclude all the others.
    WEIGHTS.ownPlan * Number(candidate.starterId === null) +
    WEIGHTS.genericStarter * Number(candidate.isGeneric) +
    WEIGHTS.dailyJitter * hashToFraction(today + candidate.title)
  );
}

function getReason(
  candidate: PlanCandidate,
  budget: TimeBudget,
  today: LocalDate,
): SuggestionReason {
  if (budget.reason === 'longAbsence' || budget.reason === 'lowMood') return budget.reason;
  if (hasIntervalElapsed(candidate, today)) return 'recurrence';
  if (budget.reason === 'firstClean' && candidate.source.type === 'plan') return 'savedPlan';
  if (budget.reason !== null) return budget.reason;
  if (countIdleDays(candidate.room, today) >= IDLE_DAY_COUNT) return 'idleRoom';
  return candidate.source.type === 'plan' ? 'savedPlan' : 'default';
}

/** Returns at most `limit` candidates that fit the time budget, best first. */
export function rankSuggestions(input: RankingInput, limit = Infinity): Suggestion[] {
  const { candidates, today } = input;
  const budget = getTimeBudget(input);
  const rankedCandidates = candidates
    .filter(({ totalMinutes }) => totalMinutes <= budget.maxMinutes)
    .map((candidate) => ({ candidate, score: scoreCandidate(candidate, budget, today) }))
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);

  return removeRepeatedStarters(rankedCandidates)
    .slice(0, limit)
    .map((candidate) => ({ ...candidate, reason: getReason(candidate, budget, today) }));
}
