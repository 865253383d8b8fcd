import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export const PHOTO_SLOTS = ['before', 'after'] as const;
const PHOTO_SIZES = ['full', 'thumbnail'] as const;

export type PhotoSlot = (typeof PHOTO_SLOTS)[number];
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export interface PhotoAddress {
  sessionId: string;
  slot: PhotoSlot;
}

/** A slot of a session, or the before photo of a chore in `roomId` that has not started. */
export type PhotoTarget = PhotoAddress | { roomId: string };

export const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { full: 1600, thumbnail: 400 };

export const MAX_UPLOAD_ATTEMPTS = 5;

const MAX_RETRY_DELAY_MS = 8 * millisecondsInHour;
/** Indexed by the number of failed attempts. */
const RETRY_DELAYS_MS = [
  0,
  millisecondsInMinute,
  15 * millisecondsInMinute,
  2 * millisecondsInHour,
];

export function getPhotoFileName(fileId: string, size: PhotoSize): string {
  return `${fileId}-${size}.jpg`;
}

export function getPhotoFileNames(fileId: string): string[] {
  return PHOTO_SIZES.map((size) => getPhotoFileName(fileId, size));
}

/** Returns 0 if the next attempt is due, which includes a clock set back past the last attempt. */
export function getUploadDelayMs(
  { attemptCount, lastAttemptAt }: { attemptCount: number; lastAttemptAt: number | null },
  now: number,
): number {
  if (lastAttemptAt === null || now < lastAttemptAt) return 0;
  return Math.max(0, lastAttemptAt + (RETRY_DELAYS_MS[attemptCount] ?? MAX_RETRY_DELAY_MS) - now);
}
