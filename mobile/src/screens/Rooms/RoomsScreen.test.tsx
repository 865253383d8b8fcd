import { fireEvent, screen } from '@testing-library/react-native';

import { completeSessionFixture, createPlanFixture } from '../../../test/factories';
import { fillField, openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createSignedInDevice } from '../../../test/TestDevice';

async function openRoomSheet() {
  const { device } = await createSignedInDevice();
  await renderApp(device);
  await openTab('Rooms');
  await pressButton('Add your first room');
}

function findRoomRows() {
  return screen.findAllByRole('button', { name: /, Ready for a first clean$/ });
}

it('lists a room with its last clean and plan count', async () => {
  const { device, scope } = await createSignedInDevice();
  await completeSessionFixture(scope, await createPlanFixture(scope), '2027-01-08T10:00');
  await renderApp(device);

  await openTab('Rooms');

  expect(await screen.findByText('Cleaned on Friday, 1 plan')).toBeOnTheScreen();
});

it('adds several suggested rooms with one tap each', async () => {
  await openRoomSheet();

  await pressButton('Bathroom');
  await pressButton('Office');
  await pressButton('Laundry');
  await pressButton('Done');

  await screen.findByRole('button', { name: /^Laundry, / });
  expect(await findRoomRows()).toHaveLength(3);
});

it.each([
  ['  Küche  ', 'Küche'],
  ['子供部屋', '子供部屋'],
  ['<b>x</b>', '<b>x</b>'],
  ['=1+1', '=1+1'],
  ["'; --", "'; --"],
])('stores and shows the name "%s" as trimmed text', async (typedName, expectedName) => {
  await openRoomSheet();

  await fillField('Room name', typedName);
  await pressButton('Add room');

  const [row] = await findRoomRows();
  expect(row).toHaveAccessibleName(`${expectedName}, Ready for a first clean`);
});

it('creates one room on a double tap', async () => {
  await openRoomSheet();
  await fillField('Room name', 'Garage');
  const button = screen.getByRole('button', { name: 'Add room' });

  await fireEvent.press(button);
  await fireEvent.press(button);

  expect(await findRoomRows()).toHaveLength(1);
});

it.each([
  ['   ', 'Give the room a name.'],
  ['x'.repeat(41), 'That’s 41 characters. Trim it to 40 or fewer.'],
])('keeps the invalid name "%s" and explains the error', async (name, expectedMessage) => {
  await openRoomSheet();

  await fillField('Room name', name);
  await pressButton('Add room');

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(screen.getByLabelText('Room name')).toHaveProp('value', name);
});

it('preselects the picture from the typed name', async () => {
  await openRoomSheet();

  await fillField('Room name', 'Upstairs shower');

  expect(screen.getByRole('radio', { name: 'Bathroom picture' })).toBeChecked();
});

it('keeps a chosen picture when the name changes', async () => {
  await openRoomSheet();
  await pressButton('Previous picture');

  await fillField('Room name', 'Upstairs shower');

  expect(screen.getByRole('radio', { name: 'Living room picture' })).toBeChecked();
});
