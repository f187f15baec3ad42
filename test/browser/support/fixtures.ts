import { test as baseTest, expect } from '@playwright/test';
import { createTestDevServer } from '../../support/createTestDevServer.ts';
import type { TestApi } from '../../support/createTestServer.ts';

export { expect };

export interface PageOptions {
  /** Patterns with `*`. Unlike `page.route`, blocking does not intercept the other requests. */
  blockedUrls: string[];
}

export const test = baseTest.extend<PageOptions, { server: TestApi }>({
  blockedUrls: [[], { option: true }],

  server: [
    async ({}, provideFixture) => {
      const server = await createTestDevServer();
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  // An uncaught exception or a console error fails the test.
  page: async ({ page, blockedUrls }, provideFixture) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Network.enable');
    await session.send('Network.setBlockedURLs', { urls: blockedUrls });

    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium itself logs every failed request, which offline and error tests cause on purpose.
      const isFromApp = message.args().length > 0;
      if (message.type() === 'error' && isFromApp) errorMessages.push(message.text());
    });
    await provideFixture(page);
    expect(errorMessages).toEqual([]);
  },
});
