import { waitFor } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { startSessionFixture } from '../../test/factories';
import { REMOVAL_ROUTE, UPLOAD_ROUTE } from '../../test/fakes/FakePhotoEndpoint';
import { createErrorReply } from '../../test/fakes/FakeServer';
import { CAMERA_PHOTO, createHistoryDevice, LIBRARY_PHOTO } from '../../test/photos';
import { pickPhoto, removePhoto } from '../actions/photos/edits';
import { deleteRoom } from '../actions/rooms';
import { requeuePhotos } from '../db/pulledPhotos';
import { photoCleanupJob } from './photoCleanupJob';
import { photoUploadJob } from './photoUploadJob';

async function createQueuedUpload() {
  const context = await createHistoryDevice();
  const { device, scope, server, endpoint } = context;
  await pickPhoto(scope, context.address, 'camera');
  return {
    ...context,
    /** Runs the job whenever it asks to, at most `runCount` times, and returns the delays. */
    async runRepeatedly(runCount: number) {
      const delaysMs = [];
      while (delaysMs.length < runCount) {
        const delayMs = await photoUploadJob.run(scope);
        if (delayMs === undefined) break;
        delaysMs.push(delayMs);
        device.advanceTime(delayMs);
      }
      return delaysMs;
    },
    /** Runs the job, and runs `operation` while the upload is in flight. */
    async runWithInterruption(operation: () => Promise<unknown>) {
      endpoint.pause();
      const run = photoUploadJob.run(scope);
      await waitFor(() => expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
      await operation();
      endpoint.resume();
      await run;
    },
  };
}

it('defers an upload while its session is open', async () => {
  const { scope, planId, server } = await createHistoryDevice();
  const sessionId = await startSessionFixture(scope, planId);
  await pickPhoto(scope, { sessionId, slot: 'before' }, 'camera');

  await photoUploadJob.run(scope);

  expect(server.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

it('spreads five attempts over hours, then marks the photo', async () => {
  const { server, sessionId, readPhotos, runRepeatedly } = await createQueuedUpload();
  server.setHandler(UPLOAD_ROUTE, () => createErrorReply(503, 'storage_unavailable'));

  const delaysMs = await runRepeatedly(10);

  expect(delaysMs).toEqual([
    millisecondsInMinute,
    15 * millisecondsInMinute,
    2 * millisecondsInHour,
    8 * millisecondsInHour,
  ]);
  expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(5);
  expect((await readPhotos(sessionId)).after?.hasUploadFailed).toBe(true);
});

it('keeps its backoff across a restart', async () => {
  const { device, scope, server } = await createQueuedUpload();
  server.setHandler(UPLOAD_ROUTE, () => createErrorReply(503, 'storage_unavailable'));
  await photoUploadJob.run(scope);

  await photoUploadJob.run(await device.signIn());

  expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it('retries at once after the clock is set back', async () => {
  const { device, scope, server, endpoint } = await createQueuedUpload();
  server.setHandler(UPLOAD_ROUTE, () => createErrorReply(503, 'storage_unavailable'));
  await photoUploadJob.run(scope);
  endpoint.installHandlers();
  device.setTime('2026-01-01T10:00');

  await photoUploadJob.run(scope);

  expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]);
});

it('uses no attempt while the server is unreachable', async () => {
  const { scope, server, endpoint } = await createQueuedUpload();
  server.isReachable = false;
  for (let runIndex = 0; runIndex < 6; runIndex += 1) {
    await expect(photoUploadJob.run(scope)).rejects.toMatchObject({ code: 'network_error' });
  }
  server.isReachable = true;

  await photoUploadJob.run(scope);

  expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]);
});

it('uses no attempt on an expired token', async () => {
  const { scope, server, endpoint } = await createQueuedUpload();
  server.setHandler(UPLOAD_ROUTE, () => createErrorReply(401, 'not_authenticated'));
  await expect(photoUploadJob.run(scope)).rejects.toMatchObject({ code: 'not_authenticated' });
  endpoint.installHandlers();

  await photoUploadJob.run(scope);

  expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]);
});

it('does not repeat an upload that the server refused', async () => {
  const { server, runRepeatedly } = await createQueuedUpload();
  server.setHandler(UPLOAD_ROUTE, () => createErrorReply(403, 'storage_limit_exceeded'));

  await runRepeatedly(10);

  expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it('uploads a photo that is queued behind a failing one', async () => {
  const { device, scope, sessionId, endpoint } = await createQueuedUpload();
  device.files.directories.clear();
  await pickPhoto(scope, { sessionId, slot: 'before' }, 'library');

  await photoUploadJob.run(scope);

  expect(endpoint.listContents()).toEqual([LIBRARY_PHOTO]);
});

it('lets a replacement during an upload win', async () => {
  const { scope, address, endpoint, runWithInterruption } = await createQueuedUpload();

  await runWithInterruption(() => pickPhoto(scope, address, 'library'));

  expect(endpoint.listContents()).toEqual([LIBRARY_PHOTO]);
});

it('lets a removal during an upload win', async () => {
  const { scope, address, endpoint, runWithInterruption } = await createQueuedUpload();

  await runWithInterruption(() => removePhoto(scope, address));

  expect(endpoint.listContents()).toEqual([]);
});

it('keeps retrying a removal past five attempts', async () => {
  const { scope, server, address, endpoint, runRepeatedly } = await createQueuedUpload();
  await photoUploadJob.run(scope);
  await removePhoto(scope, address);
  server.setHandler(REMOVAL_ROUTE, () => createErrorReply(503, 'service_unavailable'));
  await runRepeatedly(6);
  endpoint.installHandlers();

  await photoUploadJob.run(scope);

  expect(endpoint.listContents()).toEqual([]);
});

it('leaves nothing on either side when the room is deleted during an upload', async () => {
  const context = await createQueuedUpload();
  const { scope, roomId, endpoint } = context;

  await context.runWithInterruption(async () => {
    await deleteRoom(scope, roomId);
    endpoint.deleteRoom(roomId);
    await photoCleanupJob.run(scope);
  });

  expect(await context.readPhotos(context.sessionId)).toEqual({});
  expect(await context.countUploads()).toBe(0);
  expect(context.listFiles()).toEqual([]);
  expect(endpoint.listContents()).toEqual([]);
});

it('drops an upload whose room another device deleted', async () => {
  const { scope, roomId, endpoint, countUploads } = await createQueuedUpload();
  endpoint.deleteRoom(roomId);

  await photoUploadJob.run(scope);

  expect(await countUploads()).toBe(0);
});

it('uploads local photos again after a server restore', async () => {
  const { scope, server } = await createQueuedUpload();
  await photoUploadJob.run(scope);

  await scope.database.write(requeuePhotos);
  await photoUploadJob.run(scope);

  expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(2);
});
