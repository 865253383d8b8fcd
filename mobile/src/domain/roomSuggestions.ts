import { ROOM_TYPES, type RoomType } from './roomType';
import { foldText } from './text';

/** Matched against folded text, in order: "Bedroom toilet" is a bathroom. */
const NAME_PATTERNS: readonly (readonly [RoomType, RegExp])[] = [
  ['laundry', /laundry|utility|wasch|buanderie|lavander|洗濯|洗衣/],
  [
    'bathroom',
    /bath|toilet|shower|restroom|washroom|powder|en.?suite|\b(wc|loo|bad|bano|bains?)\b|badez|浴|トイレ/,
  ],
  ['kitchen', /kitchen|pantry|kuche|cuisine|cocina|cucina|台所|キッチン|厨房/],
  ['office', /office|study|desk|library|buro|bureau|oficina|書斎|书房/],
  ['hallway', /hall|entr(y|ance|ee|ada)|foyer|corridor|stair|landing|mud.?room|flur|玄関|廊/],
  ['living-room', /living|lounge|family|sitting|\b(den|tv|salon|sala)\b|wohn|居間|客厅/],
  ['bedroom', /\bbed|guest|nursery|\bkid|dorm|schlaf|kinder|chambre|habitacion|寝室|子供部屋|卧室/],
];

export function inferRoomType(name: string): RoomType {
  const foldedName = foldText(name);
  return NAME_PATTERNS.find(([, pattern]) => pattern.test(foldedName))?.[0] ?? 'generic';
}

/** Returns the types that no room has, either as its art or by its name. */
export function listSuggestedRoomTypes(
  rooms: readonly { name: string; icon: RoomType }[],
): RoomType[] {
  const existingTypes = new Set(rooms.flatMap(({ name, icon }) => [icon, inferRoomType(name)]));
  return ROOM_TYPES.filter((type) => type !== 'generic' && !existingTypes.has(type));
}
