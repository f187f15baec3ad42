import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { loadReferenceData } from '../catalog/loadReferenceData.ts';
import { assertUsableDatabase } from './assertUsableDatabase.ts';
import { createDatabase } from './database.ts';
import { migrateDatabase } from './migrateDatabase.ts';

/** Migrates the schema and loads the bundled data. Instances that start together run it in turn. */
export async function prepareDatabase(pool: pg.Pool): Promise<void> {
  await assertUsableDatabase(pool);
  const lockClient = await pool.connect();
  try {
    await lockClient.query("SELECT pg_advisory_lock(hashtext('wayfinch.prepareDatabase'))");
    const database = createDatabase(pool);
    await runMigrations({ pgPool: pool });
    await migrateDatabase(database);
    await loadReferenceData(database);
  } finally {
    // Closing the connection releases the advisory lock.
    lockClient.release(true);
  }
}
