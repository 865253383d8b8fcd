import { lightFormat } from 'date-fns';

import { setTimeZone } from '../../test/timeZone';
import { getReminderSlots, type ScheduleInput } from './reminders';

function getSlots(now: string, overrides: Partial<ScheduleInput> = {}) {
  return getReminderSlots({
    time: '18:00',
    now: new Date(now).getTime(),
    lastCleanedOn: null,
    hasFiredToday: false,
    ...overrides,
  });
}

it('schedules 14 consecutive days and then 8 weeks', () => {
  const dates = getSlots('2027-01-01T10:00').map(({ date }) => date.slice(5));

  expect(dates.join(' ')).toBe(
    '01-01 01-02 01-03 01-04 01-05 01-06 01-07 01-08 01-09 01-10 01-11 01-12 01-13 01-14 ' +
      '01-21 01-28 02-04 02-11 02-18 02-25 03-04 03-11',
  );
});

it.each([
  ['before the time', '17:59', {}, '2027-01-13'],
  ['at the time', '18:00', {}, '2027-01-14'],
  ['after a clean yesterday', '10:00', { lastCleanedOn: '2027-01-12' }, '2027-01-13'],
  ['after a clean today', '10:00', { lastCleanedOn: '2027-01-13' }, '2027-01-14'],
  ['after a clean dated tomorrow', '10:00', { lastCleanedOn: '2027-01-14' }, '2027-01-15'],
  ['after an earlier reminder today', '10:00', { hasFiredToday: true }, '2027-01-14'],
])('starts on the correct day %s', (_, time, overrides, expectedDate) => {
  expect(getSlots(`2027-01-13T${time}`, overrides)[0]?.date).toBe(expectedDate);
});

it('keeps 06:45 in Berlin across 2027-03-28', () => {
  setTimeZone('Europe/Berlin');

  const slots = getSlots('2027-03-27T05:00', { time: '06:45' });

  expect(slots.slice(0, 2).map(({ fireAt }) => new Date(fireAt).toISOString())).toEqual([
    '2027-03-27T05:45:00.000Z',
    '2027-03-28T04:45:00.000Z',
  ]);
  expect(new Set(slots.map(({ fireAt }) => lightFormat(fireAt, 'HH:mm')))).toEqual(
    new Set(['06:45']),
  );
});

it.each([
  ['skips', '2027-03-28', '03:30'],
  ['repeats', '2027-10-31', '02:30'],
])('schedules one reminder on a day that %s 02:30', (_, date, expectedTime) => {
  setTimeZone('Europe/Berlin');

  const slots = getSlots(`${date}T00:00`, { time: '02:30' }).filter((slot) => slot.date === date);

  expect(slots.map(({ fireAt }) => lightFormat(fireAt, 'HH:mm'))).toEqual([expectedTime]);
});
