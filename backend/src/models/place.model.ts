import type { Place } from '@wayfinch/common';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

export type NewPlaceRow = Insertable<Tables['places']>;

/** The columns of `Place`. */
export const PLACE_COLUMNS = [
  'places.id',
  'places.origin',
  'places.name',
  'places.lat',
  'places.lng',
  'places.category',
  'places.type',
  'places.destinationId',
  'places.city',
  'places.district',
  'places.countryCode',
  'places.rating',
  'places.durationMinutes',
  'places.timeZone',
  'places.openingIntervals',
] as const;

export async function upsertPlace(database: Database, row: NewPlaceRow): Promise<void> {
  await database
    .insertInto('places')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

/** Returns places of every origin, so the caller checks access. */
export function listPlacesByIds(database: Database, placeIds: string[]): Promise<Place[]> {
  return database
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('id', '=', sql<string>`ANY(${placeIds})`)
    .execute();
}
