import { expect, type Page } from '@playwright/test';
import { getButton, getText, signIn } from '../support/flows.ts';
import { pushRooms } from './data.ts';
import type { SceneContext } from './tour.ts';

type Name = string | RegExp;

export const SYNC_URL = /\/sync(\?|$)/;

export async function waitForText(page: Page, text: Name): Promise<void> {
  await expect(getText(page, text).first()).toBeVisible();
}

/** Presses the first button called `name`, and waits for `expectedText` to show. */
export async function pressButton(page: Page, name: Name, expectedText?: Name): Promise<void> {
  await getButton(page, name).first().click();
  if (expectedText) await waitForText(page, expectedText);
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name }).fill(text);
}

export async function scrollToText(page: Page, text: Name): Promise<void> {
  await getText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

export async function dismissSheet(page: Page): Promise<void> {
  await getButton(page, 'Dismiss').click({ position: { x: 4, y: 4 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Reloads the app, which opens on Home or on an interrupted session. */
export async function relaunchApp(page: Page, devSettings: object = {}): Promise<void> {
  await page.evaluate((json) => {
    localStorage.setItem('devSettings', json);
  }, JSON.stringify(devSettings));
  await page.reload();
  await expect(getButton(page, 'Dev menu')).toBeVisible();
}

export async function signInWithRooms(context: SceneContext, roomCount: number): Promise<void> {
  await pushRooms(context.api, roomCount);
  await signIn(context.page, context.email);
  await expect(getButton(context.page, /^Start /)).toBeVisible();
}

/** Leaves every request to `url` pending until the page reloads or another route answers it. */
export async function stallRequests(page: Page, url: Name): Promise<void> {
  await page.route(url, () => {});
}

export async function failRequests(
  page: Page,
  url: Name,
  status: number,
  code: string,
): Promise<void> {
  await page.route(url, (route) => route.fulfill({ status, json: { code, message: code } }));
}
