import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { addRoom, generatePlan, getButton, signIn } from './support/flows.ts';

const TAP_INTERVAL_MS = 80;

/** Taps the same point twice, whatever has moved under it in between. */
async function doubleTap(page: Page, control: Locator): Promise<void> {
  await control.hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
}

test('a double tap on Delete step deletes one step', async ({ page, email }) => {
  await signIn(page, email);
  await addRoom(page, 'Kitchen');
  await generatePlan(page, 'wipe stovetop');
  const steps = getButton(page, /^Step \d+,/);
  const stepCount = await steps.count();
  await steps.first().click();

  await doubleTap(page, getButton(page, 'Delete step'));

  await expect(steps).toHaveCount(stepCount - 1);
});
