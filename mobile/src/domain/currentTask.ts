import type { Step } from './plan';
import type { SessionEvent, SessionProgress } from './session';

/** What a session shows: a whole step, one of its substeps, or one minute of it. */
export type CurrentTask = {
  step: Step;
  stepIndex: number;
  /** True when passing this task ends the session. */
  isLast: boolean;
} & (
  | { type: 'step' | 'oneMinute'; substepIndex?: undefined }
  | { type: 'substep'; substepIndex: number; substepCount: number; text: string }
);

export type SessionPosition = Pick<SessionProgress, 'steps' | 'outcomes' | 'substepOutcomes'>;

/** A session that has passed every step stays on its last one. */
export function getCurrentTask({ steps, outcomes, substepOutcomes }: SessionPosition): CurrentTask {
  const stepIndex = Math.min(outcomes.length, steps.length - 1);
  const step = steps[stepIndex];
  if (step === undefined) throw new RangeError('steps must not be empty');
  const task = { step, stepIndex, isLast: stepIndex === steps.length - 1 };
  if (substepOutcomes === null) return { ...task, type: 'step' };

  const { substeps = [] } = step;
  const substepIndex = substepOutcomes.length;
  const text = substeps[substepIndex];
  if (text === undefined) return { ...task, type: 'oneMinute' };
  return {
    ...task,
    type: 'substep',
    substepIndex,
    substepCount: substeps.length,
    text,
    isLast: task.isLast && substepIndex === substeps.length - 1,
  };
}

/** Reverses the latest substep, else the expansion, else the latest step. Null at the start. */
export function getUndoEvent({
  type,
  stepIndex,
  substepIndex = 0,
}: CurrentTask): SessionEvent | null {
  if (substepIndex > 0) return { type: 'undo', stepIndex, substepIndex: substepIndex - 1 };
  if (type !== 'step') return { type: 'collapse', stepIndex };
  return stepIndex > 0 ? { type: 'undo', stepIndex: stepIndex - 1 } : null;
}
