import type { AccountScope } from '../../accountScope';
import { getApiErrorCode, type ApiErrorCode } from '../../api/apiError';
import { fetchGeneratedPlan } from '../../api/plans';
import type { Executor } from '../../db/database';
import { deleteGenerationRequest, findGenerationRequest } from '../../db/generationRequests';
import { findPlan } from '../../db/plans';
import { assignStagedPhoto } from '../../db/stagedPhotos';
import { saveRecord } from '../../db/syncedRecords';
import { parsePlanContent, type PlanContent } from '../../domain/plan';
import { refreshAccount } from '../refreshAccount';
import { getGenerationTracker, publishOutcome, type StoredPlan } from './tracker';

/** After each of these codes the server holds no result for the key and has used no quota. */
const REFUSAL_CODES: ReadonlySet<ApiErrorCode | null> = new Set<ApiErrorCode>([
  'bad_request',
  'fair_use_limit',
  'model_unavailable',
  'plan_generation_failed',
  'quota_exceeded',
  'rate_limited',
  'validation_error',
]);

/** Sends a stored request unless it is in flight. Rejects if the request remains unresolved. */
export async function sendGenerationRequest(scope: AccountScope, requestId: string): Promise<void> {
  const { inFlightIds } = getGenerationTracker(scope);
  if (inFlightIds.has(requestId)) return;
  inFlightIds.add(requestId);
  try {
    await fetchAndStorePlan(scope, requestId);
  } catch (error) {
    const code = getApiErrorCode(error);
    if (!REFUSAL_CODES.has(code)) {
      // On a 409 the listener keeps waiting while the background job polls.
      if (code !== 'generation_in_progress') {
        publishOutcome(scope, requestId, { status: 'deferred', error });
      }
      throw error;
    }
    await scope.database.write((executor) => deleteGenerationRequest(executor, requestId));
    // The refusal can open the Paywall, which must not see an outdated Pro status.
    if (code === 'quota_exceeded' || code === 'fair_use_limit') await refreshQuota(scope);
    publishOutcome(scope, requestId, { status: 'refused', error });
  } finally {
    inFlightIds.delete(requestId);
  }
}

async function fetchAndStorePlan(scope: AccountScope, requestId: string): Promise<void> {
  const { api, database, services } = scope;
  const request = await database.read((executor) => findGenerationRequest(executor, requestId));
  if (request === null) return;

  const { text, roomName } = request;
  const content = parsePlanContent(await fetchGeneratedPlan(api, { text, roomName }, requestId));
  const storedPlan = await database.write((executor) =>
    storePlan(executor, requestId, content, services.clock.now()),
  );
  if (storedPlan !== null) publishOutcome(scope, requestId, { status: 'stored', ...storedPlan });
  await refreshQuota(scope);
}

/** Returns null if the request's room was deleted while the request was in flight. */
async function storePlan(
  executor: Executor,
  requestId: string,
  content: PlanContent,
  now: number,
): Promise<StoredPlan | null> {
  const request = await findGenerationRequest(executor, requestId);
  if (request === null) return null;
  await deleteGenerationRequest(executor, requestId);

  const generated = {
    steps: content.steps,
    sourcePrompt: request.text,
    origin: 'generated',
    starterId: null,
  } as const;
  const plan = request.planId === null ? null : await findPlan(executor, request.planId);
  if (plan !== null && plan.updatedAt === request.planUpdatedAt) {
    await saveRecord(executor, 'plan', { ...plan, ...generated }, now);
    return { planId: plan.id, title: plan.title, isReplacement: true };
  }

  const { title } = content;
  const draft = {
    id: requestId,
    roomId: request.roomId,
    title,
    isDraft: true,
    createdAt: now,
    recurrenceDays: null,
  };
  await saveRecord(executor, 'plan', { ...draft, ...generated }, now);
  await assignStagedPhoto(executor, draft, request.createdAt);
  return { planId: draft.id, title, isReplacement: false };
}

async function refreshQuota(scope: AccountScope): Promise<void> {
  try {
    await refreshAccount(scope);
  } catch (error) {
    // The account job refreshes the cache on the next foreground or reconnect.
    if (getApiErrorCode(error) === null) throw error;
  }
}
