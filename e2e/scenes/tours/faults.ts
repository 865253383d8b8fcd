import { expect, type Page } from '@playwright/test';
import { getButton, signIn } from '../../support/flows.ts';
import { HISTORY_EMAIL } from '../data.ts';
import { pressButton, relaunchApp, waitForText } from '../steps.ts';
import type { Tour } from '../tour.ts';

const STREAK_LABEL = /^Weekly streak, [1-9]/;

async function relaunchToHome(page: Page): Promise<void> {
  await relaunchApp(page);
  await waitForText(page, 'Start');
}

/** In the browser, every SQLite call is a message to a worker, with an `id`. */
function failDatabaseCalls(): void {
  // eslint-disable-next-line @typescript-eslint/unbound-method -- the trap passes `worker` as `this`
  Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
    apply(postMessage, worker, [message]: [object]) {
      if ('id' in message) throw new Error('Injected database failure');
      postMessage.call(worker, message);
    },
  });
}

export const faultTour: Tour = {
  loading: async ({ page }) => {
    await signIn(page, HISTORY_EMAIL);
    await expect(getButton(page, STREAK_LABEL)).toBeVisible();
    await page.evaluate(() => {
      Worker.prototype.postMessage = () => {};
    });
    await pressButton(page, STREAK_LABEL, 'Progress');
  },
  'load-failed': async ({ page }) => {
    await relaunchToHome(page);
    await page.evaluate(failDatabaseCalls);
    await pressButton(page, STREAK_LABEL, 'That didn’t load');
  },
  crash: async ({ page }) => {
    await relaunchToHome(page);
    await page.evaluate(() => {
      // eslint-disable-next-line no-extend-native -- Progress formats its totals while it renders
      Number.prototype.toLocaleString = () => {
        throw new Error('Injected render failure');
      };
    });
    await pressButton(page, STREAK_LABEL, 'Tuft tripped over something');
  },
  'open-failed': async ({ page }) => {
    await page.addInitScript(failDatabaseCalls);
    await page.reload();
    await waitForText(page, 'Couldn’t open your home');
  },
};
