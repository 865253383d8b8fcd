import { waitFor } from '@testing-library/react-native';

import { createPlanFixture, createStepFixtures } from '../../../test/factories';
import { GENERATE_ROUTE, GENERATED_PLAN } from '../../../test/fakes/FakePlanEndpoint';
import { createErrorReply } from '../../../test/fakes/FakeServer';
import { createGenerationDevice } from '../../../test/generation';
import { listGenerationRequests } from '../../db/generationRequests';
import { generationJob } from '../../sync/generationJob';
import { deletePlan, updatePlan } from '../plans';
import { deleteRoom } from '../rooms';
import { updatePreferences } from '../settings';
import { generatePlan, type GenerationInput } from './generatePlan';

async function createContext() {
  const context = await createGenerationDevice();
  const { scope, roomId, endpoint } = context;
  await updatePreferences(scope, { hasAiConsent: true });
  return {
    ...context,
    requestPlan: (input: Partial<GenerationInput> = {}, signal = new AbortController().signal) =>
      generatePlan(scope, { roomId, text: 'wipe stovetop', ...input }, signal),
    listRequests: () => scope.database.read(listGenerationRequests),
    waitForRequest: () => waitFor(() => expect(endpoint.getKeys()).toHaveLength(1)),
  };
}

it('reuses the key of an unresolved request, whatever the case and spacing', async () => {
  const { server, endpoint, requestPlan, listRequests } = await createContext();
  server.isReachable = false;
  await requestPlan();
  const [request] = await listRequests();
  server.isReachable = true;

  await requestPlan({ text: '  Wipe   STOVETOP ' });

  expect(endpoint.getKeys()).toEqual([request?.id]);
});

it('returns the existing draft for a repeated chore without a request', async () => {
  const { endpoint, requestPlan } = await createContext();
  const firstOutcome = await requestPlan();

  expect(await requestPlan()).toEqual(firstOutcome);
  expect(endpoint.getKeys()).toHaveLength(1);
});

it('joins a cancelled request that is still in flight', async () => {
  const { endpoint, requestPlan, listPlans, waitForRequest } = await createContext();
  const controller = new AbortController();
  endpoint.pause();
  void requestPlan({}, controller.signal);
  await waitForRequest();
  controller.abort();

  const outcome = requestPlan();
  await new Promise(setImmediate);
  endpoint.resume();

  expect(await outcome).toMatchObject({ status: 'stored' });
  expect(await listPlans()).toHaveLength(1);
});

it.each([
  [402, 'quota_exceeded'],
  [422, 'plan_generation_failed'],
  [429, 'fair_use_limit'],
  [503, 'model_unavailable'],
] as const)('drops the request after %i %s', async (status, code) => {
  const { server, requestPlan, listRequests } = await createContext();
  server.setHandler(GENERATE_ROUTE, () => createErrorReply(status, code));

  expect(await requestPlan()).toMatchObject({ status: 'refused', error: { code } });
  expect(await listRequests()).toEqual([]);
});

it('keeps the request after a proxy error', async () => {
  const { server, requestPlan, listRequests } = await createContext();
  server.setHandler(GENERATE_ROUTE, () => ({ status: 504 }));

  expect(await requestPlan()).toMatchObject({ status: 'deferred' });
  expect(await listRequests()).toHaveLength(1);
});

it('sends no replay after the AI consent is withdrawn', async () => {
  const { scope, server, endpoint, requestPlan } = await createContext();
  server.isReachable = false;
  await requestPlan();
  server.isReachable = true;
  await updatePreferences(scope, { hasAiConsent: false });

  await generationJob.run(scope);

  expect(endpoint.getKeys()).toEqual([]);
});

it('replays a request while the cached quota is exhausted', async () => {
  const { scope, server, requestPlan, listPlans } = await createContext();
  server.isReachable = false;
  await requestPlan();
  server.isReachable = true;
  const serverAccount = { ...server.account, aiPlansUsedThisMonth: 3 };
  await scope.accountCache.update((cache) => ({ ...cache, serverAccount }));

  await generationJob.run(scope);

  expect(await listPlans()).toMatchObject([{ isDraft: true }]);
});

it('replays a later request while an earlier one keeps failing', async () => {
  const { device, scope, server, requestPlan, listPlans } = await createContext();
  server.isReachable = false;
  await requestPlan({ text: 'failing chore' });
  device.advanceTime(1);
  await requestPlan({ text: 'wipe stovetop' });
  server.isReachable = true;
  server.setHandler(GENERATE_ROUTE, ({ body }) =>
    body.text === 'failing chore'
      ? createErrorReply(500, 'server_error')
      : { status: 200, data: GENERATED_PLAN },
  );

  await expect(generationJob.run(scope)).rejects.toMatchObject({ code: 'server_error' });

  await waitFor(async () => expect(await listPlans()).toHaveLength(1));
});

it('stores nothing for a room that was deleted during the generation', async () => {
  const context = await createContext();
  const controller = new AbortController();
  context.endpoint.pause();
  void context.requestPlan({}, controller.signal);
  await context.waitForRequest();

  await deleteRoom(context.scope, context.roomId);
  context.endpoint.resume();

  await waitFor(() => expect(context.server.getRequests('GET /account')).toHaveLength(1));
  controller.abort();
  expect(await context.listPlans()).toEqual([]);
});

describe('a regeneration', () => {
  async function startRegeneration() {
    const context = await createContext();
    const planId = await createPlanFixture(context.scope, { roomId: context.roomId });
    context.endpoint.pause();
    const outcome = context.requestPlan({ planId });
    await context.waitForRequest();
    return { ...context, planId, outcome };
  }

  it('becomes a new draft if the plan was edited meanwhile', async () => {
    const { scope, endpoint, planId, outcome, listPlans } = await startRegeneration();

    await updatePlan(scope, planId, { steps: createStepFixtures(1) });
    endpoint.resume();
    await outcome;

    const plans = await listPlans();
    expect(plans.find(({ id }) => id === planId)?.steps).toEqual(createStepFixtures(1));
    expect(plans.filter(({ isDraft }) => isDraft)).toMatchObject([GENERATED_PLAN]);
  });

  it('becomes a new draft if the plan was deleted meanwhile', async () => {
    const { scope, endpoint, planId, outcome, listPlans } = await startRegeneration();

    await deletePlan(scope, planId);
    endpoint.resume();
    await outcome;

    expect(await listPlans()).toMatchObject([{ ...GENERATED_PLAN, isDraft: true }]);
  });
});
