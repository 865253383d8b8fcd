import { selectEncouragement } from './encouragement';
import type { StepOutcome } from './session';

function selectForOutcomes(outcomes: StepOutcome[], stepCount = 6) {
  const steps = Array.from({ length: stepCount }, () => ({ text: 'Wipe', estMinutes: 1 }));
  return selectEncouragement({ steps, outcomes, substepOutcomes: null, startedAt: 0 });
}

it.each<[string, StepOutcome[]]>([
  ['first', []],
  ['next', ['done']],
  ['skipped', ['done', 'skipped']],
  ['halfway', ['done', 'done', 'done']],
  ['last', ['done', 'done', 'done', 'done', 'done']],
  ['completed', ['done', 'done', 'done', 'done', 'done', 'skipped']],
])('selects a "%s" line after %j', (expectedCategory, outcomes) => {
  expect(selectForOutcomes(outcomes).split('.')[0]).toBe(expectedCategory);
});

it('never repeats a line on consecutive steps', () => {
  const ids = Array.from({ length: 15 }, (_, doneCount) =>
    selectForOutcomes(Array(doneCount).fill('done'), 15),
  );

  expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
});
