import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { createHistoryDevice, openSessionDetail } from '../../../test/photos';
import { renderApp } from '../../../test/renderApp';
import { createOpenSessionFixture, finishSessionWithoutPhoto } from '../../../test/session';
import { createSignedInDevice } from '../../../test/TestDevice';
import { pickPhoto } from '../../actions/photos/edits';
import { applyPulledPhotos } from '../../db/pulledPhotos';
import { translate } from '../../locales';
import { darkColors, lightColors } from '../../theme/colors';

const HIDDEN = { includeHiddenElements: true };
const FAILURE_MESSAGE = 'That picture didn’t get shared. Give it another try.';

/** Returns the card's images: its panels, then the app icon. */
async function pressShare() {
  await pressButton('Share');
  return screen.findAllByTestId('share-image', HIDDEN);
}

async function displayImages(images: Awaited<ReturnType<typeof pressShare>>) {
  for (const image of images) await fireEvent(image, 'display');
}

async function renderSessionDetail() {
  const { device } = await createHistoryDevice();
  await renderApp(device);
  await openSessionDetail();
  return device.services.sharing;
}

it('shares one image from the celebration', async () => {
  const { device, scope } = await createSignedInDevice();
  await createOpenSessionFixture(scope, { doneCount: 4 });
  await renderApp(device);
  await finishSessionWithoutPhoto();

  const images = await pressShare();
  expect(screen.getByText('Done in 1 minute', HIDDEN)).toBeOnTheScreen();
  await displayImages(images);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
  expect(device.services.sharing.shareView).toHaveBeenCalledTimes(1);
});

it('captures nothing while an image is still loading', async () => {
  const sharing = await renderSessionDetail();

  await displayImages((await pressShare()).slice(1));

  expect(sharing.shareView).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
});

it('puts the full-size photos on the card', async () => {
  const { device, scope, sessionId } = await createHistoryDevice();
  await pickPhoto(scope, { sessionId, slot: 'before' }, 'camera');
  await pickPhoto(scope, { sessionId, slot: 'after' }, 'camera');
  await renderApp(device);
  await openSessionDetail();

  const [before, after] = await pressShare();

  const expectedSource = [{ uri: expect.stringMatching(/-full\.jpg$/) }];
  expect(before).toHaveProp('source', expectedSource);
  expect(after).toHaveProp('source', expectedSource);
});

it('uses the light colours in dark mode', async () => {
  const { device, scope } = await createHistoryDevice();
  await scope.preferences.update((preferences) => ({ ...preferences, appearance: 'dark' }));
  await renderApp(device);
  await openSessionDetail();

  await pressShare();

  expect(screen.getByText('Steps')).toHaveStyle({ color: darkColors.onSurface });
  expect(screen.getByText('Done in 1 minute', HIDDEN)).toHaveStyle({
    color: lightColors.onSurface,
  });
});

it('shows a message when the share sheet fails', async () => {
  const sharing = await renderSessionDetail();
  sharing.shareView.mockRejectedValueOnce(new Error('captureRef failed'));

  await displayImages(await pressShare());

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

it('shows a message when an image cannot be decoded', async () => {
  const sharing = await renderSessionDetail();
  const [image] = await pressShare();

  await fireEvent(image!, 'error', { nativeEvent: { error: 'Decoding failed' } });

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(sharing.shareView).not.toHaveBeenCalled();
});

it('names the connection when a photo cannot be downloaded', async () => {
  const { device, scope, endpoint, address } = await createHistoryDevice();
  const record = endpoint.addPhoto(address, 'remote');
  await scope.database.write((executor) => applyPulledPhotos(executor, [record]));
  device.isOnline.set(false);
  await renderApp(device);
  await openSessionDetail();

  await pressButton('Share');

  expect(await screen.findByText(translate('errors.network'))).toBeOnTheScreen();
});
