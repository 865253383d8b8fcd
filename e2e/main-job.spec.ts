import { expect, test } from './support/fixtures.ts';
import {
  addRoom,
  completeSession,
  completeStep,
  generatePlan,
  getButton,
  getText,
  openTab,
  setNetworkCut,
  signIn,
} from './support/flows.ts';

test('a newcomer cleans with a generated plan and finds it all after a restart', async ({
  page,
  email,
  api,
}) => {
  await test.step('sign in to an empty home', async () => {
    await signIn(page, email);
    await expect(page.getByRole('img', { name: 'Your home: Lived in' })).toBeVisible();
    await expect(getText(page, '0 weeks')).toBeVisible();
    await expect(getText(page, 'Let’s add your first room')).toBeVisible();
  });

  await test.step('get a plan from the server', async () => {
    await addRoom(page, 'Kitchen');
    await generatePlan(page, 'wipe stovetop');
    await expect(getButton(page, 'Rename Stovetop rescue')).toBeVisible();
    expect(await (await api.get('/account')).json()).toMatchObject({ aiPlansUsedThisMonth: 1 });
  });

  await test.step('tidy the house step by step', async () => {
    await getButton(page, 'Start').click();
    await completeStep(page);
    await expect(page.getByRole('img', { name: 'Your home: Cozy' })).toBeVisible();
    await completeSession(page);
    await getButton(page, 'Skip the photo').click();
    await expect(getText(page, 'You did it')).toBeVisible();
    await getButton(page, 'See my home').click();
  });

  await test.step('restart without a network', async () => {
    await setNetworkCut(page, true);
    await page.reload();
    await expect(page.getByRole('img', { name: 'Your home: Sparkling' })).toBeVisible();
    await expect(getText(page, '1 week')).toBeVisible();
    await openTab(page, 'Rooms');
    await getText(page, 'Cleaned today, 1 plan').click();
    await expect(getText(page, /5 steps, \d+ min, done once/)).toBeVisible();
  });
});

test('a session reopens on its step after the app is killed', async ({ page, email }) => {
  await signIn(page, email);
  await addRoom(page, 'Kitchen');
  await generatePlan(page, 'wipe stovetop');
  await getButton(page, 'Start').click();
  await completeStep(page);
  await completeStep(page);

  await page.reload();

  await expect(getText(page, 'Step 3 of 5')).toBeVisible();
});

test('a plan requested just before a kill arrives as one draft', async ({ page, email, api }) => {
  await signIn(page, email);
  await addRoom(page, 'Kitchen');
  await getButton(page, 'What needs cleaning?').click();
  await page.getByRole('textbox', { name: 'Chore' }).fill('wipe stovetop');
  await Promise.all([
    page.waitForRequest('**/plans/generate'),
    getButton(page, 'Make my plan').click(),
  ]);

  await page.reload();

  await expect(getText(page, '“Stovetop rescue” is ready, saved as a draft')).toBeVisible();
  expect(await (await api.get('/account')).json()).toMatchObject({ aiPlansUsedThisMonth: 1 });
});
