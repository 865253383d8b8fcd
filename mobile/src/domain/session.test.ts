import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import fc from 'fast-check';

import { getCurrentTask, getUndoEvent } from './currentTask';
import { reduceSession, type SessionEvent, type SessionProgress } from './session';

const INITIAL_SESSION: SessionProgress = {
  state: 'active',
  steps: [
    { text: 'Clear the sink', estMinutes: 4, substeps: ['Cups', 'Plates'] },
    { text: 'Wipe the tap', estMinutes: 1 },
  ],
  outcomes: [],
  substepOutcomes: null,
  activeDurationMs: 0,
  lastActionAt: 0,
  endedAt: null,
};

function createEvent(type: SessionEvent['type'], stepIndex = 0, substepIndex?: number) {
  return { type, stepIndex, substepIndex } as SessionEvent;
}

function reduceEvents(events: SessionEvent[]) {
  return events.reduce((session, event) => reduceSession(session, event, 0), INITIAL_SESSION);
}

it.each<[string, Parameters<typeof createEvent>[], Partial<SessionProgress>]>([
  ['completes on the last Done', [['done'], ['done', 1]], { state: 'completed' }],
  ['completes on the last Skip after a Done', [['done'], ['skip', 1]], { state: 'completed' }],
  ['abandons when every step is skipped', [['skip'], ['skip', 1]], { state: 'abandoned' }],
  ['abandons on quit after a Done', [['done'], ['quit']], { state: 'abandoned' }],
  ['ignores Done while paused', [['pause'], ['done']], { outcomes: [] }],
  ['undoes while paused', [['done'], ['pause'], ['undo']], { state: 'paused', outcomes: [] }],
  [
    'completes a paused session on skipRemaining',
    [['done'], ['pause'], ['skipRemaining']],
    { state: 'completed', outcomes: ['done', 'skipped'] },
  ],
  [
    'stays on the step after its first substep',
    [['expand'], ['done', 0, 0]],
    { outcomes: [], substepOutcomes: ['done'] },
  ],
  [
    'counts a step as done when one of its substeps was done',
    [['expand'], ['done', 0, 0], ['skip', 0, 1]],
    { outcomes: ['done'], substepOutcomes: null },
  ],
  [
    'counts a step as skipped when all of its substeps were skipped',
    [['expand'], ['skip', 0, 0], ['skip', 0, 1]],
    { outcomes: ['skipped'] },
  ],
  [
    'completes an expanded step on a whole-step Done',
    [['expand'], ['done']],
    { outcomes: ['done'] },
  ],
  ['ignores the expansion of a passed step', [['done'], ['expand']], { substepOutcomes: null }],
])('%s', (_title, events, expectedSession) => {
  expect(reduceEvents(events.map((event) => createEvent(...event)))).toMatchObject(expectedSession);
});

it.each([
  [hoursToMilliseconds(12) - 1, 'active'],
  [hoursToMilliseconds(12), 'abandoned'],
])('after %i ms of inactivity, expire leaves the session %s', (now, expectedState) => {
  expect(reduceSession(INITIAL_SESSION, { type: 'expire' }, now).state).toBe(expectedState);
});

it('excludes paused time from activeDurationMs', () => {
  const pausedSession = reduceSession(INITIAL_SESSION, { type: 'pause' }, minutesToMilliseconds(2));

  const session = reduceSession(pausedSession, { type: 'resume' }, minutesToMilliseconds(30));

  expect(session.activeDurationMs).toBe(minutesToMilliseconds(2));
});

describe('for any sequence of events', () => {
  const eventArbitrary = fc
    .tuple(
      fc.oneof(
        { weight: 8, arbitrary: fc.constantFrom('done', 'skip', 'undo', 'expand', 'resume') },
        { weight: 1, arbitrary: fc.constantFrom('collapse', 'pause', 'skipRemaining', 'quit') },
      ),
      fc.nat(2),
      fc.option(fc.nat(2), { nil: undefined, freq: 2 }),
    )
    .map((values) => createEvent(...values));
  const sessionArbitrary = fc
    .array(eventArbitrary, { maxLength: 30, size: 'max' })
    .map(reduceEvents);
  const options = { seed: 1, numRuns: 1_000 };

  it('gives a repeated event no effect', () => {
    const property = fc.property(sessionArbitrary, eventArbitrary, (session, event) => {
      const nextSession = reduceSession(session, event, 0);

      expect(reduceSession(nextSession, event, 1)).toBe(nextSession);
    });
    fc.assert(property, options);
  });

  it('is completed exactly when every step is passed and one is done', () => {
    const property = fc.property(sessionArbitrary, ({ state, steps, outcomes }) => {
      expect(state === 'completed').toBe(
        outcomes.length === steps.length && outcomes.includes('done'),
      );
    });
    fc.assert(property, options);
  });

  it('never changes an ended session', () => {
    const property = fc.property(sessionArbitrary, eventArbitrary, (session, event) => {
      fc.pre(session.endedAt !== null);

      expect(reduceSession(session, event, 1)).toBe(session);
    });
    fc.assert(property, options);
  });

  it('restores the step outcomes when Done is undone', () => {
    const property = fc.property(sessionArbitrary, (session) => {
      const { stepIndex, substepIndex, isLast } = getCurrentTask(session);
      fc.pre(session.state === 'active' && !isLast);
      const nextSession = reduceSession(session, { type: 'done', stepIndex, substepIndex }, 0);
      const undoEvent = getUndoEvent(getCurrentTask(nextSession));

      expect(undoEvent && reduceSession(nextSession, undoEvent, 0).outcomes).toEqual(
        session.outcomes,
      );
    });
    fc.assert(property, options);
  });
});
