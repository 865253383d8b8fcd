import type { AccountScope } from '../accountScope';
import { getPhotoDirectory } from '../actions/photos/files';
import { getApiErrorCode, type ApiErrorCode } from '../api/apiError';
import { deleteRemotePhoto, uploadPhoto } from '../api/photos';
import {
  finishUpload,
  listRetryableUploads,
  recordFailedAttempt,
  type PendingUpload,
} from '../db/pendingUploads';
import { discardPhoto } from '../db/photos';
import { getPhotoFileName, getUploadDelayMs, MAX_UPLOAD_ATTEMPTS } from '../domain/photo';
import type { BackgroundJob } from './scheduler';

/** These say nothing about the photo, so they use no attempt. */
const CONNECTION_CODES: ReadonlySet<ApiErrorCode | null> = new Set<ApiErrorCode>([
  'account_deleted',
  'network_error',
  'not_authenticated',
]);

/** Repeating the request cannot change these, so they use all attempts. */
const REFUSAL_CODES: ReadonlySet<ApiErrorCode | null> = new Set<ApiErrorCode>([
  'invalid_image',
  'photo_too_large',
  'storage_limit_exceeded',
  'too_many_pixels',
]);

/** Sends the uploads and removals of completed sessions one at a time, oldest first. */
export const photoUploadJob: BackgroundJob = {
  requiresServer: true,
  async run(scope) {
    for (;;) {
      // The queue is read again after each request, during which the user may have changed it.
      const uploads = await scope.database.read(listRetryableUploads);
      if (uploads.length === 0) return undefined;
      const delaysMs = uploads.map((entry) => getUploadDelayMs(entry, scope.services.clock.now()));
      const dueUpload = uploads[delaysMs.indexOf(0)];
      if (dueUpload === undefined) return Math.min(...delaysMs);
      await attemptUpload(scope, dueUpload);
    }
  },
  subscribe: (scope, trigger) => scope.database.subscribeToMajorWrites(trigger),
};

async function attemptUpload(scope: AccountScope, upload: PendingUpload): Promise<void> {
  const { database, services } = scope;
  try {
    const key = await sendChange(scope, upload);
    await database.write((executor) => finishUpload(executor, upload, key));
  } catch (error) {
    const code = getApiErrorCode(error);
    if (CONNECTION_CODES.has(code) || !services.network.isOnline.get()) throw error;
    const attemptCount = REFUSAL_CODES.has(code) ? MAX_UPLOAD_ATTEMPTS : upload.attemptCount + 1;
    const attempt = { attemptCount, lastAttemptAt: services.clock.now() };
    await database.write((executor) =>
      code === 'room_deleted'
        ? discardPhoto(executor, upload)
        : recordFailedAttempt(executor, upload.id, attempt),
    );
  }
}

/** Returns the server's key, or null after a removal. */
async function sendChange(scope: AccountScope, upload: PendingUpload): Promise<string | null> {
  const { fileId, roomId, updatedAt } = upload;
  if (fileId === null) {
    await deleteRemotePhoto(scope.api, upload, { roomId, updatedAt });
    return null;
  }
  const fileName = getPhotoFileName(fileId, 'full');
  const file = await getPhotoDirectory(scope).findUploadPart(fileName, 'image/jpeg');
  if (file === null) throw new Error(`Photo file ${fileName} does not exist`);
  // With `fileId` as the key, a pull identifies this device's file even if the response is lost.
  return uploadPhoto(scope.api, upload, { file, roomId, key: fileId, updatedAt });
}
