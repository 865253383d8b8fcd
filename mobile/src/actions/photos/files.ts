import { Mutex } from 'async-mutex';

import type { AccountScope } from '../../accountScope';
import { downloadPhoto } from '../../api/photos';
import { listReferencedFileIds, markPhotoDownloaded, type Photo } from '../../db/photos';
import type { StagedPhoto } from '../../db/stagedPhotos';
import { getPhotoFileName, getPhotoFileNames, type PhotoSize } from '../../domain/photo';
import type { FileDirectory } from '../../services/fileDirectory';

interface DirectoryState {
  /** Keeps the cleanup from deleting a file whose row is about to be committed. */
  mutex: Mutex;
  /** Every file id that may be on disk. Null until the first cleanup after launch. */
  fileIds: string[] | null;
}

/** A write waits for its cleanup, which must not queue behind a whole gallery of other writes. */
const CLEANUP_PRIORITY = 1;

const directoryStates = new WeakMap<AccountScope, DirectoryState>();

function getDirectoryState(scope: AccountScope): DirectoryState {
  const state = directoryStates.get(scope) ?? { mutex: new Mutex(), fileIds: null };
  directoryStates.set(scope, state);
  return state;
}

export function getPhotoDirectory({ services, accountId }: AccountScope): FileDirectory {
  return services.getFileDirectory('photos', accountId);
}

/** Runs `operation`, which writes the files of `fileId`, then deletes them if no row uses them. */
export async function writePhotoFiles(
  scope: AccountScope,
  fileId: string,
  operation: (directory: FileDirectory) => Promise<void>,
): Promise<void> {
  const state = getDirectoryState(scope);
  try {
    await state.mutex.runExclusive(() => {
      if (scope.signal.aborted) throw new Error(`Account ${scope.accountId} is closed`);
      state.fileIds?.push(fileId);
      return operation(getPhotoDirectory(scope));
    });
  } finally {
    await deleteUnreferencedFiles(scope);
  }
}

/** Lists the directory only at launch and after a file id has lost its last row. */
export function deleteUnreferencedFiles(scope: AccountScope): Promise<void> {
  const state = getDirectoryState(scope);
  return state.mutex.runExclusive(async () => {
    const referencedIds = new Set(await scope.database.read(listReferencedFileIds));
    if (!state.fileIds?.every((fileId) => referencedIds.has(fileId))) {
      const directory = getPhotoDirectory(scope);
      const referencedNames = new Set([...referencedIds].flatMap(getPhotoFileNames));
      for (const fileName of await directory.listFileNames()) {
        if (!referencedNames.has(fileName)) await directory.deleteFile(fileName);
      }
    }
    state.fileIds = [...referencedIds];
  }, CLEANUP_PRIORITY);
}

/** Downloads and keeps the file if this device lacks it. Null if the server has no copy either. */
export async function loadPhotoUri(
  scope: AccountScope,
  photo: Photo | StagedPhoto,
  size: PhotoSize,
): Promise<string | null> {
  const directory = getPhotoDirectory(scope);
  const fileName = getPhotoFileName(photo.fileId, size);
  const localUri = await directory.findUri(fileName);
  if (localUri !== null || !('key' in photo) || photo.key === null) return localUri;

  const content = await downloadPhoto(scope.api, photo, size);
  if (content === null) return null;
  await writePhotoFiles(scope, photo.fileId, async () => {
    await directory.writeFile(fileName, content);
    if (size === 'full') {
      await scope.database.write((executor) => markPhotoDownloaded(executor, photo));
    }
  });
  return directory.findUri(fileName);
}
