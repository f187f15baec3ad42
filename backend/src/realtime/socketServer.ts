import { createAdapter } from '@socket.io/postgres-adapter';
import type { ClientEvents, ServerEvents } from '@wayfinch/common';
import type pg from 'pg';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Logger } from '../config/logger.ts';
import { watchListenerReconnects } from './socketPool.ts';

const MAX_CLIENT_MESSAGE_BYTES = 10_000;

interface SocketData {
  userId: string;
  sessionId: string;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createSocketServer(socketPool: pg.Pool, logger: Logger): SocketServer {
  const socketServer: SocketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(socketPool, {
      errorHandler: (error) => logger.warn('Socket.IO adapter query failed', { error }),
    }),
  });
  watchListenerReconnects(socketPool, () => {
    // Events of other instances were missed. A client whose transport closes rejoins and refetches.
    for (const socket of socketServer.sockets.sockets.values()) socket.conn.close();
  });
  return socketServer;
}
