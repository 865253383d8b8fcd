import { screen } from '@testing-library/react-native';

import { saveCheckIn } from '../../src/actions/checkIns';
import { getErrorMessage } from '../../src/errorMessage';
import { listCheckIns } from '../checkIns';
import { createPlanFixture, createStepFixtures } from '../factories';
import { fillField, pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';
import { createSignedInDevice } from '../TestDevice';

async function openEmptyCheckIn() {
  const { device, scope } = await createSignedInDevice();
  await createPlanFixture(scope, { title: 'Pantry', steps: createStepFixtures(12) });
  await renderApp(device);
  await pressButton(/^How are you today/);
  return scope;
}

it('check 12: changing the mood keeps one check-in for the date', async () => {
  const { device, scope } = await createSignedInDevice({ now: '2027-01-13T10:00' });
  await saveCheckIn(scope, { mood: 2, note: 'Slept badly' });
  await renderApp(device);

  await pressButton(/^Feeling low today/);
  await selectOption('Good');
  await pressButton('Save');

  expect(await screen.findByText('Feeling good today')).toBeOnTheScreen();
  expect(await listCheckIns(scope)).toMatchObject([
    { id: '2027-01-13', mood: 4, note: 'Slept badly' },
  ]);
});

it('is empty after Monday to Wednesday in the background', async () => {
  const { device, scope } = await createSignedInDevice({ now: '2027-01-11T10:00' });
  await saveCheckIn(scope, { mood: 2, note: 'Monday' });
  const app = await renderApp(device);
  await screen.findByText('Feeling low today');

  await app.returnFromBackground('2027-01-13T10:00');
  await pressButton(/^How are you today/);

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
});

it('saves the check-in when its suggestion starts', async () => {
  const scope = await openEmptyCheckIn();
  await selectOption('Great');

  await pressButton('Start Pantry');

  expect(await screen.findByText('Step 1 of 12')).toBeOnTheScreen();
  expect(await listCheckIns(scope)).toMatchObject([{ mood: 5, note: null }]);
});

it('suggests a new chore in a home without rooms', async () => {
  const { device } = await createSignedInDevice();
  await renderApp(device);
  await pressButton(/^How are you today/);
  await selectOption('Okay');

  await pressButton('Start A new chore');

  expect(await screen.findByLabelText('Chore')).toBeOnTheScreen();
});

it('asks for a mood before saving', async () => {
  const scope = await openEmptyCheckIn();

  await pressButton('Save');

  expect(await screen.findByText(/^Tap a face first/)).toBeOnTheScreen();
  expect(await listCheckIns(scope)).toEqual([]);
});

it('keeps a note that is too long in its field, with its length', async () => {
  const scope = await openEmptyCheckIn();
  await selectOption('Okay');
  await fillField('Note', `${'a'.repeat(280)}🧽`);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/281/);
  expect(await listCheckIns(scope)).toEqual([]);
});

it('keeps the note and shows the failure when the write fails', async () => {
  const app = await renderApp((await createSignedInDevice()).device);
  await pressButton(/^How are you today/);
  await selectOption('Okay');
  await fillField('Note', 'Still here');
  jest.spyOn(app.getScope().database, 'write').mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Save');

  expect(await screen.findByText(getErrorMessage(new Error('Disk full')))).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Still here');
});
