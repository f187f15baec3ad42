import type { ClientEvents, Clock, ServerEvents } from '@wayfinch/common';
import { isCancel, type AxiosRequestConfig } from 'axios';
import type { Socket } from 'socket.io-client';
import type { KeyValueStorage } from '../../adapters/storage';
import type { ApiClient } from '../apiClient';
import { createUserStorage, type ScopedStorage } from '../scopedStorage';

interface SyncDependencies {
  userId: string;
  apiClient: ApiClient;
  socket: Socket<ServerEvents, ClientEvents>;
  clock: Clock;
  logError: (error: unknown) => void;
  /** Aborts when the session ends. */
  sessionSignal: AbortSignal;
}

/** What the sync modules of one session share. They also run in Node, without React Native. */
export interface SyncContext extends SyncDependencies {
  userStorage: ScopedStorage;
}

/**
 * Once the session has ended, a request would carry no token, or that of another user. A caller's
 * own `signal` must abort with the session too.
 */
function bindApiClient(apiClient: ApiClient, sessionSignal: AbortSignal): ApiClient {
  function addSignal(options?: AxiosRequestConfig): AxiosRequestConfig {
    return { ...options, signal: options?.signal ?? sessionSignal };
  }

  return {
    get: (path, options) => apiClient.get(path, addSignal(options)),
    delete: (path, options) => apiClient.delete(path, addSignal(options)),
    post: (path, body, options) => apiClient.post(path, body, addSignal(options)),
    put: (path, body, options) => apiClient.put(path, body, addSignal(options)),
    patch: (path, body, options) => apiClient.patch(path, body, addSignal(options)),
  };
}

export function createSyncContext(
  storage: KeyValueStorage,
  dependencies: SyncDependencies,
): SyncContext {
  const { userId, apiClient, sessionSignal, logError } = dependencies;
  const userStorage = createUserStorage(storage, userId);
  // A response that arrives after sign-out must not write the user's data back.
  const write: ScopedStorage['write'] = (key, value) =>
    sessionSignal.aborted ? Promise.resolve() : userStorage.write(key, value);
  return {
    ...dependencies,
    apiClient: bindApiClient(apiClient, sessionSignal),
    logError: (error) => {
      const isCanceledBySessionEnd = sessionSignal.aborted && isCancel(error);
      if (!isCanceledBySessionEnd) logError(error);
    },
    userStorage: { ...userStorage, write },
  };
}
