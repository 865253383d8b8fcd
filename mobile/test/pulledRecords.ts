import { randomUUID } from 'node:crypto';

import type { PlanRecord, PullPage, RoomRecord } from '../src/api/generated';
import { createStepFixtures } from './factories';
import type { FakeServer } from './fakes/FakeServer';
import { createPullPage } from './fakes/pullPage';

export function createRoomRecord(overrides: Partial<RoomRecord> = {}): RoomRecord {
  return {
    id: randomUUID(),
    name: 'Study',
    icon: 'office',
    createdAt: 1,
    updatedAt: 1,
    ...overrides,
  };
}

export function createPlanRecord(roomId: string, overrides: Partial<PlanRecord> = {}): PlanRecord {
  return {
    id: randomUUID(),
    roomId,
    title: 'Desk reset',
    sourcePrompt: 'Desk reset',
    steps: createStepFixtures(1),
    origin: 'manual',
    starterId: null,
    recurrenceDays: null,
    isDraft: false,
    createdAt: 1,
    updatedAt: 1,
    ...overrides,
  };
}

/** Answers every later pull with the same page. */
export function setPullPage(server: FakeServer, page: Partial<PullPage>) {
  server.setHandler('GET /sync', () => ({ status: 200, data: createPullPage(page) }));
}
