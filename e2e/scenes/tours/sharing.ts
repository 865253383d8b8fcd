import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { completeSession, signIn } from '../../support/flows.ts';
import { HISTORY_EMAIL } from '../data.ts';
import { pressButton, signInWithRooms } from '../steps.ts';
import type { Tour } from '../tour.ts';

/** Presses Share, and replaces the app with the image that the browser preview downloads. */
async function showSharedImage(page: Page): Promise<void> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  const base64 = await readFile(await download.path(), 'base64');
  await page.goto('about:blank');
  await page.setContent(
    `<img src="data:image/jpeg;base64,${base64}" style="position: fixed; inset: 0; width: 100%; height: 100%; object-fit: contain; background: gray">`,
  );
}

export const shareArtTour: Tour = {
  'share-card-art': async (context) => {
    const { page } = context;
    await signInWithRooms(context, 1);
    await pressButton(page, /^Start /, /^Step 1 of/);
    await completeSession(page);
    await pressButton(page, 'Skip the photo', 'See my home');
    await showSharedImage(page);
  },
};

export const sharePhotosTour: Tour = {
  'share-card-photos': async ({ page }) => {
    await signIn(page, HISTORY_EMAIL);
    await pressButton(page, /^Weekly streak, [1-9]/, 'Best streak');
    await pressButton(page, /^Photos of /, 'Steps');
    await showSharedImage(page);
  },
};
