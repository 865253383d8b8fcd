import { screen } from '@testing-library/react-native';

import { createPlanFixture, createRoomFixture } from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createOpenSessionFixture } from '../../../test/session';
import { createSignedInDevice } from '../../../test/TestDevice';
import { applySessionEvent } from '../../actions/sessionEvents';
import { findSession } from '../../db/sessions';

async function startSecondSession() {
  const { device, scope } = await createSignedInDevice();
  const sessionId = await createOpenSessionFixture(scope, { doneCount: 2 });
  await applySessionEvent(scope, sessionId, { type: 'pause' });
  const roomId = await createRoomFixture(scope, { name: 'Bathroom', icon: 'bathroom' });
  await createPlanFixture(scope, {
    roomId,
    title: 'Mirror',
    steps: [{ text: 'Wipe the mirror', estMinutes: 1 }],
  });
  await renderApp(device);
  await pressButton('Bathroom');
  await pressButton('Start Mirror');
  return () => scope.database.read((executor) => findSession(executor, sessionId));
}

it('names the open session when another one is started', async () => {
  await startSecondSession();

  expect(await screen.findByText('Counter reset is waiting at step 3 of 5.')).toBeOnTheScreen();
});

it('resumes the open session', async () => {
  const readFirstSession = await startSecondSession();

  await pressButton('Pick up where I left off');

  expect(await screen.findByRole('heading', { name: 'Task 3' })).toBeOnTheScreen();
  expect(await readFirstSession()).toMatchObject({ state: 'active' });
});

it('quits the open session to start the new one', async () => {
  const readFirstSession = await startSecondSession();

  await pressButton('Quit it and start this one');

  expect(await screen.findByRole('heading', { name: 'Wipe the mirror' })).toBeOnTheScreen();
  expect(await readFirstSession()).toMatchObject({ state: 'abandoned' });
});
