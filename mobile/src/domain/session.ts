import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Step } from './plan';

export type SessionState = 'active' | 'paused' | 'completed' | 'abandoned';
export type StepOutcome = 'done' | 'skipped';

export interface SessionProgress {
  state: SessionState;
  steps: Step[];
  /** One entry for each step already passed, so its length is the current step's index. */
  outcomes: StepOutcome[];
  activeDurationMs: number;
  lastActionAt: number;
  endedAt: number | null;
}

/** Step events name their `stepIndex`, so a repeated event has no effect. */
export type SessionEvent =
  | { type: 'done' | 'skip' | 'undo'; stepIndex: number }
  | { type: 'pause' | 'resume' | 'skipRemaining' | 'quit' | 'expire' };

const INACTIVITY_TIMEOUT_MS = 12 * millisecondsInHour;

/** No step is estimated above an hour, so a longer interval is an interruption. */
const MAX_ACTIVE_INTERVAL_MS = millisecondsInHour;

export function countCompletedSteps({ outcomes }: Pick<SessionProgress, 'outcomes'>): number {
  return outcomes.filter((outcome) => outcome === 'done').length;
}

/** Rounds to whole minutes, and never returns less than 1. */
export function getDurationMinutes(session: Pick<SessionProgress, 'activeDurationMs'>): number {
  return Math.max(1, Math.round(session.activeDurationMs / millisecondsInMinute));
}

/** Returns the same `session` object when `event` does not apply to it. */
export function reduceSession<Session extends SessionProgress>(
  session: Session,
  event: SessionEvent,
  now: number,
): Session {
  if (session.endedAt !== null) return session;

  if (event.type === 'expire') {
    const isExpired = now - session.lastActionAt >= INACTIVITY_TIMEOUT_MS;
    return isExpired ? { ...session, state: 'abandoned', endedAt: now } : session;
  }

  const changes = getChanges(session, event);
  if (changes === null) return session;

  const { state = session.state } = changes;
  return {
    ...session,
    ...changes,
    activeDurationMs: session.activeDurationMs + getActiveInterval(session, now),
    lastActionAt: now,
    endedAt: state === 'completed' || state === 'abandoned' ? now : null,
  };
}

type Changes = Partial<Pick<SessionProgress, 'state' | 'outcomes'>>;

function getChanges(session: SessionProgress, event: SessionEvent): Changes | null {
  const { state, steps, outcomes } = session;
  switch (event.type) {
    case 'done':
    case 'skip':
      if (state !== 'active' || event.stepIndex !== outcomes.length) return null;
      return appendOutcomes(session, [event.type === 'done' ? 'done' : 'skipped']);
    case 'undo':
      if (outcomes.length === 0 || event.stepIndex !== outcomes.length - 1) return null;
      return { outcomes: outcomes.slice(0, -1) };
    case 'skipRemaining':
      return appendOutcomes(
        session,
        steps.slice(outcomes.length).map(() => 'skipped'),
      );
    case 'pause':
      return state === 'active' ? { state: 'paused' } : null;
    case 'resume':
      return state === 'paused' ? { state: 'active' } : null;
    case 'quit':
    case 'expire':
      return { state: 'abandoned' };
  }
}

function appendOutcomes(session: SessionProgress, newOutcomes: StepOutcome[]): Changes {
  const outcomes = [...session.outcomes, ...newOutcomes];
  if (outcomes.length < session.steps.length) return { outcomes };
  return { outcomes, state: outcomes.includes('done') ? 'completed' : 'abandoned' };
}

function getActiveInterval(session: SessionProgress, now: number): number {
  if (session.state !== 'active') return 0;
  return Math.min(Math.max(0, now - session.lastActionAt), MAX_ACTIVE_INTERVAL_MS);
}
