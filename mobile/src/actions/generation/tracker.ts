import type { AccountScope } from '../../accountScope';
import { createObservable, type WritableObservable } from '../../services/observable';
import { memoizeByScope } from '../memoizeByScope';

export interface StoredPlan {
  planId: string;
  title: string;
  /** True if the steps of an existing plan were replaced; false for a draft. */
  isReplacement: boolean;
}

export type GenerationOutcome =
  | ({ status: 'stored' } & StoredPlan)
  /** The request was dropped and used no quota. */
  | { status: 'refused'; error: unknown }
  /** The request remains stored, and the background job replays it. */
  | { status: 'deferred'; error: unknown };

/** The in-memory state that screens and the background job share. Keys are request ids. */
interface GenerationTracker {
  inFlightIds: Set<string>;
  listeners: Map<string, (outcome: GenerationOutcome) => void>;
  /** The latest final outcome that had no listener. */
  lateOutcome: WritableObservable<GenerationOutcome | null>;
  /** Increments when a screen's attempt leaves its request unresolved. */
  deferralCount: WritableObservable<number>;
}

export const getGenerationTracker = memoizeByScope<GenerationTracker>(() => ({
  inFlightIds: new Set(),
  listeners: new Map(),
  lateOutcome: createObservable<GenerationOutcome | null>(null),
  deferralCount: createObservable(0),
}));

export function publishOutcome(
  scope: AccountScope,
  requestId: string,
  outcome: GenerationOutcome,
): void {
  const { listeners, lateOutcome } = getGenerationTracker(scope);
  const listener = listeners.get(requestId);
  if (listener) listener(outcome);
  else if (outcome.status !== 'deferred') lateOutcome.set(outcome);
}
