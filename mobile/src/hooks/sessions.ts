import type { UseQueryResult } from '@tanstack/react-query';

import { applySessionEvent, dismissRemainderOffer } from '../actions/sessionEvents';
import {
  startSession,
  type SessionSource,
  type StartOptions,
  type StartResult,
} from '../actions/startSession';
import { findOpenSession, findRemainderOffer, findSession, type Session } from '../db/sessions';
import type { SessionEvent } from '../domain/session';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSession(sessionId: string): UseQueryResult<Session | null> {
  return useDatabaseQuery(['session', sessionId], (executor) => findSession(executor, sessionId));
}

export function useOpenSession(): UseQueryResult<Session | null> {
  return useDatabaseQuery(['openSession'], findOpenSession);
}

export function useRemainderOffer(): UseQueryResult<Session | null> {
  return useDatabaseQuery(['remainderOffer'], findRemainderOffer);
}

export function useDismissRemainderOffer(): () => Promise<void> {
  return useAction(dismissRemainderOffer);
}

export function useStartSession(): (
  source: SessionSource,
  options?: StartOptions,
) => Promise<StartResult> {
  return useAction(startSession);
}

export function useApplySessionEvent(): (id: string, event: SessionEvent) => Promise<Session> {
  return useAction(applySessionEvent);
}
