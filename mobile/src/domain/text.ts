import { assertInRange, type Range } from './limits';

export type TextError = 'empty' | 'tooShort' | 'tooLong';

/** Code points of the zero in the Arabic-Indic, Persian, Devanagari, Bengali and Thai digit sets. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

/**
 * Trims, and replaces each run of whitespace or control characters with one space. It also drops
 * unpaired surrogates, which a truncated paste can leave and the server refuses.
 */
export function normalizeText(text: string): string {
  return text
    .replace(/[\uD800-\uDFFF]/gu, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}

/** Returns a form for comparison that ignores case, accents and spacing. */
export function foldText(text: string): string {
  return normalizeText(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** Counts code points after normalization, as the server does. */
export function getTextLength(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export function validateText(text: string, range: Range): TextError | null {
  const length = getTextLength(text);
  if (length > range.max) return 'tooLong';
  if (length >= range.min) return null;
  return length === 0 ? 'empty' : 'tooShort';
}

/** Returns the normalized `text`, and throws a RangeError if its length is outside `range`. */
export function parseText(name: string, text: string, range: Range): string {
  assertInRange(`${name} length`, getTextLength(text), range);
  return normalizeText(text);
}

/** Converts the digits of other keyboards to ASCII. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? digit : String(codePoint - zero);
  });
}
