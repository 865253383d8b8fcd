import { Mutex } from 'async-mutex';

import type { AccountScope } from '../../accountScope';
import { listReferencedFileIds } from '../../db/photos';
import { getPhotoFileNames } from '../../domain/photo';
import type { FileDirectory } from '../../services/fileDirectory';
import { memoizeByScope } from '../memoizeByScope';

interface DirectoryState {
  /** Keeps the cleanup from deleting a file whose row is about to be committed. */
  mutex: Mutex;
  /** Every file id that may be on disk. Null until the first cleanup after launch. */
  fileIds: string[] | null;
}

const getDirectoryState = memoizeByScope<DirectoryState>(() => ({
  mutex: new Mutex(),
  fileIds: null,
}));

export function getPhotoDirectory({ services, accountId }: AccountScope): FileDirectory {
  return services.getFileDirectory('photos', accountId);
}

/** Runs `operation`, which writes the files of `fileId`, while no cleanup runs. */
export function writePhotoFiles(
  scope: AccountScope,
  fileId: string,
  operation: (directory: FileDirectory) => Promise<void>,
): Promise<void> {
  const state = getDirectoryState(scope);
  return state.mutex.runExclusive(() => {
    if (scope.signal.aborted) throw new Error(`Account ${scope.accountId} is closed`);
    state.fileIds?.push(fileId);
    return operation(getPhotoDirectory(scope));
  });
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
  });
}

/** Waits for a write in progress, which would otherwise create the directory again. */
export function erasePhotoFiles(scope: AccountScope): Promise<void> {
  return getDirectoryState(scope).mutex.runExclusive(() => getPhotoDirectory(scope).erase());
}
