import type { Step } from './plan';
import { normalizeText } from './text';

export type StepEdit =
  | { type: 'insert'; index: number; step: Step }
  | { type: 'update'; index: number; step: Step }
  | { type: 'delete'; index: number }
  | { type: 'move'; index: number; targetIndex: number };

export function applyStepEdit(steps: Step[], edit: StepEdit): Step[] {
  const editedSteps = [...steps];
  switch (edit.type) {
    case 'insert':
      editedSteps.splice(edit.index, 0, edit.step);
      break;
    case 'update':
      return steps.map((step, index) => (index === edit.index ? mergeStep(step, edit.step) : step));
    case 'delete':
      editedSteps.splice(edit.index, 1);
      break;
    case 'move':
      editedSteps.splice(edit.targetIndex, 0, ...editedSteps.splice(edit.index, 1));
      break;
  }
  return editedSteps;
}

/** `substeps` describe the previous text, so a text change drops them. */
function mergeStep(step: Step, { text, estMinutes }: Step): Step {
  return normalizeText(text) === step.text ? { ...step, estMinutes } : { text, estMinutes };
}
