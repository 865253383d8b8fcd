import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  completeSessionFixture,
  createPlanFixture,
  createRoomFixture,
  startSessionFixture,
} from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createSignedInDevice } from '../../../test/TestDevice';
import { applySessionEvent } from '../../actions/sessionEvents';

async function renderWithExpiredSession() {
  const { device, scope } = await createSignedInDevice({ now: '2027-01-12T10:00' });
  const sessionId = await startSessionFixture(scope, await createPlanFixture(scope));
  await applySessionEvent(scope, sessionId, { type: 'done', stepIndex: 0 });
  device.setTime('2027-01-13T10:00');
  return renderApp(device);
}

it('gives a new account a room in two taps', async () => {
  const { device } = await createSignedInDevice();
  await renderApp(device);

  await userEvent.press(await screen.findByText('Add a room'));
  await pressButton('Kitchen');

  expect(await screen.findByText('What needs cleaning?')).toBeOnTheScreen();
});

it('opens Room Detail from a room of the dollhouse', async () => {
  const { device, scope } = await createSignedInDevice();
  await createRoomFixture(scope);
  await renderApp(device);

  await pressButton('Kitchen');

  expect(await screen.findByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
});

it('changes from state 1 on Monday to state 2 on Wednesday without a restart', async () => {
  const { device, scope } = await createSignedInDevice({ now: '2027-01-11T10:00' });
  await completeSessionFixture(scope, await createPlanFixture(scope));
  const app = await renderApp(device);
  await screen.findByRole('img', { name: 'Your home: Sparkling' });

  await app.returnFromBackground('2027-01-13T10:00');

  expect(await screen.findByRole('img', { name: 'Your home: Cozy' })).toBeOnTheScreen();
});

it('shows the best streak and a welcome back once the streak is inactive', async () => {
  const { device, scope } = await createSignedInDevice();
  const planId = await createPlanFixture(scope);
  await completeSessionFixture(scope, planId, '2026-12-01T10:00');
  await completeSessionFixture(scope, planId, '2026-12-08T10:00');

  await renderApp(device);

  expect(await screen.findByText('Best: 2 weeks')).toBeOnTheScreen();
  expect(screen.getByText('Welcome back. Nothing to catch up on')).toBeOnTheScreen();
});

it('resumes an open session at its current step', async () => {
  const { device, scope } = await createSignedInDevice();
  const planId = await createPlanFixture(scope);
  const app = await renderApp(device);
  await screen.findByText('What needs cleaning?');
  await act(async () => {
    const sessionId = await startSessionFixture(app.getScope(), planId);
    await applySessionEvent(app.getScope(), sessionId, { type: 'done', stepIndex: 0 });
  });

  await pressButton('Resume');

  expect(await screen.findByText('Task 2')).toBeOnTheScreen();
});

it('starts the remaining steps of an expired session', async () => {
  await renderWithExpiredSession();

  await pressButton('Start the rest of Counter reset');

  expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
});

it('withdraws the offer to finish an expired session when it is dismissed', async () => {
  await renderWithExpiredSession();
  await screen.findByText('Finish the last 4 steps?');

  await pressButton('No thanks');

  await waitFor(() => expect(screen.queryByText('Finish the last 4 steps?')).not.toBeOnTheScreen());
});
