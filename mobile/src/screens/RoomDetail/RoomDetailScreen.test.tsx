import { act, screen, waitFor } from '@testing-library/react-native';

import {
  completeSessionFixture,
  createPlanFixture,
  createRoomFixture,
} from '../../../test/factories';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createSignedInDevice } from '../../../test/TestDevice';
import { updatePlan } from '../../actions/plans';
import { deleteRoom } from '../../actions/rooms';

/** Opens a Kitchen whose one plan was completed yesterday. */
async function openRoomDetail() {
  const { device, scope } = await createSignedInDevice();
  const roomId = await createRoomFixture(scope);
  const planId = await createPlanFixture(scope, { roomId });
  await completeSessionFixture(scope, planId, '2027-01-12T10:00');
  const app = await renderApp(device);
  await pressButton('Kitchen');
  await screen.findByRole('heading', { name: 'History' });
  return { app, roomId, planId };
}

it('shows how often a plan was done', async () => {
  await openRoomDetail();

  expect(screen.getByText('5 steps, 10 min, done once')).toBeOnTheScreen();
});

it('lists a draft under its own heading', async () => {
  const { app, planId } = await openRoomDetail();

  await act(() => updatePlan(app.getScope(), planId, { isDraft: true }));

  expect(await screen.findByRole('heading', { name: 'Drafts' })).toBeOnTheScreen();
});

it('starts a saved plan in one tap', async () => {
  await openRoomDetail();

  await pressButton('Start Counter reset');

  expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
});

it('renames the room', async () => {
  await openRoomDetail();

  await pressButton('Room options');
  await pressButton('Rename or change picture');
  await fillField('Room name', 'Galley');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Galley' })).toBeOnTheScreen();
});

it('keeps the history of a deleted plan', async () => {
  await openRoomDetail();

  await pressButton('Options for Counter reset');
  await pressButton('Delete plan');
  await pressButton('Delete');

  expect(await screen.findByLabelText('Deleted plan, Yesterday, 1 min')).toBeOnTheScreen();
});

it('keeps the streak when the room is deleted', async () => {
  await openRoomDetail();

  await pressButton('Room options');
  await pressButton('Delete room');
  await pressButton('Delete');

  await screen.findByText('Let’s add your first room');
  expect(screen.getByLabelText('Weekly streak, 1 week')).toBeOnTheScreen();
});

it('goes back when the room is deleted while it is open', async () => {
  const { app, roomId } = await openRoomDetail();

  await act(() => deleteRoom(app.getScope(), roomId));

  await waitFor(() => expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected());
});
