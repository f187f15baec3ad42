import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { resolveBackendPath } from '../resolveBackendPath.ts';
import type { Database } from './database.ts';

const MIGRATION_DIRECTORY = resolveBackendPath('src/database/migrations');

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      up: async (transaction) => {
        await sql.raw(statements).execute(transaction);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: readMigrations } });
  const { error, results } = await migrator.migrateToLatest();
  if (!error) return;

  const failedName = results?.find((result) => result.status === 'Error')?.migrationName;
  if (failedName)
    throw new Error(`Migration ${failedName} failed and was rolled back`, { cause: error });
  throw new Error('Migrations did not start. A newer release may have migrated this database.', {
    cause: error,
  });
}
