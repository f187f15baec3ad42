import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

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
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
