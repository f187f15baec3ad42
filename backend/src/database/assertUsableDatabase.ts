import type pg from 'pg';
import { OperatorError } from '../cli/runProgram.ts';

interface DatabaseProperties {
  encoding: string;
  canCreateObjects: boolean;
}

async function readDatabaseProperties(pool: pg.Pool): Promise<DatabaseProperties | undefined> {
  try {
    const { rows } = await pool.query<DatabaseProperties>(`
      SELECT current_setting('server_encoding') AS encoding,
        has_database_privilege(current_database(), 'CREATE')
          AND has_schema_privilege(current_schema(), 'CREATE') AS "canCreateObjects"`);
    return rows[0];
  } catch (error) {
    // A host name with several addresses fails with an AggregateError that has no message.
    const cause = error instanceof AggregateError ? error.errors.join(', ') : String(error);
    throw new OperatorError(`Cannot connect to the database at DATABASE_URL.\n  ${cause}`);
  }
}

/** Throws an OperatorError that names the setup fault of the database at DATABASE_URL. */
export async function assertUsableDatabase(pool: pg.Pool): Promise<void> {
  const properties = await readDatabaseProperties(pool);
  if (!properties?.canCreateObjects) {
    throw new OperatorError(
      'The role in DATABASE_URL cannot create tables and schemas. Make it the owner:\n  ALTER DATABASE <database> OWNER TO <role>',
    );
  }
  if (properties.encoding !== 'UTF8') {
    throw new OperatorError(
      `The database encoding must be UTF8, received ${properties.encoding}. Create the database again:\n  createdb --encoding UTF8 --template template0 --owner <role> <database>`,
    );
  }
}
