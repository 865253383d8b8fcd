import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPlanFixture, createStepFixtures } from '../../../test/factories';
import { createErrorReply } from '../../../test/fakes/FakeServer';
import { createGenerationDevice, describeChore, openSavedPlan } from '../../../test/generation';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import type { PlanInput } from '../../actions/plans';

async function renderPlan(overrides: Partial<PlanInput> = {}) {
  const context = await createGenerationDevice();
  const { scope, roomId, device } = context;
  await createPlanFixture(scope, { roomId, steps: createStepFixtures(3), ...overrides });
  await renderApp(device);
  await openSavedPlan('Counter reset');
  return context;
}

function findStep(name: string) {
  return screen.findByRole('button', { name });
}

it.each(['05', ' 5 '])('reads the minutes "%s" as 5', async (minutes) => {
  await renderPlan();

  await pressButton(/^Step 1,/);
  await fillField('Minutes', minutes);
  await pressButton('Save');

  expect(await findStep('Step 1, Task 1, 5 min')).toBeOnTheScreen();
});

it.each(['0', '61', '2.5'])(
  'refuses the minutes "%s" and keeps the edited text',
  async (minutes) => {
    await renderPlan();

    await pressButton(/^Step 1,/);
    await fillField('What to do', 'Rinse the mug');
    await fillField('Minutes', minutes);
    await pressButton('Save');

    expect(await screen.findByText('Use a whole number from 1 to 60.')).toBeOnTheScreen();
    expect(screen.getByLabelText('What to do')).toHaveDisplayValue('Rinse the mug');
  },
);

it('stores a move at once', async () => {
  const { listPlans } = await renderPlan();

  await pressButton(/^Step 1,/);
  await pressButton('Move down');
  await screen.findByRole('heading', { name: 'Step 2' });
  await pressButton('Move down');
  await screen.findByRole('heading', { name: 'Step 3' });

  const [plan] = await listPlans();
  expect(plan?.steps.map(({ text }) => text)).toEqual(['Task 2', 'Task 3', 'Task 1']);
});

it('restores a deleted step at its index on Undo', async () => {
  await renderPlan();
  await pressButton(/^Step 2,/);
  await pressButton('Delete step');
  await findStep('Step 2, Task 3, 2 min');

  await pressButton('Undo');

  expect(await findStep('Step 2, Task 2, 2 min')).toBeOnTheScreen();
});

it('offers no deletion of the only step', async () => {
  await renderPlan({ steps: createStepFixtures(1) });

  await pressButton(/^Step 1,/);

  await screen.findByLabelText('Minutes');
  expect(screen.queryByRole('button', { name: 'Delete step' })).toBeNull();
});

it('replaces Add a step with the limit at 15 steps', async () => {
  await renderPlan({ steps: createStepFixtures(15) });

  expect(await screen.findByText(/holds up to 15 steps/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a step' })).toBeNull();
});

it('stores a new title', async () => {
  const { listPlans } = await renderPlan();

  await pressButton('Rename Counter reset');
  await fillField('Plan name', '  Küche  ');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Rename Küche' });
  expect(await listPlans()).toMatchObject([{ title: 'Küche' }]);
});

it('stores a manual plan as a draft with its first step, titled by the chore text', async () => {
  const { device, endpoint, listPlans } = await createGenerationDevice();
  await renderApp(device);
  await describeChore('wipe stovetop');

  await pressButton('Write the steps myself');
  await pressButton('Add a step');
  await fillField('What to do', 'Find a cloth');
  await pressButton('Add step');

  await findStep('Step 1, Find a cloth, 2 min');
  expect(await listPlans()).toMatchObject([
    { title: 'Wipe stovetop', isDraft: true, origin: 'manual' },
  ]);
  expect(endpoint.getKeys()).toEqual([]);
});

it('saves one plan on a double tap', async () => {
  const { device, listPlans } = await createGenerationDevice();
  await renderApp(device);
  await describeChore('wipe stovetop');
  await pressButton('Make my plan');
  const button = await screen.findByRole('button', { name: 'Save to Kitchen' });

  await fireEvent.press(button);
  await fireEvent.press(button);

  await screen.findByText('Saved to Kitchen');
  expect(await listPlans()).toMatchObject([{ isDraft: false }]);
});

it('deletes the plan after a confirmation', async () => {
  const { listPlans } = await renderPlan();

  await pressButton('More options');
  await pressButton('Delete plan');
  await pressButton('Delete');

  await screen.findByLabelText('Chore');
  expect(await listPlans()).toEqual([]);
});

describe('a report', () => {
  async function submitReport() {
    await pressButton('More options');
    await pressButton('Report this plan');
    await userEvent.press(await screen.findByRole('radio', { name: 'Unsafe' }));
    await fillField('Comment (optional)', 'Mixes products');
    await pressButton('Send report');
  }

  it('sends the plan, the reason and the comment', async () => {
    const { server } = await renderPlan({ origin: 'generated' });
    server.setHandler('POST /plans/report', () => ({ status: 204 }));

    await submitReport();

    await waitFor(() => expect(screen.getByText(/report is on its way/)).toBeOnTheScreen());
    expect(server.getRequests('POST /plans/report')).toMatchObject([
      { body: { steps: createStepFixtures(3), reason: 'unsafe', comment: 'Mixes products' } },
    ]);
  });

  it('keeps the comment when sending fails', async () => {
    const { server } = await renderPlan({ origin: 'generated' });
    server.setHandler('POST /plans/report', () => createErrorReply(503, 'mail_unavailable'));

    await submitReport();

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Mixes products');
  });
});
