import type { AccountScope } from '../../accountScope';
import { downloadPhoto } from '../../api/photos';
import { findSessionPhotos, markPhotoDownloaded, type Photo } from '../../db/photos';
import type { StagedPhoto } from '../../db/stagedPhotos';
import { getPhotoFileName, type PhotoSize } from '../../domain/photo';
import { getPhotoDirectory, writePhotoFiles } from './files';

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
    if (!(await isInSlot(scope, photo))) return;
    await directory.writeFile(fileName, content);
    if (size === 'full') {
      await scope.database.write((executor) => markPhotoDownloaded(executor, photo));
    }
  });
  return directory.findUri(fileName);
}

/** False for a photo that was removed or replaced during its download, after its cleanup ran. */
async function isInSlot({ database }: AccountScope, photo: Photo): Promise<boolean> {
  const photos = await database.read((executor) => findSessionPhotos(executor, photo.sessionId));
  return photos[photo.slot]?.fileId === photo.fileId;
}
