import { setTimeZone } from '../../test/timeZone';
import { getHouseState, getSessionHouseState } from './houseState';

describe.each(['UTC', 'America/New_York', 'Pacific/Auckland'])(
  'getHouseState in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    it.each([
      [null, '2027-01-10', 3],
      ['2027-01-20', '2027-01-20', 1],
      ['2027-01-19', '2027-01-20', 1],
      ['2027-01-18', '2027-01-20', 2],
      ['2027-01-17', '2027-01-20', 2],
      ['2027-01-16', '2027-01-20', 3],
      ['2027-01-14', '2027-01-20', 3],
      ['2027-01-13', '2027-01-20', 4],
      ['2027-01-07', '2027-01-20', 4],
      ['2027-01-06', '2027-01-20', 5],
      ['2027-01-21', '2027-01-20', 1],
      ['2027-03-13', '2027-03-15', 2],
    ])('maps a clean on %s, seen on %s, to state %i', (lastCleanedOn, today, expectedState) => {
      expect(getHouseState(lastCleanedOn, today)).toBe(expectedState);
    });

    it('ignores a date more than two days ahead', () => {
      expect(getHouseState('2027-01-23', '2027-01-20')).toBe(3);
    });
  },
);

describe('getSessionHouseState', () => {
  it.each([
    [5, 2, 5, 3],
    [5, 0, 5, 5],
    [5, 1, 6, 5],
    [5, 3, 15, 4],
    [5, 9, 15, 2],
    [2, 4, 5, 1],
    [5, 1, 1, 1],
  ] as const)(
    'maps state %i with %i of %i steps done to state %i',
    (initialState, completedStepCount, stepCount, expectedState) => {
      expect(getSessionHouseState(initialState, completedStepCount, stepCount)).toBe(expectedState);
    },
  );
});
