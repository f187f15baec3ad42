import type { Clock, PushSender } from '@wayfinch/common';
import type pg from 'pg';
import type { AiClient } from './clients/aiClient.ts';
import type { LinkMetadataClient } from './clients/linkMetadataClient.ts';
import type { Mailer } from './clients/mailer.ts';
import type { ServerConfig } from './config/config.ts';
import type { Logger } from './config/logger.ts';
import { createDatabase, type Database } from './database/database.ts';
import { createOcrWorkerPool, type OcrWorkerPool } from './ocr/ocrWorkerPool.ts';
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
  socketServer: SocketServer;
  ocrWorkerPool: OcrWorkerPool;
}

export function createDependencies(externalDependencies: ExternalDependencies): Dependencies {
  const { pool, logger } = externalDependencies;
  return {
    ...externalDependencies,
    database: createDatabase(pool),
    socketServer: createSocketServer(pool, logger),
    ocrWorkerPool: createOcrWorkerPool(),
  };
}
