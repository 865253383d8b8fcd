import { screen } from '@testing-library/react-native';

import { createRoomFixture } from '../../../test/factories';
import { fillField, pressButton, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createSignedInDevice, type TestDeviceOptions } from '../../../test/TestDevice';
import { listRoomPlans } from '../../db/plans';

async function renderHome(options?: TestDeviceOptions) {
  const { device, scope } = await createSignedInDevice(options);
  const roomId = await createRoomFixture(scope);
  await createRoomFixture(scope, { name: 'Bathroom', icon: 'bathroom' });
  const app = await renderApp(device);
  const listPlans = () => scope.database.read((executor) => listRoomPlans(executor, roomId));
  return { app, listPlans };
}

it('previews a starter plan from an empty room without storing it', async () => {
  const { listPlans } = await renderHome();
  await pressButton('Kitchen');

  await pressButton(/^Take out the trash/);

  expect(await screen.findByRole('heading', { name: 'Starter plan' })).toBeOnTheScreen();
  expect(await listPlans()).toEqual([]);
});

it('saves a starter plan to its room', async () => {
  const { listPlans } = await renderHome();
  await pressButton('Kitchen');
  await pressButton(/^Take out the trash/);

  await pressButton('Save to Kitchen');

  expect(await screen.findByText('Saved to Kitchen')).toBeOnTheScreen();
  expect(await listPlans()).toMatchObject([{ title: 'Take out the trash', origin: 'starter' }]);
});

it('browses the starter plans of another room', async () => {
  await renderHome();
  await pressButton('Kitchen');
  await pressButton('All starter plans');

  await selectOption('Bathroom');

  expect(await screen.findByText('Shower scrub')).toBeOnTheScreen();
});

it('starts a starter plan that matches the typed chore while offline', async () => {
  const { app } = await renderHome();
  await app.setOnline(false);
  await pressButton('What needs cleaning?');
  await fillField('Chore', 'The HOB is so greasy');
  await screen.findByText('Kitchen, 12 min, starter plan');

  await pressButton('Start Stovetop rescue');

  expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
});

it('opens the starter plans from the Paywall at the limit', async () => {
  await renderHome({ account: { aiPlansUsedThisMonth: 3 } });
  await pressButton('What needs cleaning?');
  await pressButton('Make my plan');

  await pressButton('Use a free starter plan');

  expect(await screen.findByRole('heading', { name: 'Starter plans' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start Kitchen reset' })).toBeOnTheScreen();
});
