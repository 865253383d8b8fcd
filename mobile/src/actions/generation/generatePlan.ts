import { randomUUID } from 'expo-crypto';

import type { AccountScope } from '../../accountScope';
import { ApiError } from '../../api/apiError';
import { GENERATION_TIMEOUT_MS } from '../../api/plans';
import type { Executor } from '../../db/database';
import { listGenerationRequests, saveGenerationRequest } from '../../db/generationRequests';
import { findPlan, listRoomPlans, type Plan } from '../../db/plans';
import { getRoom } from '../../db/rooms';
import { LIMITS } from '../../domain/limits';
import { foldText, parseText } from '../../domain/text';
import { sendGenerationRequest } from './sendGenerationRequest';
import { getGenerationTracker, type GenerationOutcome } from './tracker';

export interface GenerationInput {
  roomId: string;
  text: string;
  /** The plan whose steps the result replaces. */
  planId?: string;
}

/**
 * Stores the request, sends it and waits for its outcome. Aborting `signal` resolves to null and
 * ends only the wait: the request stays stored until the server answers it.
 */
export async function generatePlan(
  scope: AccountScope,
  input: GenerationInput,
  signal: AbortSignal,
): Promise<GenerationOutcome | null> {
  // One transaction, so a late result cannot be stored between the lookup and the insert.
  const { draft, requestId } = await scope.database.write(async (executor) => {
    // A retry after the result of a timed-out request has arrived must not use quota again.
    const existingDraft = await findGeneratedDraft(executor, input);
    if (existingDraft) return { draft: existingDraft };
    return { requestId: await storeRequest(executor, input, scope.services.clock.now()) };
  });
  if (draft)
    return { status: 'stored', planId: draft.id, title: draft.title, isReplacement: false };

  const { deferralCount } = getGenerationTracker(scope);
  sendGenerationRequest(scope, requestId).catch(() => deferralCount.set(deferralCount.get() + 1));
  return signal.aborted ? null : waitForOutcome(scope, requestId, signal);
}

async function findGeneratedDraft(
  executor: Executor,
  { roomId, text, planId }: GenerationInput,
): Promise<Plan | undefined> {
  if (planId !== undefined) return undefined;
  return (await listRoomPlans(executor, roomId)).find(
    (plan) =>
      plan.isDraft && plan.origin === 'generated' && foldText(plan.sourcePrompt) === foldText(text),
  );
}

/** Returns the request's id, which is that of an equal unresolved request if there is one. */
async function storeRequest(
  executor: Executor,
  input: GenerationInput,
  now: number,
): Promise<string> {
  const { roomId, planId = null } = input;
  const text = parseText('text', input.text, LIMITS.choreText);
  const room = await getRoom(executor, roomId);
  const plan = planId === null ? null : await findPlan(executor, planId);

  const unresolvedRequest = (await listGenerationRequests(executor)).find(
    (request) =>
      request.roomId === roomId &&
      request.planId === planId &&
      foldText(request.text) === foldText(text),
  );
  const id = unresolvedRequest?.id ?? randomUUID();
  await saveGenerationRequest(executor, {
    id,
    roomId,
    roomName: room.name,
    text,
    planId,
    planUpdatedAt: plan?.updatedAt ?? null,
    createdAt: now,
  });
  return id;
}

function waitForOutcome(
  scope: AccountScope,
  requestId: string,
  signal: AbortSignal,
): Promise<GenerationOutcome | null> {
  const { listeners } = getGenerationTracker(scope);
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      const error = new ApiError('timeout', `No outcome within ${GENERATION_TIMEOUT_MS} ms`);
      finishWait({ status: 'deferred', error });
    }, GENERATION_TIMEOUT_MS);

    function finishWait(outcome: GenerationOutcome | null): void {
      clearTimeout(timer);
      if (listeners.get(requestId) === finishWait) listeners.delete(requestId);
      resolve(outcome);
    }

    listeners.set(requestId, finishWait);
    signal.addEventListener('abort', () => finishWait(null));
  });
}
