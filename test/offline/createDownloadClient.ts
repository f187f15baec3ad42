import {
  INITIAL_DOWNLOAD_STATE,
  startDownloadManager,
} from '@wayfinch/mobile/src/services/offline/startDownloadManager';
import axios, { type AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';
import type { TestApi } from '../support/createTestServer.ts';
import type { TestUser } from '../support/createUser.ts';
import { createMemoryFileStorage } from '../support/memoryFileStorage.ts';
import type { createMemoryStorage } from '../support/memoryStorage.ts';
import { createSyncClient } from '../sync/createSyncClient.ts';

export interface DownloadClientOptions {
  /** Fetches the tiles and the photos. */
  httpClient?: AxiosInstance;
  /** Pass both storages of a stopped client to simulate a restart. */
  storage?: ReturnType<typeof createMemoryStorage>;
  fileStorage?: ReturnType<typeof createMemoryFileStorage>;
  isOnline?: boolean;
  language?: string;
  hasAiConsent?: boolean;
}

/** Runs the app's download and sync code for `user` against a real API. */
export async function createDownloadClient(
  server: TestApi,
  user: TestUser,
  {
    httpClient = axios.create({ baseURL: server.url, proxy: false }),
    storage,
    fileStorage = createMemoryFileStorage(),
    isOnline = true,
    language = 'en',
    hasAiConsent = true,
  }: DownloadClientOptions = {},
) {
  const selectFault = () => (isOnline ? null : 'droppedRequest');
  const planSync = createSyncClient(server, user, {
    storage,
    selectFault,
    language,
    hasSocket: false,
  });
  const store = createStore(() => INITIAL_DOWNLOAD_STATE);
  const manager = startDownloadManager(
    {
      ...planSync.context,
      planSync,
      fileStorage,
      httpClient,
      getPlans: () => planSync.getState().plans,
      isOnline: () => isOnline,
      getLanguage: () => language,
      hasAiConsent: () => hasAiConsent,
    },
    store.setState,
  );
  planSync.subscribe((_state, previousState) => manager.handlePlansChange(previousState.plans));
  await manager.restored;

  async function downloadPlan(planId: string): Promise<void> {
    await manager.startDownload(planId);
    await manager.waitUntilIdle();
  }

  /** Fetches the changes on the server, and waits until the downloads have followed them. */
  async function syncPlans(): Promise<void> {
    await planSync.flushMutationQueue();
    await planSync.refetchAll();
    await manager.waitUntilIdle();
  }

  return {
    ...manager,
    planSync,
    fileStorage,
    downloadPlan,
    syncPlans,
    getState: store.getState,
    listTilePaths: () => fileStorage.listPaths().flatMap((path) => path.split('/tiles/')[1] ?? []),
  };
}
