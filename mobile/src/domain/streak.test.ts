import fc from 'fast-check';

import { setTimeZone } from '../../test/timeZone';
import { addLocalDays } from './localDate';
import { calculateStreak, formatIsoWeek, getWeekIndex } from './streak';

const PROPERTY_OPTIONS = { seed: 20270110 };
const localDateArbitrary = fc.nat(800).map((dayCount) => addLocalDays('2026-01-01', dayCount));

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'calculateStreak in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    it.each([
      {
        cleanedDates: [],
        today: '2027-01-10',
        expected: { current: 0, best: 0, lastCountedWeek: null, isActive: false },
      },
      {
        cleanedDates: ['2026-12-28', '2027-01-03'],
        today: '2027-01-03',
        expected: { current: 1, best: 1, lastCountedWeek: '2026-W53', isActive: true },
      },
      {
        cleanedDates: ['2026-12-28', '2027-01-04'],
        today: '2027-01-04',
        expected: { current: 2, best: 2, lastCountedWeek: '2027-W01', isActive: true },
      },
      {
        cleanedDates: ['2026-12-27', '2027-01-04'],
        today: '2027-01-04',
        expected: { current: 1, best: 1, lastCountedWeek: '2027-W01', isActive: true },
      },
      {
        cleanedDates: ['2027-01-04', '2027-01-17'],
        today: '2027-01-24',
        expected: { current: 2, best: 2, lastCountedWeek: '2027-W02', isActive: true },
      },
      {
        cleanedDates: ['2027-01-04', '2027-01-17'],
        today: '2027-01-25',
        expected: { current: 2, best: 2, lastCountedWeek: '2027-W02', isActive: false },
      },
      {
        cleanedDates: ['2027-01-04', '2027-01-11', '2027-01-18', '2027-02-01'],
        today: '2027-02-01',
        expected: { current: 1, best: 3, lastCountedWeek: '2027-W05', isActive: true },
      },
    ])('counts $cleanedDates on $today', ({ cleanedDates, today, expected }) => {
      expect(calculateStreak(cleanedDates, today)).toEqual({
        ...expected,
        lastCleanedOn: cleanedDates.at(-1) ?? null,
      });
    });
  },
);

it('ignores a date from a wrong clock until its day comes', () => {
  const streak = calculateStreak(['2027-01-04', '2028-06-01'], '2027-01-06');

  expect(streak.lastCountedWeek).toBe('2027-W01');
});

it('gives the same streak for any order and repetition of dates', () => {
  fc.assert(
    fc.property(fc.array(localDateArbitrary), localDateArbitrary, (dates, today) => {
      expect(calculateStreak([...dates.toReversed(), ...dates], today)).toEqual(
        calculateStreak(dates, today),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('changes the week index exactly when the ISO week changes', () => {
  fc.assert(
    fc.property(localDateArbitrary, (date) => {
      const nextDate = addLocalDays(date, 1);
      const expectedIncrement = formatIsoWeek(date) === formatIsoWeek(nextDate) ? 0 : 1;

      expect(getWeekIndex(nextDate) - getWeekIndex(date)).toBe(expectedIncrement);
    }),
    PROPERTY_OPTIONS,
  );
});
