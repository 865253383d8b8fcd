import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPlanFixture } from '../../../test/factories';
import { FakePlanEndpoint, GENERATE_ROUTE } from '../../../test/fakes/FakePlanEndpoint';
import { createErrorReply } from '../../../test/fakes/FakeServer';
import { createGenerationDevice, describeChore } from '../../../test/generation';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createSignedInDevice, type TestDeviceOptions } from '../../../test/TestDevice';

const LATE_DRAFT_MESSAGE = '“Stovetop rescue” is ready, saved as a draft';

async function renderWithChore(options?: TestDeviceOptions) {
  const context = await createGenerationDevice(options);
  const app = await renderApp(context.device);
  await describeChore('wipe stovetop');
  return { ...context, app };
}

it('makes one plan on a double tap', async () => {
  const { server, listPlans } = await renderWithChore();
  const button = screen.getByRole('button', { name: 'Make my plan' });

  await act(async () => {
    button.props.onClick({});
    button.props.onClick({});
  });

  await screen.findByRole('button', { name: 'Rename Stovetop rescue' });
  expect(await listPlans()).toHaveLength(1);
  expect(server.account.aiPlansUsedThisMonth).toBe(1);
});

it('shows the consent line until the first request', async () => {
  const { server } = await renderWithChore();
  server.setHandler(GENERATE_ROUTE, () => createErrorReply(422, 'plan_generation_failed'));
  expect(screen.getByText(/to an AI model/)).toBeOnTheScreen();

  await pressButton('Make my plan');

  await screen.findByText(/try rewording/);
  expect(screen.queryByText(/to an AI model/)).toBeNull();
});

it.each([
  ['   ', 'Tell Tuft what needs cleaning.'],
  [' ab ', 'Use at least 3 characters.'],
  ['x'.repeat(301), 'That’s 301 characters. Trim it to 300 or fewer.'],
])('refuses invalid chore text %# without a request', async (text, expectedMessage) => {
  const { endpoint } = await renderWithChore();

  await fillField('Chore', text);
  await pressButton('Make my plan');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(endpoint.getKeys()).toEqual([]);
});

it.each([
  [422, 'plan_generation_failed', 'Couldn’t make a plan—try rewording'],
  [503, 'model_unavailable', /can’t make plans right now/],
  [429, 'fair_use_limit', /taking a rest from new plans until Feb 1/],
  [429, 'rate_limited', /Take a short break/],
  [500, 'server_error', /will keep trying/],
] as const)(
  'explains %i %s, keeps the text and offers manual entry',
  async (status, code, expectedMessage) => {
    const { server } = await renderWithChore();
    server.setHandler(GENERATE_ROUTE, () => createErrorReply(status, code));

    await pressButton('Make my plan');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Chore')).toHaveDisplayValue('wipe stovetop');
    expect(screen.getByRole('button', { name: 'Write the steps myself' })).toBeEnabled();
  },
);

it('refreshes the counter after a 402', async () => {
  const { server } = await renderWithChore();
  server.account = { ...server.account, aiPlansUsedThisMonth: 3 };

  await pressButton('Make my plan');
  await screen.findByText('Tidytuft Pro');
  await pressButton('Close');

  expect(await screen.findByText('3 of 3 free plans used this month')).toBeOnTheScreen();
});

it('shows the reset date at the limit', async () => {
  await renderWithChore({ account: { aiPlansUsedThisMonth: 3 } });

  expect(screen.getByText(/More arrive on Feb 1/)).toBeOnTheScreen();
});

it('disables generation offline, with an explanation', async () => {
  const { app } = await renderWithChore();

  await app.setOnline(false);

  expect(screen.getByText(/You’re offline, and Tuft/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Make my plan' })).toBeDisabled();
});

it('asks to sign in again after the token is refused', async () => {
  const { server } = await renderWithChore();
  server.setHandler(/generate|refresh/, () => createErrorReply(401, 'not_authenticated'));

  await pressButton('Make my plan');

  expect(await screen.findByRole('button', { name: /Sign in/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Chore')).toHaveDisplayValue('wipe stovetop');
});

it('keeps the text when Close is declined', async () => {
  await renderWithChore();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Chore')).toHaveDisplayValue('wipe stovetop');
});

it('closes after the discard is confirmed', async () => {
  await renderWithChore();

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Chore')).toBeNull());
});

it('keeps the typed text across a kill', async () => {
  const { app } = await renderWithChore();

  await app.restart();
  await pressButton('Add a chore');

  expect(await screen.findByLabelText('Chore')).toHaveDisplayValue('wipe stovetop');
});

it('opens empty after the text was discarded', async () => {
  await renderWithChore();
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Add a chore');

  expect(await screen.findByLabelText('Chore')).toHaveDisplayValue('');
});

it('adds a suggested room with one tap and plans for it', async () => {
  const { device, server } = await createSignedInDevice();
  new FakePlanEndpoint(server);
  await renderApp(device);
  await describeChore('scrub the tub');

  await pressButton('Bathroom');
  await screen.findByRole('radio', { name: 'Bathroom', checked: true });
  await pressButton('Make my plan');

  expect(await screen.findByRole('button', { name: 'Save to Bathroom' })).toBeOnTheScreen();
});

it('filters the saved plans by the typed text', async () => {
  const { device, scope, roomId } = await createGenerationDevice();
  await createPlanFixture(scope, { roomId, title: 'Polish the samovar' });
  await createPlanFixture(scope, { roomId, title: 'Feed the terrarium' });
  await renderApp(device);

  await describeChore('the SAMOVAR is dull');

  expect(await screen.findByRole('button', { name: 'Start Polish the samovar' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start Feed the terrarium' })).toBeNull();
});

describe('a slow generation', () => {
  afterEach(() => jest.useRealTimers());

  async function startSlowGeneration(options?: TestDeviceOptions) {
    const context = await renderWithChore(options);
    context.endpoint.pause();
    jest.useFakeTimers({
      doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'requestAnimationFrame'],
    });
    await fireEvent.press(screen.getByRole('button', { name: 'Make my plan' }));
    await waitFor(() => expect(context.endpoint.getKeys()).toHaveLength(1));
    return context;
  }

  function advanceTimers(durationMs: number) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
  }

  it('offers Cancel only after 10 seconds', async () => {
    await startSlowGeneration();

    await advanceTimers(9_000);
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    await advanceTimers(1_000);
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  });

  it('ends in a draft when the third free generation is cancelled', async () => {
    const { endpoint, listPlans } = await startSlowGeneration({
      account: { aiPlansUsedThisMonth: 2 },
    });
    await advanceTimers(10_000);

    await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    endpoint.resume();

    expect(await screen.findByText(LATE_DRAFT_MESSAGE)).toBeOnTheScreen();
    expect(await listPlans()).toMatchObject([{ isDraft: true }]);
  });

  it('times out after 30 seconds and still ends in one draft', async () => {
    const { endpoint, listPlans } = await startSlowGeneration();

    await advanceTimers(30_000);
    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    endpoint.resume();

    expect(await screen.findByText(LATE_DRAFT_MESSAGE)).toBeOnTheScreen();
    expect(await listPlans()).toHaveLength(1);
  });

  it('removes the timeout notice when the draft arrives', async () => {
    const { endpoint } = await startSlowGeneration();
    await advanceTimers(30_000);

    endpoint.resume();

    await screen.findByText(LATE_DRAFT_MESSAGE);
    expect(screen.queryByText(/taking too long/)).toBeNull();
  });

  it('waits through a 409 after a kill, and ends in one draft', async () => {
    const { app, server, endpoint, listPlans } = await startSlowGeneration();

    await app.restart();
    await waitFor(() => expect(endpoint.getKeys()).toHaveLength(2));
    endpoint.resume();
    await advanceTimers(2_000);

    expect(await screen.findByText(LATE_DRAFT_MESSAGE)).toBeOnTheScreen();
    expect(await listPlans()).toHaveLength(1);
    expect(server.account.aiPlansUsedThisMonth).toBe(1);
  });
});
