import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './browser/support/chromium.ts';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

export default defineConfig({
  globalSetup: './browser/support/globalSetup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    viewport: REGULAR_PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'browser' },
    { name: 'screenshots-regular', testDir: 'screenshots', use: { deviceScaleFactor: 1.5 } },
    {
      name: 'screenshots-small',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 1.5, viewport: SMALL_PHONE },
    },
  ],
});
