import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { TEST_SIGN_IN_CODE } from './api.ts';

const PHOTO_PATH = path.resolve(import.meta.dirname, '../../mobile/assets/images/icon.png');

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Covered screens stay mounted, so this matches visible text only. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Opens the app and goes from Welcome to Home. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Continue with email').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send me a code').click();
  await page.getByRole('textbox', { name: 'Code' }).fill(TEST_SIGN_IN_CODE);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Adds a suggested room from an empty Home or from the Rooms tab. */
export async function addRoom(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add a room').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name }).first().click();
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(sheet).toBeHidden();
}

/** Goes from Home to the Plan Preview of a generated plan. */
export async function generatePlan(page: Page, choreText: string): Promise<void> {
  await getButton(page, 'What needs cleaning?').click();
  await page.getByRole('textbox', { name: 'Chore' }).fill(choreText);
  await getButton(page, 'Make my plan').click();
  await expect(getButton(page, 'Add a step')).toBeVisible();
}

export async function completeStep(page: Page): Promise<void> {
  const position = await getText(page, /^Step \d+ of \d+$/).innerText();
  await getButton(page, 'Done').click();
  await expect(getText(page, position)).toBeHidden();
}

/** Marks every remaining step done, and stops on the After Photo screen. */
export async function completeSession(page: Page): Promise<void> {
  await expect(getButton(page, /^(Done|Finish)$/)).toBeVisible();
  while (await getButton(page, 'Done').isVisible()) await completeStep(page);
  await getButton(page, 'Finish').click();
  await expect(getButton(page, 'Take a photo')).toBeVisible();
}

export async function takePhoto(page: Page): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Take a photo').click(),
  ]);
  await fileChooser.setFiles(PHOTO_PATH);
}

/** Flips the dev menu's network switch, which survives a reload. */
export async function setNetworkCut(page: Page, isCut: boolean): Promise<void> {
  await getButton(page, 'Dev menu').click();
  const sheet = page.getByRole('dialog');
  const networkSwitch = sheet.getByRole('switch', { name: 'Cut the network' });
  // The switch moves once its value is stored, which `setChecked` does not wait for.
  await networkSwitch.click();
  await expect(networkSwitch).toBeChecked({ checked: isCut });
  await sheet.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 4, y: 4 } });
  await expect(sheet).toBeHidden();
}
