import type { AccountScope } from '../accountScope';
import { sendGenerationRequest } from '../actions/generation/sendGenerationRequest';
import { getGenerationTracker } from '../actions/generation/tracker';
import { getApiErrorCode } from '../api/apiError';
import { listGenerationRequests } from '../db/generationRequests';
import type { BackgroundJob } from './scheduler';

const IN_PROGRESS_POLL_INTERVAL_MS = 2_000;

/** Returns false while the server is still generating. */
async function replayRequest(scope: AccountScope, requestId: string): Promise<boolean> {
  try {
    await sendGenerationRequest(scope, requestId);
    return true;
  } catch (error) {
    if (getApiErrorCode(error) === 'generation_in_progress') return false;
    throw error;
  }
}

/** Replays unresolved requests. It ignores the cached quota, which may already count them. */
export const generationJob: BackgroundJob = {
  requiresServer: true,
  async run(scope) {
    if (!scope.preferences.get().hasAiConsent) return undefined;
    const requests = await scope.database.read(listGenerationRequests);
    // Sent together, so that a request that keeps failing does not block the others.
    const resolvedFlags = await Promise.all(requests.map(({ id }) => replayRequest(scope, id)));
    return resolvedFlags.includes(false) ? IN_PROGRESS_POLL_INTERVAL_MS : undefined;
  },
  subscribe: (scope, trigger) => getGenerationTracker(scope).deferralCount.subscribe(trigger),
};
