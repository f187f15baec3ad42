import { infiniteQueryOptions, queryOptions, type QueryClient } from '@tanstack/react-query';
import type { ChatMessage, NewThread, Page, Reply, UserMessage } from '@wayfinch/common';
import { mapNotFoundToNull, type ApiClient } from './apiClient';
import { createThread, fetchMessages, fetchThread, fetchThreads } from './assistant.api';

interface QueryDependencies {
  apiClient: ApiClient;
  queryClient: QueryClient;
}

export const ASSISTANT_QUOTA_KEY = ['assistantQuota'];
const THREAD_LIST_KEY = ['threadList'];

const FIRST_PAGE_CURSOR = '';
const EMPTY_MESSAGE_PAGE: Page<ChatMessage> = { items: [], nextCursor: null };
export const EMPTY_MESSAGE_PAGES = { pages: [EMPTY_MESSAGE_PAGE], pageParams: [FIRST_PAGE_CURSOR] };

/** The API knows a thread only from its first message on. */
export function getThreadQuery(apiClient: ApiClient, threadId: string) {
  return queryOptions({
    queryKey: ['thread', threadId],
    queryFn: () => fetchThread(apiClient, threadId).catch(mapNotFoundToNull),
  });
}

export function getMessagesQuery(apiClient: ApiClient, threadId: string) {
  return infiniteQueryOptions({
    queryKey: ['messages', threadId],
    queryFn: async ({ pageParam }) => {
      const request = fetchMessages(apiClient, threadId, pageParam || undefined);
      return (await request.catch(mapNotFoundToNull)) ?? EMPTY_MESSAGE_PAGE;
    },
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getThreadListQuery(apiClient: ApiClient) {
  return infiniteQueryOptions({
    queryKey: THREAD_LIST_KEY,
    queryFn: ({ pageParam }) => fetchThreads(apiClient, pageParam || undefined),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export async function ensureThreadExists(
  { apiClient, queryClient }: QueryDependencies,
  thread: NewThread,
): Promise<void> {
  const { queryKey } = getThreadQuery(apiClient, thread.id);
  if (queryClient.getQueryData(queryKey)) return;
  queryClient.setQueryData(queryKey, await createThread(apiClient, thread));
}

/** Makes `message` and `reply` the newest cached messages, replacing earlier copies of them. */
export async function cacheTurn(
  { apiClient, queryClient }: QueryDependencies,
  message: UserMessage,
  reply: Reply,
): Promise<void> {
  const { queryKey } = getMessagesQuery(apiClient, reply.threadId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (data = EMPTY_MESSAGE_PAGES) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => {
      const items = page.items.filter(({ id }) => id !== message.id && id !== reply.id);
      return { ...page, items: pageIndex === 0 ? [reply, message, ...items] : items };
    }),
  }));
}

export function invalidateMessages(
  { apiClient, queryClient }: QueryDependencies,
  threadId: string,
): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: getMessagesQuery(apiClient, threadId).queryKey,
  });
}

/** A reply changes the title of its thread, the order of the threads and the quota. */
export function invalidateThreadMetadata(
  { apiClient, queryClient }: QueryDependencies,
  threadId: string,
): void {
  const threadKey = getThreadQuery(apiClient, threadId).queryKey;
  for (const queryKey of [threadKey, THREAD_LIST_KEY, ASSISTANT_QUOTA_KEY]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** An open chat of the deleted thread becomes an empty one. */
export function cacheThreadDeletion(
  { apiClient, queryClient }: QueryDependencies,
  threadId: string,
): void {
  queryClient.setQueryData(getThreadQuery(apiClient, threadId).queryKey, null);
  queryClient.setQueryData(getMessagesQuery(apiClient, threadId).queryKey, EMPTY_MESSAGE_PAGES);
  void queryClient.invalidateQueries({ queryKey: THREAD_LIST_KEY });
}
