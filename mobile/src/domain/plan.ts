import { assertInRange, isInRange, LIMITS } from './limits';
import { normalizeDigits, parseText } from './text';

export interface Step {
  text: string;
  estMinutes: number;
  substeps?: string[];
}

export interface PlanContent {
  title: string;
  steps: Step[];
}

export type PlanOrigin = 'generated' | 'manual' | 'starter';

export function getTotalMinutes(steps: Step[]): number {
  return steps.reduce((total, step) => total + step.estMinutes, 0);
}

/** Returns null unless `text` is a whole number within `LIMITS.stepMinutes`. */
export function parseMinutes(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  const minutes = Number(digits);
  return /^\d+$/.test(digits) && isInRange(minutes, LIMITS.stepMinutes) ? minutes : null;
}

/** Returns `content` with normalized text, and throws a RangeError for a value out of range. */
export function parsePlanContent({ title, steps }: PlanContent): PlanContent {
  assertInRange('step count', steps.length, LIMITS.stepCount);
  return {
    title: parseText('title', title, LIMITS.planTitle),
    steps: steps.map((step) => {
      assertInRange('estMinutes', step.estMinutes, LIMITS.stepMinutes);
      return { ...step, text: parseText('step text', step.text, LIMITS.stepText) };
    }),
  };
}
