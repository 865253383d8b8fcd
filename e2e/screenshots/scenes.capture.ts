import type { CDPSession, Page } from '@playwright/test';
import { TOURS } from '../scenes/tours/index.ts';
import { waitForStableLayout } from '../scenes/waitForStableLayout.ts';
import { test } from '../support/fixtures.ts';
import { getScreenshotPath, VARIANTS, type Variant } from './variants.ts';

const SCENE_PATTERN = new RegExp(process.env.SCENES ?? '');
const HIDE_DEV_MENU_CSS = '[aria-label="Dev menu"] { visibility: hidden }';

async function applyVariant(page: Page, session: CDPSession, variant: Variant): Promise<void> {
  const { viewport, insets, colorScheme, fontScale } = variant;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // An open sheet measures its container on resize, so the new insets must render first.
  if (page.viewportSize()?.height !== viewport.height) await waitForStableLayout(page);
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  // Handled in mobile/dev/browser/fontScale.ts.
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('fontscalechange', { detail })),
    fontScale,
  );
  await waitForStableLayout(page);
}

async function captureVariants(page: Page, session: CDPSession, sceneName: string): Promise<void> {
  for (const variant of VARIANTS) {
    await applyVariant(page, session, variant);
    await page.screenshot({
      path: getScreenshotPath(sceneName, variant.name),
      style: HIDE_DEV_MENU_CSS,
    });
  }
  await applyVariant(page, session, VARIANTS[0]);
}

for (const [tourName, tour] of Object.entries(TOURS)) {
  const scenes = Object.entries(tour);
  const lastIndex = scenes.findLastIndex(([sceneName]) => SCENE_PATTERN.test(sceneName));
  if (lastIndex === -1) continue;

  test(tourName, async ({ page, email, api }) => {
    const session = await page.context().newCDPSession(page);
    await applyVariant(page, session, VARIANTS[0]);
    for (const [sceneName, openScene] of scenes.slice(0, lastIndex + 1)) {
      await test.step(sceneName, async () => {
        await openScene({ page, email, api });
        if (SCENE_PATTERN.test(sceneName)) await captureVariants(page, session, sceneName);
      });
    }
  });
}
