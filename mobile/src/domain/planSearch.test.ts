import { createCandidateRoom, createSavedPlan } from '../../test/planCandidates';
import { createPlanCandidates } from './planCandidates';
import { searchPlans } from './planSearch';

function searchTitles(query: string, savedTitles: string[] = []) {
  const rooms = [createCandidateRoom('kitchen'), createCandidateRoom('bathroom')];
  const plans = savedTitles.map((title) => createSavedPlan(title));
  return searchPlans(createPlanCandidates(rooms, plans), 'kitchen', query).map(
    ({ title }) => title,
  );
}

it.each([
  ['stovetop', 'Stovetop rescue'],
  ['  STÖVE ', 'Stovetop rescue'],
  ['micr', 'Steam the microwave clean'],
  ['hob', 'Stovetop rescue'],
  ['I really need to clean my fridge, it’s awful 😩', 'Fridge, shelf by shelf'],
  ['the sink is full of dishes', 'Clear the sink'],
  ['ovens', 'A gentler oven clean'],
  ['loo', 'The toilet, start to finish'],
])('ranks first, for "%s", %s', (query, expectedTitle) => {
  expect(searchTitles(query)[0]).toBe(expectedTitle);
});

it.each([
  ['cafe', 'Café corner'],
  ['掃除', '台所の掃除'],
  ['sink', 'My sink'],
])('ranks first, for "%s", the saved plan %s', (query, title) => {
  expect(searchTitles(query, [title])[0]).toBe(title);
});

it.each(['', '🧽', 'please clean the'])('lists saved plans, then starters, for "%s"', (query) => {
  expect(searchTitles(query, ['Pantry']).slice(0, 2)).toEqual(['Pantry', 'Stovetop rescue']);
});

it('falls back to the room’s starter plans when nothing matches', () => {
  expect(searchTitles('aquarium', ['Pantry'])).toEqual(searchTitles(''));
});

it('lists only the saved plan when a starter plan has its title', () => {
  expect(searchTitles('hob stovetop', ['STOVETOP RESCUE'])).toEqual(['STOVETOP RESCUE']);
});

it('omits another room’s starter plan that only shares a word with this room’s plans', () => {
  const titles = searchTitles('The stovetop is a disaster');

  expect(titles[0]).toBe('Stovetop rescue');
  expect(titles).not.toContain('Bathroom reset');
});

it('ranks first the starter plan of a room that the text names', () => {
  expect(searchTitles('The bathroom is a disaster')[0]).toBe('Bathroom reset');
});
