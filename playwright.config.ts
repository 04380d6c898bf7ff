import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';
import type { TestOptions } from './e2e/support/fixtures';

export default defineConfig<TestOptions>({
  globalSetup: './e2e/support/serve-app.ts',
  // Each worker has its own server, so a test may move the clock.
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    {
      name: 'flows',
      testDir: 'e2e/flows',
      testMatch: '*.flow.ts',
      // Tuesday 15:00 in New York: far from midnight, the nightly speed test and a DST change.
      use: { startTime: '2026-12-08T20:00:00Z' },
    },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screenshots.ts' },
    { name: 'timings', testDir: 'e2e/timings', testMatch: '*.timings.ts' },
  ],
});
