import { screen } from '@testing-library/react-native';

import { completeSessionFixture, createPlanFixture } from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { createHistoryDevice } from '../../../test/photos';
import { renderApp } from '../../../test/renderApp';
import { createSignedInDevice } from '../../../test/TestDevice';
import { pickPhoto } from '../../actions/photos/edits';

/** Today is Wednesday 2027-01-13. Each session lasts one minute. */
async function openProgress(cleanedDates: string[]) {
  const { device, scope } = await createSignedInDevice();
  const planId = await createPlanFixture(scope);
  for (const date of cleanedDates) await completeSessionFixture(scope, planId, `${date}T09:00`);
  await renderApp(device);
  await pressButton(/^Weekly streak/);
}

it('shows a new account an open week, no past weeks and no zeros', async () => {
  await openProgress([]);

  expect(await screen.findByText('It starts here')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week, still open')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Week of/)).toBeNull();
  expect(screen.queryByText('Best streak')).toBeNull();
});

it('shows the current streak, the best streak and the totals', async () => {
  await openProgress(['2026-12-01', '2026-12-08', '2026-12-15', '2027-01-05', '2027-01-12']);

  expect(await screen.findByText('2 weeks in a row')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak, 3 weeks')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chores, 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes, 5')).toBeOnTheScreen();
});

it('labels each week as cleaned or quiet', async () => {
  await openProgress(['2026-12-29', '2027-01-12']);

  expect(await screen.findByLabelText('Week of Dec 28, cleaned')).toBeOnTheScreen();
  expect(screen.getByLabelText('Week of Jan 4, quiet')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week, cleaned')).toBeOnTheScreen();
});

it('greets a returning user instead of showing an inactive streak', async () => {
  await openProgress(['2026-12-01', '2026-12-08']);

  expect(await screen.findByText('Good to see you')).toBeOnTheScreen();
  expect(screen.queryByText(/in a row/)).toBeNull();
});

it('pages back as far as the first cleaned week', async () => {
  await openProgress(['2026-09-01']);

  await pressButton('Earlier weeks');

  expect(screen.getByLabelText('Week of Aug 31, cleaned')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Earlier weeks' })).toBeDisabled();
});

it('says how to fill an empty gallery', async () => {
  await openProgress(['2027-01-12']);

  expect(await screen.findByText(/^Take one before or after a chore/)).toBeOnTheScreen();
});

it('opens a session from the gallery', async () => {
  const { device, scope, address } = await createHistoryDevice();
  await pickPhoto(scope, address, 'camera');
  await renderApp(device);
  await pressButton(/^Weekly streak/);

  await pressButton('Photos of Counter reset, Today');

  expect(await screen.findByRole('img', { name: 'After photo' })).toBeOnTheScreen();
});
