import { useEffect, useRef, useState } from 'react';

import { generatePlan, type GenerationInput } from '../actions/generation/generatePlan';
import { getGenerationTracker, type GenerationOutcome } from '../actions/generation/tracker';
import { updatePreferences } from '../actions/settings';
import { getApiErrorCode, type ApiErrorCode } from '../api/apiError';
import { useAccountScope } from '../context/AccountProvider';
import { getGenerationBlocker, type GenerationBlocker } from '../domain/generation';
import { useIsSignInRequired, useQuota } from './account';
import { useIsPro } from './subscription';
import { useIsOnline } from './useIsOnline';

export type GenerationFailure = Exclude<GenerationOutcome, { status: 'stored' }> & {
  code: ApiErrorCode | null;
};

export interface Generation {
  blocker: GenerationBlocker | null;
  failure: GenerationFailure | null;
  isPending: boolean;
  /** Records the AI consent and requests a plan. Does nothing while blocked or pending. */
  start: (input: GenerationInput) => Promise<void>;
  /** Ends the wait. The result is still stored when it arrives. */
  cancel: () => void;
}

export function useGeneration(
  onStored: (planId: string) => void,
  onQuotaExceeded: (roomId: string) => void,
): Generation {
  const scope = useAccountScope();
  const blocker = getGenerationBlocker({
    quota: useQuota(),
    isPro: useIsPro(),
    isOnline: useIsOnline(),
    isSignInRequired: useIsSignInRequired(),
  });
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<GenerationFailure | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  // The notice of a deferred request announces an outcome, and is obsolete once that arrives.
  useEffect(
    () =>
      getGenerationTracker(scope).lateOutcome.subscribe(() =>
        setFailure((current) => (current?.status === 'deferred' ? null : current)),
      ),
    [scope],
  );

  function cancel(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setIsPending(false);
  }

  async function start(input: GenerationInput): Promise<void> {
    if (blocker !== null || controllerRef.current !== null) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setFailure(null);
    setIsPending(true);

    const outcome = await updatePreferences(scope, { hasAiConsent: true })
      .then(() => generatePlan(scope, input, controller.signal))
      .catch((error: unknown): GenerationOutcome => ({ status: 'refused', error }));
    if (outcome === null || controller.signal.aborted) return;
    if (outcome.status === 'stored') {
      // `isPending` stays true, so the form does not reappear during the screen transition.
      onStored(outcome.planId);
      return;
    }
    cancel();
    const code = getApiErrorCode(outcome.error);
    if (code === 'quota_exceeded') onQuotaExceeded(input.roomId);
    else setFailure({ ...outcome, code });
  }

  return { blocker, failure, isPending, start, cancel };
}

/** Calls `listener` once for each final outcome that no screen was waiting for. */
export function useLateGenerationOutcome(listener: (outcome: GenerationOutcome) => void): void {
  const { lateOutcome } = getGenerationTracker(useAccountScope());

  useEffect(() => {
    function consumeOutcome(): void {
      const outcome = lateOutcome.get();
      if (outcome === null) return;
      lateOutcome.set(null);
      listener(outcome);
    }
    // A replay at launch can finish before this subscription exists.
    consumeOutcome();
    return lateOutcome.subscribe(consumeOutcome);
  }, [lateOutcome, listener]);
}
