import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 5;
/** Longer animations, such as the step timer, are part of the state. */
const MAX_TRANSITION_MS = 2000;

/** Waits until fonts and images have loaded, fades have ended and no view moves. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, maxTransitionMs }) => {
      function isBusy(): boolean {
        const isFading = document.getAnimations().some(({ playState, effect }) => {
          const endTime = Number(effect?.getComputedTiming().endTime);
          return playState === 'running' && endTime <= maxTransitionMs;
        });
        const isLoading = [...document.images].some((image) => {
          // A lazy image outside the viewport would never load.
          image.loading = 'eager';
          return !image.complete;
        });
        return isFading || isLoading || document.fonts.status === 'loading';
      }

      function serializeLayout(): string {
        return [...document.querySelectorAll('[dir], img')]
          .map((element) => {
            const { x, y, width } = element.getBoundingClientRect();
            return [x, y, width].map(Math.round).join();
          })
          .join();
      }

      let previousLayout = '';
      for (let frameCount = 0; frameCount < stableFrameCount;) {
        await new Promise(requestAnimationFrame);
        const layout = serializeLayout();
        frameCount = layout === previousLayout && !isBusy() ? frameCount + 1 : 0;
        previousLayout = layout;
      }
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxTransitionMs: MAX_TRANSITION_MS },
  );
}
