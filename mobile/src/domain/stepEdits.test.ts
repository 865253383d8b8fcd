import { applyStepEdit } from './stepEdits';

const STEP = { text: 'Wash up', estMinutes: 5, substeps: ['Run the water', 'Wash one plate'] };

it('drops the substeps when the text changes', () => {
  const step = { text: 'Dry up', estMinutes: 5 };

  expect(applyStepEdit([STEP], { type: 'update', index: 0, step })).toEqual([step]);
});

it('keeps the substeps when only the minutes change', () => {
  const step = { text: ' Wash up ', estMinutes: 9 };

  expect(applyStepEdit([STEP], { type: 'update', index: 0, step })).toEqual([
    { ...STEP, estMinutes: 9 },
  ]);
});
