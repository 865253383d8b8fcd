import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { addRoom, getButton, getText, setNetworkCut, signIn } from './support/flows.ts';

const FIRST_STEP = /^Step 1 of \d+$/;

/** Returns a function that reads how many taps the page has received since this call. */
async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test.beforeEach(async ({ page, email }) => {
  await signIn(page, email);
  await setNetworkCut(page, true);
});

test('a new account reaches step 1 in four taps, offline', async ({ page }) => {
  const getTapCount = await startTapCounter(page);

  await addRoom(page, 'Kitchen');
  await getButton(page, /^Start /).click();

  await expect(getText(page, FIRST_STEP)).toBeVisible();
  expect(await getTapCount()).toBe(4);
});

test('a relaunch reaches step 1 in one tap, offline', async ({ page }) => {
  await addRoom(page, 'Kitchen');
  await page.reload();
  const getTapCount = await startTapCounter(page);

  await getButton(page, /^Start /).click();

  await expect(getText(page, FIRST_STEP)).toBeVisible();
  expect(await getTapCount()).toBe(1);
});
