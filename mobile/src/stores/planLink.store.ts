import { planLinkSchema, type PlanLink } from '@wayfinch/common';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreRuntime } from '../runtime/createCoreRuntime';
import { isPermanentError } from '../services/apiClient';
import { updateThread } from '../services/assistant.api';
import { getThreadQuery } from '../services/assistantQueries';
import { createUserStorage, type ScopedStorage } from '../services/scopedStorage';
import { coalesceCalls } from '../utils/coalesceCalls';
import { subscribeToSession } from './session.store';

const STORAGE_KEY = 'assistant:unsyncedPlanLinks';

const linksByThreadIdSchema = z.record(z.string(), planLinkSchema);
type LinksByThreadId = z.infer<typeof linksByThreadIdSchema>;

interface PlanLinkState {
  /** A save works offline, so its link is persisted until the API has it. */
  unsyncedLinksByThreadId: LinksByThreadId;
  setPlanLink: (threadId: string, link: PlanLink) => void;
}

async function sendPlanLink(core: CoreRuntime, threadId: string, link: PlanLink): Promise<void> {
  const { apiClient, queryClient, adapters } = core;
  const { queryKey } = getThreadQuery(apiClient, threadId);
  try {
    await updateThread(apiClient, threadId, link);
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    return adapters.logError(error);
  }
  // A running refetch may have read the thread before the update.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (thread) => thread && { ...thread, ...link });
  void queryClient.invalidateQueries({ queryKey });
}

export function createPlanLinkStore(core: CoreRuntime): StoreApi<PlanLinkState> {
  const { adapters, sessionStore, networkStore } = core;
  let userStorage: ScopedStorage | null = null;

  const store = createStore<PlanLinkState>(() => ({
    unsyncedLinksByThreadId: {},
    setPlanLink: (threadId, link) => {
      setLinks({ ...getLinks(), [threadId]: link });
      flushLinks();
    },
  }));

  function getLinks(): LinksByThreadId {
    return store.getState().unsyncedLinksByThreadId;
  }

  function setLinks(links: LinksByThreadId): void {
    store.setState({ unsyncedLinksByThreadId: links });
    userStorage?.write(STORAGE_KEY, links).catch(adapters.logError);
  }

  const sendLinks = coalesceCalls(async () => {
    for (const [threadId, link] of Object.entries(getLinks())) {
      // A later save replaced `link`, or the session ended.
      if (getLinks()[threadId] !== link) continue;
      await sendPlanLink(core, threadId, link);
      const otherEntries = Object.entries(getLinks()).filter(([, other]) => other !== link);
      setLinks(Object.fromEntries(otherEntries));
    }
  });

  function flushLinks(): void {
    if (networkStore.getState().isOnline) sendLinks().catch(adapters.logError);
  }

  async function restoreLinks(storage: ScopedStorage): Promise<void> {
    const storedLinks = await storage.read(STORAGE_KEY, linksByThreadIdSchema);
    if (!storedLinks || storage !== userStorage) return;
    setLinks({ ...storedLinks, ...getLinks() });
    flushLinks();
  }

  subscribeToSession(sessionStore, (session) => {
    store.setState(store.getInitialState());
    userStorage = session && createUserStorage(adapters.storage, session.user.id);
    if (userStorage) restoreLinks(userStorage).catch(adapters.logError);
  });
  networkStore.subscribe(flushLinks);
  adapters.socket.on('connect', flushLinks);
  return store;
}
