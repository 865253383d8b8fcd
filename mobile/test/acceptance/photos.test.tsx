import { screen, waitFor } from '@testing-library/react-native';

import { pickPhoto } from '../../src/actions/photos/edits';
import { listRoomPlans } from '../../src/db/plans';
import { listRooms } from '../../src/db/rooms';
import { findSession } from '../../src/db/sessions';
import { signInWithEmail, signOutFromSettings } from '../accountFlows';
import { createAccountFixture } from '../factories';
import { UPLOAD_ROUTE } from '../fakes/FakePhotoEndpoint';
import { openTab, pressButton } from '../interactions';
import {
  CAMERA_PHOTO,
  createHistoryDevice,
  createPhotoDevice,
  openKitchen,
  openSessionDetail,
} from '../photos';
import { renderApp } from '../renderApp';
import { createOpenSessionFixture, findAfterSessionEnd, pressSessionButton } from '../session';

async function renderLastStep({ isOnline = true } = {}) {
  const context = await createPhotoDevice();
  const { device, scope, roomId } = context;
  const sessionId = await createOpenSessionFixture(scope, { roomId, doneCount: 4 });
  device.isOnline.set(isOnline);
  const readSession = () => scope.database.read((executor) => findSession(executor, sessionId));
  return { ...context, sessionId, readSession, app: await renderApp(device) };
}

async function finishWithCamera() {
  await pressSessionButton('Finish');
  await findAfterSessionEnd('All done. Want a photo?');
  await pressButton('Take a photo');
}

it('check 5: the last step and an after photo complete the session', async () => {
  const { scope, readSession } = await renderLastStep();

  await finishWithCamera();

  expect(await screen.findByText('You did it')).toBeOnTheScreen();
  expect(await screen.findByRole('img', { name: 'After photo' })).toBeOnTheScreen();
  expect(await readSession()).toMatchObject({ state: 'completed' });
  await pressButton('See my home');
  expect(await screen.findByRole('heading', { name: 'Sparkling' })).toBeOnTheScreen();
  const rooms = await scope.database.read((executor) => listRooms(executor, '2027-01-13'));
  expect(rooms).toMatchObject([{ lastCleanedOn: '2027-01-13' }]);
});

it('check 9: an offline session shows its photo, and uploads it after reconnecting', async () => {
  const { app, endpoint, readSession } = await renderLastStep({ isOnline: false });

  await finishWithCamera();

  expect(await screen.findByRole('img', { name: 'After photo' })).toBeOnTheScreen();
  expect(await readSession()).toMatchObject({ state: 'completed' });
  expect(endpoint.listContents()).toEqual([]);
  await app.setOnline(true);
  await waitFor(() => expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]));
});

it('check 11: deleting a room removes its records and uploaded photos', async () => {
  const { device, scope, roomId, address, endpoint, listFiles, readPhotos } =
    await createHistoryDevice();
  await pickPhoto(scope, address, 'camera');
  await renderApp(device);
  await waitFor(() => expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]));

  await openKitchen();
  await pressButton('Room options');
  await pressButton('Delete room');
  await pressButton('Delete');

  await waitFor(() => expect(endpoint.listContents()).toEqual([]), { timeout: 5_000 });
  expect(listFiles()).toEqual([]);
  expect(await readPhotos(address.sessionId)).toEqual({});
  const records = await scope.database.read(async (executor) => ({
    rooms: await listRooms(executor, '2027-01-13'),
    plans: await listRoomPlans(executor, roomId),
    session: await findSession(executor, address.sessionId),
  }));
  expect(records).toEqual({ rooms: [], plans: [], session: null });
});

it('uploads a photo after a restart and a week offline', async () => {
  const { app, endpoint, readSession } = await renderLastStep({ isOnline: false });
  await finishWithCamera();
  await screen.findByText('You did it');

  await app.restart('2027-01-20T10:00');
  await app.setOnline(true);

  await waitFor(() => expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]));
  expect(await readSession()).toMatchObject({ state: 'completed', completedOn: '2027-01-13' });
});

it('keeps the completion and the photo when the app is killed behind the camera', async () => {
  const { app, picker, endpoint, readSession } = await renderLastStep();
  picker.pickPhoto.mockReturnValue(new Promise(() => {}));
  await finishWithCamera();
  await waitFor(() => expect(picker.pickPhoto).toHaveBeenCalled());
  picker.takePendingUri.mockResolvedValueOnce('camera://photo');

  await app.restart();

  await waitFor(() => expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]));
  expect(await readSession()).toMatchObject({ state: 'completed' });
  await openKitchen();
  expect(await screen.findByText(/done once/)).toBeOnTheScreen();
});

it('shows and uploads a photo after the document directory moves', async () => {
  const { device, scope, address, endpoint } = await createHistoryDevice();
  await pickPhoto(scope, address, 'camera');
  device.files.documentUri = 'file:///container-2';
  await renderApp(device);

  await openSessionDetail();

  const image = await screen.findByRole('img', { name: 'After photo' });
  expect(image.props.source).toMatchObject([{ uri: expect.stringContaining('container-2') }]);
  expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]);
});

describe('signing out with an upload queued', () => {
  async function renderQueuedUpload() {
    const context = await createHistoryDevice();
    await pickPhoto(context.scope, context.address, 'camera');
    context.device.isOnline.set(false);
    return { ...context, app: await renderApp(context.device) };
  }

  it('sends nothing as another account, and uploads when the first returns', async () => {
    const { app, server, endpoint } = await renderQueuedUpload();
    const firstAccount = server.account;
    await signOutFromSettings();
    await app.setOnline(true);

    server.account = createAccountFixture({ email: 'second@example.com' });
    await signInWithEmail();
    await signOutFromSettings();
    server.account = firstAccount;
    await signInWithEmail();

    await waitFor(() => expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]));
    expect(server.getRequests(UPLOAD_ROUTE)).toMatchObject([
      { headers: { Authorization: `Bearer access-${firstAccount.id}` } },
    ]);
  });

  it('warns that something is not backed up', async () => {
    const { app, server } = await renderQueuedUpload();
    server.setHandler(UPLOAD_ROUTE, () => ({ status: 503 }));
    await app.setOnline(true);
    await waitFor(() => expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));

    await openTab('Settings');
    await pressButton('Sign out');

    expect(await screen.findByText(/^1 change isn’t backed up yet/)).toBeOnTheScreen();
  });
});
