import { screen } from '@testing-library/react-native';

import { updatePreferences } from '../../src/actions/settings';
import { listCleanedDates } from '../../src/db/cleanedDates';
import { findOpenSession } from '../../src/db/sessions';
import { generationJob } from '../../src/sync/generationJob';
import { createPlanFixture, createStepFixtures } from '../factories';
import { createGenerationDevice, describeChore, openSavedPlan } from '../generation';
import { fillField, openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { createOpenSessionFixture, pressSessionButton } from '../session';
import { createSignedInDevice } from '../TestDevice';

function findFailureMessage() {
  return screen.findByText(/^That didn’t save\. If your phone is full/);
}

/** Launches with a Kitchen and its plan "Counter reset", then fills the disk. */
async function renderWithFullDisk() {
  const context = await createGenerationDevice();
  await createPlanFixture(context.scope, { roomId: context.roomId, steps: createStepFixtures(3) });
  await updatePreferences(context.scope, { hasAiConsent: true });
  const app = await renderApp(context.device);
  context.device.disk.isFull = true;
  return { ...context, app, disk: context.device.disk };
}

// Background jobs log their own failed writes.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

it('launches although the expiry of a session cannot be stored', async () => {
  const { device, scope } = await createSignedInDevice();
  await createOpenSessionFixture(scope, { doneCount: 2 });
  device.setTime('2027-01-14T10:00');
  device.disk.isFull = true;

  await renderApp(device);

  expect(await screen.findByRole('button', { name: 'Kitchen' })).toBeOnTheScreen();
});

it('keeps a typed room name, and saves it once there is space', async () => {
  const { disk } = await renderWithFullDisk();
  await openTab('Rooms');
  await pressButton('Add a room');
  await fillField('Room name', 'Attic');

  await pressButton('Add room');
  await findFailureMessage();
  disk.isFull = false;
  await pressButton('Add room');

  expect(await screen.findAllByRole('button', { name: /^Attic, / })).toHaveLength(1);
});

it('keeps a room and its plans when the deletion fails', async () => {
  const { listPlans } = await renderWithFullDisk();
  await pressButton('Kitchen');
  await pressButton('Room options');
  await pressButton('Delete room');

  await pressButton('Delete');

  await findFailureMessage();
  expect(await listPlans()).toHaveLength(1);
});

it('keeps the chore text and uses no quota when the request cannot be stored', async () => {
  const { endpoint } = await renderWithFullDisk();
  await describeChore('wipe stovetop');

  await pressButton('Make my plan');

  await findFailureMessage();
  expect(screen.getByLabelText('Chore')).toHaveDisplayValue('wipe stovetop');
  expect(endpoint.getKeys()).toEqual([]);
});

it('recovers a generated plan that could not be stored, without using quota again', async () => {
  const { app, disk, server, endpoint } = await renderWithFullDisk();
  disk.isFull = false;
  endpoint.pause();
  await describeChore('wipe stovetop');
  await pressButton('Make my plan');
  await screen.findByText('Tuft is thinking');

  disk.isFull = true;
  endpoint.resume();
  await findFailureMessage();
  disk.isFull = false;
  await generationJob.run(app.getScope());

  expect(await screen.findByText(/is ready, saved as a draft/)).toBeOnTheScreen();
  expect(server.account.aiPlansUsedThisMonth).toBe(1);
});

it('keeps an edited step, and saves it once there is space', async () => {
  const { disk } = await renderWithFullDisk();
  await openSavedPlan('Counter reset');
  await pressButton(/^Step 1,/);
  await fillField('What to do', 'Rinse the mug');

  await pressButton('Save');
  await findFailureMessage();
  disk.isFull = false;
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Step 1, Rinse the mug/ })).toBeOnTheScreen();
});

it('shows the stored order when a move fails', async () => {
  await renderWithFullDisk();
  await openSavedPlan('Counter reset');
  await pressButton(/^Step 1,/);

  await pressButton('Move down');

  await findFailureMessage();
  expect(screen.getByRole('button', { name: /^Step 1, Task 1/ })).toBeOnTheScreen();
});

it('opens no session when the start cannot be stored', async () => {
  const { scope } = await renderWithFullDisk();
  await openSavedPlan('Counter reset');

  await pressButton('Start');

  await findFailureMessage();
  expect(await scope.database.read(findOpenSession)).toBeNull();
});

it('stays on the last step when the completion cannot be stored', async () => {
  const { device, scope } = await createSignedInDevice();
  await createOpenSessionFixture(scope, { doneCount: 4 });
  await renderApp(device);
  device.disk.isFull = true;

  await pressSessionButton('Finish');

  await findFailureMessage();
  expect(screen.getByText('Step 5 of 5')).toBeOnTheScreen();
  expect(await scope.database.read(listCleanedDates)).toEqual([]);
});
