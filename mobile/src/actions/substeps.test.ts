import { createErrorReply } from '../../test/fakes/FakeServer';
import { createOpenSessionFixture } from '../../test/session';
import { createSignedInDevice } from '../../test/TestDevice';
import { findPlan } from '../db/plans';
import { getSession } from '../db/sessions';
import { getCurrentTask } from '../domain/currentTask';
import { updatePlan } from './plans';
import { applySessionEvent } from './sessionEvents';
import { updatePreferences } from './settings';
import { expandStep } from './substeps';

const ROUTE = 'POST /plans/substeps';
const SUBSTEPS = ['Find a cloth', 'Wet it'];

async function createSession({ isPro = true, isOnline = true, hasAiConsent = true } = {}) {
  const { device, scope, server } = await createSignedInDevice({ account: { isPro } });
  device.isOnline.set(isOnline);
  await updatePreferences(scope, { hasAiConsent });
  server.setHandler(ROUTE, () => ({ status: 200, data: { substeps: SUBSTEPS } }));
  const sessionId = await createOpenSessionFixture(scope);
  const readSession = () => scope.database.read((executor) => getSession(executor, sessionId));
  const session = await readSession();
  const readPlan = () => scope.database.read((executor) => findPlan(executor, session.planId));
  return { scope, server, session, readSession, readPlan };
}

it('stores generated substeps with the session and its plan', async () => {
  const { scope, session, readSession, readPlan } = await createSession();

  await expandStep(scope, session);

  expect(getCurrentTask(await readSession())).toMatchObject({ text: 'Find a cloth' });
  expect((await readPlan())?.steps[0]?.substeps).toEqual(SUBSTEPS);
});

it('sends the substeps of other steps for the safety check', async () => {
  const { scope, server, session, readSession } = await createSession();
  await expandStep(scope, session);
  await applySessionEvent(scope, session.id, { type: 'done', stepIndex: 0 });

  await expandStep(scope, await readSession());

  expect(server.getRequests(ROUTE)[1]?.body).toMatchObject({ otherSubsteps: SUBSTEPS });
});

it('does not request substeps that the step already has', async () => {
  const { scope, server, session, readSession } = await createSession();
  await expandStep(scope, session);
  await applySessionEvent(scope, session.id, { type: 'collapse', stepIndex: 0 });

  await expandStep(scope, await readSession());

  expect(server.getRequests(ROUTE)).toHaveLength(1);
});

it.each([{ isPro: false }, { isOnline: false }, { hasAiConsent: false }])(
  'falls back to one minute without a request for %o',
  async (options) => {
    const { scope, server, session, readSession } = await createSession(options);

    await expandStep(scope, session);

    expect(getCurrentTask(await readSession()).type).toBe('oneMinute');
    expect(server.getRequests(ROUTE)).toEqual([]);
  },
);

it('falls back to one minute when the server refuses', async () => {
  const { scope, server, session, readSession } = await createSession();
  server.setHandler(ROUTE, () => createErrorReply(429, 'fair_use_limit'));

  await expandStep(scope, session);

  expect(getCurrentTask(await readSession()).type).toBe('oneMinute');
});

it('leaves the next step whole when the reply arrives after Done', async () => {
  const { scope, session, readSession } = await createSession();
  await applySessionEvent(scope, session.id, { type: 'done', stepIndex: 0 });

  await expandStep(scope, session);

  expect(getCurrentTask(await readSession())).toMatchObject({ type: 'step', stepIndex: 1 });
});

it('does not add substeps to a plan that has gained a step since the start', async () => {
  const { scope, session, readPlan } = await createSession();
  const expectedSteps = [...session.steps, { text: 'Add bleach', estMinutes: 1 }];
  await updatePlan(scope, session.planId, { steps: expectedSteps });

  await expandStep(scope, session);

  expect((await readPlan())?.steps).toEqual(expectedSteps);
});
