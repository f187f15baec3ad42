import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}
