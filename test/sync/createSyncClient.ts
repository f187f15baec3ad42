import { createApiClient } from '@wayfinch/mobile/src/services/apiClient';
import {
  INITIAL_SYNC_STATE,
  startPlanSync,
  type SyncNotice,
  type SyncState,
} from '@wayfinch/mobile/src/services/planSync/startPlanSync';
import { createSyncContext } from '@wayfinch/mobile/src/services/planSync/syncContext';
import type { Place, PlanEdit } from '@wayfinch/common';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { io } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import type { TestSocket } from '../support/connectSocket.ts';
import type { TestApi } from '../support/createTestServer.ts';
import type { TestUser } from '../support/createUser.ts';
import { createMemoryStorage } from '../support/memoryStorage.ts';

const STATE_TIMEOUT_MS = 30_000;

export type NetworkFault = 'droppedRequest' | 'droppedResponse' | null;

interface SyncClientOptions {
  /** Pass the storage of a stopped client to simulate a restart. */
  storage?: ReturnType<typeof createMemoryStorage>;
  /** Called once for each HTTP request. */
  selectFault?: () => NetworkFault;
  hasSocket?: boolean;
  language?: string;
}

function createFaultyAdapter(selectFault: () => NetworkFault): AxiosAdapter {
  const sendRequest = axios.getAdapter('http');
  return async (config) => {
    const fault = selectFault();
    if (fault === null) return sendRequest(config);
    if (fault === 'droppedResponse') await sendRequest({ ...config, validateStatus: null });
    throw new AxiosError(fault, AxiosError.ERR_NETWORK, config);
  };
}

/** Runs the app's sync code for `user` against a real API. */
export function createSyncClient(
  { url, dependencies }: TestApi,
  user: TestUser,
  {
    storage = createMemoryStorage(),
    selectFault = () => null,
    hasSocket = true,
    language = 'en',
  }: SyncClientOptions = {},
) {
  const network = { selectFault };
  const adapter = createFaultyAdapter(() => network.selectFault());
  const socket: TestSocket = io(url, {
    auth: { token: user.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    autoConnect: hasSocket,
  });
  const sessionController = new AbortController();
  const store = createStore(() => INITIAL_SYNC_STATE);
  const notices: SyncNotice[] = [];
  const loggedErrors: unknown[] = [];

  const context = createSyncContext(storage, {
    userId: user.id,
    socket,
    clock: dependencies.clock,
    sessionSignal: sessionController.signal,
    logError: (error) => void loggedErrors.push(error),
    apiClient: createApiClient(axios.create({ baseURL: url, proxy: false, adapter }), {
      getToken: () => user.token,
      getLanguage: () => language,
      onTokenRejected: stopClient,
    }),
  });
  const planSync = startPlanSync(context, {
    onStateChange: store.setState,
    onNotice: (notice) => notices.push(notice),
  });

  function stopClient(): void {
    sessionController.abort();
    socket.disconnect();
  }

  function waitUntil(isExpected: (state: SyncState) => unknown): Promise<void> {
    return new Promise((resolve, reject) => {
      if (isExpected(store.getState())) return resolve();
      const timeoutError = new Error(`State not reached within ${STATE_TIMEOUT_MS} ms`);
      const timer = setTimeout(() => reject(timeoutError), STATE_TIMEOUT_MS);
      const unsubscribe = store.subscribe((state) => {
        if (!isExpected(state)) return;
        clearTimeout(timer);
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    ...planSync,
    storage,
    socket,
    network,
    notices,
    loggedErrors,
    waitUntil,
    stop: stopClient,
    getState: store.getState,
    subscribe: store.subscribe,
    editPlan: (planId: string, edit: PlanEdit, places: Place[] = []) =>
      planSync.enqueueEdit(planId, { edit, places, removedStops: [] }),
  };
}

export type SyncClient = ReturnType<typeof createSyncClient>;
