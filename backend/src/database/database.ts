import { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from '../config/logger.ts';
import { createPreparingPool } from './preparedStatements.ts';
import { CamelCaseResultPlugin, SnakeCaseDialect } from './snakeCase.ts';
import type { Tables } from './tables.ts';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const MAX_CONNECTION_COUNT = 12;
const CONNECTION_TIMEOUT_MS = 10_000;
const TCP_KEEP_ALIVE_DELAY_MS = 10_000;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A calendar date stays a string: a Date would shift with the time zone of the process.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function createPool(
  databaseUrl: string,
  logger: Logger,
  maxConnectionCount = MAX_CONNECTION_COUNT,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Idle connections stay open, because a new one has to prepare and plan every statement again.
    idleTimeoutMillis: 0,
    // After a failover, only a probe reveals that a waiting connection has no peer.
    keepAlive: true,
    keepAliveInitialDelayMillis: TCP_KEEP_ALIVE_DELAY_MS,
    // JIT compilation adds 50 ms or more to spatial queries, whose cost PostgreSQL overestimates.
    options: '-c jit=off',
  });
  // Without both listeners, a PostgreSQL restart ends the process with an unhandled error event.
  const logConnectionError = (error: Error) => logger.warn('PostgreSQL connection lost', { error });
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new SnakeCaseDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCaseResultPlugin({ maintainNestedObjectKeys: true })],
  });
}
