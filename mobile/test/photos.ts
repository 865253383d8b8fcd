import { countPendingUploads } from '../src/db/pendingUploads';
import { findSessionPhotos } from '../src/db/photos';
import { completeSessionFixture, createPlanFixture, createRoomFixture } from './factories';
import { FakePhotoEndpoint } from './fakes/FakePhotoEndpoint';
import { openTab, pressButton } from './interactions';
import { createSignedInDevice } from './TestDevice';

export const CAMERA_PHOTO = 'camera://photo@1600';
export const LIBRARY_PHOTO = 'library://photo@1600';

/** A signed-in device with a Kitchen, and a server that stores photos. */
export async function createPhotoDevice() {
  const { device, scope, server } = await createSignedInDevice();
  const roomId = await createRoomFixture(scope);
  return {
    device,
    scope,
    server,
    roomId,
    endpoint: new FakePhotoEndpoint(server),
    picker: device.photos.services.photoPicker,
    listFiles: () => device.files.listContents('photos', scope.accountId),
    countUploads: () => scope.database.read(countPendingUploads),
    readPhotos: (sessionId: string) =>
      scope.database.read((executor) => findSessionPhotos(executor, sessionId)),
  };
}

/** Adds a completed session of "Counter reset". `address` is its after slot. */
export async function createHistoryDevice() {
  const context = await createPhotoDevice();
  const planId = await createPlanFixture(context.scope, { roomId: context.roomId });
  const sessionId = await completeSessionFixture(context.scope, planId);
  return { ...context, planId, sessionId, address: { sessionId, slot: 'after' } as const };
}

export async function openKitchen() {
  await openTab('Rooms');
  await pressButton(/^Kitchen, Cleaned/);
}

export async function openSessionDetail() {
  await openKitchen();
  await pressButton(/^Counter reset, Today/);
}
