import type { NewMessage, NewThread, Reply, ReplyStage, UserMessage } from '@wayfinch/common';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreRuntime } from '../runtime/createCoreRuntime';
import { cancelReply, createMessage } from '../services/assistant.api';
import {
  cacheTurn,
  ensureThreadExists,
  invalidateMessages,
  invalidateThreadMetadata,
} from '../services/assistantQueries';
import {
  confirmMessage,
  EMPTY_LOCAL_CHAT,
  failOutgoing,
  localChatSchema,
  startOutgoing,
  type LocalChat,
} from '../services/localChat';
import { createUserStorage, type ScopedStorage } from '../services/scopedStorage';
import { subscribeToSession } from './session.store';

const LAST_THREAD_STORAGE_KEY = 'assistant:lastThread';

const lastThreadSchema = z.object({ id: z.string(), usedAt: z.iso.datetime() });
const storedChatSchema = z.object({ lastThread: lastThreadSchema, chat: localChatSchema });

interface ChatState {
  chatsByThreadId: Record<string, LocalChat>;
  /** The thread that was used last. Only its chat is persisted. */
  lastThread: z.infer<typeof lastThreadSchema> | null;
  /** The latest stage that the socket reported for each pending reply. */
  stagesByUserMessageId: Record<string, ReplyStage | undefined>;
  markThreadUsed: (threadId: string) => void;
  updateChat: (threadId: string, getChanges: (chat: LocalChat) => Partial<LocalChat>) => void;
  removeChat: (threadId: string) => void;
  /** Never rejects: a failure is kept in `outgoing`. The request outlives the screen. */
  sendMessage: (thread: NewThread, message: NewMessage) => Promise<void>;
  cancelMessage: (message: UserMessage) => Promise<void>;
}

type ChatStore = StoreApi<ChatState>;

export function selectChat(state: ChatState, threadId: string): LocalChat {
  return state.chatsByThreadId[threadId] ?? EMPTY_LOCAL_CHAT;
}

function persistLastChat(store: ChatStore, { adapters, sessionStore }: CoreRuntime): void {
  let userStorage: ScopedStorage | null = null;

  async function restoreLastChat(storage: ScopedStorage): Promise<void> {
    const stored = await storage.read(LAST_THREAD_STORAGE_KEY, storedChatSchema.nullable());
    if (!stored || storage !== userStorage || store.getState().lastThread) return;
    const { lastThread, chat } = stored;
    store.setState({ lastThread, chatsByThreadId: { [lastThread.id]: failOutgoing(chat) } });
  }

  subscribeToSession(sessionStore, (session) => {
    userStorage = null;
    store.setState(store.getInitialState());
    if (!session) return;
    userStorage = createUserStorage(adapters.storage, session.user.id);
    restoreLastChat(userStorage).catch(adapters.logError);
  });

  store.subscribe((state, previousState) => {
    const { lastThread } = state;
    if (lastThread === previousState.lastThread) return;
    const stored = lastThread && { lastThread, chat: selectChat(state, lastThread.id) };
    userStorage?.write(LAST_THREAD_STORAGE_KEY, stored).catch(adapters.logError);
  });
}

function subscribeToReplyEvents(store: ChatStore, core: CoreRuntime): void {
  function setStage(userMessageId: string, stage: ReplyStage | undefined): void {
    const { stagesByUserMessageId } = store.getState();
    store.setState({ stagesByUserMessageId: { ...stagesByUserMessageId, [userMessageId]: stage } });
  }

  const { socket } = core.adapters;
  socket.on('reply:stage', ({ userMessageId, stage }) => setStage(userMessageId, stage));
  socket.on('reply:finished', ({ threadId, userMessageId, status }) => {
    // A retry of a failed reply starts from the first stage.
    if (status === 'failed') setStage(userMessageId, undefined);
    const isAwaitedHere =
      selectChat(store.getState(), threadId).outgoing?.reply.status === 'pending';
    if (isAwaitedHere) return;
    void invalidateMessages(core, threadId);
    invalidateThreadMetadata(core, threadId);
  });
}

export function createChatStore(core: CoreRuntime): ChatStore {
  const { apiClient, sessionStore, adapters } = core;
  const getTimestamp = () => adapters.clock.now().toISOString();

  const store = createStore<ChatState>((set, get) => {
    const getOutgoing = (threadId: string) => selectChat(get(), threadId).outgoing;

    async function receiveReply(message: UserMessage, reply: Reply): Promise<void> {
      await cacheTurn(core, message, reply);
      get().updateChat(message.threadId, (chat) => confirmMessage(chat, message, reply));
    }

    function receiveError({ threadId }: UserMessage, error: unknown): void {
      get().updateChat(threadId, (chat) => failOutgoing(chat, error));
      // The API may have stored the message although its response was lost.
      void invalidateMessages(core, threadId);
      // The consent may have been withdrawn on another device.
      void sessionStore.getState().syncUser();
    }

    return {
      chatsByThreadId: {},
      lastThread: null,
      stagesByUserMessageId: {},

      markThreadUsed: (threadId) => set({ lastThread: { id: threadId, usedAt: getTimestamp() } }),

      updateChat: (threadId, getChanges) => {
        const { chatsByThreadId, lastThread, markThreadUsed } = get();
        const chat = selectChat(get(), threadId);
        set({
          chatsByThreadId: { ...chatsByThreadId, [threadId]: { ...chat, ...getChanges(chat) } },
        });
        if (lastThread?.id === threadId) markThreadUsed(threadId);
      },

      removeChat: (threadId) => {
        get().updateChat(threadId, () => EMPTY_LOCAL_CHAT);
        if (get().lastThread?.id === threadId) set({ lastThread: null });
      },

      sendMessage: async (thread, newMessage) => {
        const threadId = thread.id;
        if (getOutgoing(threadId)?.reply.status === 'pending') return;

        const { id, text } = newMessage;
        const message: UserMessage = {
          id,
          threadId,
          role: 'user',
          text,
          createdAt: getTimestamp(),
        };
        // False after a cancellation, a sign-out or the deletion of the thread.
        const isAwaited = () => getOutgoing(threadId)?.message === message;
        get().updateChat(threadId, (chat) => startOutgoing(chat, message));
        try {
          await ensureThreadExists(core, thread);
          const reply = await createMessage(apiClient, threadId, newMessage);
          if (isAwaited()) await receiveReply(message, reply);
        } catch (error) {
          if (isAwaited()) receiveError(message, error);
        }
        invalidateThreadMetadata(core, threadId);
      },

      cancelMessage: async (message) => {
        const reference = { threadId: message.threadId, userMessageId: message.id };
        await receiveReply(message, await cancelReply(apiClient, reference));
      },
    };
  });

  persistLastChat(store, core);
  subscribeToReplyEvents(store, core);
  return store;
}
