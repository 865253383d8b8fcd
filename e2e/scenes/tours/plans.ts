import { expect } from '@playwright/test';
import { completeStep, generatePlan, getButton, openTab, signIn } from '../../support/flows.ts';
import { LONGEST_TEXTS, pushLongestPlan } from '../data.ts';
import {
  dismissSheet,
  failRequests,
  fillField,
  pressButton,
  relaunchApp,
  scrollToText,
  signInWithRooms,
  stallRequests,
  waitForText,
} from '../steps.ts';
import type { Tour } from '../tour.ts';
import { waitForStableLayout } from '../waitForStableLayout.ts';

const GENERATE_URL = '**/plans/generate';

export const planTour: Tour = {
  'plan-preview': async (context) => {
    await signInWithRooms(context, 1);
    await generatePlan(context.page, 'The stovetop is a disaster');
  },
  'step-sheet': ({ page }) => pressButton(page, /^Step 2, /, 'Move up'),
  'step-deleted': ({ page }) => pressButton(page, 'Delete step', 'Step deleted'),
  'rename-plan': async ({ page }) => {
    await pressButton(page, /^Rename /, 'Rename plan');
    await expect(getButton(page, 'Undo')).toBeHidden();
  },
  recurrence: async ({ page }) => {
    await dismissSheet(page);
    await pressButton(page, 'Repeat', 'Repeat this plan?');
  },
  'plan-menu': async ({ page }) => {
    await dismissSheet(page);
    await pressButton(page, 'More options', 'Report this plan');
  },
  'report-plan': ({ page }) => pressButton(page, 'Report this plan', 'Send report'),
  'regenerate-plan': async ({ page }) => {
    await dismissSheet(page);
    await pressButton(page, 'More options');
    await pressButton(page, /^Regenerate steps/, /^Fresh steps for/);
  },
};

export const choreTour: Tour = {
  chore: async (context) => {
    await signInWithRooms(context, 5);
    await pressButton(context.page, 'What needs cleaning?', 'Make my plan');
  },
  'chore-invalid': ({ page }) => pressButton(page, 'Make my plan', /^Tell Tuft what needs/),
  'chore-model-down': async ({ page }) => {
    await failRequests(page, GENERATE_URL, 503, 'model_unavailable');
    await fillField(page, 'Chore', 'The stovetop is a disaster');
    await page.getByRole('radio', { name: 'Kitchen' }).click();
    await pressButton(page, 'Make my plan', /^Tuft can’t make plans right now/);
  },
  thinking: async ({ page }) => {
    await stallRequests(page, GENERATE_URL);
    await pressButton(page, /^(Make my plan|Try again)$/, 'Tuft is thinking');
  },
  'thinking-slow': ({ page }) => waitForText(page, /^This one is taking a little longer/),
  'chore-offline': async ({ page }) => {
    await relaunchApp(page, { isNetworkCut: true, isPhotoAccessDenied: true });
    await pressButton(page, 'What needs cleaning?', /^You’re offline/);
  },
  'photo-access-denied': async ({ page }) => {
    await pressButton(page, /^Before photo/);
    await pressButton(page, 'Take a photo', 'Photo access is off');
  },
  'plan-manual': async ({ page }) => {
    await dismissSheet(page);
    await page.getByRole('radio', { name: 'Kitchen' }).click();
    await pressButton(page, 'Write the steps myself', /^What’s the tiniest/);
  },
  'step-invalid': async ({ page }) => {
    await pressButton(page, 'Add a step');
    await pressButton(page, 'Add step', 'Write what to do in this step.');
  },
};

export const longTextTour: Tour = {
  'long-home': async ({ page, email, api }) => {
    await pushLongestPlan(api);
    await signIn(page, email);
    await waitForText(page, 'Start');
  },
  'long-check-in': async ({ page }) => {
    await pressButton(page, /^How are you today/);
    await page.getByRole('radio', { name: 'Great' }).click();
    await fillField(page, 'Note', LONGEST_TEXTS.checkInNote);
    await waitForText(page, '280 of 280');
  },
  'long-chore': async ({ page }) => {
    await relaunchApp(page);
    await pressButton(page, 'What needs cleaning?');
    await fillField(page, 'Chore', LONGEST_TEXTS.choreText);
  },
  'long-rooms': async ({ page }) => {
    await relaunchApp(page);
    await openTab(page, 'Rooms');
  },
  'long-room': async ({ page }) => {
    await pressButton(page, /Ready for a first clean/, 'Plans');
    await scrollToText(page, LONGEST_TEXTS.roomName);
  },
  'long-room-menu': ({ page }) => pressButton(page, 'Room options', 'Delete room'),
  'long-delete-room': ({ page }) => pressButton(page, 'Delete room', /^Its plans, history/),
  'long-edit-room': async ({ page }) => {
    await dismissSheet(page);
    await pressButton(page, 'Room options');
    await pressButton(page, 'Rename or change picture', 'Edit room');
  },
  'long-plan': async ({ page }) => {
    await dismissSheet(page);
    await pressButton(page, /^Reorganize /, 'Repeats every few days');
  },
  'long-session': ({ page }) => pressButton(page, 'Start', 'Step 1 of 15'),
  'long-substep': async ({ page }) => {
    await completeStep(page);
    await pressButton(page, 'Make it smaller', 'Show whole step');
  },
  'long-resume': async ({ page }) => {
    await pressButton(page, 'Pause');
    await pressButton(page, 'Finish later');
    await openTab(page, 'Home');
    await waitForText(page, 'Pick up where you left off');
  },
  'long-celebration': async ({ page }) => {
    await pressButton(page, 'Resume', 'Done');
    await pressButton(page, 'Stop cleaning', 'Stop here?');
    await waitForStableLayout(page);
    await pressButton(page, 'That’s enough for today');
    await pressButton(page, 'Skip the photo', 'You did it');
  },
};
