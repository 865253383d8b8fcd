import { createPlanTitle, getRegenerationText } from './generation';

it('truncates a title at 60 code points without splitting an emoji', () => {
  expect(createPlanTitle('🧽'.repeat(61))).toBe(`${'🧽'.repeat(59)}…`);
});

it('extends a title that is too short to send with the room name', () => {
  const plan = { title: 'TV', sourcePrompt: 'TV', origin: 'manual' } as const;

  expect(getRegenerationText(plan, 'Den')).toBe('TV, Den');
});
