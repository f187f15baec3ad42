import type { Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

export async function listCatalogFileHashes(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('destinations').select('fileHash').execute();
  return rows.map((row) => row.fileHash);
}

export async function upsertDestination(
  database: Database,
  row: Insertable<Tables['destinations']>,
): Promise<void> {
  await database
    .insertInto('destinations')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}
