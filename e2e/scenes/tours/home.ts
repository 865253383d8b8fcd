import { expect } from '@playwright/test';
import { getButton, openTab, signIn } from '../../support/flows.ts';
import { HISTORY_EMAIL, pushRooms } from '../data.ts';
import {
  dismissSheet,
  pressButton,
  relaunchApp,
  scrollToText,
  signInWithRooms,
  waitForText,
} from '../steps.ts';
import type { Tour } from '../tour.ts';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export const emptyTour: Tour = {
  'home-0-rooms': async ({ page, email }) => {
    await signIn(page, email);
    await waitForText(page, 'Check in with Tuft');
  },
  'progress-empty': ({ page }) => pressButton(page, /^Weekly streak/, 'It starts here'),
  'letters-empty': async ({ page }) => {
    await pressButton(page, 'Back');
    await openTab(page, 'Letters');
    await waitForText(page, 'My pen is ready');
  },
  'chore-0-rooms': ({ page }) => pressButton(page, 'Add a chore', 'Make my plan'),
  'rooms-0': async ({ page }) => {
    await pressButton(page, 'Close');
    await openTab(page, 'Rooms');
    await waitForText(page, 'No rooms yet');
  },
  'room-sheet': ({ page }) => pressButton(page, 'Add your first room', 'Tap the ones you have.'),
  'rooms-1': async ({ page, api }) => {
    await pushRooms(api, 1);
    await relaunchApp(page);
    await openTab(page, 'Rooms');
    await waitForText(page, 'Ready for a first clean');
  },
  'home-1-room': ({ page }) => openTab(page, 'Home'),
  'room-empty': ({ page }) => pressButton(page, 'Kitchen', 'History'),
  'starter-plans': ({ page }) => pressButton(page, /^All starter plans/, /^Ready-made/),
  'starter-preview': ({ page }) => pressButton(page, /, \d+ steps, /, 'Starter plan'),
};

export const manyRoomsTour: Tour = {
  'home-20-rooms': (context) => signInWithRooms(context, 20),
  'rooms-20': ({ page }) => openTab(page, 'Rooms'),
  'chore-20-rooms': async ({ page }) => {
    await openTab(page, 'Home');
    await pressButton(page, 'Add a chore', 'Make my plan');
  },
};

/** Saves nothing, because every run shares the seeded account. */
export const historyTour: Tour = {
  'home-5-rooms': async ({ page }) => {
    await signIn(page, HISTORY_EMAIL);
    await waitForText(page, /^[1-9]\d* weeks$/);
    await waitForText(page, 'Start');
  },
  suggestion: ({ page }) => pressButton(page, /^Tuft’s pick/, 'How long have you got?'),
  progress: async ({ page }) => {
    await dismissSheet(page);
    await pressButton(page, /^Weekly streak/, 'Best streak');
    await expect(
      getButton(page, /^Photos of /)
        .nth(3)
        .locator('img')
        .first(),
    ).toBeVisible();
  },
  'progress-gallery': ({ page }) => scrollToText(page, 'Before and after'),
  'session-detail': async ({ page }) => {
    await pressButton(page, /^Photos of /, 'Steps');
    await expect(page.getByRole('slider')).toBeVisible();
  },
  'photo-menu': ({ page }) => pressButton(page, 'Before photo', 'Remove photo'),
  letters: async ({ page }) => {
    await relaunchApp(page);
    await openTab(page, 'Letters');
  },
  letter: ({ page }) => pressButton(page, /^Minutes of the meeting/, 'Tuft'),
  'rooms-5': async ({ page }) => {
    await pressButton(page, 'Back');
    await openTab(page, 'Rooms');
  },
  room: ({ page }) => pressButton(page, /^Kitchen, /, 'Plans'),
  'room-history': ({ page }) => scrollToText(page, 'History'),
  'home-after-absence': async ({ page }) => {
    await relaunchApp(page, { isNetworkCut: true, clockOffsetMs: 3 * WEEK_MS });
    await waitForText(page, 'Gloriously chaotic');
  },
};

export const checkInTour: Tour = {
  'check-in': async (context) => {
    await signInWithRooms(context, 5);
    await pressButton(context.page, /^How are you today/, /^Pick the closest face/);
  },
  'check-in-low': ({ page }) => page.getByRole('radio', { name: 'Low' }).click(),
  'discard-changes': async ({ page }) => {
    await page.getByRole('textbox', { name: 'Note' }).fill('Long day');
    await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 4, y: 4 } });
    await waitForText(page, 'Discard your changes?');
  },
};
