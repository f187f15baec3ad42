import { randomUUID } from 'node:crypto';
import { ApiError } from '@wayfinch/common';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { consumeRequests, failNextModelCall } from '../../support/assistantFaults.ts';
import { createChat, type TestChat } from '../../support/createChat.ts';
import { createUser } from '../../support/createUser.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = await setUpTestServer();
const { aiClient } = server.dependencies;
let chat: TestChat;
let id: string;

beforeEach(async () => {
  chat = await createChat(await createUser(server));
  id = randomUUID();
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
