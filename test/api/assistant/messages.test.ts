import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { AI_TIMEOUT_MS } from '@wayfinch/common';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { failNextModelCall } from '../../support/assistantFaults.ts';
import { connectSocket } from '../../support/connectSocket.ts';
import { createChat, type TestChat } from '../../support/createChat.ts';
import { createTestServer } from '../../support/createTestServer.ts';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { startPendingReply } from '../../support/pendingAiCalls.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();
const { aiClient, config } = server.dependencies;
let chat: TestChat;
let id: string;

beforeEach(async () => {
  chat = await createChat(await createUser(server));
  id = randomUUID();
});

function cancelReply(user = chat.user) {
  return user.api.post(`${chat.path}/messages/${id}/cancellation`);
}

describe('a message', () => {
  it('requires AI consent', async () => {
    await chat.user.api.patch('/me').send({ hasAiConsent: false });

    expect(getErrorCode(await chat.postMessage())).toBe('AI_CONSENT_REQUIRED');
  });

  it.each([
    ['blank text', { text: '  ' }],
    ['1,001 characters', { text: 'a'.repeat(1001) }],
    ['a malformed id', { id: 'abc' }],
    ['a latitude of 91', { location: { lat: 91, lng: 0 } }],
  ])('is rejected with %s', async (_description, message) => {
    expect(getErrorCode(await chat.postMessage(message))).toBe('INVALID_REQUEST');
  });

  it('gets the stored reply when its id is repeated', async () => {
    const reply = await chat.getReply('A trip', { id });

    expect(await chat.getReply('A trip', { id })).toEqual(reply);
  });

  it('calls the model once for parallel requests with one id', async () => {
    const parseTripRequest = vi.spyOn(aiClient, 'parseTripRequest');

    await Promise.all([1, 2, 3].map(() => chat.getReply('A trip', { id })));

    expect(parseTripRequest).toHaveBeenCalledOnce();
  });

  it("cannot reuse the id of another user's message", async () => {
    await chat.postMessage({ id });
    const otherChat = await createChat(await createUser(server));

    expect((await otherChat.postMessage({ id })).status).toBe(404);
  });

  it('keeps its text when the model fails', async () => {
    failNextModelCall(server);
    await chat.postMessage({ text: 'Rome' });

    expect(await chat.listMessages()).toMatchObject([
      { status: 'failed', errorCode: 'AI_UNAVAILABLE' },
      { text: 'Rome' },
    ]);
  });

  it('is answered when its id is retried after a failure', async () => {
    failNextModelCall(server);
    await chat.postMessage({ id });

    await chat.postMessage({ id });

    expect(await chat.listMessages()).toMatchObject([{ status: 'done', errorCode: null }, { id }]);
  });

  it('reports its stages to the socket', async () => {
    const socket = await connectSocket(server, chat.user.token);
    const stages: string[] = [];
    socket.on('reply:stage', ({ stage }) => stages.push(stage));
    const finishedEvent = new Promise((resolve) => socket.once('reply:finished', resolve));

    await Promise.all([chat.getReply(), finishedEvent]);

    expect(stages).toEqual(['parsing', 'searching', 'ranking', 'scheduling']);
  });
});

describe('a pending reply', () => {
  it('is listed with its stage', async () => {
    const { finishCall } = await startPendingReply(server, chat, id);
    onTestFinished(finishCall);

    expect(await chat.listMessages()).toMatchObject([
      { status: 'pending', stage: 'parsing' },
      { id },
    ]);
  });

  it('finishes after the connection has dropped', async () => {
    const socket = await connectSocket(server, chat.user.token);
    const finishedEvent = new Promise((resolve) => socket.once('reply:finished', resolve));
    const { request, response, finishCall } = await startPendingReply(server, chat, id);
    await Promise.allSettled([request.abort(), response]);

    finishCall();
    await finishedEvent;

    expect(await chat.listMessages()).toMatchObject([{ kind: 'itinerary' }, { id }]);
  });

  it('fails after 90 seconds', async () => {
    const { response } = await startPendingReply(server, chat, id);

    server.clock.advanceTime(AI_TIMEOUT_MS);

    expect(getErrorCode(await response)).toBe('AI_TIMEOUT');
  });

  it('stays cancelled when the model answers afterwards', async () => {
    const { response, finishCall } = await startPendingReply(server, chat, id);

    await cancelReply();
    finishCall();

    expect((await response).body).toMatchObject({ status: 'cancelled', suggestions: [] });
  });

  it('aborts its model call when another instance cancels it', async () => {
    const otherServer = await createTestServer({
      environment: { DATABASE_URL: config.databaseUrl },
    });
    onTestFinished(otherServer.stop);
    const sameUser = await createUser(otherServer, { email: chat.user.email });
    const { signal } = await startPendingReply(server, chat, id);

    await Promise.all([once(signal, 'abort'), cancelReply(sameUser)]);

    expect(signal.aborted).toBe(true);
  });

  it('cannot be cancelled once it has finished', async () => {
    await chat.postMessage({ id });

    expect((await cancelReply()).body).toMatchObject({ status: 'done' });
  });
});
