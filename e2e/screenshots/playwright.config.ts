import { defineConfig } from '@playwright/test';
import e2eConfig from '../playwright.config.ts';

export default defineConfig(e2eConfig, {
  testMatch: '*.capture.ts',
  outputDir: '../test-results/screenshots',
  workers: 1,
  timeout: 300_000,
  globalTeardown: './composeImages.ts',
  // Reduce Motion stops the looping animations, so that a layout can settle.
  use: {
    reducedMotion: 'reduce',
    trace: 'off',
    actionTimeout: 15_000,
  },
});
