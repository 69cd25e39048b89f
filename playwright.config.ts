import { defineConfig } from '@playwright/test';

import { PREVIEW_PORT } from './dev/environment';
import { getChromiumLaunchOptions } from './tests/support/chromium';

const baseURL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  forbidOnly: true,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  globalSetup: './tests/e2e/support/buildPreviewBundle.ts',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
});
