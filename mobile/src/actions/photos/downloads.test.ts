import { DOWNLOAD_ROUTE } from '../../../test/fakes/FakePhotoEndpoint';
import { createHistoryDevice } from '../../../test/photos';
import { listReferencedFileIds } from '../../db/photos';
import { applyPulledPhotos } from '../../db/pulledPhotos';
import { photoCleanupJob } from '../../sync/photoCleanupJob';
import { loadPhotoUri } from './downloads';
import { removePhoto } from './edits';

async function createRemotePhoto() {
  const context = await createHistoryDevice();
  const { scope, address, endpoint } = context;
  const record = endpoint.addPhoto(address, 'remote');
  await scope.database.write((executor) => applyPulledPhotos(executor, [record]));
  await photoCleanupJob.run(scope);
  return { ...context, photo: { ...record, fileId: record.key, hasLocalFile: false } };
}

it('stores a thumbnail without reading every file id', async () => {
  const { scope, photo, listFiles } = await createRemotePhoto();
  const read = jest.spyOn(scope.database, 'read');

  await loadPhotoUri(scope, photo, 'thumbnail');

  expect(listFiles()).toEqual(['remote thumbnail']);
  expect(read).not.toHaveBeenCalledWith(listReferencedFileIds);
});

it('keeps no file of a photo that was removed during its download', async () => {
  const { scope, server, address, photo, listFiles } = await createRemotePhoto();
  server.setHandler(DOWNLOAD_ROUTE, async () => {
    await removePhoto(scope, address);
    await photoCleanupJob.run(scope);
    return { status: 200, data: Buffer.from('remote') };
  });

  await loadPhotoUri(scope, photo, 'thumbnail');

  expect(listFiles()).toEqual([]);
});
