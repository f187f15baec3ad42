import { randomUUID } from 'node:crypto';
import { createApiClient } from '@wayfinch/mobile/src/services/apiClient';
import { generatePlaceDescription } from '@wayfinch/mobile/src/services/place.api';
import { createSyncContext } from '@wayfinch/mobile/src/services/planSync/syncContext';
import axios, { CanceledError, type AxiosAdapter } from 'axios';
import { io } from 'socket.io-client';
import { expect, it, vi } from 'vitest';
import { createMemoryStorage } from '../support/memoryStorage.ts';

it('cancels a request with an undefined signal once the session has ended', async () => {
  const { apiClient } = createSyncContext(createMemoryStorage(), {
    userId: randomUUID(),
    apiClient: createApiClient(axios.create({ adapter: vi.fn<AxiosAdapter>() }), {
      getToken: () => undefined,
      getLanguage: () => 'en',
      onTokenRejected: vi.fn(),
    }),
    socket: io({ autoConnect: false }),
    clock: { now: () => new Date() },
    logError: vi.fn(),
    sessionSignal: AbortSignal.abort(),
  });

  await expect(generatePlaceDescription(apiClient, randomUUID())).rejects.toThrow(CanceledError);
});
