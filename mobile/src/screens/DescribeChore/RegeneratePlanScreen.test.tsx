import { screen } from '@testing-library/react-native';

import { createPlanFixture } from '../../../test/factories';
import { createGenerationDevice } from '../../../test/generation';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

/** Leaves the screen on a deferred request, whose result then arrives in the background. */
async function regenerateWithLateResult() {
  const context = await createGenerationDevice();
  await createPlanFixture(context.scope, { roomId: context.roomId });
  const app = await renderApp(context.device);
  await pressButton('Kitchen');
  await pressButton('Options for Counter reset');
  await pressButton(/^Regenerate steps/);
  context.server.isReachable = false;
  await pressButton('Regenerate steps');
  await screen.findByText(/will keep trying/);
  context.server.isReachable = true;
  await app.returnFromBackground();
  await screen.findByRole('button', { name: /^Step 2, Spray the stovetop/ });
  return context;
}

it('opens the plan when a late result arrives, so no second press uses quota', async () => {
  const { server } = await regenerateWithLateResult();

  expect(screen.queryByRole('button', { name: 'Regenerate steps' })).toBeNull();
  expect(server.account.aiPlansUsedThisMonth).toBe(1);
});

it('does not open the shown plan a second time from the toast', async () => {
  await regenerateWithLateResult();

  await pressButton('View');
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen();
});
