import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/find-chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/export-builds.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  // Longer than the app's request timeout, which some journeys wait for.
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
