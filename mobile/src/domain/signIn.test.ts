import { isValidEmail, normalizeEmail, parseCodeInput } from './signIn';

it.each([' Sam@Example.COM ', 'ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'sam@example.com\u200B'])(
  'normalizes the address %j',
  (text) => {
    expect(normalizeEmail(text)).toBe('sam@example.com');
  },
);

it.each(["o'brien+home@example.co.uk", 'sam@bücher.example'])('accepts the address %j', (email) => {
  expect(isValidEmail(email)).toBe(true);
});

it.each(['sam', 'sam@example', 'sam @example.com', 'a@b@example.com'])(
  'rejects the address %j',
  (email) => {
    expect(isValidEmail(email)).toBe(false);
  },
);

it('rejects an address over 254 characters', () => {
  expect(isValidEmail(`${'a'.repeat(243)}@example.com`)).toBe(false);
});

it.each(['123 456', '123-456', '１２３４５６', '١٢٣٤٥٦', 'Code 123456 lasts 10 minutes'])(
  'reads the code in %j',
  (text) => {
    expect(parseCodeInput(text, '')).toBe('123456');
  },
);

it('replaces a partial code with one pasted after it', () => {
  expect(parseCodeInput('99123 456', '99')).toBe('123456');
});

it('starts a new code with a digit typed after a complete one', () => {
  expect(parseCodeInput('9999991', '999999')).toBe('1');
});
