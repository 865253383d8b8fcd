import { selectSharePanels } from './shareImage';

const BEFORE_PHOTO = { slot: 'before', uri: 'before.jpg' };
const AFTER_PHOTO = { slot: 'after', uri: 'after.jpg' };
const BEFORE_ART = { slot: 'before', state: 4 };
const AFTER_ART = { slot: 'after', state: 1 };

it.each([
  ['both photos', 'before.jpg', 'after.jpg', 4, [BEFORE_PHOTO, AFTER_PHOTO]],
  ['only an after photo', null, 'after.jpg', 4, [AFTER_PHOTO]],
  ['only a before photo', 'before.jpg', null, 4, [BEFORE_ART, AFTER_ART]],
  ['no photo', null, null, 4, [BEFORE_ART, AFTER_ART]],
  ['no photo of a room that was in state 1', null, null, 1, [AFTER_ART]],
] as const)('selects the panels for %s', (_name, before, after, roomState, expectedPanels) => {
  expect(selectSharePanels({ before, after }, roomState)).toEqual(expectedPanels);
});
