import { createCandidateRoom, createSavedPlan } from '../../test/planCandidates';
import { addLocalDays } from './localDate';
import { createPlanCandidates, type CandidateRoom, type SavedPlan } from './planCandidates';
import { ROOM_TYPES } from './roomType';
import { rankSuggestions, type RankingInput } from './suggestion';

const TODAY = '2027-01-13';
const DATES = Array.from({ length: 14 }, (_, index) => addLocalDays(TODAY, index));

type Options = Partial<RankingInput> & { rooms?: CandidateRoom[]; plans?: SavedPlan[] };

function rankPlans({ rooms = [createCandidateRoom('kitchen')], plans = [], ...input }: Options) {
  return rankSuggestions({
    candidates: createPlanCandidates(rooms, plans),
    today: TODAY,
    lastCleanedOn: addLocalDays(input.today ?? TODAY, -1),
    mood: null,
    availableMinutes: null,
    ...input,
  });
}

function getFirstSuggestion(options: Options) {
  const [suggestion] = rankPlans(options);
  if (!suggestion) throw new Error('rankSuggestions returned no suggestion');
  return suggestion;
}

function createPlansByDuration() {
  return [2, 5, 12, 25].map((totalMinutes) =>
    createSavedPlan(`${totalMinutes} minutes`, { totalMinutes }),
  );
}

describe('mood', () => {
  it.each([
    [1, 2],
    [2, 5],
    [3, 15],
  ] as const)('%i limits every suggestion to %i minutes', (mood, expectedMinutes) => {
    const suggestions = rankPlans({ mood, plans: createPlansByDuration() });

    expect(Math.max(...suggestions.map((plan) => plan.totalMinutes))).toBe(expectedMinutes);
  });

  it.each([
    [1, '2 minutes', 'lowMood'],
    [5, '25 minutes', 'highMood'],
  ] as const)('%i selects the plan of %s', (mood, title, reason) => {
    const plans = [2, 25].map((count) =>
      createSavedPlan(`${count} minutes`, { totalMinutes: count }),
    );

    expect(getFirstSuggestion({ mood, plans })).toMatchObject({ title, reason });
  });

  it('outweighs a long recurring plan when low', () => {
    const plans = [createSavedPlan('Oven', { totalMinutes: 25, recurrenceDays: 1 })];

    expect(getFirstSuggestion({ mood: 1, plans }).totalMinutes).toBe(2);
  });
});

describe('available time', () => {
  it.each([
    [2, 2],
    [5, 5],
    [15, 12],
    [30, 25],
  ])('of %i minutes selects the plan of %i', (availableMinutes, totalMinutes) => {
    const suggestion = getFirstSuggestion({ availableMinutes, plans: createPlansByDuration() });

    expect(suggestion).toMatchObject({ totalMinutes, reason: 'availableTime' });
  });

  it.each(ROOM_TYPES)('of 2 minutes leaves a choice in a %s room without plans', (type) => {
    const suggestions = rankPlans({ availableMinutes: 2, rooms: [createCandidateRoom(type)] });

    expect(suggestions.length).toBeGreaterThan(1);
    expect(suggestions.every(({ totalMinutes }) => totalMinutes <= 2)).toBe(true);
  });
});

describe('a long absence', () => {
  it.each([
    ['2027-01-03', null],
    ['2026-12-14', 5],
    ['2025-01-13', 3],
  ] as const)('since %s gives a two-minute chore at mood %s', (lastCleanedOn, mood) => {
    const plans = [createSavedPlan('Oven', { totalMinutes: 25, recurrenceDays: 7 })];

    expect(getFirstSuggestion({ lastCleanedOn, mood, plans })).toMatchObject({
      totalMinutes: 2,
      reason: 'longAbsence',
    });
  });

  it('does not include the previous week', () => {
    expect(getFirstSuggestion({ lastCleanedOn: '2027-01-04' }).reason).not.toBe('longAbsence');
  });

  it('yields to a chosen time', () => {
    const suggestion = getFirstSuggestion({ lastCleanedOn: '2026-12-01', availableMinutes: 30 });

    expect(suggestion.totalMinutes).toBeGreaterThan(5);
  });
});

describe('recurrence', () => {
  it.each([
    [1, '2027-01-12', true],
    [3, '2027-01-11', false],
    [3, '2027-01-10', true],
    [7, '2027-01-07', false],
    [7, '2027-01-06', true],
    [30, null, true],
  ])('of %i days, last done %s, ranks first: %s', (recurrenceDays, lastCompletedOn, expected) => {
    const plans = [createSavedPlan('Mop', { recurrenceDays, lastCompletedOn })];

    expect(getFirstSuggestion({ plans }).reason === 'recurrence').toBe(expected);
  });

  it('ranks a plan the same after one interval and after fifty', () => {
    const [firstOrder, secondOrder] = ['2027-01-06', '2026-01-06'].map((lastCompletedOn) => {
      const plans = ['Mop', 'Dust', 'Wipe'].map((title) =>
        createSavedPlan(title, {
          recurrenceDays: 7,
          lastCompletedOn: title === 'Dust' ? lastCompletedOn : '2027-01-06',
        }),
      );
      return rankPlans({ plans }).map(({ title }) => title);
    });

    expect(secondOrder).toEqual(firstOrder);
  });
});

describe('an abandoned plan', () => {
  it.each([
    [TODAY, false],
    ['2027-01-10', true],
  ])('of %s ranks first, if it recurs: %s', (lastAbandonedOn, expected) => {
    const plans = [createSavedPlan('Mop', { recurrenceDays: 7, lastAbandonedOn })];
    const rooms = [createCandidateRoom('kitchen'), createCandidateRoom('bathroom')];

    expect(getFirstSuggestion({ rooms, plans }).title === 'Mop').toBe(expected);
  });

  it('is not offered again in another room', () => {
    const rooms = [createCandidateRoom('kitchen', TODAY), createCandidateRoom('generic', null)];
    const copy = { starterId: 'five-things', totalMinutes: 2, lastAbandonedOn: TODAY };

    const suggestions = rankPlans({
      rooms,
      plans: [createSavedPlan('Five things', copy)],
      mood: 1,
    });

    expect(suggestions.at(-1)?.title).toBe('Five things');
  });
});

it.each([
  [TODAY, 3],
  ['2027-01-12', 7],
  ['2027-01-06', 3],
])('after a clean on %s selects the plan of %i minutes', (lastCleanedOn, totalMinutes) => {
  const plans = [3, 7].map((count) => createSavedPlan(`${count} minutes`, { totalMinutes: count }));

  expect(getFirstSuggestion({ lastCleanedOn, plans })).toMatchObject({ totalMinutes });
});

it('never ranks a situational starter plan first', () => {
  const rooms = [createCandidateRoom('bathroom')];

  const titles = DATES.map((today) => getFirstSuggestion({ rooms, today }).title);

  expect(titles).not.toContain('Help a slow drain');
});

it.each([null, 2, 5] as const)('offers a second chore as a bonus at mood %s', (mood) => {
  expect(getFirstSuggestion({ lastCleanedOn: TODAY, mood }).reason).toBe('cleanedToday');
});

it('prefers the room that has been idle longest', () => {
  const rooms = [createCandidateRoom('kitchen'), createCandidateRoom('bathroom', '2026-12-28')];

  expect(getFirstSuggestion({ rooms })).toMatchObject({
    room: { id: 'bathroom' },
    reason: 'idleRoom',
  });
});

it('prefers an own plan to the starter plans of its room on every day', () => {
  const plans = [createSavedPlan('My counters', { totalMinutes: 10 })];

  const titles = DATES.map((today) => getFirstSuggestion({ today, plans }).title);

  expect(new Set(titles)).toEqual(new Set(['My counters']));
});

it('ranks a daily plan last on the day of its completion', () => {
  const plans = [createSavedPlan('Mop', { recurrenceDays: 1, lastCompletedOn: TODAY })];

  expect(rankPlans({ plans }).at(-1)?.title).toBe('Mop');
});

it('does not move a starter plan completed today to another room', () => {
  const rooms = [createCandidateRoom('kitchen', TODAY), createCandidateRoom('generic', null)];
  const copy = { starterId: 'five-things', totalMinutes: 2, lastCompletedOn: TODAY };

  const suggestions = rankPlans({ rooms, plans: [createSavedPlan('Five things', copy)], mood: 1 });

  expect(suggestions.slice(0, 3).map(({ title }) => title)).not.toContain('Five things');
});

it('lists a starter plan once however many rooms offer it', () => {
  const rooms = ROOM_TYPES.map((type) => createCandidateRoom(type));

  const titles = rankPlans({ rooms }).map(({ title }) => title);

  expect(titles).toEqual([...new Set(titles)]);
});

it('varies between days', () => {
  const titles = DATES.map((today) => getFirstSuggestion({ today }).title);

  expect(new Set(titles).size).toBeGreaterThanOrEqual(3);
});

it('gives the same first suggestion for 300 plans in either order', () => {
  const plans = Array.from({ length: 300 }, (_, index) => createSavedPlan(`Plan ${index}`));

  expect(getFirstSuggestion({ plans: [...plans].reverse() })).toEqual(
    getFirstSuggestion({ plans }),
  );
});

it('suggests nothing without a room', () => {
  expect(rankPlans({ rooms: [] })).toEqual([]);
});
