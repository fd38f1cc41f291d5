import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/chromium';
import { WEB_BUILD_PORT } from './scripts/web-build';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${WEB_BUILD_PORT}`,
    // Wide enough for the dev panel beside a 390 by 844 phone.
    viewport: { width: 880, height: 876 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
