import { addLocalDays } from '../domain/localDate';
import { composeHomeSubtitle } from './composeHomeSubtitle';
import { home } from './en';

it.each([
  ['2027-01-13', 'cleanedToday'],
  ['2027-01-12', 'sparkling'],
  ['2027-01-04', 'wellLivedIn'],
  ['2027-01-03', 'longAbsence'],
  [null, 'livedIn'],
] as const)('after a clean on %s is a "%s" line', (lastCleanedOn, expectedCategory) => {
  expect(Object.values(home.subtitles[expectedCategory])).toContain(
    composeHomeSubtitle(lastCleanedOn, '2027-01-13'),
  );
});

it('differs on five consecutive days of cleaning', () => {
  const dates = Array.from({ length: 5 }, (_, index) => addLocalDays('2027-01-13', index));

  const subtitles = dates.map((date) => composeHomeSubtitle(date, date));

  expect(new Set(subtitles).size).toBe(5);
});
