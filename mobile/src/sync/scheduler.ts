import type { AccountScope } from '../accountScope';
import { ApiError } from '../api/apiError';
import type { Unsubscribe } from '../services/observable';

/**
 * Work that runs at launch, on foreground, on reconnect and after signing in again. Runs of one
 * job never overlap, and a run that rejects is retried with exponential backoff.
 */
export interface BackgroundJob {
  /** Skips runs while the device is offline or has no credentials. */
  requiresServer: boolean;
  /** May resolve to the delay in milliseconds after which it must run again. */
  run: (scope: AccountScope) => Promise<number | void>;
  /** Subscribes `trigger` to further events. */
  subscribe?: (scope: AccountScope, trigger: () => void) => Unsubscribe;
}

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Schedules `job` until `scope.signal` aborts. */
export function scheduleJob(scope: AccountScope, job: BackgroundJob): void {
  const { isForeground } = scope.services.lifecycle;
  const { isOnline } = scope.services.network;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRerunRequested = false;
  let failureCount = 0;

  async function runOnce(): Promise<number | void> {
    try {
      const delayMs = await job.run(scope);
      failureCount = 0;
      return delayMs;
    } catch (error) {
      if (!(error instanceof ApiError) && !scope.signal.aborted) console.error(error);
      failureCount += 1;
      return getRetryDelayMs(failureCount);
    }
  }

  function trigger(): void {
    const canReachServer = isOnline.get() && scope.credentials.get() !== null;
    if (scope.signal.aborted || (job.requiresServer && !canReachServer)) return;
    if (isRunning) {
      isRerunRequested = true;
      return;
    }

    clearTimeout(timer);
    isRunning = true;
    isRerunRequested = false;
    void runOnce().then((delayMs) => {
      isRunning = false;
      if (scope.signal.aborted) return;
      // A failing run can itself request a rerun, so a failure always waits for its backoff.
      if (isRerunRequested && failureCount === 0) trigger();
      else if (delayMs !== undefined) timer = setTimeout(trigger, delayMs);
    });
  }

  const subscriptions = [
    isForeground.subscribe(() => isForeground.get() && trigger()),
    isOnline.subscribe(trigger),
    scope.credentials.subscribe(trigger),
    job.subscribe?.(scope, trigger),
  ];
  scope.signal.addEventListener('abort', () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe?.());
  });
  trigger();
}
