import { completeSessionFixture, createPlanFixture, createRoomFixture } from '../../test/factories';
import { createSignedInDevice } from '../../test/TestDevice';
import { listRoomPlans } from '../db/plans';
import { findOpenSession } from '../db/sessions';
import { listPlanCandidates } from '../db/suggestions';
import { parsePlanContent } from '../domain/plan';
import { ROOM_TYPES } from '../domain/roomType';
import { findStarterPlan, listStarterPlans } from '../domain/starterPlans';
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
