import { getDollhouseAspectRatio, getDollhouseLayout } from './dollhouseLayout';
import type { RoomType } from './roomType';

function createRooms(...icons: RoomType[]) {
  return icons.map((icon, index) => ({ id: `room-${index}`, name: `Room ${index}`, icon }));
}

function listCellTypes(layout: ReturnType<typeof getDollhouseLayout>) {
  return layout.cells.map((cell) => cell.type);
}

describe('getDollhouseLayout', () => {
  it('shows the empty room and the stairwell when there are no rooms', () => {
    expect(listCellTypes(getDollhouseLayout([]))).toEqual(['empty', 'stairwell']);
  });

  it('fills the last cell with the stairwell when the room count is odd', () => {
    const layout = getDollhouseLayout(createRooms('kitchen', 'office', 'bedroom'));

    expect(listCellTypes(layout)).toEqual(['kitchen', 'office', 'bedroom', 'stairwell']);
  });

  it('puts the first two rooms on the ground floor', () => {
    const { cells } = getDollhouseLayout(createRooms('kitchen', 'office', 'bedroom', 'laundry'));

    expect(cells.map(({ bounds }) => [bounds.x, bounds.y])).toEqual([
      [36, 328],
      [244, 328],
      [36, 170],
      [244, 170],
    ]);
  });

  it('mirrors every second room of one type', () => {
    const { cells } = getDollhouseLayout(createRooms('bedroom', 'office', 'bedroom', 'bedroom'));

    expect(cells.map((cell) => cell.isMirrored)).toEqual([false, false, true, false]);
  });

  it('overlaps the roof and each frame with the part below', () => {
    const { roof, frames } = getDollhouseLayout(createRooms('kitchen', 'office', 'bedroom'));

    expect([roof, ...frames].map(({ y, height }) => [y, y + height])).toEqual([
      [0, 171],
      [170, 329],
      [328, 487],
    ]);
  });

  it('keeps only the floor that holds focusRoomId', () => {
    const rooms = createRooms('kitchen', 'office', 'bedroom', 'laundry', 'hallway');

    expect(listCellTypes(getDollhouseLayout(rooms, 'room-3'))).toEqual(['bedroom', 'laundry']);
  });

  it('keeps a focused room mirrored when its duplicate is on a hidden floor', () => {
    const { cells } = getDollhouseLayout(createRooms('bedroom', 'office', 'bedroom'), 'room-2');

    expect(cells[0]?.isMirrored).toBe(true);
  });

  it('shows the ground floor when focusRoomId matches no room', () => {
    const layout = getDollhouseLayout(createRooms('kitchen', 'office', 'bedroom'), 'deleted');

    expect(listCellTypes(layout)).toEqual(['kitchen', 'office']);
  });
});

describe('getDollhouseAspectRatio', () => {
  it.each([
    [0, 378],
    [2, 378],
    [3, 536],
    [20, 1800],
  ])('gives %i rooms a height of %i at width 480', (roomCount, expectedHeight) => {
    expect(getDollhouseAspectRatio(roomCount)).toBe(480 / expectedHeight);
  });
});
