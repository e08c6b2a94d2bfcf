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
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumOptions(), screenshot: 'only-on-failure' },
});
