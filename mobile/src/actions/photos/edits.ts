import { randomUUID } from 'expo-crypto';

import type { AccountScope } from '../../accountScope';
import { resetFailedUploads } from '../../db/pendingUploads';
import { setPhoto } from '../../db/photos';
import {
  findPickerTarget,
  findStagedPhoto,
  setPickerTarget,
  setStagedPhoto,
} from '../../db/stagedPhotos';
import { getPhotoFileName, MAX_EDGE_PIXELS, type PhotoTarget } from '../../domain/photo';
import type { PhotoSource, PickerResult } from '../../services/photoPicker';
import { deleteUnreferencedFiles, writePhotoFiles } from './files';

/** Opens the camera or the library, and stores the picked photo at `target`. */
export async function pickPhoto(
  scope: AccountScope,
  target: PhotoTarget,
  source: PhotoSource,
): Promise<PickerResult['status']> {
  await scope.database.write((executor) => setPickerTarget(executor, target));
  try {
    const result = await scope.services.photoPicker.pickPhoto(source);
    if (result.status === 'picked') await savePhoto(scope, target, result.uri);
    return result.status;
  } finally {
    await scope.database.write((executor) => setPickerTarget(executor, null));
  }
}

/** Stores the photo that was picked while Android had killed the app. */
export async function recoverPickedPhoto(scope: AccountScope): Promise<void> {
  const target = await scope.database.read(findPickerTarget);
  if (target === null) return;
  const uri = await scope.services.photoPicker.takePendingUri();
  if (uri === null) return;
  await scope.database.write((executor) => setPickerTarget(executor, null));
  await savePhoto(scope, target, uri);
}

export function removePhoto(scope: AccountScope, target: PhotoTarget): Promise<void> {
  return setTargetFile(scope, target, null);
}

/** Keeps a chore's before photo when the chore changes rooms. */
export function moveStagedPhoto(
  scope: AccountScope,
  sourceRoomId: string,
  targetRoomId: string,
): Promise<void> {
  return scope.database.write(async (executor) => {
    const photo = await findStagedPhoto(executor, sourceRoomId);
    if (photo === null) return;
    await setStagedPhoto(executor, sourceRoomId, null, photo.createdAt);
    await setStagedPhoto(executor, targetRoomId, photo.fileId, photo.createdAt);
  });
}

export function retryFailedUploads(scope: AccountScope): Promise<void> {
  return scope.database.write(resetFailedUploads);
}

async function savePhoto(scope: AccountScope, target: PhotoTarget, uri: string): Promise<void> {
  const { resizeImage, deleteTemporaryFile } = scope.services;
  const fileId = randomUUID();
  try {
    const fullUri = await resizeImage(uri, MAX_EDGE_PIXELS.full);
    const thumbnailUri = await resizeImage(fullUri, MAX_EDGE_PIXELS.thumbnail);
    await writePhotoFiles(scope, fileId, async (directory) => {
      await directory.importFile(getPhotoFileName(fileId, 'full'), fullUri);
      await directory.importFile(getPhotoFileName(fileId, 'thumbnail'), thumbnailUri);
      await setTargetFile(scope, target, fileId);
    });
  } finally {
    // The picker's copy keeps its GPS metadata, and is outside the directory that the account erases.
    await deleteTemporaryFile(uri).catch(console.error);
    await deleteUnreferencedFiles(scope);
  }
}

function setTargetFile(
  scope: AccountScope,
  target: PhotoTarget,
  fileId: string | null,
): Promise<void> {
  const now = scope.services.clock.now();
  return scope.database.write((executor) =>
    'sessionId' in target
      ? setPhoto(executor, target, fileId, now)
      : setStagedPhoto(executor, target.roomId, fileId, now),
  );
}
