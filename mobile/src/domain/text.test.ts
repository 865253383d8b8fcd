import { foldText, normalizeDigits, normalizeText, parseText, validateText } from './text';

it.each([
  ['  Küche  ', 'Küche'],
  ['Ku\u0308che', 'Küche'],
  ['\u3000子供部屋\u00A0', '子供部屋'],
  ['wipe\n\tthe  stove\u0000', 'wipe the stove'],
  ['sponge 🧽 \uD83E', 'sponge 🧽'],
  ['👩‍👧 room', '👩‍👧 room'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

it('folds case and accents for comparison', () => {
  expect(foldText(' KÜCHE ')).toBe('kuche');
});

it.each([
  [' \u200B ', 'empty'],
  ['ab', 'tooShort'],
  ['abc🧽', null],
  ['abcde', 'tooLong'],
])('validates %j against 3-4 code points as %s', (text, expectedError) => {
  expect(validateText(text, { min: 3, max: 4 })).toBe(expectedError);
});

it('names the parameter and its length when parsing fails', () => {
  expect(() => parseText('name', 'abc', { min: 1, max: 2 })).toThrow(
    'name length must be 1-2, got 3',
  );
});

it.each(['１２', '١٢', '۱۲', '१२'])('reads %s as 12', (text) => {
  expect(normalizeDigits(text)).toBe('12');
});
