import { screen, waitFor } from '@testing-library/react-native';

import {
  completeSessionFixture,
  createPlanFixture,
  createStepFixtures,
  startSessionFixture,
} from '../../../test/factories';
import { openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { finishSessionWithoutPhoto } from '../../../test/session';
import { createSignedInDevice } from '../../../test/TestDevice';

/** A first clean in a room older than 14 days earns two letters. */
async function renderAppAfterClean(roomCreatedAt = '2027-01-13T09:00') {
  const { device, scope } = await createSignedInDevice({ now: roomCreatedAt });
  const planId = await createPlanFixture(scope);
  device.setTime('2027-01-13T10:00');
  await completeSessionFixture(scope, planId);
  return renderApp(device);
}

function getLettersTab() {
  return screen.getByRole('tab', { name: /^Letters/ });
}

it('says how to get a letter when there is none', async () => {
  const { device } = await createSignedInDevice();
  await renderApp(device);

  await openTab('Letters');

  expect(await screen.findByText(/Finish one chore/)).toBeOnTheScreen();
});

it('marks the tab while a letter is unread', async () => {
  await renderAppAfterClean();

  await waitFor(() => expect(getLettersTab()).toHaveAccessibleName('Letters, Unread'));
});

it('shows the date, room, chore and step count in a letter', async () => {
  await renderAppAfterClean();
  await openTab('Letters');

  await pressButton(/^Unread, .*, Today, /);

  expect(await screen.findByText('Wednesday, January 13')).toBeOnTheScreen();
  expect(screen.getByText(/(?=.*Kitchen)(?=.*Counter reset)(?=.*5 steps)/)).toBeOnTheScreen();
});

it('clears the unread marks after the letter is opened', async () => {
  await renderAppAfterClean();
  await openTab('Letters');

  await pressButton(/^Unread/);
  await screen.findByText('Wednesday, January 13');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^(?!Unread).*, Today, / })).toBeOnTheScreen();
  expect(getLettersTab()).toHaveAccessibleName('Letters');
});

it('lists a waiting letter only after a return on the next day', async () => {
  const app = await renderAppAfterClean('2026-12-01T09:00');
  await openTab('Letters');
  expect(await screen.findAllByRole('button', { name: /^Unread/ })).toHaveLength(1);

  await app.returnFromBackground('2027-01-14T08:00');

  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Unread/ })).toHaveLength(2));
});

it('opens a new letter from the celebration', async () => {
  const { device, scope } = await createSignedInDevice();
  await startSessionFixture(
    scope,
    await createPlanFixture(scope, { steps: createStepFixtures(1) }),
  );
  await renderApp(device);
  await finishSessionWithoutPhoto();

  await pressButton(/^A letter from Tuft/);

  expect(await screen.findByText('Wednesday, January 13')).toBeOnTheScreen();
});
