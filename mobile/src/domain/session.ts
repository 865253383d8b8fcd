import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Step } from './plan';

export type SessionState = 'active' | 'paused' | 'completed' | 'abandoned';
export type StepOutcome = 'done' | 'skipped';

export interface SessionProgress {
  state: SessionState;
  steps: Step[];
  /** One entry for each step already passed, so its length is the current step's index. */
  outcomes: StepOutcome[];
  /** The same for the current step's substeps. Null unless that step is expanded. */
  substepOutcomes: StepOutcome[] | null;
  activeDurationMs: number;
  lastActionAt: number;
  endedAt: number | null;
}

/** Without `substepIndex`, the event applies to the whole step. */
interface StepEvent {
  type: 'done' | 'skip' | 'undo';
  stepIndex: number;
  substepIndex?: number;
}

/** Step events name their position, so a repeated event has no effect. */
export type SessionEvent =
  | StepEvent
  | { type: 'expand' | 'collapse'; stepIndex: number }
  | { type: 'pause' | 'resume' | 'skipRemaining' | 'quit' | 'expire' };

const OUTCOMES = { done: 'done', skip: 'skipped' } as const;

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
    return isExpired
      ? { ...session, state: 'abandoned', substepOutcomes: null, endedAt: now }
      : session;
  }

  const changes = getChanges(session, event);
  if (changes === null) return session;

  const hasEnded = changes.state === 'completed' || changes.state === 'abandoned';
  return {
    ...session,
    ...changes,
    ...(hasEnded && { substepOutcomes: null, endedAt: now }),
    activeDurationMs: session.activeDurationMs + getActiveInterval(session, now),
    lastActionAt: now,
  };
}

type Changes = Partial<Pick<SessionProgress, 'state' | 'outcomes' | 'substepOutcomes'>>;

function getChanges(session: SessionProgress, event: SessionEvent): Changes | null {
  const { state, steps, outcomes, substepOutcomes } = session;
  switch (event.type) {
    case 'done':
    case 'skip':
    case 'undo':
      if (event.type !== 'undo' && state !== 'active') return null;
      return event.substepIndex === undefined
        ? getStepChanges(session, event)
        : getSubstepChanges(session, event);
    case 'expand':
      if (event.stepIndex !== outcomes.length || substepOutcomes !== null) return null;
      return { substepOutcomes: [] };
    case 'collapse':
      if (event.stepIndex !== outcomes.length || substepOutcomes === null) return null;
      return { substepOutcomes: null };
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

function getStepChanges(session: SessionProgress, { type, stepIndex }: StepEvent): Changes | null {
  const { outcomes } = session;
  if (type === 'undo') {
    if (outcomes.length === 0 || stepIndex !== outcomes.length - 1) return null;
    return { outcomes: outcomes.slice(0, -1), substepOutcomes: null };
  }
  return stepIndex === outcomes.length ? appendOutcomes(session, [OUTCOMES[type]]) : null;
}

/** After its last substep, a step counts as done if any substep was done. */
function getSubstepChanges(session: SessionProgress, event: StepEvent): Changes | null {
  const { steps, outcomes, substepOutcomes } = session;
  const substeps = steps[event.stepIndex]?.substeps;
  if (event.stepIndex !== outcomes.length || substepOutcomes === null || !substeps) return null;

  if (event.type === 'undo') {
    const isLatest =
      substepOutcomes.length > 0 && event.substepIndex === substepOutcomes.length - 1;
    return isLatest ? { substepOutcomes: substepOutcomes.slice(0, -1) } : null;
  }
  if (event.substepIndex !== substepOutcomes.length) return null;
  const nextOutcomes = [...substepOutcomes, OUTCOMES[event.type]];
  if (nextOutcomes.length < substeps.length) return { substepOutcomes: nextOutcomes };
  return appendOutcomes(session, [nextOutcomes.includes('done') ? 'done' : 'skipped']);
}

function appendOutcomes(session: SessionProgress, newOutcomes: StepOutcome[]): Changes {
  const outcomes = [...session.outcomes, ...newOutcomes];
  if (outcomes.length < session.steps.length) return { outcomes, substepOutcomes: null };
  return { outcomes, state: outcomes.includes('done') ? 'completed' : 'abandoned' };
}

function getActiveInterval(session: SessionProgress, now: number): number {
  if (session.state !== 'active') return 0;
  return Math.min(Math.max(0, now - session.lastActionAt), MAX_ACTIVE_INTERVAL_MS);
}
