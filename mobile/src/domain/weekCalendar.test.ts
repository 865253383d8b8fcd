import { addLocalDays } from './localDate';
import { getWeekCalendar } from './weekCalendar';

// A Wednesday, in the week of 2027-01-11.
const TODAY = '2027-01-13';

it.each([
  ['no history', [], 0, '2027-01-11', false],
  ['a first clean this week', ['2027-01-12'], 0, '2027-01-11', false],
  ['a first clean on Sunday of ISO week 53', ['2027-01-03'], 0, '2026-12-28', false],
  ['exactly one page', ['2026-10-26'], 0, '2026-10-26', false],
  ['one week more than a page', ['2026-10-25'], 0, '2026-10-26', true],
  ['the earliest page', ['2026-10-25'], 1, '2026-10-19', false],
  ['a middle page', ['2022-01-03'], 1, '2026-08-03', true],
  ['a date from a wrong clock', ['2030-01-01'], 0, '2027-01-11', false],
])('finds the first week for %s', (_name, dates, pageIndex, expectedStartDate, hasEarlierPage) => {
  const calendar = getWeekCalendar(dates, TODAY, pageIndex);

  expect(calendar.weeks[0]?.startDate).toBe(expectedStartDate);
  expect(calendar.hasEarlierPage).toBe(hasEarlierPage);
});

it.each([
  ['two dates in one week', ['2027-01-04', '2027-01-10'], ['2027-01-04']],
  ['a Sunday and the next Monday', ['2027-01-10', '2027-01-11'], ['2027-01-04', '2027-01-11']],
  ['a date in a future week', ['2027-02-01'], []],
])('marks the cleaned weeks for %s', (_name, dates, expectedStartDates) => {
  const { weeks, cleanedWeekCount } = getWeekCalendar(dates, TODAY, 0);

  expect(weeks.filter((week) => week.isCleaned).map((week) => week.startDate)).toEqual(
    expectedStartDates,
  );
  expect(cleanedWeekCount).toBe(expectedStartDates.length);
});

it('counts five years of weeks and returns one page of them', () => {
  const dates = Array.from({ length: 260 }, (_, index) => addLocalDays(TODAY, -7 * index));

  const { weeks, cleanedWeekCount } = getWeekCalendar(dates, TODAY, 0);

  expect(cleanedWeekCount).toBe(260);
  expect(weeks).toHaveLength(12);
});
