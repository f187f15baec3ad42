import type { TestApi } from '../../support/createTestServer.ts';

/** Returns the tables, in any schema, with a row whose text form contains one of `texts`. */
export async function listTablesContaining(server: TestApi, texts: string[]): Promise<string[]> {
  const { pool } = server.dependencies;
  const { rows: tables } = await pool.query<{ name: string }>(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const scans = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} AS record WHERE record::text LIKE ANY($1)`,
  );
  const patterns = texts.map((text) => `%${text}%`);
  const { rows } = await pool.query<{ name: string }>(scans.join(' UNION '), [patterns]);
  return rows.map(({ name }) => name);
}

/** Returns every column that has a foreign key to `users`. */
export async function listUserColumns({ dependencies }: TestApi) {
  const { rows } = await dependencies.pool.query<{ tableName: string; columnName: string }>(`
    SELECT conrelid::regclass::text AS "tableName", attname AS "columnName"
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE contype = 'f' AND confrelid = 'users'::regclass`);
  return rows;
}
