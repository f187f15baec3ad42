import { once } from 'node:events';
import { createLogger } from '@wayfinch/backend/src/config/logger.ts';
import { SAMPLE_POSTS } from '@wayfinch/dev-api/src/sampleLinks/samplePosts.ts';
import { afterAll, afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { connectSocket } from '../../support/connectSocket.ts';
import { createChat } from '../../support/createChat.ts';
import { createTestServer, type TestServer } from '../../support/createTestServer.ts';
import { createUser, type TestUser } from '../../support/createUser.ts';
import { startDatabaseProxy } from '../../support/databaseProxy.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { importSource } from '../../support/importRequests.ts';
import { startPendingImport, startPendingReply } from '../../support/pendingAiCalls.ts';
import { fetchPlan, postPlan } from '../../support/planRequests.ts';
import { createTestDatabase } from '../../support/testDatabase.ts';
import { waitForPeerDiscovery } from '../../support/waitForPeerDiscovery.ts';
import { waitUntil } from '../../support/waitUntil.ts';

const database = await createTestDatabase();
const proxy = await startDatabaseProxy(database.url);
const logger = createLogger('error');
logger.silent = true;
let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await createTestServer({ logger, environment: { DATABASE_URL: proxy.url } });
  user = await createUser(server);
});

afterEach(async () => {
  proxy.endOutage();
  await server.stop();
});

afterAll(async () => {
  proxy.stop();
  await database.drop();
});

/** Keeps the outage until a query of the server has failed. */
async function interruptNextQuery(): Promise<void> {
  const connectSpy = vi.spyOn(server.dependencies.pool, 'connect');
  proxy.startOutage();
  await waitUntil(() =>
    connectSpy.mock.settledResults.some((result) => result.type === 'rejected'),
  );
  proxy.endOutage();
}

describe('during a PostgreSQL outage', () => {
  it.each(['/health', '/plans'])('%s answers DATABASE_UNAVAILABLE', async (path) => {
    proxy.startOutage();

    expect(getErrorCode(await user.api.get(path))).toBe('DATABASE_UNAVAILABLE');
  });

  it('the Socket.IO adapter keeps no pool slot', async () => {
    const { socketPool } = server.dependencies;

    proxy.startOutage();

    await expect(waitUntil(() => socketPool.totalCount === 0)).resolves.toBe(true);
  });
});

describe('after a PostgreSQL outage', () => {
  it('an acknowledged plan is served', async () => {
    const plan = await postPlan(user);
    proxy.startOutage();
    await user.api.get('/health').expect(503);

    proxy.endOutage();

    expect(await fetchPlan(user, plan.id)).toEqual(plan);
  });

  it('a pending reply finishes', async () => {
    const { response, finishCall } = await startPendingReply(server, await createChat(user));

    await interruptNextQuery();
    finishCall();

    expect((await response).body).toMatchObject({ status: 'done' });
  });

  it('imports run although the job runner has exited', async () => {
    const { aiSignal } = await startPendingImport(server, user);
    const warnSpy = vi.spyOn(logger, 'warn');
    proxy.startOutage();
    await once(aiSignal, 'abort');
    await waitUntil(() =>
      warnSpy.mock.calls.flat().some((value: unknown) => value === 'Job runner restart failed'),
    );

    proxy.endOutage();

    expect((await importSource(user, SAMPLE_POSTS.youtube.url)).status).toBe('done');
  });

  it('a socket that is made to reconnect receives the events of another instance', async () => {
    const peer = await createTestServer({ environment: { DATABASE_URL: database.url } });
    onTestFinished(peer.stop);
    await waitForPeerDiscovery([server, peer]);
    const socket = await connectSocket(server, user.token);

    proxy.startOutage();
    proxy.endOutage();
    await new Promise((resolve) => socket.once('disconnect', resolve));
    const newSocket = await connectSocket(server, user.token);
    const summary = new Promise((resolve) => newSocket.once('plan:added', resolve));
    const plan = await postPlan(await createUser(peer, { email: user.email }));

    expect(await summary).toMatchObject({ id: plan.id });
  });
});
