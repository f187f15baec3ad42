import type { PushMessage, PushReceiver } from '@wayfinch/common';
import type { AppAdapters } from '@wayfinch/mobile/src/adapters/appAdapters';

const TOKEN_KEY = 'dev:pushToken';

/** The device side of the fake: on registration, it receives what was sent while the app was away. */
export function createFakePushReceiver({
  httpClient,
  storage,
}: Pick<AppAdapters, 'httpClient' | 'storage'>): PushReceiver {
  const listeners = new Set<(message: PushMessage) => void>();

  async function deliverHeldMessages(token: string): Promise<void> {
    const { data } = await httpClient.post<{ items: PushMessage[] }>(
      `/dev/push/deliveries?token=${token}`,
    );
    for (const message of data.items) listeners.forEach((listener) => listener(message));
  }

  return {
    register: async () => {
      const token = (await storage.getItem(TOKEN_KEY)) ?? Math.random().toString(36).slice(2);
      await storage.setItem(TOKEN_KEY, token);
      await deliverHeldMessages(token);
      return token;
    },
    onReceive: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
