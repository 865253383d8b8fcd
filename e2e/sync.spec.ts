import { randomUUID } from 'node:crypto';
import type { APIRequestContext, Page } from '@playwright/test';
import { expect, test as baseTest } from './support/fixtures.ts';
import { addRoom, getButton, getText, openTab, setNetworkCut, signIn } from './support/flows.ts';

/** `page` is a device that has added a Kitchen, and `secondPage` one that has signed in later. */
const test = baseTest.extend<{ secondPage: Page }>({
  secondPage: async ({ page, browser, email, api }, use) => {
    await signIn(page, email);
    await addRoom(page, 'Kitchen');
    await expect.poll(() => listServerRoomNames(api)).toEqual(['Kitchen']);
    const secondPage = await browser.newPage();
    await signIn(secondPage, email);
    await openTab(page, 'Rooms');
    await openTab(secondPage, 'Rooms');
    await use(secondPage);
    await secondPage.close();
  },
});

async function listServerRoomNames(api: APIRequestContext): Promise<string[]> {
  const page = (await (await api.get('/sync')).json()) as { records: { room: { name: string }[] } };
  return page.records.room.map(({ name }) => name);
}

async function openRoomOptions(page: Page): Promise<void> {
  await getButton(page, /^Kitchen, /).click();
  await getButton(page, 'Room options').click();
}

test('a new device restores the home', async ({ secondPage }) => {
  await expect(getButton(secondPage, /^Kitchen, /)).toBeVisible();
});

test('a change appears on the other device without any action there', async ({
  page,
  secondPage,
}) => {
  await addRoom(page, 'Bathroom');

  await expect(getButton(secondPage, /^Bathroom, /)).toBeVisible();
});

test('a deleted room stays deleted after the other device edits it offline', async ({
  page,
  secondPage,
  api,
}) => {
  await setNetworkCut(secondPage, true);
  await openRoomOptions(page);
  await getButton(page, 'Delete room').click();
  await getButton(page, 'Delete').click();
  await expect.poll(() => listServerRoomNames(api)).toEqual([]);
  await openRoomOptions(secondPage);
  await getButton(secondPage, 'Rename or change picture').click();
  await secondPage.getByRole('textbox', { name: 'Room name' }).fill('Galley');
  await getButton(secondPage, 'Save').click();
  await getButton(secondPage, 'Back').click();
  await expect(getButton(secondPage, /^Galley, /)).toBeVisible();

  await setNetworkCut(secondPage, false);

  await expect(getText(secondPage, 'No rooms yet')).toBeVisible();
  await expect(getText(page, 'No rooms yet')).toBeVisible();
  expect(await listServerRoomNames(api)).toEqual([]);
});

test('deleting the account signs the other device out', async ({ secondPage, api }) => {
  await api.delete('/account');

  await expect(getButton(secondPage, 'Continue with email')).toBeVisible();
});

test('a plan generated elsewhere counts against this device’s quota', async ({
  secondPage,
  api,
}) => {
  await openTab(secondPage, 'Settings');
  await expect(getText(secondPage, '0 of 3')).toBeVisible();

  await api.post('/plans/generate', {
    data: { text: 'wipe stovetop', roomName: 'Kitchen' },
    headers: { 'Idempotency-Key': randomUUID() },
  });

  await expect(getText(secondPage, '1 of 3')).toBeVisible();
});

test('signing out warns of a change that is not backed up', async ({ secondPage }) => {
  await setNetworkCut(secondPage, true);
  await addRoom(secondPage, 'Bathroom');
  await openTab(secondPage, 'Settings');
  await expect(getText(secondPage, '1 change is waiting')).toBeVisible();

  await getButton(secondPage, 'Sign out').click();

  await expect(getText(secondPage, /^1 change isn’t backed up yet/)).toBeVisible();
});

test('a purchase makes the other device Pro', async ({ page, secondPage }) => {
  const getUpgradeButton = (device: Page) => getButton(device, /^Get Tidytuft Pro/);
  await openTab(secondPage, 'Settings');
  await expect(getUpgradeButton(secondPage)).toBeVisible();
  await openTab(page, 'Settings');
  await getUpgradeButton(page).click();

  await getButton(page, /^Subscribe for/).click();

  await expect(getUpgradeButton(secondPage)).toBeHidden();
});
