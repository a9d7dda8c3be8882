import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium.js';
import { PHONE_VIEWPORT } from './e2e/support/viewports.js';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../test-results',
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Precaching would download the whole build in every test. Offline tests set 'allow'.
    serviceWorkers: 'block',
    launchOptions: getLaunchOptions(),
  },
});
