import type { HouseState } from '../domain/houseState';
import { countCompletedSteps, type StepOutcome } from '../domain/session';
import { translate } from '.';

const VARIANT_NUMBERS = [1, 2, 3, 4, 5, 6, 7] as const;

/** `totalCount` is the number of completed sessions, including this one. */
export function composeCelebrationTitle(
  session: { outcomes: StepOutcome[]; initialHouseState: HouseState },
  totalCount: number,
): string {
  if (session.initialHouseState === 5) return translate('celebration.returnTitle');
  if (totalCount > 1 && countCompletedSteps(session) < session.outcomes.length / 2) {
    return translate('celebration.partialTitle');
  }
  const variantNumber = VARIANT_NUMBERS[(totalCount - 1) % VARIANT_NUMBERS.length] ?? 1;
  return translate(`celebration.titles.${variantNumber}`);
}
