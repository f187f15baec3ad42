import { randomUUID } from 'node:crypto';
import { getAssistantQuota } from '@wayfinch/backend/src/services/assistant/message.service.ts';
import { getTurn } from '@wayfinch/backend/src/services/assistant/runTurn.ts';
import { MAX_ASSISTANT_REQUESTS_PER_DAY } from '@wayfinch/common';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createChat } from '../../support/createChat.ts';
import { createTestServer } from '../../support/createTestServer.ts';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { startPendingReply } from '../../support/pendingAiCalls.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const { dependencies } = await setUpTestServer();

/** Starts a second instance with one pending reply on a keep-alive connection. */
async function startBusyInstance(shutdownTimeoutS: number) {
  const instance = await createTestServer({
    environment: {
      DATABASE_URL: dependencies.config.databaseUrl,
      SHUTDOWN_TIMEOUT_S: String(shutdownTimeoutS),
    },
  });
  const user = await createUser(instance);
  user.api.set('Connection', 'keep-alive');
  const chat = await createChat(user);
  const turnKey = { threadId: chat.threadId, userMessageId: randomUUID() };
  const pendingReply = await startPendingReply(instance, chat, turnKey.userMessageId);
  return { instance, user, turnKey, ...pendingReply };
}

describe('a shutdown within SHUTDOWN_TIMEOUT_S', () => {
  it('sends a pending reply', async () => {
    const { instance, response, finishCall } = await startBusyInstance(60);

    const shutdown = instance.stop();
    finishCall();
    await shutdown;

    expect((await response).body).toMatchObject({ status: 'done' });
  });

  it('closes a keep-alive connection after its response', async () => {
    const { instance, response, finishCall } = await startBusyInstance(60);

    const shutdown = instance.stop();
    finishCall();
    await shutdown;

    expect((await response).get('Connection')).toBe('close');
  });

  it('stores a reply whose client has disconnected', async () => {
    const { instance, turnKey, request, response, finishCall } = await startBusyInstance(60);
    request.abort();
    await Promise.allSettled([response]);

    const shutdown = instance.stop();
    finishCall();
    await shutdown;

    expect((await getTurn(dependencies, turnKey)).status).toBe('done');
  });
});

describe('a shutdown past SHUTDOWN_TIMEOUT_S', () => {
  it('fails a pending reply', async () => {
    const { instance, response } = await startBusyInstance(0);

    await instance.stop();

    expect(getErrorCode(await response)).toBe('AI_UNAVAILABLE');
  });

  it('refunds a pending reply', async () => {
    const { instance, user } = await startBusyInstance(0);

    await instance.stop();

    const { remaining } = await getAssistantQuota(dependencies, user.id);
    expect(remaining).toBe(MAX_ASSISTANT_REQUESTS_PER_DAY);
  });
});

it('stops although the Socket.IO adapter has not released a connection', async () => {
  const instance = await createTestServer({
    environment: { DATABASE_URL: dependencies.config.databaseUrl },
  });
  const connection = await instance.dependencies.socketPool.connect();
  onTestFinished(() => connection.release());

  await expect(instance.stop()).resolves.toBeUndefined();
});
