import { assertInRange, LIMITS } from './limits';
import type { Mood } from './mood';
import { normalizeText } from './text';

export interface CheckInInput {
  mood: Mood;
  note: string;
}

/** Applies `normalizeText` to each line, so line breaks are preserved. */
export function normalizeNote(note: string): string {
  return note
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map(normalizeText)
    .join('\n')
    .trim();
}

/** Counts code points after normalization. */
export function getNoteLength(note: string): number {
  return Array.from(normalizeNote(note)).length;
}

/** Returns null for a blank `note`, and throws a RangeError for one that is too long. */
export function parseNote(note: string): string | null {
  assertInRange('note length', getNoteLength(note), LIMITS.checkInNote);
  return normalizeNote(note) || null;
}
