import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { AiRefusalError } from '@wayfinch/backend/src/clients/aiRefusalError.ts';
import {
  ASSISTANT_QUOTA,
  startTurn,
} from '@wayfinch/backend/src/services/assistant/turn.service.ts';
import { consumeQuota } from '@wayfinch/backend/src/services/quota.service.ts';
import { getCurrentUser } from '@wayfinch/backend/src/services/account/user.service.ts';
import { AI_TIMEOUT_MS, ApiError, createPageSchema, threadSchema } from '@wayfinch/common';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { connectSocket } from '../../support/connectSocket.ts';
import { createChat, messagePageSchema, type TestChat } from '../../support/createChat.ts';
import { createTestServer } from '../../support/createTestServer.ts';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { startPendingReply } from '../../support/pendingAiCalls.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();
const { aiClient, database, config } = server.dependencies;
const threadPageSchema = createPageSchema(threadSchema);
let chat: TestChat;
let id: string;

beforeEach(async () => {
  chat = await createChat(await createUser(server));
  id = randomUUID();
});

function failNextModelCall(error = new ApiError('AI_UNAVAILABLE', 'status 500')): void {
  vi.spyOn(aiClient, 'parseTripRequest').mockRejectedValueOnce(error);
}

async function consumeRequests(requestCount: number): Promise<void> {
  const use = { subject: chat.user.id, usedAt: server.clock.now() };
  for (let index = 0; index < requestCount; index++)
    await consumeQuota(database, ASSISTANT_QUOTA, use);
}

function cancelReply(user = chat.user) {
  return user.api.post(`${chat.path}/messages/${id}/cancellation`);
}

describe('a thread', () => {
  it('is returned again for a repeated id', async () => {
    await chat.user.api.patch(chat.path).send({ title: 'Summer' });

    const response = await chat.user.api.post('/threads').send({ id: chat.threadId });

    expect(response.body).toMatchObject({ id: chat.threadId, title: 'Summer' });
  });

  it('is titled after its itinerary', async () => {
    await chat.getReply();

    expect((await chat.user.api.get(chat.path)).body).toMatchObject({ title: '2 days in Lisbon' });
  });

  it('keeps a custom title after a new itinerary', async () => {
    await chat.user.api.patch(chat.path).send({ title: ' Summer ' });
    await chat.getReply();

    expect((await chat.user.api.get(chat.path)).body).toMatchObject({ title: 'Summer' });
  });

  it('accepts a save to a plan that has not synced yet', async () => {
    const changes = { planId: randomUUID(), savedMessageId: id };

    expect((await chat.user.api.patch(chat.path).send(changes)).body).toMatchObject(changes);
  });

  it('is not listed while it is empty', async () => {
    expect((await chat.user.api.get('/threads')).body).toEqual({ items: [], nextCursor: null });
  });

  it('is listed on a later page than a more recent thread', async () => {
    await chat.getReply();
    server.clock.advanceTime(1000);
    await (await createChat(chat.user)).getReply();
    const { nextCursor } = threadPageSchema.parse(
      (await chat.user.api.get('/threads?limit=1')).body,
    );

    const response = await chat.user.api.get('/threads').query({ cursor: nextCursor });

    expect(response.body).toMatchObject({ items: [{ id: chat.threadId }], nextCursor: null });
  });

  it('pages messages that were sent in the same millisecond', async () => {
    for (const text of ['first', 'second', 'third']) await chat.getReply(text);
    const { nextCursor } = messagePageSchema.parse(
      (await chat.user.api.get(`${chat.path}/messages?limit=2`)).body,
    );

    const response = await chat.user.api.get(`${chat.path}/messages`).query({ cursor: nextCursor });

    expect(response.body).toMatchObject({
      items: [{ role: 'assistant' }, { text: 'first' }],
      nextCursor: null,
    });
  });

  it('is gone after deletion', async () => {
    await chat.getReply();
    await chat.user.api.delete(chat.path).expect(204);

    expect((await chat.user.api.get(`${chat.path}/messages`)).status).toBe(404);
  });

  it('ends its pending reply when it is deleted', async () => {
    const { response } = await startPendingReply(server, chat, id);
    await chat.user.api.delete(chat.path);

    expect((await response).status).toBe(404);
  });

  it.each<['get' | 'patch' | 'delete' | 'post', string]>([
    ['get', ''],
    ['patch', ''],
    ['delete', ''],
    ['get', '/messages'],
    ['post', '/messages'],
  ])("answers 404 to another user's %s on /threads/:id%s", async (method, suffix) => {
    const otherUser = await createUser(server);

    const response = await otherUser.api[method](chat.path + suffix).send({
      id,
      text: 'A trip',
      title: 'Mine',
    });

    expect(response.status).toBe(404);
  });
});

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
    failNextModelCall();
    await chat.postMessage({ text: 'Rome' });

    expect(await chat.listMessages()).toMatchObject([
      { status: 'failed', errorCode: 'AI_UNAVAILABLE' },
      { text: 'Rome' },
    ]);
  });

  it('is answered when its id is retried after a failure', async () => {
    failNextModelCall();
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

describe('the daily quota', () => {
  it('is exact under parallel requests in different threads', async () => {
    await consumeRequests(27);
    const chats = await Promise.all(Array.from({ length: 8 }, () => createChat(chat.user)));

    const responses = await Promise.all(chats.map((otherChat) => otherChat.postMessage()));

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 429, 429, 429, 429, 429,
    ]);
  });

  it('resets at 00:00 UTC', async () => {
    await consumeRequests(30);
    server.clock.setTime('2027-05-11T00:00:00Z');

    expect(await chat.getRemainingQuota()).toBe(30);
  });

  it('counts a repeated id once', async () => {
    await chat.postMessage({ id });
    await chat.postMessage({ id });

    expect(await chat.getRemainingQuota()).toBe(29);
  });

  it('is refunded after a model failure', async () => {
    failNextModelCall();
    await chat.postMessage();

    expect(await chat.getRemainingQuota()).toBe(30);
  });

  it('is refunded once when several requests notice the deadline', async () => {
    await consumeRequests(5);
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
    failNextModelCall(new AiRefusalError('parseTripRequest'));
    await chat.getReply();

    expect(await chat.getRemainingQuota()).toBe(29);
  });

  it('is not refunded after a cancellation', async () => {
    const { response } = await startPendingReply(server, chat, id);
    await Promise.all([cancelReply(), response]);

    expect(await chat.getRemainingQuota()).toBe(29);
  });
});

describe('"Plan from my interests"', () => {
  const form = {
    destinationId: 'rome',
    startDate: '2027-06-01',
    dayCount: 3,
    interests: ['art'],
    pace: 'relaxed',
  };
  const sendForm = (changes = {}) =>
    chat.user.api.post(`${chat.path}/interests-messages`).send({ id, ...form, ...changes });

  it('builds an itinerary for the dates', async () => {
    expect((await sendForm()).body).toMatchObject({
      isAiGenerated: false,
      itinerary: { title: '3 days in Rome', startDate: '2027-06-01', endDate: '2027-06-03' },
    });
  });

  it('works while the model is down', async () => {
    failNextModelCall();
    vi.spyOn(aiClient, 'suggestPlaces').mockRejectedValue(
      new ApiError('AI_UNAVAILABLE', 'status 500'),
    );

    expect((await sendForm()).status).toBe(200);
  });

  it('works after the quota is used up', async () => {
    await consumeRequests(30);

    expect((await sendForm()).status).toBe(200);
  });

  it('works without AI consent', async () => {
    await chat.user.api.patch('/me').send({ hasAiConsent: false });

    expect((await sendForm()).status).toBe(200);
  });

  it('appears in the thread as a message', async () => {
    await sendForm();

    expect((await chat.listMessages())[1]?.text).toBe(
      '3 days in Rome, from June 1, art, relaxed pace',
    );
  });

  it('is remembered', async () => {
    await sendForm();

    expect((await chat.user.api.get('/assistant/preferences')).body).toEqual(form);
  });

  it('forgets a start date that has passed', async () => {
    await sendForm();
    server.clock.setTime('2027-06-02T09:00:00Z');

    expect((await chat.user.api.get('/assistant/preferences')).body).toMatchObject({
      startDate: null,
    });
  });

  it('answers 404 for an unknown destination', async () => {
    expect((await sendForm({ destinationId: 'narnia' })).status).toBe(404);
  });
});
