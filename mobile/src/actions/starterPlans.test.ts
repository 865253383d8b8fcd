import {
  completeSessionFixture,
  createPlanFixture,
  createRoomFixture,
  startSessionFixture,
} from '../../test/factories';
import { createSignedInDevice } from '../../test/TestDevice';
import { findPlan, listRoomPlans } from '../db/plans';
import { findOpenSession } from '../db/sessions';
import { listPlanCandidates } from '../db/suggestions';
import { applyPulledRecords, saveRecord } from '../db/syncedRecords';
import { parsePlanContent } from '../domain/plan';
import { ROOM_TYPES } from '../domain/roomType';
import { findStarterPlan, listStarterPlans } from '../domain/starterPlans';
import { deletePlan, updatePlan } from './plans';
import { applySessionEvent } from './sessionEvents';
import { saveStarterPlan } from './starterPlans';
import { startSession } from './startSession';

const starterId = 'stovetop-rescue';

it('offers at least 48 starter plans, all within the plan limits', () => {
  const plans = [...new Set(ROOM_TYPES.flatMap(listStarterPlans))];

  expect(plans.length).toBeGreaterThanOrEqual(48);
  expect(plans).toMatchObject(plans.map(parsePlanContent));
});

it('copies a starter plan once when it is saved and started twice', async () => {
  const { scope } = await createSignedInDevice();
  const roomId = await createRoomFixture(scope);
  const source = { type: 'starter', starterId, roomId } as const;

  await Promise.all([saveStarterPlan(scope, source), startSession(scope, source)]);
  await startSession(scope, source, { quitOpenSession: true });

  expect(await scope.database.read((executor) => listRoomPlans(executor, roomId))).toMatchObject([
    { starterId, origin: 'starter', isDraft: false },
  ]);
});

it('starts a starter plan with its substeps and without a request', async () => {
  const { scope, server } = await createSignedInDevice();
  const roomId = await createRoomFixture(scope);

  await startSession(scope, { type: 'starter', starterId, roomId });

  const session = await scope.database.read(findOpenSession);
  expect(session?.steps).toEqual(findStarterPlan(starterId)?.steps);
  expect(session?.steps.some((step) => step.substeps)).toBe(true);
  expect(server.requests).toEqual([]);
});

it('lists a copy, with its duration and last completion, instead of its starter plan', async () => {
  const { scope } = await createSignedInDevice();
  const planId = await saveStarterPlan(scope, {
    starterId,
    roomId: await createRoomFixture(scope),
  });
  await completeSessionFixture(scope, planId, '2027-01-11T10:00');

  const candidates = await scope.database.read((executor) =>
    listPlanCandidates(executor, '2027-01-13'),
  );

  expect(candidates.filter((candidate) => candidate.starterId === starterId)).toMatchObject([
    { source: { planId }, stepCount: 5, totalMinutes: 12, lastCompletedOn: '2027-01-11' },
  ]);
});

it('does not list a draft as a candidate', async () => {
  const { scope } = await createSignedInDevice();
  await createPlanFixture(scope, { title: 'Unreviewed', isDraft: true });

  const candidates = await scope.database.read((executor) =>
    listPlanCandidates(executor, '2027-01-13'),
  );

  expect(candidates.map(({ title }) => title)).not.toContain('Unreviewed');
});

it('lists the day on which a plan was last quit', async () => {
  const { scope } = await createSignedInDevice();
  const planId = await createPlanFixture(scope);
  await applySessionEvent(scope, await startSessionFixture(scope, planId), { type: 'quit' });

  const [candidate] = await scope.database.read((executor) =>
    listPlanCandidates(executor, '2027-01-13'),
  );

  expect(candidate).toMatchObject({ source: { planId }, lastAbandonedOn: '2027-01-13' });
});

describe('the id of a copy', () => {
  const reference = { starterId, roomId: '0b0e7a52-6a4e-4a49-9a53-3f1f6f5f7a10' };

  async function createDeviceWithCopy(now = '2027-01-13T10:00') {
    const { scope } = await createSignedInDevice({ now });
    const room = { id: reference.roomId, name: 'Kitchen', icon: 'kitchen', createdAt: 1 } as const;
    await scope.database.write((executor) => saveRecord(executor, 'room', room, 1));
    return { scope, planId: await saveStarterPlan(scope, reference) };
  }

  it('is the same UUID on two devices', async () => {
    const first = await createDeviceWithCopy();
    const second = await createDeviceWithCopy();

    expect(first.planId).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
    expect(second.planId).toBe(first.planId);
  });

  it('is not reused after a deletion', async () => {
    const { scope, planId } = await createDeviceWithCopy();
    await deletePlan(scope, planId);

    expect(await saveStarterPlan(scope, reference)).not.toBe(planId);
  });

  it('does not let a later copy from another device overwrite an edit', async () => {
    const { scope, planId } = await createDeviceWithCopy();
    await updatePlan(scope, planId, { recurrenceDays: 7 });
    const second = await createDeviceWithCopy('2027-01-14T10:00');
    const pulledPlans = await second.scope.database.read((executor) =>
      listRoomPlans(executor, reference.roomId),
    );

    await scope.database.write((executor) => applyPulledRecords(executor, 'plan', pulledPlans));

    expect(await scope.database.read((executor) => findPlan(executor, planId))).toMatchObject({
      recurrenceDays: 7,
    });
  });
});
