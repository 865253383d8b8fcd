import { composeCelebrationTitle } from './composeCelebration';

it('gives seven consecutive sessions different titles', () => {
  const titles = Array.from({ length: 7 }, (_, index) =>
    composeCelebrationTitle({ outcomes: ['done'], initialHouseState: 1 }, index + 1),
  );

  expect(new Set(titles).size).toBe(7);
});

it('uses the return title for the first session after a long absence', () => {
  expect(composeCelebrationTitle({ outcomes: ['done'], initialHouseState: 5 }, 4)).toBe(
    'And you’re back',
  );
});

it('says that a mostly skipped session counts', () => {
  const title = composeCelebrationTitle(
    { outcomes: ['done', 'skipped', 'skipped'], initialHouseState: 2 },
    4,
  );

  expect(title).toBe('That counts');
});
