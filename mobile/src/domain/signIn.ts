import { normalizeDigits, normalizeText } from './text';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_MS = 30_000;

const MAX_EMAIL_LENGTH = 254;
/** Checks the shape only. The server applies the full grammar. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function normalizeEmail(text: string): string {
  return normalizeText(text).normalize('NFKC').toLowerCase();
}

export function isValidEmail(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

/** Returns the digits of `text`. Digits that overflow `previousCode` start a new code. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const isOverflow = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isOverflow ? previousCode.length : 0).slice(0, CODE_LENGTH);
}
