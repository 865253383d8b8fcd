import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium.ts';
import { APP_URL, USES_RUNNING_SERVERS } from './support/settings.ts';
import { WEB_SERVERS } from './support/webServers.ts';

// Playwright empties outputDir at startup, and runs against running servers can overlap.
// Workers evaluate this file again and inherit the runner's value.
process.env.E2E_RUN_NAME ??= USES_RUNNING_SERVERS ? `run-${process.pid}` : 'latest';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `test-results/${process.env.E2E_RUN_NAME}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
    trace: { mode: 'retain-on-failure', screenshots: false },
  },
  webServer: USES_RUNNING_SERVERS ? undefined : WEB_SERVERS,
});
