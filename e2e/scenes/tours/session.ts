import { completeSession, completeStep, generatePlan } from '../../support/flows.ts';
import { dismissSheet, pressButton, relaunchApp, signInWithRooms, waitForText } from '../steps.ts';
import type { SceneContext, Tour } from '../tour.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

async function startGeneratedPlan(context: SceneContext): Promise<void> {
  const { page } = context;
  await signInWithRooms(context, 1);
  await generatePlan(page, 'wipe stovetop');
  await pressButton(page, 'Start', 'Step 1 of 5');
}

export const sessionTour: Tour = {
  'session-start': startGeneratedPlan,
  session: async ({ page }) => {
    await completeStep(page);
    await completeStep(page);
  },
  'scene-sheet': ({ page }) => pressButton(page, /^Ambient scene/, 'Fireplace'),
  'session-timer': async ({ page }) => {
    await dismissSheet(page);
    await page.getByRole('switch', { name: /Step timer/ }).click();
  },
  'one-minute': ({ page }) => pressButton(page, 'Make it smaller', 'One minute'),
  pause: ({ page }) => pressButton(page, 'Pause', 'Keep going'),
  'session-paused': ({ page }) => dismissSheet(page),
  quit: ({ page }) => pressButton(page, 'Stop cleaning', 'Stop here?'),
  'after-photo': async ({ page }) => {
    await pressButton(page, 'Keep going');
    await pressButton(page, 'Show whole step', 'Make it smaller');
    await completeSession(page);
  },
  celebration: ({ page }) => pressButton(page, 'Skip the photo', 'You did it'),
  'home-sparkling': ({ page }) => pressButton(page, 'See my home', 'Sparkling'),
};

export const endingTour: Tour = {
  'session-conflict': async (context) => {
    const { page } = context;
    await startGeneratedPlan(context);
    await completeStep(page);
    await pressButton(page, 'Pause');
    await pressButton(page, 'Finish later');
    await pressButton(page, 'Kitchen', 'Plans');
    await pressButton(page, /^All starter plans/);
    await pressButton(page, 'Start One clear counter', 'You’re partway through something');
  },
  'remainder-offer': async ({ page }) => {
    await relaunchApp(page, {
      isNetworkCut: true,
      isPhotoAccessDenied: true,
      clockOffsetMs: DAY_MS,
    });
    await waitForText(page, /^Finish the last/);
  },
  'after-photo-denied': async ({ page }) => {
    await pressButton(page, /^Start the rest/);
    await completeSession(page);
    await pressButton(page, 'Take a photo', 'Open Settings');
  },
  'ending-skipped': async ({ page }) => {
    await pressButton(page, 'Skip the photo');
    await pressButton(page, 'See my home');
    await pressButton(page, 'Kitchen', 'Plans');
    await pressButton(page, 'Start Stovetop rescue');
    for (let stepNumber = 1; stepNumber <= 5; stepNumber += 1) {
      await waitForText(page, `Step ${stepNumber} of 5`);
      await pressButton(page, 'Skip');
    }
    await waitForText(page, 'Not today, and that’s fine');
  },
  'ending-expired': async ({ page }) => {
    await pressButton(page, 'Back to my home');
    await pressButton(page, /^Start /, /^Step 1 of/);
    await pressButton(page, 'Dev menu');
    await pressButton(page, '+1 day');
    await dismissSheet(page);
    await waitForText(page, 'Back to my home');
  },
  'ending-deleted': async ({ page, api }) => {
    await relaunchApp(page, { clockOffsetMs: 2 * DAY_MS });
    await pressButton(page, /^Start /, /^Step 1 of/);
    const { records } = (await (await api.get('/sync')).json()) as {
      records: { room: [{ id: string }] };
    };
    await api.delete(`/rooms/${records.room[0].id}`);
    await waitForText(page, 'This room was deleted');
  },
};
