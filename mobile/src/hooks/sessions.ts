import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { applySessionEvent, dismissRemainderOffer } from '../actions/sessionEvents';
import {
  startSession,
  type SessionSource,
  type StartOptions,
  type StartResult,
} from '../actions/startSession';
import { expandStep } from '../actions/substeps';
import { DATABASE_QUERY_KEY } from '../context/AccountProvider';
import { findOpenSession, findRemainderOffer, findSession, type Session } from '../db/sessions';
import { isRemainderOffered } from '../domain/remainderOffer';
import type { SessionEvent } from '../domain/session';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

const OPEN_SESSION_KEY = ['openSession'];

function getSessionKey(sessionId: string): string[] {
  return ['session', sessionId];
}

export function useSession(sessionId: string): UseQueryResult<Session | null> {
  return useDatabaseQuery(getSessionKey(sessionId), (executor) => findSession(executor, sessionId));
}

export function useOpenSession(): UseQueryResult<Session | null> {
  return useDatabaseQuery(OPEN_SESSION_KEY, findOpenSession);
}

export function useRemainderOffer(): UseQueryResult<Session | null> {
  const today = useToday();
  return useDatabaseQuery(['remainderOffer', today], async (executor) => {
    const session = await findRemainderOffer(executor);
    return session && isRemainderOffered(session, today) ? session : null;
  });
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
  const applyEvent = useAction(applySessionEvent);
  const queryClient = useQueryClient();
  return async (sessionId, event) => {
    const session = await applyEvent(sessionId, event);
    // The next step renders from the persisted result, without waiting for the refetch.
    queryClient.setQueryData([DATABASE_QUERY_KEY, ...getSessionKey(sessionId)], session);
    // Home refetches only on focus, and until then would offer to resume an ended session.
    if (session.endedAt !== null) {
      queryClient.setQueryData([DATABASE_QUERY_KEY, ...OPEN_SESSION_KEY], null);
    }
    return session;
  };
}

export function useExpandStep(): (session: Session) => Promise<void> {
  return useAction(expandStep);
}
