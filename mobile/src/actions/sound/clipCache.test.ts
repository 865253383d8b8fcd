import { createSignedInDevice } from '../../../test/TestDevice';
import { CLIP_ROUTE, serveClips } from '../../../test/voice';
import { eraseAccountData } from '../accountLifecycle';
import { createClipCache } from './clipCache';

async function createFixture(maxBytes?: number) {
  const { device, scope, server } = await createSignedInDevice();
  serveClips(device);
  return { device, scope, server, cache: createClipCache(scope, maxBytes) };
}

it('serves a clip offline in a later session', async () => {
  const { device, scope, cache } = await createFixture();
  const expectedUri = await cache.loadUri('Wipe 🧽 / полку');
  device.isOnline.set(false);

  expect(await createClipCache(scope).loadUri('Wipe 🧽 / полку')).toBe(expectedUri);
});

it('sends one request for concurrent loads of a text', async () => {
  const { server, cache } = await createFixture();

  await Promise.all([cache.loadUri('Wipe'), cache.loadUri('Wipe')]);

  expect(server.getRequests(CLIP_ROUTE)).toHaveLength(1);
});

it('retries a download that failed', async () => {
  const { device, cache } = await createFixture();
  device.isOnline.set(false);
  await expect(cache.loadUri('Wipe')).rejects.toThrow('Network Error');
  device.isOnline.set(true);

  expect(await cache.loadUri('Wipe')).toMatch(/\.wav$/);
});

it('takes the file extension from the content type', async () => {
  const { device, cache } = await createFixture();
  serveClips(device, 'audio/mpeg');

  expect(await cache.loadUri('Wipe')).toMatch(/\.mp3$/);
});

it('rejects a reply that is not audio', async () => {
  const { device, cache } = await createFixture();
  serveClips(device, 'text/html');

  await expect(cache.loadUri('Wipe')).rejects.toThrow('Content-Type must be audio, got text/html');
});

it('evicts the oldest clips above maxBytes', async () => {
  const { device, scope, cache } = await createFixture(8);

  for (const text of ['Wipe', 'Soak', 'Dust']) {
    await cache.loadUri(text);
    device.advanceTime(1);
  }

  expect(device.files.listContents('voice', scope.accountId)).toEqual(['Soak', 'Dust']);
});

it('lists the directory once for any number of clips', async () => {
  const { device, scope } = await createFixture();
  const directory = device.files.getDirectory('voice', scope.accountId);
  const listFileNames = jest.spyOn(directory, 'listFileNames');
  jest.spyOn(device.files, 'getDirectory').mockReturnValue(directory);
  const cache = createClipCache(scope);

  for (const text of ['Wipe', 'Soak', 'Wipe']) await cache.loadUri(text);

  expect(listFileNames).toHaveBeenCalledTimes(1);
});

it('downloads a clip again after the system has purged it', async () => {
  const { device, cache } = await createFixture();
  await cache.loadUri('Wipe');
  device.files.directories.clear();
  device.advanceTime(1);

  expect(device.files.findContent(await cache.loadUri('Wipe'))).toBe('Wipe');
});

it('is erased with the account', async () => {
  const { scope, cache } = await createFixture();
  await cache.loadUri('Wipe');

  await eraseAccountData(scope);

  expect(await cache.findUri('Wipe')).toBeNull();
});
