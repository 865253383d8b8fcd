import type { Page } from '@playwright/test';
import { completeStep, generatePlan, openTab, signIn } from '../../support/flows.ts';
import { exhaustFreePlans } from '../data.ts';
import {
  failRequests,
  fillField,
  pressButton,
  relaunchApp,
  signInWithRooms,
  stallRequests,
  waitForText,
} from '../steps.ts';
import type { Tour } from '../tour.ts';

const SUBSCRIBE_LABEL = /^Subscribe for/;
const CONFIRM_URL = '**/subscription/confirm';

async function openPaywallFromSettings(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Get Tidytuft Pro/, 'Stay on the free plan');
}

export const paywallTour: Tour = {
  'chore-limit': async (context) => {
    await exhaustFreePlans(context.api);
    await signInWithRooms(context, 1);
    await pressButton(context.page, 'What needs cleaning?', /^You’ve used this month’s/);
  },
  paywall: async ({ page }) => {
    await fillField(page, 'Chore', 'wipe stovetop');
    await pressButton(page, 'Make my plan', SUBSCRIBE_LABEL);
  },
  'paywall-nothing-to-restore': ({ page }) => pressButton(page, 'Restore', /^Nothing to restore/),
  'paywall-success': ({ page }) => pressButton(page, SUBSCRIBE_LABEL, 'Welcome to Pro'),
  'settings-pro': async ({ page }) => {
    await pressButton(page, 'Continue');
    await page.reload();
    await openTab(page, 'Settings');
  },
  'session-voice': async ({ page }) => {
    await openTab(page, 'Home');
    await generatePlan(page, 'wipe stovetop');
    await pressButton(page, 'Start', 'Step 1 of 5');
    await page.getByRole('radio', { name: 'Voice' }).click();
  },
  substep: async ({ page }) => {
    await completeStep(page);
    await pressButton(page, 'Make it smaller', /^Part 1 of/);
  },
  'substeps-loading': async ({ page }) => {
    await pressButton(page, 'Show whole step', 'Make it smaller');
    await completeStep(page);
    await stallRequests(page, '**/plans/substeps');
    await pressButton(page, 'Make it smaller', 'Let me find the smaller pieces.');
  },
};

export const storeTour: Tour = {
  'paywall-prices-loading': async ({ page, email }) => {
    await signIn(page, email);
    await relaunchApp(page, { storeState: 'stalled' });
    await openPaywallFromSettings(page);
    await waitForText(page, 'Getting prices from the store');
  },
  'paywall-prices-failed': async ({ page }) => {
    await relaunchApp(page, { storeState: 'failing' });
    await openPaywallFromSettings(page);
    await waitForText(page, /^Couldn’t get the prices/);
  },
  'paywall-no-store': async ({ page }) => {
    await relaunchApp(page, { storeState: 'missing' });
    await openPaywallFromSettings(page);
    await waitForText(page, /^Purchases are not available/);
  },
};

export const substepConsentTour: Tour = {
  'substep-consent': async (context) => {
    const { page } = context;
    await signInWithRooms(context, 1);
    await openPaywallFromSettings(page);
    await pressButton(page, SUBSCRIBE_LABEL, 'Welcome to Pro');
    await pressButton(page, 'Continue');
    await openTab(page, 'Home');
    // A starter plan, because generating a plan would record the consent.
    await pressButton(page, /^Start /, /^Step 1 of/);
    await pressButton(page, 'Make it smaller', 'Split it up with AI');
  },
};

export const purchaseFailureTour: Tour = {
  'paywall-offline': async ({ page, email }) => {
    await signIn(page, email);
    await relaunchApp(page, { isNetworkCut: true });
    await openPaywallFromSettings(page);
  },
  'paywall-cancelled': async ({ page }) => {
    await relaunchApp(page, { billingOutcome: 'cancel' });
    await openPaywallFromSettings(page);
    await pressButton(page, SUBSCRIBE_LABEL, /^No purchase was made/);
  },
  'paywall-failed': async ({ page }) => {
    await relaunchApp(page, { billingOutcome: 'fail' });
    await openPaywallFromSettings(page);
    await pressButton(page, SUBSCRIBE_LABEL, /^The store couldn’t finish/);
  },
  'paywall-purchasing': async ({ page }) => {
    await relaunchApp(page);
    await stallRequests(page, CONFIRM_URL);
    await openPaywallFromSettings(page);
    await pressButton(page, SUBSCRIBE_LABEL, 'Waiting for the store');
  },
};

export const pendingPurchaseTour: Tour = {
  'paywall-pending': async ({ page, email }) => {
    await signIn(page, email);
    await failRequests(page, CONFIRM_URL, 503, 'store_unavailable');
    await openPaywallFromSettings(page);
    await pressButton(page, SUBSCRIBE_LABEL, 'Your purchase is safe');
  },
};
