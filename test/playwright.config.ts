import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './browser/support/chromium.ts';
import type { PageOptions } from './browser/support/fixtures.ts';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
/** The preview's coastlines and the illustrations slow every start, and no assertion reads them. */
const DECORATION_URLS = ['*/dev/map-land', '*/assets/*.webp'];

export default defineConfig<PageOptions>({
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
    { name: 'browser', testDir: 'browser', use: { blockedUrls: DECORATION_URLS } },
    { name: 'screenshots-regular', testDir: 'screenshots', use: { deviceScaleFactor: 1.5 } },
    {
      name: 'screenshots-small',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 1.5, viewport: SMALL_PHONE },
    },
  ],
});
