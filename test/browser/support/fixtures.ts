import { test as baseTest, expect } from '@playwright/test';
import { createTestDevServer } from '../../support/createTestDevServer.ts';
import type { TestApi } from '../../support/createTestServer.ts';

export { expect };

export const test = baseTest.extend<object, { server: TestApi }>({
  server: [
    async ({}, provideFixture) => {
      const server = await createTestDevServer();
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  // An uncaught exception or a console error fails the test.
  page: async ({ page }, provideFixture) => {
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
