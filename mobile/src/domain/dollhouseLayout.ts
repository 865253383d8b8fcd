import type { RoomType } from './roomType';

// All lengths are viewBox units of the source art; see docs/art.md.
export const HOUSE_WIDTH = 480;
const COLUMN_COUNT = 2;
const ROOF_HEIGHT = 170;
const FLOOR_HEIGHT = 158;
const GROUND_HEIGHT = 110;
const GROUND_OVERLAP = 60;
const BLEED = 1;
const BACKING = { left: 27, top: 166 };
const CELL = { left: 36, stride: 208, width: 200, height: 150 };

export type Bounds = { x: number; y: number; width: number; height: number };
export type DollhouseRoom = { id: string; name: string; icon: RoomType };

type CellContent = {
  type: RoomType | 'empty' | 'stairwell';
  room: DollhouseRoom | null;
  isMirrored: boolean;
};

export type DollhouseCell = CellContent & { bounds: Bounds };

export type DollhouseLayout = {
  height: number;
  /** Lies behind the walls, where it fills any seam that pixel rounding opens. */
  backing: Bounds;
  roof: Bounds;
  /** Top to bottom, which is their paint order. */
  frames: Bounds[];
  ground: Bounds;
  /** In the order of `rooms`: left to right, ground floor first. */
  cells: DollhouseCell[];
};

const EMPTY_CELL: CellContent = { type: 'empty', room: null, isMirrored: false };
const STAIRWELL_CELL: CellContent = { type: 'stairwell', room: null, isMirrored: false };

function countFloors(cellCount: number): number {
  return Math.max(1, Math.ceil(cellCount / COLUMN_COUNT));
}

function getFloorTop(rowIndex: number): number {
  return ROOF_HEIGHT + FLOOR_HEIGHT * rowIndex;
}

function getHouseHeight(floorCount: number): number {
  return getFloorTop(floorCount) + GROUND_HEIGHT - GROUND_OVERLAP;
}

function listCellContents(rooms: readonly DollhouseRoom[]): CellContent[] {
  if (rooms.length === 0) return [EMPTY_CELL, STAIRWELL_CELL];
  const contents = rooms.map((room, index) => {
    const duplicateCount = rooms.slice(0, index).filter(({ icon }) => icon === room.icon).length;
    return { type: room.icon, room, isMirrored: duplicateCount % 2 === 1 };
  });
  return rooms.length % COLUMN_COUNT === 0 ? contents : [...contents, STAIRWELL_CELL];
}

/** Falls back to the ground floor when no cell holds `roomId`. */
function selectFloor(contents: CellContent[], roomId: string): CellContent[] {
  const cellIndex = Math.max(
    0,
    contents.findIndex(({ room }) => room?.id === roomId),
  );
  const startIndex = cellIndex - (cellIndex % COLUMN_COUNT);
  return contents.slice(startIndex, startIndex + COLUMN_COUNT);
}

/** Width divided by height. A house with `focusRoomId` has the ratio of one room. */
export function getDollhouseAspectRatio(roomCount: number): number {
  return HOUSE_WIDTH / getHouseHeight(countFloors(roomCount));
}

export function getDollhouseLayout(
  rooms: readonly DollhouseRoom[],
  focusRoomId?: string,
): DollhouseLayout {
  const allContents = listCellContents(rooms);
  const contents = focusRoomId === undefined ? allContents : selectFloor(allContents, focusRoomId);
  const floorCount = countFloors(contents.length);
  const height = getHouseHeight(floorCount);

  return {
    height,
    backing: {
      x: BACKING.left,
      y: BACKING.top,
      width: HOUSE_WIDTH - 2 * BACKING.left,
      height: getFloorTop(floorCount) - BACKING.top,
    },
    roof: { x: 0, y: 0, width: HOUSE_WIDTH, height: ROOF_HEIGHT + BLEED },
    frames: Array.from({ length: floorCount }, (_, rowIndex) => ({
      x: 0,
      y: getFloorTop(rowIndex),
      width: HOUSE_WIDTH,
      height: FLOOR_HEIGHT + BLEED,
    })),
    ground: { x: 0, y: height - GROUND_HEIGHT, width: HOUSE_WIDTH, height: GROUND_HEIGHT },
    cells: contents.map((content, index) => ({
      ...content,
      bounds: {
        x: CELL.left + CELL.stride * (index % COLUMN_COUNT),
        y: getFloorTop(floorCount - 1 - Math.floor(index / COLUMN_COUNT)),
        width: CELL.width,
        height: CELL.height,
      },
    })),
  };
}
