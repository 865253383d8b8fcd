import { screen } from '@testing-library/react-native';

import { acceptReceipts } from '../billing';
import { createPlanFixture } from '../factories';
import { createGenerationDevice, describeChore, openSavedPlan } from '../generation';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import type { TestDeviceOptions } from '../TestDevice';

const AT_LIMIT = { account: { aiPlansUsedThisMonth: 3 } };

async function renderWithChore(options: TestDeviceOptions = AT_LIMIT, text = 'wipe stovetop') {
  const context = await createGenerationDevice(options);
  acceptReceipts(context.device);
  const app = await renderApp(context.device);
  await describeChore(text);
  return { ...context, app };
}

async function openRegenerationPaywall() {
  const context = await createGenerationDevice(AT_LIMIT);
  await createPlanFixture(context.scope, { roomId: context.roomId, title: 'Sink reset' });
  await renderApp(context.device);
  await openSavedPlan('Sink reset');
  await pressButton('More options');
  await pressButton(/^Regenerate steps/);
  await screen.findByText(/^Fresh steps for/);
  await pressButton('Regenerate steps');
  return context;
}

function findPaywall() {
  return screen.findByRole('button', { name: 'Subscribe for $4.99 a month' });
}

it('check 3: the quota limit opens the Paywall with no call to the AI service', async () => {
  const { endpoint } = await renderWithChore();

  await pressButton('Make my plan');

  expect(await findPaywall()).toBeOnTheScreen();
  expect(endpoint.getKeys()).toEqual([]);
});

it('opens at the limit before any text is typed', async () => {
  await renderWithChore(AT_LIMIT, '');

  await pressButton('Make my plan');

  expect(await findPaywall()).toBeOnTheScreen();
});

it('opens from Regenerate at the limit with no call to the AI service', async () => {
  const { endpoint } = await openRegenerationPaywall();

  expect(await findPaywall()).toBeOnTheScreen();
  expect(endpoint.getKeys()).toEqual([]);
});

it('leads from Regenerate to the starter plans', async () => {
  await openRegenerationPaywall();

  await pressButton('Use a free starter plan');

  expect(await screen.findByRole('heading', { name: 'Starter plans' })).toBeOnTheScreen();
});

it('opens after a 402', async () => {
  const { server } = await renderWithChore({});
  server.account = { ...server.account, aiPlansUsedThisMonth: 3 };

  await pressButton('Make my plan');

  expect(await findPaywall()).toBeOnTheScreen();
});

it('keeps the text while the user looks at the starter plans', async () => {
  await renderWithChore();
  await pressButton('Make my plan');

  await pressButton('Use a free starter plan');
  await pressButton('Back');

  expect(screen.getByLabelText('Chore')).toHaveDisplayValue('wipe stovetop');
});

it('returns from a purchase with the text intact and no free counter', async () => {
  await renderWithChore();
  await pressButton('Make my plan');

  await pressButton(/^Subscribe/);
  await pressButton('Continue');

  expect(screen.getByLabelText('Chore')).toHaveDisplayValue('wipe stovetop');
  expect(screen.queryByText(/free plans/)).toBeNull();
});

it('stays closed for a Pro user at the fair-use limit', async () => {
  await renderWithChore({ account: { isPro: true, aiPlanLimit: 200, aiPlansUsedThisMonth: 200 } });

  await pressButton('Make my plan');

  expect(screen.getByText(/taking a rest from new plans/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Make my plan' })).toBeDisabled();
});
