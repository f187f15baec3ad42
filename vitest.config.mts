import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{common,backend,mobile/src,dev/api,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules', 'test/screens'],
    globalSetup: 'test/support/globalSetup.ts',
    // No module holds test state, so files share the imports of their worker.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
