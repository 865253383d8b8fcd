import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import {
  completeSessionFixture,
  createPlanFixture,
  createRoomFixture,
  createStepFixtures,
  startSessionFixture,
} from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import {
  createOpenSessionFixture,
  findAfterSessionEnd,
  finishSessionWithoutPhoto,
  pressSessionButton,
} from '../../../test/session';
import { createSignedInDevice, type TestDeviceOptions } from '../../../test/TestDevice';
import { deleteRoom } from '../../actions/rooms';
import { updatePreferences } from '../../actions/settings';
import { findSession } from '../../db/sessions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const STEPS_WITH_SUBSTEPS = [
  { text: 'Clear the sink', estMinutes: 4, substeps: ['Move the cups', 'Move the plates'] },
  { text: 'Wipe the tap', estMinutes: 1 },
];

async function renderSession(
  fixture?: Parameters<typeof createOpenSessionFixture>[1],
  deviceOptions?: TestDeviceOptions,
) {
  const { device, scope, server } = await createSignedInDevice(deviceOptions);
  await updatePreferences(scope, { hasAiConsent: true });
  const sessionId = await createOpenSessionFixture(scope, fixture);
  const app = await renderApp(device);
  await screen.findByText(/^Step \d+ of/);
  const readSession = () => scope.database.read((executor) => findSession(executor, sessionId));
  return { app, server, readSession };
}

describe('steps', () => {
  it('shows and announces the next step after Done', async () => {
    await renderSession();

    await pressSessionButton('Done');

    expect(await screen.findByRole('heading', { name: 'Task 2' })).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Step 2 of 5. Task 2');
  });

  it('ignores a second tap that lands after the next step has rendered', async () => {
    const { readSession } = await renderSession();
    await waitFor(() =>
      expect(screen.getByTestId('session-controls')).toHaveProp('pointerEvents', 'auto'),
    );
    jest.useFakeTimers();

    await pressButton('Done');
    await screen.findByText('Step 2 of 5');
    await pressButton('Done');
    jest.useRealTimers();

    expect(await readSession()).toMatchObject({ outcomes: ['done'] });
  });

  it('gives a haptic for a milestone while the house is already at state 1', async () => {
    const { device, scope } = await createSignedInDevice();
    const planId = await createPlanFixture(scope);
    await completeSessionFixture(scope, planId);
    await startSessionFixture(scope, planId);
    await renderApp(device);
    jest.mocked(impactAsync).mockClear();

    await pressSessionButton('Done');

    await waitFor(() => expect(impactAsync).toHaveBeenCalledTimes(1));
  });

  it('returns to the previous step on Undo', async () => {
    await renderSession({ doneCount: 2 });

    await pressSessionButton('Undo');

    expect(await screen.findByText('Step 2 of 5')).toBeOnTheScreen();
  });

  it('keeps the step and says so when the write fails', async () => {
    const { app } = await renderSession();
    jest.spyOn(app.getScope().database, 'write').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressSessionButton('Done');

    expect(await screen.findByText(/save/)).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  });

  it('remembers that the step timer is on', async () => {
    const { app } = await renderSession();

    await userEvent.press(screen.getByRole('switch', { name: /Step timer/, checked: false }));
    await app.restart();

    expect(await screen.findByRole('switch', { name: /Step timer/ })).toBeChecked();
  });
});

describe('interruptions', () => {
  it('pauses the session when it opens the pause sheet', async () => {
    const { readSession } = await renderSession();

    await pressButton('Pause');

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
    expect(await readSession()).toMatchObject({ state: 'paused' });
  });

  it('counts the session after "That’s enough for today"', async () => {
    await renderSession({ doneCount: 2 });

    await pressButton('Pause');
    await pressButton('That’s enough for today');

    await findAfterSessionEnd('All done. Want a photo?');
    await pressButton('Skip the photo');

    await screen.findByText('Week 1 of your streak');
    expect(screen.getByText('Counter reset, 2 steps in 1 minute')).toBeOnTheScreen();
  });

  it('does not offer "That’s enough for today" before a step is done', async () => {
    await renderSession();

    await pressButton('Stop cleaning');

    await screen.findByText('Stop here?');
    expect(screen.queryByText('That’s enough for today')).not.toBeOnTheScreen();
  });

  it('asks before leaving on Android’s back button', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSession();

    await act(async () => {
      addListener.mock.calls.findLast(([, listener]) =>
        listener({ type: 'hardwareBackPress', timeStamp: 0 }),
      );
    });

    expect(await screen.findByText('Stop here?')).toBeOnTheScreen();
    platform.restore();
  });

  it('abandons the session on Quit', async () => {
    const { readSession } = await renderSession({ doneCount: 2 });

    await pressButton('Stop cleaning');
    await pressButton('Quit');

    await screen.findByRole('tab', { name: 'Home' });
    expect(await readSession()).toMatchObject({ state: 'abandoned', completedOn: null });
  });

  it('shows the skipped ending when every step is skipped', async () => {
    await renderSession({ steps: createStepFixtures(1) });

    await pressSessionButton('Skip');

    expect(await findAfterSessionEnd('Not today, and that’s fine')).toBeOnTheScreen();
  });

  it('explains a session that expired in the background', async () => {
    const { app } = await renderSession({}, { now: '2027-01-13T10:00' });

    await app.returnFromBackground('2027-01-13T22:00');

    expect(await findAfterSessionEnd('Welcome back')).toBeOnTheScreen();
  });

  it('explains a room that is deleted during the session', async () => {
    const { device, scope } = await createSignedInDevice();
    const roomId = await createRoomFixture(scope);
    await createOpenSessionFixture(scope, { roomId });
    const app = await renderApp(device);
    await screen.findByText('Step 1 of 5');

    await act(() => deleteRoom(app.getScope(), roomId));

    expect(await screen.findByText('This room was deleted')).toBeOnTheScreen();
  });
});

describe('after a kill', () => {
  it.each([0, 1, 2, 3, 4])('reopens on the same step with %i steps done', async (doneCount) => {
    const { app } = await renderSession({ doneCount });

    await app.restart();

    expect(await screen.findByText(`Step ${doneCount + 1} of 5`)).toBeOnTheScreen();
  });

  it('reopens on the same substep', async () => {
    const { app } = await renderSession({ steps: STEPS_WITH_SUBSTEPS });
    await pressSessionButton('Make it smaller');
    await pressSessionButton('Done');

    await app.restart();

    expect(await screen.findByRole('heading', { name: 'Move the plates' })).toBeOnTheScreen();
  });

  it('keeps a paused session paused', async () => {
    const { app, readSession } = await renderSession({ doneCount: 1 });
    await pressButton('Pause');

    await app.restart();

    await screen.findByRole('tab', { name: 'Home' });
    expect(await readSession()).toMatchObject({ state: 'paused', outcomes: ['done'] });
  });

  it('keeps a completion whose celebration never opened', async () => {
    const { app, readSession } = await renderSession({ doneCount: 4 });
    await pressSessionButton('Finish');

    await app.restart();

    await screen.findByRole('tab', { name: 'Home' });
    expect(await readSession()).toMatchObject({ state: 'completed', completedOn: '2027-01-13' });
  });

  it('opens Home after 12 hours', async () => {
    const { app, readSession } = await renderSession({}, { now: '2027-01-13T10:00' });

    await app.restart('2027-01-13T22:00');

    await screen.findByRole('tab', { name: 'Home' });
    expect(await readSession()).toMatchObject({ state: 'abandoned' });
  });
});

describe('substeps', () => {
  it('shows a substep inside its step', async () => {
    await renderSession({ steps: STEPS_WITH_SUBSTEPS });

    await pressSessionButton('Make it smaller');

    expect(await screen.findByRole('heading', { name: 'Move the cups' })).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  it('offers one minute of a step without substeps', async () => {
    await renderSession();

    await pressSessionButton('Make it smaller');

    expect(await screen.findByText('Just do one minute of it')).toBeOnTheScreen();
  });

  it('asks a Pro user for consent before it requests substeps', async () => {
    const { app, server } = await renderSession({}, { account: { isPro: true } });
    const substeps = ['Find a cloth', 'Wet it'];
    server.setHandler('POST /plans/substeps', () => ({ status: 200, data: { substeps } }));
    await act(() => updatePreferences(app.getScope(), { hasAiConsent: false }));
    await pressSessionButton('Make it smaller');

    await pressButton('Split it up with AI');

    expect(await screen.findByRole('heading', { name: 'Find a cloth' })).toBeOnTheScreen();
  });

  it('accepts Done while the server is still answering', async () => {
    const { server } = await renderSession({}, { account: { isPro: true } });
    server.setHandler('POST /plans/substeps', () => new Promise(() => {}));
    await pressSessionButton('Make it smaller');
    await screen.findByText('Let me find the smaller pieces.');

    await pressSessionButton('Done');

    expect(await screen.findByText('Step 2 of 5')).toBeOnTheScreen();
  });
});

describe('celebration', () => {
  it('compares the room with its earlier state', async () => {
    await renderSession({ doneCount: 4 });

    await finishSessionWithoutPhoto();

    await screen.findByText('Week 1 of your streak');
    expect(await screen.findByRole('slider', { name: 'Before and after' })).toBeOnTheScreen();
  });

  it('shows a room that was already at state 1 alone', async () => {
    const { device, scope } = await createSignedInDevice();
    const planId = await createPlanFixture(scope, { steps: createStepFixtures(1) });
    await completeSessionFixture(scope, planId);
    await startSessionFixture(scope, planId);
    await renderApp(device);

    await finishSessionWithoutPhoto();

    await screen.findByText('Week 1 of your streak');
    expect(await screen.findByRole('img', { name: 'Kitchen, sparkling' })).toBeOnTheScreen();
  });

  it('counts the chores of the current week', async () => {
    const { device, scope } = await createSignedInDevice();
    const planId = await createPlanFixture(scope, { steps: createStepFixtures(1) });
    await completeSessionFixture(scope, planId, '2027-01-10T10:00');
    await completeSessionFixture(scope, planId, '2027-01-11T10:00');
    await startSessionFixture(scope, planId);
    await renderApp(device);

    await finishSessionWithoutPhoto();

    expect(await screen.findByText('2 chores this week')).toBeOnTheScreen();
  });

  it('leads to Home', async () => {
    await renderSession({ doneCount: 4 });
    await finishSessionWithoutPhoto();
    await screen.findByText('Week 1 of your streak');

    await pressButton('See my home');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
