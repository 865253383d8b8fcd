import { sendGenerationRequest } from '../actions/generation/sendGenerationRequest';
import { getGenerationTracker } from '../actions/generation/tracker';
import { getApiErrorCode } from '../api/apiError';
import { listGenerationRequests } from '../db/generationRequests';
import type { BackgroundJob } from './scheduler';

const IN_PROGRESS_POLL_INTERVAL_MS = 2_000;

/** Replays unresolved requests. It ignores the cached quota, which may already count them. */
export const generationJob: BackgroundJob = {
  requiresServer: true,
  async run(scope) {
    let delayMs: number | undefined;
    for (const { id } of await scope.database.read(listGenerationRequests)) {
      if (!scope.preferences.get().hasAiConsent) return undefined;
      try {
        await sendGenerationRequest(scope, id);
      } catch (error) {
        if (getApiErrorCode(error) !== 'generation_in_progress') throw error;
        delayMs = IN_PROGRESS_POLL_INTERVAL_MS;
      }
    }
    return delayMs;
  },
  subscribe: (scope, trigger) => getGenerationTracker(scope).deferralCount.subscribe(trigger),
};
