import { act, screen } from '@testing-library/react-native';

import {
  completeSessionFixture,
  createPlanFixture,
  createRoomFixture,
  createStepFixtures,
} from '../../../test/factories';
import { pressButton, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createSignedInDevice } from '../../../test/TestDevice';

async function renderWithPlans() {
  const { device, scope } = await createSignedInDevice();
  const roomId = await createRoomFixture(scope);
  await createPlanFixture(scope, { roomId, title: 'One mug', steps: createStepFixtures(1) });
  await createPlanFixture(scope, { roomId, title: 'Pantry', steps: createStepFixtures(14) });
  await renderApp(device);
  return device;
}

it('starts a starter plan in one tap, offline, in a room without plans', async () => {
  const { device, scope } = await createSignedInDevice();
  await createRoomFixture(scope);
  device.isOnline.set(false);
  await renderApp(device);

  await pressButton(/^Start /);

  expect(await screen.findByText(/^Step 1 of/)).toBeOnTheScreen();
});

it('starts a plan that fits the chosen time', async () => {
  await renderWithPlans();
  await pressButton(/^Tuft’s pick: One mug/);

  await selectOption('30 min');
  await pressButton('Start');

  expect(await screen.findByText('Step 1 of 14')).toBeOnTheScreen();
});

it('replaces the suggestion on Something else', async () => {
  await renderWithPlans();
  await pressButton(/^Tuft’s pick: One mug/);
  await selectOption('2 min');

  await pressButton('Something else');

  expect(await screen.findByText('Kitchen, 2 min, starter plan')).toBeOnTheScreen();
});

it('offers a two-minute chore after a month of inactivity', async () => {
  const { device, scope } = await createSignedInDevice();
  await completeSessionFixture(scope, await createPlanFixture(scope), '2026-12-10T10:00');

  await renderApp(device);

  expect(await screen.findByText('Kitchen, 2 min')).toBeOnTheScreen();
});

it('shows the reason for the suggestion on Home', async () => {
  const { device, scope } = await createSignedInDevice();
  await createRoomFixture(scope);

  await renderApp(device);

  expect(await screen.findByText('A small place to start')).toBeOnTheScreen();
});

it('opens the suggestion when a reminder is tapped', async () => {
  const device = await renderWithPlans();
  await screen.findByText('One mug');

  await act(async () => device.notifications.tapReminder());

  expect(await screen.findByText('How long have you got?')).toBeOnTheScreen();
});

it('opens the suggestion when a reminder launches the app', async () => {
  const { device, scope } = await createSignedInDevice();
  await createRoomFixture(scope);
  device.notifications.tapReminder();

  await renderApp(device);

  expect(await screen.findByText('How long have you got?')).toBeOnTheScreen();
});
