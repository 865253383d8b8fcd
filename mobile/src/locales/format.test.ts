import { translate } from '.';
import { formatLastCleaned, preventOrphan } from './format';

it.each([
  [null, 'Ready for a first clean'],
  ['2027-01-14', 'Cleaned today'],
  ['2027-01-12', 'Cleaned yesterday'],
  ['2027-01-08', 'Cleaned on Friday'],
  ['2027-01-06', 'Cleaned Jan 6'],
  ['2026-01-20', 'Cleaned Jan 20, 2026'],
])('formats a clean on %s as "%s"', (date, expectedText) => {
  expect(formatLastCleaned(date, '2027-01-13')).toBe(expectedText);
});

it('leaves a placeholder inside a value as text', () => {
  const options = { title: '%{stepCount} $&', stepNumber: 1, stepCount: 2 };

  expect(translate('sessionStart.conflictMessage', options)).toContain('%{stepCount} $&');
});

it.each([
  ['Rinse the foam down the drain', 'Rinse the foam down the\u00A0drain'],
  ['Open the window', 'Open the window'],
  ['Spray it with all-purpose cleaner', 'Spray it with all-purpose cleaner'],
])('preventOrphan formats %j as %j', (text, expectedText) => {
  expect(preventOrphan(text)).toBe(expectedText);
});
