import {
  ApiError,
  interestsMessageSchema,
  MAX_ASSISTANT_REQUESTS_PER_DAY,
  newMessageSchema,
  newThreadSchema,
  parseRequest,
  threadChangesSchema,
  type ChatMessage,
  type Page,
  type Reply,
  type ReplyContent,
  type Thread,
  type TripPreferences,
} from '@wayfinch/common';
import { z } from 'zod';
import { TEST_START_TIME } from '../support/fakeClock.ts';
import type { InMemoryRoutes } from './inMemoryRouter.ts';
import { createItineraryContent, createReply } from './replyFixtures.ts';
import type { InMemoryAccount } from './user.routes.ts';

interface InMemoryAssistant {
  threads: Thread[];
  /** Of every thread, oldest first. */
  messages: ChatMessage[];
  remainingRequestCount: number;
  preferences: TripPreferences;
  /** Replaces the model. A test assigns another function, which may throw ApiError. */
  generateContent: () => Partial<ReplyContent> | Promise<Partial<ReplyContent>>;
}

export function createInMemoryAssistant(): InMemoryAssistant {
  return {
    threads: [],
    messages: [],
    remainingRequestCount: MAX_ASSISTANT_REQUESTS_PER_DAY,
    preferences: { destinationId: null, dayCount: 2, interests: [], pace: 'normal' },
    generateContent: () => createItineraryContent(),
  };
}

const pageQuerySchema = z.object({
  cursor: z.coerce.number().default(0),
  limit: z.number().default(20),
});

function getNewestFirstPage<Item>(items: Item[], query: unknown): Page<Item> {
  const { cursor, limit } = parseRequest(pageQuerySchema, query);
  const endIndex = cursor + limit;
  return {
    items: [...items].reverse().slice(cursor, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function createThreadRoutes(
  assistant: InMemoryAssistant,
  account: InMemoryAccount,
): InMemoryRoutes {
  function getThread(threadId: string): Thread {
    const thread = assistant.threads.find(({ id }) => id === threadId);
    if (!thread) throw new ApiError('NOT_FOUND', `Thread ${threadId} does not exist`);
    return thread;
  }

  function listMessages({ id }: Thread): ChatMessage[] {
    return assistant.messages.filter(({ threadId }) => threadId === id);
  }

  function listReplies(thread: Thread): Reply[] {
    return listMessages(thread).filter((message) => message.role === 'assistant');
  }

  function findReply(thread: Thread, userMessageId: string): Reply | undefined {
    return listReplies(thread).find((reply) => reply.userMessageId === userMessageId);
  }

  function insertTurn(thread: Thread, userMessageId: string, text: string): Reply {
    const reply = createReply({ threadId: thread.id, userMessageId });
    const { threadId, createdAt } = reply;
    assistant.messages.push({ id: userMessageId, threadId, role: 'user', text, createdAt }, reply);
    thread.title ??= text;
    return reply;
  }

  async function generateReply(reply: Reply): Promise<Reply> {
    Object.assign(reply, { status: 'pending', stage: 'parsing', errorCode: null });
    assistant.remainingRequestCount -= 1;
    try {
      const content = await assistant.generateContent();
      if (reply.status === 'pending')
        Object.assign(reply, content, { status: 'done', stage: null });
      return reply;
    } catch (error) {
      const errorCode = error instanceof ApiError ? error.code : 'INTERNAL_ERROR';
      Object.assign(reply, { status: 'failed', stage: null, errorCode });
      assistant.remainingRequestCount += 1;
      throw error;
    }
  }

  return {
    'POST /threads': ({ body }) => {
      const { id, planId = null } = parseRequest(newThreadSchema, body);
      if (!assistant.threads.some((thread) => thread.id === id)) {
        const timestamps = { createdAt: TEST_START_TIME, updatedAt: TEST_START_TIME };
        assistant.threads.push({ id, planId, title: null, savedMessageId: null, ...timestamps });
      }
      return getThread(id);
    },
    'GET /threads': ({ query }) =>
      getNewestFirstPage(
        assistant.threads.filter((thread) => listMessages(thread).length > 0),
        query,
      ),
    'GET /threads/:id': ({ id }) => getThread(id),
    'PATCH /threads/:id': ({ id, body }) =>
      Object.assign(getThread(id), parseRequest(threadChangesSchema, body)),
    'DELETE /threads/:id': ({ id }) => {
      assistant.threads.splice(assistant.threads.indexOf(getThread(id)), 1);
      assistant.messages = assistant.messages.filter(({ threadId }) => threadId !== id);
    },
    'GET /threads/:id/messages': ({ id, query }) => {
      const page = getNewestFirstPage(listReplies(getThread(id)), query);
      const items = page.items.flatMap((reply) => [
        reply,
        assistant.messages.find((message) => message.id === reply.userMessageId),
      ]);
      return { ...page, items };
    },
    'POST /threads/:id/messages': ({ id, body }) => {
      const message = parseRequest(newMessageSchema, body);
      const thread = getThread(id);
      const storedReply = findReply(thread, message.id);
      if (storedReply && storedReply.status !== 'failed') return storedReply;
      if (!account.user.hasAiConsent)
        throw new ApiError('AI_CONSENT_REQUIRED', 'hasAiConsent is false');
      if (assistant.remainingRequestCount === 0) {
        throw new ApiError('ASSISTANT_QUOTA_EXCEEDED', 'remainingRequestCount is 0');
      }
      return generateReply(storedReply ?? insertTurn(thread, message.id, message.text));
    },
    'POST /threads/:id/messages/:id/cancellation': ({ id }) => {
      const reply = listReplies(getThread(id)).at(-1);
      if (reply?.status === 'pending') Object.assign(reply, { status: 'cancelled', stage: null });
      return reply;
    },
    'POST /threads/:id/interests-messages': ({ id, body }) => {
      const { id: userMessageId, ...preferences } = parseRequest(interestsMessageSchema, body);
      const thread = getThread(id);
      const storedReply = findReply(thread, userMessageId);
      if (storedReply) return storedReply;
      assistant.preferences = preferences;
      const reply = insertTurn(thread, userMessageId, `Plan ${preferences.destinationId}`);
      return Object.assign(reply, createItineraryContent(), { isAiGenerated: false });
    },
    'GET /assistant/preferences': () => assistant.preferences,
    'GET /assistant/quota': () => ({
      remaining: assistant.remainingRequestCount,
      limit: MAX_ASSISTANT_REQUESTS_PER_DAY,
      resetsAt: TEST_START_TIME,
    }),
  };
}
