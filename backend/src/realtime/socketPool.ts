import { setTimeout as waitForMs } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from '../config/logger.ts';
import { createPool } from '../database/database.ts';

/** One connection listens and one publishes. A second publisher would reorder events. */
const MAX_CONNECTION_COUNT = 2;
/** The time in which the last events are published during a shutdown. */
const END_TIMEOUT_MS = 2000;

/** Creates the pool of the Socket.IO adapter, so that events never queue behind requests. */
export function createSocketPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = createPool(databaseUrl, logger, MAX_CONNECTION_COUNT);
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    // The adapter never releases a lost LISTEN connection: each restart would leak a pool slot.
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
  return pool;
}

/** An adapter that is closed while it connects never releases that connection, so this is bounded. */
export async function endSocketPool(socketPool: pg.Pool): Promise<void> {
  await Promise.race([socketPool.end(), waitForMs(END_TIMEOUT_MS, null, { ref: false })]);
}

/** Calls `onReconnect` each time a new LISTEN connection has replaced a lost one. */
export function watchListenerReconnects(socketPool: pg.Pool, onReconnect: () => void): void {
  let hasListened = false;
  socketPool.on('connect', (client) => {
    // The adapter receives its own heartbeat, so this event arrives on an idle server too.
    client.once('notification', () => {
      if (hasListened) onReconnect();
      hasListened = true;
    });
  });
}
