import { expect, type Page } from '@playwright/test';
import { addRoom, completeSession, getButton, openTab, takePhoto } from '../../support/flows.ts';
import {
  failRequests,
  pressButton,
  scrollToText,
  signInWithRooms,
  SYNC_URL,
  waitForText,
} from '../steps.ts';
import type { Tour } from '../tour.ts';

const FAILED_UPLOAD_LABEL = /^Photos of .*Not backed up$/i;

type PushBody = { records: { room?: { name: string }[] } };

/** Empties the name of each pushed room, so that the server refuses it as `invalid_record`. */
async function invalidatePushedRooms(page: Page): Promise<void> {
  await page.route(SYNC_URL, (route) => {
    const postData = route.request().postDataJSON() as PushBody | null;
    for (const room of postData?.records.room ?? []) room.name = '';
    return route.continue({ postData: postData ?? undefined });
  });
}

export const backupFailureTour: Tour = {
  'upload-failed': async (context) => {
    const { page } = context;
    await failRequests(page, '**/photos/after', 413, 'storage_limit_exceeded');
    await signInWithRooms(context, 1);
    await pressButton(page, /^Start /, /^Step 1 of/);
    await completeSession(page);
    await takePhoto(page);
    await pressButton(page, 'See my home');
    await pressButton(page, 'Kitchen', 'History');
    await expect(getButton(page, FAILED_UPLOAD_LABEL)).toBeVisible();
    await scrollToText(page, 'History');
  },
  'upload-failed-detail': async ({ page }) => {
    await pressButton(page, FAILED_UPLOAD_LABEL, 'Steps');
    await waitForText(page, 'Not backed up');
  },
  'backup-incomplete': async ({ page }) => {
    await invalidatePushedRooms(page);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await openTab(page, 'Rooms');
    await addRoom(page, 'Bathroom');
    await openTab(page, 'Settings');
    await waitForText(page, '1 item couldn’t be backed up');
    await scrollToText(page, 'Backup');
  },
  'backup-refused': ({ page }) => pressButton(page, /^1 item couldn’t/, /^Room, Bathroom/),
};
