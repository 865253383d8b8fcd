import type { HouseState } from './houseState';
import type { PhotoSlot } from './photo';

/** One picture of the share image: a photo, or the room's art at `state`. */
export type SharePanel = { slot: PhotoSlot } & ({ uri: string } | { state: HouseState });

/** A before photo without an after photo is never shared, because it shows only the uncleaned room. */
export function selectSharePanels(
  photoUris: Record<PhotoSlot, string | null>,
  initialRoomState: HouseState,
): SharePanel[] {
  if (photoUris.after !== null) {
    const after: SharePanel = { slot: 'after', uri: photoUris.after };
    return photoUris.before === null ? [after] : [{ slot: 'before', uri: photoUris.before }, after];
  }
  const after: SharePanel = { slot: 'after', state: 1 };
  return initialRoomState === 1 ? [after] : [{ slot: 'before', state: initialRoomState }, after];
}
