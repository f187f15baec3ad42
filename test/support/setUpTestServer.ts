import { afterAll, beforeEach } from 'vitest';
import { createTestServer, type TestServer, type TestServerOptions } from './createTestServer.ts';
import { TEST_START_TIME } from './fakeClock.ts';

/** Starts one server for the calling test file. Each test begins at TEST_START_TIME. */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await createTestServer(options);
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(server.stop);
  return server;
}
