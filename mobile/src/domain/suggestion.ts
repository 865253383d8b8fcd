import { countDaysSince, type LocalDate } from './localDate';
import { removeRepeatedStarters, type CandidateRoom, type PlanCandidate } from './planCandidates';
import { hasIntervalElapsed } from './recurrence';
import { getTimeBudget, type BudgetInput, type BudgetReason, type TimeBudget } from './timeBudget';

export interface RankingInput extends BudgetInput {
  candidates: PlanCandidate[];
}

type SuggestionReason =
  BudgetReason | 'recurrence' | 'idleRoom' | 'ownPlan' | 'completedBefore' | 'default';

export interface Suggestion extends PlanCandidate {
  reason: SuggestionReason;
}

/** Score weights. `ownPlan` exceeds `dailyJitter`, so jitter alone never displaces an own plan. */
const WEIGHTS = {
  recurrence: 80,
  roomIdleTime: 70,
  ownPlan: 26,
  dailyJitter: 12,
  genericStarter: -6,
  situationalStarter: -30,
  /** Per factor of two between a plan's duration and the target. */
  durationMismatch: -9,
  recentCompletion: -60,
  completionToday: -1000,
  /** Exceeds `recurrence` plus `ownPlan`, so a plan that was just quit or skipped ranks below the others. */
  recentAbandonment: -150,
};

/** A room idle for this long gets half of `roomIdleTime`, and a completion this old no penalty. */
const IDLE_DAY_COUNT = 7;
const ABANDONMENT_DAY_COUNT = 3;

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

/** Returns 1 on `date`, falling linearly to 0 after `dayCount` days. */
function getRecency(date: LocalDate | null, today: LocalDate, dayCount: number): number {
  return date === null ? 0 : Math.max(0, 1 - countDaysSince(date, today) / dayCount);
}

function scoreHistory(candidate: PlanCandidate, today: LocalDate): number {
  if (hasIntervalElapsed(candidate, today)) return WEIGHTS.recurrence;
  const recency = getRecency(candidate.lastCompletedOn, today, IDLE_DAY_COUNT);
  return recency === 1 ? WEIGHTS.completionToday : WEIGHTS.recentCompletion * recency;
}

function scoreCandidate(candidate: PlanCandidate, budget: TimeBudget, today: LocalDate): number {
  const idleDayCount = countIdleDays(candidate.room, today);
  return (
    scoreHistory(candidate, today) +
    WEIGHTS.recentAbandonment *
      getRecency(candidate.lastAbandonedOn, today, ABANDONMENT_DAY_COUNT) +
    WEIGHTS.roomIdleTime * (idleDayCount / (idleDayCount + IDLE_DAY_COUNT)) +
    WEIGHTS.durationMismatch * Math.abs(Math.log2(candidate.totalMinutes / budget.targetMinutes)) +
    // A copy of a starter plan gets no bonus, or the first few would exclude all the others.
    WEIGHTS.ownPlan * Number(candidate.starterId === null) +
    WEIGHTS.genericStarter * Number(candidate.isGeneric) +
    WEIGHTS.situationalStarter * Number(candidate.isSituational) +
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
  if (budget.reason === 'firstClean' && candidate.starterId === null) return 'ownPlan';
  if (budget.reason !== null) return budget.reason;
  if (countIdleDays(candidate.room, today) >= IDLE_DAY_COUNT) return 'idleRoom';
  if (candidate.starterId === null) return 'ownPlan';
  return candidate.lastCompletedOn === null ? 'default' : 'completedBefore';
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
