import { randomUUID } from 'expo-crypto';

import type { AccountScope } from '../accountScope';
import { getCachedAccount } from '../db/accountCache';
import { findLastCleanedDate } from '../db/cleanedDates';
import type { Executor } from '../db/database';
import { getPlan } from '../db/plans';
import { getRoomSummary } from '../db/rooms';
import {
  findOpenSession,
  getSession,
  saveSession,
  setRemainderOffer,
  type Session,
} from '../db/sessions';
import { claimStagedPhoto, inheritBeforePhoto } from '../db/stagedPhotos';
import { saveRecord } from '../db/syncedRecords';
import { getHouseState } from '../domain/houseState';
import { toLocalDate } from '../domain/localDate';
import type { PlanSource } from '../domain/planCandidates';
import { getAllowedAudioMode } from '../domain/sound';
import { readIsPro } from './entitlement';
import { saveTransition } from './sessionEvents';
import { ensureStarterCopy } from './starterPlans';

export type SessionSource =
  | PlanSource
  /** The steps that an expired session did not reach. */
  | { type: 'remainder'; sessionId: string };

export interface StartOptions {
  quitOpenSession?: boolean;
}

export type StartResult =
  { status: 'started'; sessionId: string } | { status: 'conflict'; openSession: Session };

type SessionContent = Pick<Session, 'roomId' | 'planId' | 'planTitle' | 'steps'>;

/** Reports a conflict while another session is open, unless `quitOpenSession` is set. */
export function startSession(
  scope: AccountScope,
  source: SessionSource,
  { quitOpenSession = false }: StartOptions = {},
): Promise<StartResult> {
  return scope.database.write(async (executor) => {
    const now = scope.services.clock.now();
    const today = toLocalDate(now);

    const openSession = await findOpenSession(executor);
    if (openSession !== null) {
      if (!quitOpenSession) return { status: 'conflict', openSession };
      await saveTransition(executor, openSession, { type: 'quit' }, now);
    }

    const content = await prepareContent(executor, source, now);
    const room = await getRoomSummary(executor, content.roomId, today);
    const { audioDefault } = getCachedAccount(scope.accountCache.get());
    const sessionId = randomUUID();
    await saveSession(
      executor,
      {
        ...content,
        id: sessionId,
        outcomes: [],
        substepOutcomes: null,
        state: 'active',
        audioMode: getAllowedAudioMode(audioDefault, readIsPro(scope)),
        initialHouseState: getHouseState(await findLastCleanedDate(executor, today), today),
        initialRoomState: getHouseState(room.lastCleanedOn, today),
        activeDurationMs: 0,
        startedAt: now,
        lastActionAt: now,
        endedAt: null,
        completedOn: null,
      },
      now,
    );
    if (source.type === 'remainder')
      await inheritBeforePhoto(executor, sessionId, source.sessionId, now);
    else await claimStagedPhoto(executor, sessionId, content, now);
    await setRemainderOffer(executor, null);
    return { status: 'started', sessionId };
  });
}

/** Copies the content out of `source`. Starting a draft or a starter plan saves it. */
async function prepareContent(
  executor: Executor,
  source: SessionSource,
  now: number,
): Promise<SessionContent> {
  if (source.type === 'remainder') {
    const session = await getSession(executor, source.sessionId);
    const { roomId, planId, planTitle, steps, outcomes } = session;
    return { roomId, planId, planTitle, steps: steps.slice(outcomes.length) };
  }

  const planId =
    source.type === 'plan' ? source.planId : await ensureStarterCopy(executor, source, now);
  const plan = await getPlan(executor, planId);
  if (plan.isDraft) await saveRecord(executor, 'plan', { ...plan, isDraft: false }, now);
  return { roomId: plan.roomId, planId: plan.id, planTitle: plan.title, steps: plan.steps };
}
