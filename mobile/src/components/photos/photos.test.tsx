import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createRoomFixture } from '../../../test/factories';
import { DOWNLOAD_ROUTE, UPLOAD_ROUTE } from '../../../test/fakes/FakePhotoEndpoint';
import { FakePlanEndpoint } from '../../../test/fakes/FakePlanEndpoint';
import { createErrorReply } from '../../../test/fakes/FakeServer';
import { describeChore } from '../../../test/generation';
import { openTab, pressButton } from '../../../test/interactions';
import {
  CAMERA_PHOTO,
  createHistoryDevice,
  createPhotoDevice,
  LIBRARY_PHOTO,
  openKitchen,
  openSessionDetail,
} from '../../../test/photos';
import { renderApp } from '../../../test/renderApp';
import {
  createOpenSessionFixture,
  findAfterSessionEnd,
  pressSessionButton,
} from '../../../test/session';
import { pickPhoto } from '../../actions/photos/edits';
import { applyPulledPhotos } from '../../db/pulledPhotos';
import { findStagedPhoto } from '../../db/stagedPhotos';

describe('before photo', () => {
  async function describeChoreWithPhoto() {
    await describeChore('wipe stovetop');
    await pressButton('Before photo, Optional');
    await pressButton('Take a photo');
    await screen.findByRole('button', { name: 'Before photo, Added' });
  }

  it('survives generation, a draft and a kill, and reaches the session', async () => {
    const { device, server } = await createPhotoDevice();
    new FakePlanEndpoint(server);
    const app = await renderApp(device);
    await describeChoreWithPhoto();
    await pressButton('Make my plan');
    await screen.findByRole('button', { name: 'Rename Stovetop rescue' });

    await app.restart('2027-01-15T10:00');
    await openTab('Rooms');
    await pressButton(/^Kitchen, Ready/);
    await pressButton('Start Stovetop rescue');

    expect(await screen.findByRole('button', { name: 'Before photo added' })).toBeOnTheScreen();
  });

  it('follows the chore to another room', async () => {
    const { device, scope } = await createPhotoDevice();
    device.advanceTime(1);
    const officeId = await createRoomFixture(scope, { name: 'Office' });
    await renderApp(device);
    await describeChoreWithPhoto();

    await userEvent.press(screen.getByRole('radio', { name: 'Office' }));

    await screen.findByRole('button', { name: 'Before photo, Added' });
    const photo = await scope.database.read((executor) => findStagedPhoto(executor, officeId));
    expect(photo).not.toBeNull();
  });

  it('is offered on the first step only', async () => {
    const { device, scope, roomId } = await createPhotoDevice();
    await createOpenSessionFixture(scope, { roomId });
    await renderApp(device);
    await screen.findByRole('button', { name: 'Add a before photo' });

    await pressSessionButton('Done');

    await screen.findByText('Step 2 of 5');
    expect(screen.queryByRole('button', { name: 'Add a before photo' })).toBeNull();
  });
});

describe('after photo', () => {
  async function renderAfterPhoto() {
    const context = await createPhotoDevice();
    const { device, scope, roomId } = context;
    const sessionId = await createOpenSessionFixture(scope, { roomId, doneCount: 4 });
    await pickPhoto(scope, { sessionId, slot: 'before' }, 'camera');
    await renderApp(device);
    await pressSessionButton('Finish');
    await findAfterSessionEnd('All done. Want a photo?');
    return context;
  }

  it('leads to a comparison of both photos', async () => {
    await renderAfterPhoto();

    await pressButton('Choose from library');

    await screen.findByText('You did it');
    expect(await screen.findByRole('slider', { name: 'Before and after' })).toBeOnTheScreen();
  });

  it('shows the before photo alone after Skip', async () => {
    await renderAfterPhoto();

    await pressButton('Skip the photo');

    await screen.findByText('You did it');
    expect(await screen.findByRole('img', { name: 'Before photo' })).toBeOnTheScreen();
  });

  it('stays on Home when a photo finishes saving after Skip', async () => {
    const { device, endpoint } = await renderAfterPhoto();
    const resize = Promise.withResolvers<string>();
    device.services.resizeImage.mockReturnValueOnce(resize.promise);
    await pressButton('Choose from library');
    await pressButton('Skip the photo');
    await pressButton('See my home');

    resize.resolve(LIBRARY_PHOTO);

    await waitFor(() => expect(endpoint.listContents()).toContain(LIBRARY_PHOTO));
    expect(screen.getByRole('heading', { name: 'Sparkling' })).toBeOnTheScreen();
  });

  it('offers Skip and system settings when permission is denied', async () => {
    const { device, picker } = await renderAfterPhoto();
    picker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Take a photo');
    await screen.findByText(/can’t use your camera/);
    expect(screen.getByRole('button', { name: 'Skip the photo' })).toBeOnTheScreen();
    await pressButton('Open Settings');

    expect(device.services.systemSettings.open).toHaveBeenCalledTimes(1);
  });

  it('reports a photo that cannot be decoded', async () => {
    const { device } = await renderAfterPhoto();
    device.services.resizeImage.mockRejectedValue(new Error('Unsupported image format'));

    await pressButton('Choose from library');

    expect(await screen.findByText(/That photo didn’t save/)).toBeOnTheScreen();
  });
});

describe('session detail', () => {
  it('opens from the thumbnails, with the date, minutes and steps', async () => {
    const { device, scope, address } = await createHistoryDevice();
    await pickPhoto(scope, address, 'camera');
    await renderApp(device);
    await openKitchen();

    await pressButton('Photos of Counter reset');

    expect(await screen.findByText('Today, 5 steps, 1 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Task 5, Done')).toBeOnTheScreen();
  });

  it('adds a photo and uploads it', async () => {
    const { device, endpoint } = await createHistoryDevice();
    await renderApp(device);
    await openSessionDetail();

    await pressButton('Add an after photo');
    await pressButton('Choose from library');

    await waitFor(() => expect(endpoint.listContents()).toEqual([LIBRARY_PHOTO]));
  });

  it('sends an offline removal after reconnecting', async () => {
    const { device, scope, address, endpoint } = await createHistoryDevice();
    await pickPhoto(scope, address, 'camera');
    const app = await renderApp(device);
    await openSessionDetail();
    await waitFor(() => expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]));
    await app.setOnline(false);

    await pressButton('After photo');
    await pressButton('Remove photo');
    await pressButton('Remove');
    await screen.findByRole('button', { name: 'Add an after photo' });
    await app.setOnline(true);

    await waitFor(() => expect(endpoint.listContents()).toEqual([]));
  });

  it('uploads a photo that is not backed up after Retry', async () => {
    const { device, scope, server, address, endpoint } = await createHistoryDevice();
    server.setHandler(UPLOAD_ROUTE, () => createErrorReply(403, 'storage_limit_exceeded'));
    await pickPhoto(scope, address, 'camera');
    await renderApp(device);
    await openSessionDetail();
    await screen.findByText('Not backed up');
    endpoint.installHandlers();

    await pressButton('Retry');

    await waitFor(() => expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]));
  });
});

describe('a failed upload', () => {
  async function openSettingsWithFailedUpload() {
    const context = await createHistoryDevice();
    const { device, scope, server, address } = context;
    server.setHandler(UPLOAD_ROUTE, () => createErrorReply(403, 'storage_limit_exceeded'));
    await pickPhoto(scope, address, 'camera');
    await renderApp(device);
    await openTab('Settings');
    await screen.findByText('1 photo isn’t backed up');
    await screen.findByText('Nearly everything is backed up');
    return context;
  }

  it('is sent again by Retry in Settings', async () => {
    const { endpoint } = await openSettingsWithFailedUpload();
    endpoint.installHandlers();

    await pressButton('Retry');

    await waitFor(() => expect(endpoint.listContents()).toEqual([CAMERA_PHOTO]));
  });

  it('counts in the sign-out warning', async () => {
    await openSettingsWithFailedUpload();

    await pressButton('Sign out');

    expect(await screen.findByText(/1 change isn’t backed up yet/)).toBeOnTheScreen();
  });
});

describe('a photo from another device', () => {
  async function renderRemotePhoto() {
    const context = await createHistoryDevice();
    const record = context.endpoint.addPhoto(context.address, 'remote');
    await context.scope.database.write((executor) => applyPulledPhotos(executor, [record]));
    return { ...context, app: await renderApp(context.device) };
  }

  it('downloads only its thumbnail for a list', async () => {
    const { listFiles } = await renderRemotePhoto();

    await openKitchen();

    await waitFor(() => expect(listFiles()).toEqual(['remote thumbnail']));
  });

  it('is kept after its first view', async () => {
    const { app } = await renderRemotePhoto();
    await openSessionDetail();
    await screen.findByRole('img', { name: 'After photo' });

    await app.setOnline(false);
    await app.restart();
    await openSessionDetail();

    expect(await screen.findByRole('img', { name: 'After photo' })).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const { app } = await renderRemotePhoto();
    await app.setOnline(false);
    await openSessionDetail();
    await screen.findByText('This photo will load when you’re back online.');

    await app.setOnline(true);

    expect(await screen.findByRole('img', { name: 'After photo' })).toBeOnTheScreen();
  });

  it('is reported as missing when the server has no copy', async () => {
    const { server } = await renderRemotePhoto();
    server.setHandler(DOWNLOAD_ROUTE, () => createErrorReply(404, 'not_found'));

    await openSessionDetail();

    expect(await screen.findByText(/isn’t on this phone or in your backup/)).toBeOnTheScreen();
  });
});
