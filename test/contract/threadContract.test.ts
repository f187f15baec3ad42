import { randomUUID } from 'node:crypto';
import {
  assistantQuotaSchema,
  createPageSchema,
  replySchema,
  threadSchema,
  tripPreferencesSchema,
  type Reply,
  type Thread,
  type TripPreferences,
} from '@wayfinch/common';
import { beforeEach, describe, expect, it } from 'vitest';
import { messagePageSchema } from '../support/createChat.ts';
import { setUpContractTargets } from './setUpContractTargets.ts';

const PREFERENCES: TripPreferences = {
  destinationId: 'lisbon',
  dayCount: 1,
  interests: ['food'],
  pace: 'relaxed',
};

describe.each(await setUpContractTargets())('the threads of $name', ({ client }) => {
  let thread: Thread;
  let path: string;

  beforeEach(async () => {
    await client.patch('/me', { hasAiConsent: true });
    thread = threadSchema.parse(await client.post('/threads', { id: randomUUID() }));
    path = `/threads/${thread.id}`;
  });

  async function sendMessage(id: string = randomUUID()): Promise<Reply> {
    const message = { id, text: '1 day in Lisbon, museums' };
    return replySchema.parse(await client.post(`${path}/messages`, message));
  }

  async function sendInterestsMessage(id: string = randomUUID()): Promise<Reply> {
    const message = { id, ...PREFERENCES };
    return replySchema.parse(await client.post(`${path}/interests-messages`, message));
  }

  async function fetchMessagePage(params: { limit: number; cursor?: string | null }) {
    return messagePageSchema.parse(await client.get(`${path}/messages`, { params }));
  }

  async function listThreadIds(): Promise<string[]> {
    const { items } = createPageSchema(threadSchema).parse(await client.get('/threads'));
    return items.map(({ id }) => id);
  }

  async function getRemainingQuota(): Promise<number> {
    return assistantQuotaSchema.parse(await client.get('/assistant/quota')).remaining;
  }

  describe('a thread', () => {
    it('is returned for a repeated id', async () => {
      const body = await client.post('/threads', { id: thread.id, planId: randomUUID() });

      expect(threadSchema.parse(body)).toEqual(thread);
    });

    it('is not listed before its first message', async () => {
      expect(await listThreadIds()).not.toContain(thread.id);
    });

    it('is listed after its first message', async () => {
      await sendMessage();

      expect(await listThreadIds()).toContain(thread.id);
    });

    it('can be renamed', async () => {
      await client.patch(path, { title: ' Spring trip ' });

      expect(threadSchema.parse(await client.get(path)).title).toBe('Spring trip');
    });

    it('can be linked to a plan', async () => {
      const planLink = { planId: randomUUID(), savedMessageId: (await sendMessage()).id };

      await client.patch(path, planLink);

      expect(threadSchema.parse(await client.get(path))).toMatchObject(planLink);
    });

    it('can be deleted', async () => {
      await client.delete(path);

      await expect(client.get(path)).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('a message', () => {
    it('requires AI consent', async () => {
      await client.patch('/me', { hasAiConsent: false });

      await expect(sendMessage()).rejects.toMatchObject({ code: 'AI_CONSENT_REQUIRED' });
    });

    it('gets a reply with suggestions', async () => {
      expect((await sendMessage()).suggestions[0]).toMatchObject({ dayNumber: 1 });
    });

    it('gets the stored reply for a repeated id', async () => {
      const reply = await sendMessage();

      expect(await sendMessage(reply.userMessageId)).toEqual(reply);
    });

    it('uses one request of the quota', async () => {
      const remainingCount = await getRemainingQuota();

      await sendMessage();

      expect(await getRemainingQuota()).toBe(remainingCount - 1);
    });

    it('keeps a finished reply when it is cancelled', async () => {
      const reply = await sendMessage();

      const body = await client.post(`${path}/messages/${reply.userMessageId}/cancellation`);

      expect(replySchema.parse(body)).toEqual(reply);
    });

    it('is on the same page as its reply', async () => {
      const olderReply = await sendMessage();
      await sendMessage();
      const { nextCursor } = await fetchMessagePage({ limit: 1 });

      const page = await fetchMessagePage({ limit: 1, cursor: nextCursor });

      expect(page).toMatchObject({
        items: [{ id: olderReply.id }, { id: olderReply.userMessageId }],
        nextCursor: null,
      });
    });
  });

  describe('an interests message', () => {
    it('gets a reply without AI consent', async () => {
      await client.patch('/me', { hasAiConsent: false });

      expect(await sendInterestsMessage()).toMatchObject({ status: 'done', isAiGenerated: false });
    });

    it('gets the stored reply for a repeated id', async () => {
      const reply = await sendInterestsMessage();

      expect(await sendInterestsMessage(reply.userMessageId)).toEqual(reply);
    });

    it('sets the trip preferences', async () => {
      await sendInterestsMessage();

      const body = await client.get('/assistant/preferences');

      expect(tripPreferencesSchema.parse(body)).toMatchObject(PREFERENCES);
    });
  });
});
