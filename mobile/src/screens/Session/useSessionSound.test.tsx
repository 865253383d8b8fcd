import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { acceptReceipts, rejectReceipts } from '../../../test/billing';
import { openTab, pressButton, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createOpenSessionFixture, pressSessionButton } from '../../../test/session';
import { createSignedInDevice, type TestDeviceOptions } from '../../../test/TestDevice';
import { CLIP_ROUTE, findSpokenText, PRO_VOICE_ACCOUNT, serveClips } from '../../../test/voice';

const STEPS = [
  { text: 'Clear the sink', estMinutes: 1 },
  { text: 'Rinse it', estMinutes: 1, substeps: ['Open the tap', 'Close the tap'] },
  { text: 'Dry it', estMinutes: 1 },
];

async function createSessionDevice(account?: TestDeviceOptions['account'], doneCount = 0) {
  const { device, scope } = await createSignedInDevice({ account });
  serveClips(device);
  await createOpenSessionFixture(scope, { steps: STEPS, doneCount });
  return device;
}

async function renderSession(account?: TestDeviceOptions['account'], doneCount = 0) {
  const device = await createSessionDevice(account, doneCount);
  const app = await renderApp(device);
  await screen.findByRole('button', { name: 'Done' });
  return { device, app, audio: device.audio };
}

function findCheckedRadio(name: string) {
  return screen.findByRole('radio', { name, checked: true });
}

const queryVideo = () => screen.queryByTestId('video-loop', { includeHiddenElements: true });

it('starts a free account whose default is Voice in ambient, without a message', async () => {
  await renderSession({ audioDefault: 'voice' });

  expect(await findCheckedRadio('Ambient')).toBeOnTheScreen();
  expect(screen.queryByText(/carry on with ambient/)).toBeNull();
});

it('keeps the session’s mode after a restart', async () => {
  const { app } = await renderSession();
  await selectOption('Off');
  await findCheckedRadio('Off');

  await app.restart();

  expect(await findCheckedRadio('Off')).toBeOnTheScreen();
});

it('remembers the scene picked in the session', async () => {
  const { app, audio } = await renderSession();
  await pressButton('Ambient scene, Rain');
  await selectOption('Fireplace');

  await app.restart();

  await waitFor(() => expect(audio.findPlayer('loop')?.source).toBe('fireplace'));
});

it('stops the sound and the video on pause', async () => {
  const { audio } = await renderSession();
  expect(queryVideo()).not.toBeNull();

  await pressButton('Pause');

  await waitFor(() => expect(audio.findPlayer('loop')).toBeUndefined());
  expect(queryVideo()).toBeNull();
});

it('stops the sound when the account’s screens unmount', async () => {
  const { audio } = await renderSession();

  await screen.unmount();

  expect(audio.players).toMatchObject([{ isStopped: true }]);
});

it('stops the video while the sound is interrupted', async () => {
  const { audio } = await renderSession();

  await act(async () => audio.findPlayer('loop')?.emit('interrupted'));

  expect(queryVideo()).toBeNull();
});

it('restarts interrupted sound with Play sound', async () => {
  const { audio } = await renderSession();
  await act(async () => audio.findPlayer('loop')?.emit('interrupted'));

  await pressButton('Play sound');

  expect(audio.players).toMatchObject([{ isStopped: true }, { isStopped: false }]);
});

it('reads the step again on Repeat', async () => {
  const { device, audio } = await renderSession(PRO_VOICE_ACCOUNT);
  await waitFor(() => expect(findSpokenText(device)).toBe('Clear the sink'));
  await act(async () => audio.findPlayer('clip')?.emit('finished'));

  await pressButton('Repeat');

  await waitFor(() => expect(findSpokenText(device)).toBe('Clear the sink'));
});

it('reads a prefetched substep offline, after an encouragement', async () => {
  const { device, app, audio } = await renderSession(PRO_VOICE_ACCOUNT, 1);
  await waitFor(() => expect(device.server.getRequests(CLIP_ROUTE)).toHaveLength(34));
  await app.setOnline(false);

  await pressSessionButton('Make it smaller');
  await screen.findByText('Open the tap');
  await waitFor(() => expect(screen.getByText(findSpokenText(device) ?? '')).toBeOnTheScreen());
  await act(async () => audio.findPlayer('clip')?.emit('finished'));

  await waitFor(() => expect(findSpokenText(device)).toBe('Open the tap'));
});

it('advances while a clip is still downloading', async () => {
  const device = await createSessionDevice(PRO_VOICE_ACCOUNT);
  device.server.setHandler(CLIP_ROUTE, () => new Promise(() => {}));
  await renderApp(device);

  await pressSessionButton('Done');

  expect(await screen.findByText('Rinse it')).toBeOnTheScreen();
});

it.each([
  [503, /^Voice isn’t available/],
  [402, /^Voice needs Pro/],
])('continues in ambient after status %i with a binary body', async (status, expectedMessage) => {
  const device = await createSessionDevice(PRO_VOICE_ACCOUNT);
  device.server.setHandler(CLIP_ROUTE, () => ({ status, data: new ArrayBuffer(8) }));

  await renderApp(device);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await findCheckedRadio('Ambient')).toBeOnTheScreen();
});

it('continues in ambient when Pro expires mid-session', async () => {
  const { app, audio } = await renderSession({
    ...PRO_VOICE_ACCOUNT,
    proExpiresAt: new Date('2027-01-13T10:05').toISOString(),
  });

  await app.returnFromBackground('2027-01-13T10:06');

  expect(await screen.findByText(/^Voice needs Pro/)).toBeOnTheScreen();
  expect(audio.findPlayer('loop')?.focus).toBe('mix');
  expect(audio.findPlayer('clip')).toBeUndefined();
});

it('returns from a purchase paused, with Voice selected', async () => {
  const { device } = await renderSession();
  acceptReceipts(device);

  await selectOption('Voice');
  await pressButton(/^Subscribe/);
  await pressButton('Continue');

  expect(await findCheckedRadio('Voice')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('does not ask a buyer for Pro while the purchase awaits confirmation', async () => {
  const { device } = await renderSession();
  rejectReceipts(device, 503, 'store_unavailable');
  device.server.setHandler(CLIP_ROUTE, () => ({ status: 402, data: new ArrayBuffer(8) }));
  await selectOption('Voice');
  await pressButton(/^Subscribe/);
  await pressButton('Continue');

  await pressSessionButton('Resume');

  expect(await screen.findByText(/^Voice isn’t available/)).toBeOnTheScreen();
});

it.each([
  ['Continue with ambient', 'Ambient'],
  ['Close', 'Off'],
])('leaves the Paywall of a silent session through %s in %s', async (buttonName, expectedMode) => {
  await renderSession({ audioDefault: 'off' });
  await selectOption('Voice');
  await screen.findByText('Tidytuft Pro');

  await pressButton(buttonName);

  expect(await findCheckedRadio(expectedMode)).toBeOnTheScreen();
});

it('saves the scene and locked playback from Settings', async () => {
  const { device } = await createSignedInDevice();
  const app = await renderApp(device);
  await openTab('Settings');

  await pressButton('Ambient scene, Rain');
  await selectOption('Soft keys');
  await fireEvent(screen.getByLabelText('Keep playing when locked'), 'valueChange', true);

  expect(app.getScope().preferences.get()).toMatchObject({
    ambientScene: 'keys',
    shouldPlayWhenLocked: true,
  });
});
