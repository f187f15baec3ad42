import type { Clock, PushSender } from '@wayfinch/common';
import type pg from 'pg';
import type { AiClient } from './clients/aiClient.ts';
import type { LinkMetadataClient } from './clients/linkMetadataClient.ts';
import type { Mailer } from './clients/mailer.ts';
import type { ServerConfig } from './config/config.ts';
import type { Logger } from './config/logger.ts';
import { createDatabase, type Database } from './database/database.ts';
import { createSessionLoader, type SessionLoader } from './models/session.model.ts';
import type { Turn } from './models/turn.model.ts';
import { createOcrWorkerPool, type OcrWorkerPool } from './ocr/ocrWorkerPool.ts';
import { createSocketPool } from './realtime/socketPool.ts';
import { createSocketServer, type SocketServer } from './realtime/socketServer.ts';

/** Everything that touches the outside. An entry point creates these. */
export interface ExternalDependencies {
  config: ServerConfig;
  pool: pg.Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  aiClient: AiClient;
  linkMetadataClient: LinkMetadataClient;
  /** Without one, no push message is sent. */
  pushService?: PushSender;
}

export interface Dependencies extends ExternalDependencies {
  database: Database;
  sessionLoader: SessionLoader;
  socketPool: pg.Pool;
  socketServer: SocketServer;
  ocrWorkerPool: OcrWorkerPool;
  /** The turns whose reply this instance is generating. A shutdown waits for them. */
  runningTurns: Set<Turn>;
}

export function createDependencies(externalDependencies: ExternalDependencies): Dependencies {
  const { config, pool, logger } = externalDependencies;
  const database = createDatabase(pool);
  const socketPool = createSocketPool(config.databaseUrl, logger);
  return {
    ...externalDependencies,
    database,
    sessionLoader: createSessionLoader(database),
    socketPool,
    socketServer: createSocketServer(socketPool, logger),
    ocrWorkerPool: createOcrWorkerPool(),
    runningTurns: new Set(),
  };
}
