import { once } from 'node:events';
import type { Server } from 'node:net';
import { setTimeout as waitForMs } from 'node:timers/promises';
import type { Express } from 'express';
import { createApp } from './app.ts';
import { OperatorError } from './cli/runProgram.ts';
import { createHttpServer } from './createHttpServer.ts';
import type { Dependencies } from './dependencies.ts';
import { startJobRunner } from './jobs/startJobRunner.ts';
import { registerSocketHandlers } from './realtime/registerSocketHandlers.ts';
import { endSocketPool } from './realtime/socketPool.ts';
import { drainTurns } from './services/assistant/drainTurns.ts';
import { trackOpenResponses } from './trackOpenResponses.ts';

/** The time in which a reply that the shutdown has failed sends its error response. */
const LAST_RESPONSE_TIMEOUT_MS = 2000;

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Waits up to SHUTDOWN_TIMEOUT_S for running requests and replies, then closes the pools. */
  stop: () => Promise<void>;
}

/** Returns the bound port, which differs from `port` when that is 0. */
export async function listenOnPort(server: Server, port: number, host?: string): Promise<number> {
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new OperatorError(
      `Cannot listen on port ${port}. Stop the program that uses it, or change PORT or HOST.\n  ${String(error)}`,
    );
  });
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, received ${address}`);
  }
  return address.port;
}

/** Starts HTTP, Socket.IO and the job runner on a database that `prepareDatabase` has prepared. */
export async function startServer(
  dependencies: Dependencies,
  app: Express = createApp(dependencies),
): Promise<RunningServer> {
  const { config, pool, socketPool, socketServer, ocrWorkerPool } = dependencies;
  const httpServer = createHttpServer(app);
  socketServer.attach(httpServer);
  registerSocketHandlers(dependencies);
  const disableKeepAlive = trackOpenResponses(httpServer);
  const jobRunner = await startJobRunner(dependencies);
  const port = await listenOnPort(httpServer, config.port, config.host);

  async function drainRequests(): Promise<void> {
    const deadlineSignal = AbortSignal.timeout(config.shutdownTimeoutMs);
    disableKeepAlive();
    // Closing socketServer also closes httpServer, and resolves after its last connection.
    const serverClose = socketServer.close();
    await Promise.race([serverClose, once(deadlineSignal, 'abort')]);
    await drainTurns(dependencies, deadlineSignal);
    await Promise.race([serverClose, waitForMs(LAST_RESPONSE_TIMEOUT_MS, null, { ref: false })]);
    httpServer.closeAllConnections();
  }

  async function stopServer(): Promise<void> {
    await Promise.all([drainRequests(), jobRunner.stop()]);
    await Promise.all([ocrWorkerPool.stop(), pool.end(), endSocketPool(socketPool)]);
  }

  return { port, dependencies, stop: stopServer };
}
