import { fireEvent, render, screen } from '@testing-library/react-native';

import { Dollhouse } from './Dollhouse';

function createRooms(...names: string[]) {
  return names.map((name, index) => ({ id: `room-${index}`, name, icon: 'generic' as const }));
}

it.each([
  [1, 'Your home: Sparkling'],
  [2, 'Your home: Cozy'],
  [3, 'Your home: Lived in'],
  [4, 'Your home: Well lived in'],
  [5, 'Your home: Gloriously chaotic'],
] as const)('exposes state %i as one image named "%s"', async (state, expectedLabel) => {
  await render(<Dollhouse rooms={createRooms('Den')} state={state} width={320} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(expectedLabel);
});

it('calls onRoomPress with the id of the pressed room', async () => {
  const onRoomPress = jest.fn();
  const rooms = createRooms('Den', 'Attic');
  await render(<Dollhouse rooms={rooms} state={3} width={320} onRoomPress={onRoomPress} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Attic' }));

  expect(onRoomPress).toHaveBeenCalledWith('room-1');
});

it('has no button for the stairwell', async () => {
  const rooms = createRooms('Den');
  await render(<Dollhouse rooms={rooms} state={3} width={320} onRoomPress={jest.fn()} />);

  expect(screen.getAllByRole('button')).toHaveLength(1);
});

it('has no buttons without onRoomPress', async () => {
  await render(<Dollhouse rooms={createRooms('Den')} state={3} width={320} />);

  expect(screen.queryByRole('button')).toBeNull();
});
