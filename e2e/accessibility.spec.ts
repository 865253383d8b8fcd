import { AxeBuilder } from '@axe-core/playwright';
import { TOURS } from './scenes/tours/index.ts';
import { waitForStableLayout } from './scenes/waitForStableLayout.ts';
import { expect, test } from './support/fixtures.ts';

const MAIN_TOURS = ['signIn', 'history', 'checkIn', 'plan', 'session', 'paywall', 'settings'];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(builder) {
  // The default mode opens a second page for each analysis, which only cross-origin frames need.
  const { violations } = await builder.setLegacyMode().exclude('[aria-label="Dev menu"]').analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.use({ reducedMotion: 'reduce' });

for (const tourName of MAIN_TOURS) {
  test(`the ${tourName} scenes meet WCAG 2.2 AA in light and dark`, async ({
    page,
    email,
    api,
  }) => {
    for (const [sceneName, openScene] of Object.entries(TOURS[tourName])) {
      await page.emulateMedia({ colorScheme: 'light' });
      await openScene({ page, email, api });
      await waitForStableLayout(page);
      const lightViolations = await listViolations(new AxeBuilder({ page }).withTags(WCAG_TAGS));
      expect.soft(lightViolations, `${sceneName}, light`).toEqual([]);

      // Only colours differ between the schemes.
      await page.emulateMedia({ colorScheme: 'dark' });
      await waitForStableLayout(page);
      const darkViolations = await listViolations(
        new AxeBuilder({ page }).withRules('color-contrast'),
      );
      expect.soft(darkViolations, `${sceneName}, dark`).toEqual([]);
    }
  });
}
