import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import pg from 'pg';

/** Bounds the memory of each connection. Further statements run unprepared. */
const MAX_PREPARED_STATEMENT_COUNT = 500;

/** "cached plan must not change result type", after a migration by another instance. */
const SQLSTATE_FEATURE_NOT_SUPPORTED = '0A000';

const statementNameByText = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNameByText.has(text) && statementNameByText.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNameByText.set(text, `wayfinch_${statementNameByText.size}`);
  }
  return statementNameByText.get(text);
}

class PreparingClient implements PostgresPoolClient {
  readonly #client: pg.PoolClient;
  #hasStaleStatement = false;

  constructor(client: pg.PoolClient) {
    this.#client = client;
  }

  query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  query(text: unknown, values: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new TypeError('text must be a string, received a cursor');

    // A text without parameters may hold several statements, which cannot be prepared.
    const name = values.length > 0 ? getStatementName(text) : undefined;
    return this.#client.query({ name, text }, [...values]).catch((error: unknown) => {
      this.#hasStaleStatement ||=
        error instanceof pg.DatabaseError && error.code === SQLSTATE_FEATURE_NOT_SUPPORTED;
      throw error;
    });
  }

  release(isBroken?: boolean): void {
    this.#client.release(this.#hasStaleStatement || isBroken);
  }
}

/** Adapts `pool` for Kysely, so that a connection parses a statement once and can reuse its plan. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  // Kysely keeps state for each client object, so a connection always has the same one.
  const adapterByClient = new WeakMap<pg.PoolClient, PreparingClient>();

  async function connectClient(): Promise<PreparingClient> {
    const client = await pool.connect();
    const adapter = adapterByClient.get(client) ?? new PreparingClient(client);
    adapterByClient.set(client, adapter);
    return adapter;
  }

  return { connect: connectClient, end: () => pool.end() };
}
