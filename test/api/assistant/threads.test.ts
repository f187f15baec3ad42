import { randomUUID } from 'node:crypto';
import { ApiError, createPageSchema, threadSchema } from '@wayfinch/common';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { consumeRequests, failNextModelCall } from '../../support/assistantFaults.ts';
import { createChat, messagePageSchema, type TestChat } from '../../support/createChat.ts';
import { createUser } from '../../support/createUser.ts';
import { startPendingReply } from '../../support/pendingAiCalls.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();
const { aiClient } = server.dependencies;
let chat: TestChat;
let id: string;

beforeEach(async () => {
  chat = await createChat(await createUser(server));
  id = randomUUID();
});

const threadPageSchema = createPageSchema(threadSchema);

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
    failNextModelCall(server);
    vi.spyOn(aiClient, 'suggestPlaces').mockRejectedValue(
      new ApiError('AI_UNAVAILABLE', 'status 500'),
    );

    expect((await sendForm()).status).toBe(200);
  });

  it('works after the quota is used up', async () => {
    await consumeRequests(server, chat.user, 30);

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
