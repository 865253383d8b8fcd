import { getCurrentTask, type SessionPosition } from './currentTask';

type Category =
  'first' | 'next' | 'halfway' | 'last' | 'skipped' | 'substep' | 'oneMinute' | 'completed';
type VariantIndex = 0 | 1 | 2 | 3;

/** A path under `encouragement` in the locale. */
export type EncouragementId = `${Category}.${VariantIndex}`;

const VARIANT_COUNT = 4;

/** Depends only on stored values, so a session shows the same line after a restart. */
export function selectEncouragement(
  session: SessionPosition & { startedAt: number },
): EncouragementId {
  const { startedAt, outcomes, substepOutcomes } = session;
  const offset = outcomes.length + (substepOutcomes?.length ?? 0);
  const variantIndex = ((Math.floor(startedAt) + offset) % VARIANT_COUNT) as VariantIndex;
  return `${getCategory(session)}.${variantIndex}`;
}

function getCategory(session: SessionPosition): Category {
  const { steps, outcomes } = session;
  if (outcomes.length === steps.length) return outcomes.includes('done') ? 'completed' : 'skipped';

  const { type, stepIndex, isLast } = getCurrentTask(session);
  if (type !== 'step') return type;
  if (stepIndex === 0) return 'first';
  if (outcomes.at(-1) === 'skipped') return 'skipped';
  if (isLast) return 'last';
  return stepIndex === Math.ceil(steps.length / 2) ? 'halfway' : 'next';
}
