import { OperatorError } from '@wayfinch/backend/src/cli/runProgram.ts';
import type pg from 'pg';
import { createServerDatabase, runServerStatement } from './postgresServer.ts';

const MARKER_TABLE_NAME = 'wayfinch_dev_marker';

/** Creates the dev database when it is missing. Refuses a database that holds other data. */
export async function claimDevDatabase(pool: pg.Pool, databaseName: string): Promise<void> {
  const { rowCount } = await runServerStatement('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) await createServerDatabase(databaseName);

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
