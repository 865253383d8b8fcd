export const ROOM_TYPES = [
  'kitchen',
  'bathroom',
  'bedroom',
  'living-room',
  'office',
  'laundry',
  'hallway',
  'generic',
] as const;

/** Selects a room's art and starter plans. Stored as `Room.icon`. */
export type RoomType = (typeof ROOM_TYPES)[number];
