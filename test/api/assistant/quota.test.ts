import { randomUUID } from 'node:crypto';
import { AiRefusalError } from '@wayfinch/backend/src/clients/aiRefusalError.ts';
import { getCurrentUser } from '@wayfinch/backend/src/services/account/user.service.ts';
import { startTurn } from '@wayfinch/backend/src/services/assistant/turn.service.ts';
import { AI_TIMEOUT_MS } from '@wayfinch/common';
import { beforeEach, describe, expect, it } from 'vitest';
import { consumeRequests, failNextModelCall } from '../../support/assistantFaults.ts';
import { createChat, type TestChat } from '../../support/createChat.ts';
import { createUser } from '../../support/createUser.ts';
import { startPendingReply } from '../../support/pendingAiCalls.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();
let chat: TestChat;
let id: string;

beforeEach(async () => {
  chat = await createChat(await createUser(server));
  id = randomUUID();
});

function cancelReply(user = chat.user) {
  return user.api.post(`${chat.path}/messages/${id}/cancellation`);
}

describe('the daily quota', () => {
  it('is exact under parallel requests in different threads', async () => {
    await consumeRequests(server, chat.user, 27);
    const chats = await Promise.all(Array.from({ length: 8 }, () => createChat(chat.user)));

    const responses = await Promise.all(chats.map((otherChat) => otherChat.postMessage()));

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 429, 429, 429, 429, 429,
    ]);
  });

  it('resets at 00:00 UTC', async () => {
    await consumeRequests(server, chat.user, 30);
    server.clock.setTime('2027-05-11T00:00:00Z');

    expect(await chat.getRemainingQuota()).toBe(30);
  });

  it('counts a repeated id once', async () => {
    await chat.postMessage({ id });
    await chat.postMessage({ id });

    expect(await chat.getRemainingQuota()).toBe(29);
  });

  it('is refunded after a model failure', async () => {
    failNextModelCall(server);
    await chat.postMessage();

    expect(await chat.getRemainingQuota()).toBe(30);
  });

  it('is refunded once when several requests notice the deadline', async () => {
    await consumeRequests(server, chat.user, 5);
    const { response } = await startPendingReply(server, chat, id);

    server.clock.advanceTime(AI_TIMEOUT_MS);
    await Promise.all([response, chat.listMessages(), chat.getRemainingQuota()]);

    expect(await chat.getRemainingQuota()).toBe(25);
  });

  it('is refunded for a reply whose instance has stopped', async () => {
    const user = await getCurrentUser(server.dependencies, chat.user.id);
    await startTurn(server.dependencies, user, {
      threadId: chat.threadId,
      userMessageId: id,
      userText: 'A trip',
      isAiGenerated: true,
    });

    server.clock.advanceTime(AI_TIMEOUT_MS);

    expect(await chat.getRemainingQuota()).toBe(30);
  });

  it('is not refunded after a refusal', async () => {
    failNextModelCall(server, new AiRefusalError('parseTripRequest'));
    await chat.getReply();

    expect(await chat.getRemainingQuota()).toBe(29);
  });

  it('is not refunded after a cancellation', async () => {
    const { response } = await startPendingReply(server, chat, id);
    await Promise.all([cancelReply(), response]);

    expect(await chat.getRemainingQuota()).toBe(29);
  });
});
