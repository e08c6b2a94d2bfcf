import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE } from './support/browser.ts';
import { WEB_BUILD_DIR } from './support/webBuild.ts';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: `${WEB_BUILD_DIR}-results`,
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  // A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumOptions(), screenshot: 'only-on-failure' },
});
