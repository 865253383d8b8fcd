import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { APIRequestContext, Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import {
  addRoom,
  completeSession,
  generatePlan,
  getButton,
  getText,
  openTab,
  setNetworkCut,
  signIn,
  takePhoto,
} from './support/flows.ts';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const MEDIA_ROOT = process.env.MEDIA_ROOT || path.join(ROOT_DIRECTORY, 'backend/media');
/** The width of the image that `takePhoto` selects. */
const PHOTO_WIDTH = 1024;
/** The server stores a full size and a thumbnail. */
const FILES_PER_PHOTO = 2;

async function listServerFiles(api: APIRequestContext): Promise<string[]> {
  const { id } = (await (await api.get('/account')).json()) as { id: string };
  const directory = path.join(MEDIA_ROOT, 'users', id, 'photos');
  return existsSync(directory) ? readdirSync(directory) : [];
}

async function expectAfterPhotoDecoded(page: Page): Promise<void> {
  const image = page.locator('img[alt="After photo"]').filter({ visible: true });
  await expect(image).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
}

async function openKitchen(page: Page): Promise<void> {
  await openTab(page, 'Rooms');
  await getButton(page, /^Kitchen, Cleaned/).click();
}

test.beforeEach(async ({ page, email }) => {
  await signIn(page, email);
  await addRoom(page, 'Kitchen');
  await generatePlan(page, 'wipe stovetop');
});

test('check 9: a photo taken offline shows locally and uploads after reconnecting', async ({
  page,
  api,
}) => {
  await setNetworkCut(page, true);
  await getButton(page, 'Start').click();
  await completeSession(page);
  await takePhoto(page);
  await expect(getText(page, 'You did it')).toBeVisible();
  await expectAfterPhotoDecoded(page);

  await page.reload();
  await openKitchen(page);
  await getButton(page, 'Photos of Stovetop rescue').click();
  await expectAfterPhotoDecoded(page);
  expect(await listServerFiles(api)).toEqual([]);

  await setNetworkCut(page, false);

  await expect.poll(() => listServerFiles(api)).toHaveLength(FILES_PER_PHOTO);
});

test('check 11: deleting a room removes its photos from the server’s storage', async ({
  page,
  api,
}) => {
  await getButton(page, 'Start').click();
  await getButton(page, 'Add a before photo').click();
  await takePhoto(page);
  await expect(getButton(page, 'Before photo added')).toBeVisible();
  await completeSession(page);
  await takePhoto(page);
  await getButton(page, 'See my home').click();
  await expect.poll(() => listServerFiles(api)).toHaveLength(2 * FILES_PER_PHOTO);

  await openKitchen(page);
  await getButton(page, 'Room options').click();
  await getButton(page, 'Delete room').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No rooms yet')).toBeVisible();
  await expect.poll(() => listServerFiles(api)).toEqual([]);
});

test('a second device downloads a photo when it is first viewed', async ({
  page,
  browser,
  email,
  api,
}) => {
  await getButton(page, 'Start').click();
  await completeSession(page);
  await takePhoto(page);
  await expect.poll(() => listServerFiles(api)).toHaveLength(FILES_PER_PHOTO);
  const secondPage = await browser.newPage();

  await signIn(secondPage, email);
  await openKitchen(secondPage);
  await getButton(secondPage, 'Photos of Stovetop rescue').click();

  await expectAfterPhotoDecoded(secondPage);
  await secondPage.close();
});
