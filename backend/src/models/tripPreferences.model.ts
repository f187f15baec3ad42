import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

type TripPreferencesRow = Tables['tripPreferences'];

export function findTripPreferences(
  database: Database,
  userId: string,
): Promise<TripPreferencesRow | undefined> {
  return database
    .selectFrom('tripPreferences')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function upsertTripPreferences(
  database: Database,
  row: TripPreferencesRow,
): Promise<void> {
  await database
    .insertInto('tripPreferences')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}
