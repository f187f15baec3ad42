import type { ClientEvents, ServerEvents } from '@wayfinch/common';
import { io, type Socket } from 'socket.io-client';
import type { TestApi } from './createTestServer.ts';

export type TestSocket = Socket<ServerEvents, ClientEvents>;

/** Rejects with the handshake error. The socket closes when the server stops. */
export function connectSocket(
  { url }: TestApi,
  token: string,
  extraHeaders?: Record<string, string>,
): Promise<TestSocket> {
  const socket: TestSocket = io(url, {
    auth: { token },
    extraHeaders,
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
