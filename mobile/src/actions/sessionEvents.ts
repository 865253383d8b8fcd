import type { AccountScope } from '../accountScope';
import type { Executor } from '../db/database';
import {
  findOpenSession,
  getSession,
  saveSession,
  setRemainderOffer,
  type Session,
} from '../db/sessions';
import { saveRecord } from '../db/syncedRecords';
import { toLocalDate } from '../domain/localDate';
import { countCompletedSteps, reduceSession, type SessionEvent } from '../domain/session';
import { recordEarnedLetters } from './letters';

/** Persists one transition, and returns the session as it is afterwards. */
export function applySessionEvent(
  scope: AccountScope,
  sessionId: string,
  event: SessionEvent,
): Promise<Session> {
  return scope.database.write(
    async (executor) => {
      const session = await getSession(executor, sessionId);
      return saveTransition(executor, session, event, scope.services.clock.now());
    },
    (session) => session.endedAt === null,
  );
}

/** Abandons the open session after 12 hours of inactivity, and offers its remaining steps. */
export function expireOpenSession(scope: AccountScope): Promise<void> {
  return scope.database.write(async (executor) => {
    const openSession = await findOpenSession(executor);
    if (openSession === null) return;
    const now = scope.services.clock.now();
    const session = await saveTransition(executor, openSession, { type: 'expire' }, now);
    if (session.state === 'abandoned' && countCompletedSteps(session) > 0) {
      await setRemainderOffer(executor, session.id);
    }
  });
}

/** Returns the active session unless it has expired. It writes nothing, so it works on a full disk. */
export async function findInterruptedSessionId(scope: AccountScope): Promise<string | null> {
  const openSession = await scope.database.read(findOpenSession);
  if (openSession === null) return null;
  const { state } = reduceSession(openSession, { type: 'expire' }, scope.services.clock.now());
  return state === 'active' ? openSession.id : null;
}

export function dismissRemainderOffer(scope: AccountScope): Promise<void> {
  return scope.database.write((executor) => setRemainderOffer(executor, null));
}

export async function saveTransition(
  executor: Executor,
  session: Session,
  event: SessionEvent,
  now: number,
): Promise<Session> {
  const nextSession = reduceSession(session, event, now);
  if (nextSession === session) return session;
  if (nextSession.state === 'completed') return saveCompletion(executor, nextSession, now);
  await saveSession(executor, nextSession, now);
  return { ...nextSession, updatedAt: now };
}

async function saveCompletion(executor: Executor, session: Session, now: number): Promise<Session> {
  const completedSession = { ...session, completedOn: toLocalDate(now) };
  await recordEarnedLetters(executor, completedSession, now);
  await saveSession(executor, completedSession, now);
  await saveRecord(executor, 'cleanedDate', { id: completedSession.completedOn }, now);
  return completedSession;
}
