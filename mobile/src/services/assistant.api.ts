import {
  assistantQuotaSchema,
  chatMessageSchema,
  createPageSchema,
  replySchema,
  threadSchema,
  tripPreferencesSchema,
  type AssistantQuota,
  type ChatMessage,
  type InterestsMessage,
  type NewMessage,
  type NewThread,
  type Page,
  type Reply,
  type ReplyReference,
  type Thread,
  type ThreadChanges,
  type TripPreferences,
} from '@wayfinch/common';
import { AI_REQUEST_TIMEOUT_MS, type ApiClient } from './apiClient';

/** A turn is a user message and its reply. */
const TURNS_PER_PAGE = 10;

const threadPageSchema = createPageSchema(threadSchema);
const messagePageSchema = createPageSchema(chatMessageSchema);

export async function createThread(apiClient: ApiClient, thread: NewThread): Promise<Thread> {
  return threadSchema.parse(await apiClient.post('/threads', thread));
}

export async function fetchThread(apiClient: ApiClient, threadId: string): Promise<Thread> {
  return threadSchema.parse(await apiClient.get(`/threads/${threadId}`));
}

export async function fetchThreads(apiClient: ApiClient, cursor?: string): Promise<Page<Thread>> {
  return threadPageSchema.parse(await apiClient.get('/threads', { params: { cursor } }));
}

export async function updateThread(
  apiClient: ApiClient,
  threadId: string,
  changes: ThreadChanges,
): Promise<Thread> {
  return threadSchema.parse(await apiClient.patch(`/threads/${threadId}`, changes));
}

export async function deleteThread(apiClient: ApiClient, threadId: string): Promise<void> {
  await apiClient.delete(`/threads/${threadId}`);
}

/** The messages are ordered newest first. */
export async function fetchMessages(
  apiClient: ApiClient,
  threadId: string,
  cursor?: string,
): Promise<Page<ChatMessage>> {
  const params = { cursor, limit: TURNS_PER_PAGE };
  return messagePageSchema.parse(await apiClient.get(`/threads/${threadId}/messages`, { params }));
}

export async function createMessage(
  apiClient: ApiClient,
  threadId: string,
  message: NewMessage,
): Promise<Reply> {
  const options = { timeout: AI_REQUEST_TIMEOUT_MS };
  return replySchema.parse(await apiClient.post(`/threads/${threadId}/messages`, message, options));
}

export async function createInterestsMessage(
  apiClient: ApiClient,
  threadId: string,
  message: InterestsMessage,
): Promise<void> {
  await apiClient.post(`/threads/${threadId}/interests-messages`, message);
}

/** Resolves to the finished reply when it completed before the cancellation. */
export async function cancelReply(
  apiClient: ApiClient,
  { threadId, userMessageId }: ReplyReference,
): Promise<Reply> {
  const path = `/threads/${threadId}/messages/${userMessageId}/cancellation`;
  return replySchema.parse(await apiClient.post(path));
}

export async function fetchAssistantQuota(apiClient: ApiClient): Promise<AssistantQuota> {
  return assistantQuotaSchema.parse(await apiClient.get('/assistant/quota'));
}

export async function fetchTripPreferences(apiClient: ApiClient): Promise<TripPreferences> {
  return tripPreferencesSchema.parse(await apiClient.get('/assistant/preferences'));
}
