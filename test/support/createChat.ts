import { randomUUID } from 'node:crypto';
import {
  assistantQuotaSchema,
  chatMessageSchema,
  createPageSchema,
  replySchema,
  type ChatMessage,
  type NewMessage,
  type Reply,
} from '@wayfinch/common';
import type { Response } from 'supertest';
import type { TestUser } from './createUser.ts';

export const messagePageSchema = createPageSchema(chatMessageSchema);

export interface TestChat {
  user: TestUser;
  threadId: string;
  path: string;
  /** Sends at once, without being awaited. */
  postMessage: (message?: Partial<NewMessage>) => Promise<Response>;
  /** Rejects unless the response is a reply. */
  getReply: (text?: string, fields?: Partial<NewMessage>) => Promise<Reply>;
  listMessages: () => Promise<ChatMessage[]>;
  getRemainingQuota: () => Promise<number>;
}

/** Creates a thread of `user`. */
export async function createChat(user: TestUser, planId?: string): Promise<TestChat> {
  const threadId = randomUUID();
  const path = `/threads/${threadId}`;
  await user.api.post('/threads').send({ id: threadId, planId }).expect(200);

  const postMessage: TestChat['postMessage'] = async (message) =>
    user.api.post(`${path}/messages`).send({ id: randomUUID(), text: 'A trip', ...message });

  return {
    user,
    threadId,
    path,
    postMessage,
    getReply: async (text = 'A trip', fields) =>
      replySchema.parse((await postMessage({ text, ...fields })).body),
    listMessages: async () =>
      messagePageSchema.parse((await user.api.get(`${path}/messages`)).body).items,
    getRemainingQuota: async () =>
      assistantQuotaSchema.parse((await user.api.get('/assistant/quota')).body).remaining,
  };
}
