import { useInfiniteQuery } from '@tanstack/react-query';
import type { ChatMessage, Reply } from '@wayfinch/common';
import { useEffect, useMemo } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';
import { EMPTY_MESSAGE_PAGES, getMessagesQuery } from '../../services/assistantQueries';
import { confirmMessage } from '../../services/localChat';
import { useLocalChat } from './useLocalChat';

/** Covers a pending reply whose socket events do not arrive. */
const PENDING_REPLY_POLL_INTERVAL_MS = 3000;

function getUserMessageId(message: ChatMessage): string {
  return message.role === 'user' ? message.id : message.userMessageId;
}

/** A failed reply is skipped, because the outgoing message may be its retry. */
function findAcceptedReply(messages: ChatMessage[], userMessageId: string): Reply | undefined {
  return messages
    .filter((message) => message.role === 'assistant')
    .find((reply) => reply.userMessageId === userMessageId && reply.status !== 'failed');
}

/** Returns the loaded messages oldest first, followed by the outgoing one. */
export function useThreadMessages(threadId: string, isNewThread: boolean) {
  const { apiClient, chatStore } = useRuntime();
  const outgoing = useLocalChat(threadId, (chat) => chat.outgoing);
  const messagesQuery = useInfiniteQuery({
    ...getMessagesQuery(apiClient, threadId),
    initialData: isNewThread ? EMPTY_MESSAGE_PAGES : undefined,
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) => {
      const newestMessage = state.data?.pages[0]?.items[0];
      const isPending = newestMessage?.role === 'assistant' && newestMessage.status === 'pending';
      return isPending && PENDING_REPLY_POLL_INTERVAL_MS;
    },
  });

  const { data } = messagesQuery;
  const storedMessages = useMemo(
    () => data?.pages.flatMap((page) => page.items).reverse() ?? [],
    [data],
  );
  const acceptedReply = outgoing && findAcceptedReply(storedMessages, outgoing.message.id);

  useEffect(() => {
    if (!outgoing || !acceptedReply) return;
    const isAwaited = outgoing.reply.status === 'pending' && acceptedReply.status === 'pending';
    if (isAwaited) return;
    const { updateChat } = chatStore.getState();
    updateChat(threadId, (chat) => confirmMessage(chat, outgoing.message, acceptedReply));
  }, [acceptedReply, chatStore, outgoing, threadId]);

  const messages = useMemo(() => {
    if (!outgoing || acceptedReply) return storedMessages;
    const { message, reply } = outgoing;
    const otherMessages = storedMessages.filter((other) => getUserMessageId(other) !== message.id);
    return [...otherMessages, message, reply];
  }, [acceptedReply, outgoing, storedMessages]);

  return { messages, messagesQuery };
}
