import { screen } from '@testing-library/react-native';

import { completeSessionFixture, createPlanFixture } from '../factories';
import { GENERATE_ROUTE, GENERATED_PLAN } from '../fakes/FakePlanEndpoint';
import { createGenerationDevice, describeChore, openSavedPlan } from '../generation';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

it('check 2: a free user receives an AI plan, and the counter shows 1 of 3', async () => {
  const { device, server } = await createGenerationDevice();
  await renderApp(device);

  await describeChore('wipe stovetop');
  await pressButton('Make my plan');

  expect(await screen.findByText('Kitchen, 3 steps, 6 min')).toBeOnTheScreen();
  expect(server.getRequests(GENERATE_ROUTE).map(({ body }) => body)).toEqual([
    { text: 'wipe stovetop', roomName: 'Kitchen' },
  ]);
  await pressButton('Back');
  await pressButton('Add a chore');
  expect(await screen.findByText('1 of 3 free plans used this month')).toBeOnTheScreen();
});

it('check 10: regenerating keeps the title and history, and replaces the steps', async () => {
  const { device, scope, roomId, listPlans } = await createGenerationDevice();
  const planId = await createPlanFixture(scope, { roomId });
  await completeSessionFixture(scope, planId, '2027-01-04T10:00');
  await completeSessionFixture(scope, planId, '2027-01-11T10:00');
  await renderApp(device);

  await openSavedPlan('Counter reset');
  await pressButton('More options');
  await pressButton('Regenerate steps');
  await screen.findByText(/replaces the steps and uses one of your plans/);
  await pressButton('Regenerate steps');

  expect(
    await screen.findByRole('button', { name: /^Step 2, Spray the stovetop/ }),
  ).toBeOnTheScreen();
  expect(await listPlans()).toMatchObject([
    { id: planId, title: 'Counter reset', completionCount: 2, steps: GENERATED_PLAN.steps },
  ]);
});
