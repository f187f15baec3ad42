import type { TestApi } from './createTestServer.ts';
import { waitUntil } from './waitUntil.ts';

/** Resolves once each of `instances` has received a Socket.IO heartbeat from all the others. */
export async function waitForPeerDiscovery(instances: TestApi[]): Promise<void> {
  for (const { dependencies } of instances) {
    const { adapter } = dependencies.socketServer.sockets;
    await waitUntil(async () => {
      // Requests the heartbeats, which otherwise take up to 5 s.
      await adapter.init();
      return (await adapter.serverCount()) === instances.length;
    });
  }
}
