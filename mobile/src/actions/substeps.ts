import type { AccountScope } from '../accountScope';
import { ApiError } from '../api/apiError';
import { generateSubsteps } from '../api/substeps';
import type { Executor } from '../db/database';
import { findPlan } from '../db/plans';
import { findSession, saveSession, type Session } from '../db/sessions';
import { saveRecord } from '../db/syncedRecords';
import { getCurrentTask } from '../domain/currentTask';
import type { Step } from '../domain/plan';
import { readIsPro } from './entitlement';
import { saveTransition } from './sessionEvents';

/** Expands the current step of `session`, unless the user passes it while the server answers. */
export async function expandStep(scope: AccountScope, session: Session): Promise<void> {
  const { step, stepIndex } = getCurrentTask(session);
  const substeps = step.substeps?.length ? null : await requestSubsteps(scope, session, stepIndex);

  await scope.database.write(async (executor) => {
    const now = scope.services.clock.now();
    if (substeps !== null) await saveSubsteps(executor, session, { ...step, substeps }, now);
    const latestSession = await findSession(executor, session.id);
    if (latestSession === null) return;
    await saveTransition(executor, latestSession, { type: 'expand', stepIndex }, now);
  });
}

/** Returns null when the account may not ask the server, or the request fails. */
async function requestSubsteps(
  scope: AccountScope,
  { planTitle, steps }: Session,
  stepIndex: number,
): Promise<string[] | null> {
  const isPro = readIsPro(scope);
  const { hasAiConsent } = scope.preferences.get();
  if (!isPro || !hasAiConsent || !scope.services.network.isOnline.get()) return null;
  try {
    return await generateSubsteps(scope.api, {
      title: planTitle,
      steps: steps.map(({ text, estMinutes }) => ({ text, estMinutes })),
      stepIndex,
      otherSubsteps: steps.flatMap(({ substeps = [] }) => substeps),
    });
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

async function saveSubsteps(
  executor: Executor,
  { id, planId, steps }: Session,
  expandedStep: Step,
  now: number,
): Promise<void> {
  const addSubsteps = (step: Step): Step =>
    step.text === expandedStep.text ? { ...step, substeps: expandedStep.substeps } : step;

  const session = await findSession(executor, id);
  if (session?.endedAt === null) {
    await saveSession(executor, { ...session, steps: session.steps.map(addSubsteps) }, now);
  }
  // The server checked the substeps for safety against `steps`, so an edited plan does not get them.
  const plan = await findPlan(executor, planId);
  if (plan?.steps.every(({ text }) => steps.some((step) => step.text === text))) {
    await saveRecord(executor, 'plan', { ...plan, steps: plan.steps.map(addSubsteps) }, now);
  }
}
