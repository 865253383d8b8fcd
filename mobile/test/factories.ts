import { randomUUID } from 'node:crypto';

import type { AccountScope } from '../src/accountScope';
import { createPlan, type PlanInput } from '../src/actions/plans';
import { createRoom, type RoomInput } from '../src/actions/rooms';
import { applySessionEvent } from '../src/actions/sessionEvents';
import { startSession } from '../src/actions/startSession';
import type { Account } from '../src/api/generated';
import { systemClock } from '../src/services/clock';

export function createAccountFixture(overrides: Partial<Account> = {}): Account {
  return {
    id: randomUUID(),
    email: 'sam@example.com',
    createdAt: '2026-12-01T09:00:00Z',
    timezone: systemClock.getTimeZone(),
    isPro: false,
    proExpiresAt: overrides.isPro ? '2028-01-13T10:00:00Z' : null,
    aiPlansUsedThisMonth: 0,
    aiPlanLimit: 3,
    monthKey: '2027-01',
    quotaResetsOn: '2027-02-01',
    audioDefault: 'ambient',
    reminderTime: null,
    ...overrides,
  };
}

/** Steps read "Task 1", "Task 2" and so on, at 2 minutes each. */
export function createStepFixtures(stepCount: number) {
  return Array.from({ length: stepCount }, (_, index) => ({
    text: `Task ${index + 1}`,
    estMinutes: 2,
  }));
}

export function createRoomFixture(scope: AccountScope, overrides: Partial<RoomInput> = {}) {
  return createRoom(scope, { name: 'Kitchen', icon: 'kitchen', ...overrides });
}

/** Creates a saved plan of 5 steps, and a Kitchen for it unless `roomId` is given. */
export async function createPlanFixture(scope: AccountScope, overrides: Partial<PlanInput> = {}) {
  return createPlan(scope, {
    title: 'Counter reset',
    steps: createStepFixtures(5),
    origin: 'manual',
    ...overrides,
    roomId: overrides.roomId ?? (await createRoomFixture(scope)),
  });
}

export async function startSessionFixture(scope: AccountScope, planId: string) {
  const result = await startSession(scope, { type: 'plan', planId });
  if (result.status !== 'started') throw new Error('Another session is already open');
  return result.sessionId;
}

/** Marks every step of the plan done. `at` is a local time such as `2027-01-04T10:00`. */
export async function completeSessionFixture(scope: AccountScope, planId: string, at?: string) {
  const { services } = scope;
  const clock = at ? { ...services.clock, now: () => new Date(at).getTime() } : services.clock;
  const timedScope = { ...scope, services: { ...services, clock } };
  const sessionId = await startSessionFixture(timedScope, planId);
  for (let stepIndex = 0; ; stepIndex += 1) {
    const session = await applySessionEvent(timedScope, sessionId, { type: 'done', stepIndex });
    if (session.endedAt !== null) return sessionId;
  }
}
