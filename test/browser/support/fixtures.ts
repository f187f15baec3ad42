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

  // An uncaught exception in the app fails the test.
  page: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provideFixture(page);
    expect(pageErrors).toEqual([]);
  },
});
