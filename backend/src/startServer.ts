import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Server } from 'node:net';
import { createApp } from './app.ts';
import type { Dependencies } from './dependencies.ts';
import { startJobRunner } from './jobs/startJobRunner.ts';
import { registerSocketHandlers } from './realtime/registerSocketHandlers.ts';

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Waits for running requests and jobs, then closes the pool. */
  stop: () => Promise<void>;
}

/** Returns the bound port, which differs from `port` when that is 0. */
export async function listenOnPort(server: Server, port: number, host?: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, received ${address}`);
  }
  return address.port;
}

/** Starts HTTP, Socket.IO and the job runner on a database that `prepareDatabase` has prepared. */
export async function startServer(
  dependencies: Dependencies,
  app: RequestListener = createApp(dependencies),
): Promise<RunningServer> {
  const { config, pool, socketServer, ocrWorkerPool } = dependencies;
  const httpServer = createServer(app);
  socketServer.attach(httpServer);
  registerSocketHandlers(dependencies);
  const jobRunner = await startJobRunner(dependencies);
  const port = await listenOnPort(httpServer, config.port, config.host);

  async function stopServer(): Promise<void> {
    // Closing socketServer also closes httpServer.
    await Promise.all([socketServer.close(), jobRunner.stop()]);
    await Promise.all([ocrWorkerPool.stop(), pool.end()]);
  }

  return { port, dependencies, stop: stopServer };
}
