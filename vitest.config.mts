import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** A worker runs up to two API instances of 14 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    include: ['{common,backend,mobile/src,dev/api,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules', 'test/screens'],
    globalSetup: 'test/support/globalSetup.ts',
    // No module holds test state, so files share the imports of their worker.
    isolate: false,
    // The default leaves one core unused, although workers often wait for PostgreSQL.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
