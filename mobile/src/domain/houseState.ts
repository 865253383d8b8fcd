import { countDaysSince, getLatestValidDate, type LocalDate } from './localDate';

/** 1 is the tidiest. */
export type HouseState = 1 | 2 | 3 | 4 | 5;

const NEVER_CLEANED_STATE = 3;
const MILESTONE_COUNT = 5;

export function getHouseState(lastCleanedOn: LocalDate | null, today: LocalDate): HouseState {
  if (lastCleanedOn === null || lastCleanedOn > getLatestValidDate(today)) {
    return NEVER_CLEANED_STATE;
  }
  const dayCount = countDaysSince(lastCleanedOn, today);
  if (dayCount <= 1) return 1;
  if (dayCount <= 3) return 2;
  if (dayCount <= 6) return 3;
  if (dayCount <= 13) return 4;
  return 5;
}

/** Counts the 20% milestones that `completedStepCount` has reached, from 0 to 5. */
export function countMilestones(completedStepCount: number, stepCount: number): number {
  return Math.floor((MILESTONE_COUNT * completedStepCount) / stepCount);
}

export function getSessionHouseState(
  initialState: HouseState,
  completedStepCount: number,
  stepCount: number,
): HouseState {
  return Math.max(1, initialState - countMilestones(completedStepCount, stepCount)) as HouseState;
}
