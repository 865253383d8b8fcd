import { randomUUID } from 'node:crypto';

import { createPlanFixture, startSessionFixture } from '../../../test/factories';
import { CAMERA_PHOTO, createHistoryDevice, createPhotoDevice } from '../../../test/photos';
import { applyPulledPhotos, requeuePhotos } from '../../db/pulledPhotos';
import { photoCleanupJob } from '../../sync/photoCleanupJob';
import { photoUploadJob } from '../../sync/photoUploadJob';
import { eraseAccountData } from '../accountLifecycle';
import { deletePlan } from '../plans';
import { applySessionEvent, expireOpenSession } from '../sessionEvents';
import { startSession } from '../startSession';
import { pickPhoto } from './edits';

describe('local files', () => {
  it('stores a 1600 pixel photo and a 400 pixel thumbnail', async () => {
    const { scope, address, listFiles } = await createHistoryDevice();

    await pickPhoto(scope, address, 'camera');

    expect(listFiles()).toEqual([CAMERA_PHOTO, `${CAMERA_PHOTO}@400`]);
  });

  it('deletes the picker’s copy of the original', async () => {
    const { device, scope, address } = await createHistoryDevice();

    await pickPhoto(scope, address, 'camera');

    expect(device.services.deleteTemporaryFile).toHaveBeenCalledWith('camera://photo');
  });

  it('deletes the files of a replaced photo', async () => {
    const { scope, address, listFiles } = await createHistoryDevice();
    await pickPhoto(scope, address, 'library');

    await pickPhoto(scope, address, 'camera');

    expect(listFiles()).toEqual([CAMERA_PHOTO, `${CAMERA_PHOTO}@400`]);
  });

  it('keeps no file of a photo whose session no longer exists', async () => {
    const { scope, listFiles } = await createPhotoDevice();

    const pick = pickPhoto(scope, { sessionId: randomUUID(), slot: 'after' }, 'camera');

    await expect(pick).rejects.toThrow();
    expect(listFiles()).toEqual([]);
  });

  it('erases the directory with its account', async () => {
    const { device, scope, address } = await createHistoryDevice();
    await pickPhoto(scope, address, 'camera');

    await eraseAccountData(scope);

    expect(device.files.directories.size).toBe(0);
  });
});

describe('a before photo', () => {
  async function startSessionWithPhoto() {
    const context = await createPhotoDevice();
    const { scope, roomId } = context;
    const sessionId = await startSessionFixture(scope, await createPlanFixture(scope, { roomId }));
    await pickPhoto(scope, { sessionId, slot: 'before' }, 'camera');
    return { ...context, sessionId };
  }

  it('is deleted when its session is quit', async () => {
    const { scope, sessionId, listFiles } = await startSessionWithPhoto();

    await applySessionEvent(scope, sessionId, { type: 'quit' });
    await photoCleanupJob.run(scope);

    expect(listFiles()).toEqual([]);
  });

  it('passes from an expired session to its remainder', async () => {
    const { device, scope, sessionId, readPhotos, listFiles } = await startSessionWithPhoto();
    await applySessionEvent(scope, sessionId, { type: 'done', stepIndex: 0 });
    device.setTime('2027-01-14T10:00');
    await expireOpenSession(scope);
    await photoCleanupJob.run(scope);

    const result = await startSession(scope, { type: 'remainder', sessionId });
    await photoCleanupJob.run(scope);

    expect(await readPhotos('sessionId' in result ? result.sessionId : '')).toHaveProperty(
      'before',
    );
    expect(listFiles()).toContain(CAMERA_PHOTO);
  });

  it('reaches a saved plan that starts in the same room', async () => {
    const { scope, roomId, planId, readPhotos } = await createHistoryDevice();
    await pickPhoto(scope, { roomId }, 'camera');

    const sessionId = await startSessionFixture(scope, planId);

    expect(await readPhotos(sessionId)).toHaveProperty('before');
  });

  it('does not reach a plan other than its own', async () => {
    const { scope, roomId, planId, readPhotos } = await createHistoryDevice();
    await pickPhoto(scope, { roomId }, 'camera');
    await createPlanFixture(scope, { roomId });

    const sessionId = await startSessionFixture(scope, planId);

    expect(await readPhotos(sessionId)).toEqual({});
  });

  it('is deleted with its plan', async () => {
    const { scope, roomId, listFiles } = await createPhotoDevice();
    await pickPhoto(scope, { roomId }, 'camera');

    await deletePlan(scope, await createPlanFixture(scope, { roomId }));
    await photoCleanupJob.run(scope);

    expect(listFiles()).toEqual([]);
  });

  it('is deleted after 12 hours without a plan', async () => {
    const { device, scope, roomId, listFiles } = await createPhotoDevice();
    await pickPhoto(scope, { roomId }, 'camera');
    device.setTime('2027-01-13T22:01');

    await photoCleanupJob.run(scope);

    expect(listFiles()).toEqual([]);
  });
});

describe('a pulled photo record', () => {
  async function createLocalPhoto() {
    const context = await createHistoryDevice();
    const { scope, address } = context;
    await pickPhoto(scope, address, 'camera');
    async function applyKey(key: string | null, offsetMs = 0) {
      const record = { ...address, key, updatedAt: scope.services.clock.now() + offsetMs };
      await scope.database.write((executor) => applyPulledPhotos(executor, [record]));
      await photoCleanupJob.run(scope);
    }
    return { ...context, applyKey };
  }

  it('lets a later local change win', async () => {
    const { applyKey, listFiles } = await createLocalPhoto();

    await applyKey(randomUUID(), -1);

    expect(listFiles()).toContain(CAMERA_PHOTO);
  });

  it('keeps the local files when the pull returns this device’s upload', async () => {
    const { scope, sessionId, applyKey, readPhotos, listFiles } = await createLocalPhoto();
    await photoUploadJob.run(scope);

    await applyKey((await readPhotos(sessionId)).after?.key ?? null);

    expect(listFiles()).toContain(CAMERA_PHOTO);
  });

  it.each([
    ['replaced', 'another-key'],
    ['removed', null],
  ])('deletes the files of a photo that another device %s', async (_change, key) => {
    const { scope, applyKey, listFiles } = await createLocalPhoto();
    await photoUploadJob.run(scope);

    await applyKey(key, 1);

    expect(listFiles()).toEqual([]);
  });

  it('is not queued after a server restore while it has no local file', async () => {
    const { scope, address, countUploads } = await createHistoryDevice();
    await scope.database.write((executor) =>
      applyPulledPhotos(executor, [{ ...address, key: 'key', updatedAt: 1 }]),
    );

    await scope.database.write(requeuePhotos);

    expect(await countUploads()).toBe(0);
  });
});
