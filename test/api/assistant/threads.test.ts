import { randomUUID } from 'node:crypto';
import { createPageSchema, threadSchema } from '@wayfinch/common';
import { beforeEach, describe, expect, it } from 'vitest';
import { createChat, messagePageSchema, type TestChat } from '../../support/createChat.ts';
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
