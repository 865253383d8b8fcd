import { screen, waitFor } from '@testing-library/react-native';

import type { AccountScope } from '../src/accountScope';
import type { PlanInput } from '../src/actions/plans';
import { applySessionEvent } from '../src/actions/sessionEvents';
import { createPlanFixture, startSessionFixture } from './factories';
import { pressButton } from './interactions';

/** Starts a session of a new plan, and marks its first `doneCount` steps done. */
export async function createOpenSessionFixture(
  scope: AccountScope,
  { doneCount = 0, ...plan }: Partial<PlanInput> & { doneCount?: number } = {},
) {
  const sessionId = await startSessionFixture(scope, await createPlanFixture(scope, plan));
  for (let stepIndex = 0; stepIndex < doneCount; stepIndex += 1) {
    await applySessionEvent(scope, sessionId, { type: 'done', stepIndex });
  }
  return sessionId;
}

/** Presses a control of the session screen once its double-tap interval has passed. */
export async function pressSessionButton(name: string) {
  await screen.findByRole('button', { name });
  await waitFor(
    () => expect(screen.getByTestId('session-controls')).toHaveProp('pointerEvents', 'auto'),
    { timeout: 5_000 },
  );
  await pressButton(name);
}

/** The session screen stays up for a moment after its last step. */
export function findAfterSessionEnd(text: string) {
  return screen.findByText(text, {}, { timeout: 5_000 });
}

/** From the last step, goes past the photo screen to the celebration. */
export async function finishSessionWithoutPhoto() {
  await pressSessionButton('Finish');
  await findAfterSessionEnd('All done. Want a photo?');
  await pressButton('Skip the photo');
  await screen.findByText('See my home');
}
