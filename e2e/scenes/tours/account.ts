import { TEST_SIGN_IN_CODE } from '../../support/api.ts';
import { openTab, signIn } from '../../support/flows.ts';
import { pushRooms } from '../data.ts';
import {
  dismissSheet,
  failRequests,
  fillField,
  pressButton,
  relaunchApp,
  scrollToText,
  signInWithRooms,
  stallRequests,
  SYNC_URL,
  waitForText,
} from '../steps.ts';
import type { Tour } from '../tour.ts';

export const signInTour: Tour = {
  welcome: async ({ page }) => {
    await page.goto('/');
    await waitForText(page, 'Continue with email');
  },
  'email-form': ({ page }) => pressButton(page, 'Continue with email', 'Your email'),
  'email-invalid': async ({ page }) => {
    await fillField(page, 'Email', 'tuft@');
    await pressButton(page, 'Send me a code', /^That doesn’t look like/);
  },
  'code-form': async ({ page, email }) => {
    await fillField(page, 'Email', email);
    await pressButton(page, 'Send me a code', 'Check your inbox');
  },
  'code-invalid': async ({ page }) => {
    await fillField(page, 'Code', '123456');
    await waitForText(page, /^That code is wrong/);
  },
  'restore-in-progress': async ({ page, api }) => {
    await pushRooms(api, 1);
    await stallRequests(page, SYNC_URL);
    await fillField(page, 'Code', TEST_SIGN_IN_CODE);
    await waitForText(page, 'Bringing your home back');
  },
  'restore-offline': async ({ page }) => {
    await relaunchApp(page, { isNetworkCut: true });
    await waitForText(page, /arrives when you’re online/);
  },
};

export const settingsTour: Tour = {
  settings: async ({ page, email }) => {
    await signIn(page, email);
    await openTab(page, 'Settings');
    await waitForText(page, 'Plans used this month');
  },
  'reminder-picker': async ({ page }) => {
    await page.getByRole('switch', { name: 'Daily reminder' }).click();
    await waitForText(page, 'When shall I say hello?');
  },
  'settings-middle': async ({ page }) => {
    await pressButton(page, 'Set reminder', 'Time');
    await scrollToText(page, 'Reminders');
  },
  'settings-end': ({ page }) => scrollToText(page, 'Backup'),
  'sign-out': ({ page }) => pressButton(page, 'Sign out', 'Sign out?'),
  'delete-account': async ({ page }) => {
    await dismissSheet(page);
    await pressButton(page, 'Delete account', 'Delete your account?');
  },
};

export const notificationTour: Tour = {
  'notifications-denied': async ({ page, email }) => {
    await signIn(page, email);
    await relaunchApp(page, { notificationPermission: 'blocked' });
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Daily reminder' }).click();
    await pressButton(page, 'Set reminder', /^Reminders are off/);
    await scrollToText(page, 'Reminders');
  },
  'notifications-revoked': async ({ page }) => {
    await relaunchApp(page);
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Daily reminder' }).click();
    await pressButton(page, 'Set reminder', 'Time');
    await relaunchApp(page, { notificationPermission: 'blocked' });
    await openTab(page, 'Settings');
    await waitForText(page, /^Tuft can’t remind you/);
    await scrollToText(page, 'Reminders');
  },
};

export const signInRequiredTour: Tour = {
  'sign-in-required': async (context) => {
    const { page } = context;
    await signInWithRooms(context, 5);
    await failRequests(page, /\/(account|sync|auth\/refresh)(\?|$)/, 401, 'not_authenticated');
    await relaunchApp(page);
    await waitForText(page, /need a fresh sign-in/);
  },
  'settings-sign-in-required': ({ page }) => openTab(page, 'Settings'),
  'sign-in-again': ({ page }) => pressButton(page, 'Sign in again', /^Use the same address/),
};
