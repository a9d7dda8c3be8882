import { defineConfig } from '@playwright/test';
import testConfig from '../../test/playwright.config.js';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: 'capture.js',
  outputDir: '../../test-results/screenshots',
  globalSetup: '../../test/e2e/support/globalSetup.js',
  workers: 1,
  use: { deviceScaleFactor: 2 },
});
