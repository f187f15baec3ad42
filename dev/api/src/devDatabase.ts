import { OperatorError } from '@wayfinch/backend/src/cli/runProgram.ts';
import { assertUsableDatabase } from '@wayfinch/backend/src/database/assertUsableDatabase.ts';
import { createLogger } from '@wayfinch/backend/src/config/logger.ts';
import { createPool } from '@wayfinch/backend/src/database/database.ts';
import { prepareDatabase } from '@wayfinch/backend/src/database/prepareDatabase.ts';
import type pg from 'pg';
import { createServerDatabase, getDatabaseName, runServerStatement } from './postgresServer.ts';

const MARKER_TABLE_NAME = 'wayfinch_dev_marker';

/** Creates the dev database when it is missing. Refuses a database that holds other data. */
async function claimDevDatabase(pool: pg.Pool, databaseName: string): Promise<void> {
  const { rowCount } = await runServerStatement('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) await createServerDatabase(databaseName);
  await assertUsableDatabase(pool);

  const { rows: tables } = await pool.query<{ name: string }>(
    'SELECT relname AS name FROM pg_stat_user_tables',
  );
  if (tables.some((table) => table.name === MARKER_TABLE_NAME)) return;
  if (tables.length > 0) {
    throw new OperatorError(
      `The database "${databaseName}" has tables that the dev server did not create. Set DATABASE_URL to a new or empty database.`,
    );
  }
  await pool.query(`CREATE TABLE ${MARKER_TABLE_NAME} ()`);
}

export async function setUpDevDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  console.log(`Preparing the database "${databaseName}"...`);
  const pool = createPool(databaseUrl, createLogger('warn'));
  try {
    await claimDevDatabase(pool, databaseName);
    await prepareDatabase(pool);
  } finally {
    await pool.end();
  }
}
