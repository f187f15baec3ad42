import type { ClientEvents, Clock, ServerEvents } from '@wayfinch/common';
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
  /** Aborts when the session ends. `apiClient` may then carry the token of another user. */
  sessionSignal: AbortSignal;
}

/** What the sync modules of one session share. They also run in Node, without React Native. */
export interface SyncContext extends SyncDependencies {
  userStorage: ScopedStorage;
}

export function createSyncContext(
  storage: KeyValueStorage,
  dependencies: SyncDependencies,
): SyncContext {
  const { userId, sessionSignal } = dependencies;
  const userStorage = createUserStorage(storage, userId);
  // A response that arrives after sign-out must not write the user's data back.
  const write: ScopedStorage['write'] = (key, value) =>
    sessionSignal.aborted ? Promise.resolve() : userStorage.write(key, value);
  return { ...dependencies, userStorage: { ...userStorage, write } };
}
