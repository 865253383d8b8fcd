import { inferRoomType, listSuggestedRoomTypes } from './roomSuggestions';

it.each([
  ['  KÜCHE ', 'kitchen'],
  ['Kids’ bathroom', 'bathroom'],
  ['Guest room', 'bedroom'],
  ['子供部屋', 'bedroom'],
  ['Den', 'living-room'],
  ['Garden', 'generic'],
  ['', 'generic'],
])('infers the type of "%s" as %s', (name, expectedType) => {
  expect(inferRoomType(name)).toBe(expectedType);
});

it('does not suggest a type that a room has as its art or its name', () => {
  const types = listSuggestedRoomTypes([{ name: 'kitchen', icon: 'office' }]);

  expect(types).toEqual(['bathroom', 'bedroom', 'living-room', 'laundry', 'hallway']);
});
