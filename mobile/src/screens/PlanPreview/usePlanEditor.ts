import { useState } from 'react';

import type { Plan } from '../../db/plans';
import type { Step } from '../../domain/plan';
import { applyStepEdit, type StepEdit } from '../../domain/stepEdits';
import { normalizeText } from '../../domain/text';
import { useCreatePlan, useEditPlanSteps, useUpdatePlan } from '../../hooks/plans';

export interface PlanEditorOptions {
  /** Null until a manual plan has its first step. */
  plan: Plan | null;
  roomId: string;
  initialTitle: string;
  onCreate: (planId: string) => void;
}

/** Each function stores its edit at once, and rejects if the write fails. */
export interface PlanEditor {
  title: string;
  steps: Step[];
  editSteps: (edit: StepEdit) => Promise<void>;
  renamePlan: (title: string) => Promise<void>;
}

export function usePlanEditor({
  plan,
  roomId,
  initialTitle,
  onCreate,
}: PlanEditorOptions): PlanEditor {
  const createPlan = useCreatePlan();
  const updatePlan = useUpdatePlan();
  const editPlanSteps = useEditPlanSteps();
  const [unsavedTitle, setUnsavedTitle] = useState(initialTitle);
  // A dropped row must render at its new index before the write and the query complete.
  const [optimistic, setOptimistic] = useState<{ basePlan: Plan; steps: Step[] } | null>(null);

  const steps = optimistic?.basePlan === plan ? optimistic.steps : (plan?.steps ?? []);
  const title = plan?.title ?? unsavedTitle;

  async function editSteps(edit: StepEdit): Promise<void> {
    const editedSteps = applyStepEdit(steps, edit);
    if (plan === null) {
      const content = { title, steps: editedSteps };
      onCreate(await createPlan({ ...content, roomId, origin: 'manual', isDraft: true }));
      return;
    }
    if (edit.type === 'move') setOptimistic({ basePlan: plan, steps: editedSteps });
    try {
      await editPlanSteps(plan.id, edit);
    } catch (error) {
      setOptimistic(null);
      throw error;
    }
  }

  async function renamePlan(newTitle: string): Promise<void> {
    if (plan === null) setUnsavedTitle(normalizeText(newTitle));
    else await updatePlan(plan.id, { title: newTitle });
  }

  return { title, steps, editSteps, renamePlan };
}
