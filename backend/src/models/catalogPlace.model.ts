import { sql, type Selectable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';
import type { SearchColumns } from '../search/searchColumns.ts';

/** A public place, from a catalog file or an import, without its derived search columns. */
export type PublicPlace = Omit<Selectable<Tables['places']>, keyof SearchColumns>;

export const PUBLIC_PLACE_COLUMNS = [
  'id',
  'origin',
  'name',
  'localName',
  'alternateNames',
  'wikidataId',
  'category',
  'type',
  'interests',
  'destinationId',
  'city',
  'district',
  'address',
  'countryCode',
  'lat',
  'lng',
  'timeZone',
  'openingHours',
  'openingIntervals',
  'durationMinutes',
  'priceLevel',
  'isIndoor',
  'isChildFriendly',
  'isReservationRecommended',
  'isTopSight',
  'mealTypes',
  'bestTimeOfDay',
  'rating',
  'reason',
  'localTip',
  'description',
  'isCurated',
  'isListed',
  'prominence',
  'sources',
] as const;

const WRITTEN_COLUMNS = [
  ...PUBLIC_PLACE_COLUMNS,
  'searchNames',
  'searchContext',
  'searchVector',
] as const;

const COLUMN_NAME_PAIRS = WRITTEN_COLUMNS.map((property) => ({
  property,
  sqlName: property.replace(/[A-Z]/g, '_$&').toLowerCase(),
}));

/** Writes whole rows and adds their lexemes to `search_words`. The ids must be distinct. */
export async function upsertPublicPlaces(
  database: Database,
  places: (PublicPlace & SearchColumns)[],
): Promise<void> {
  const records = places.map((place) =>
    Object.fromEntries(
      COLUMN_NAME_PAIRS.map(({ property, sqlName }) => [sqlName, place[property]]),
    ),
  );
  const columns = sql.join(WRITTEN_COLUMNS.map((column) => sql.ref(column)));
  const newValues = sql.join(WRITTEN_COLUMNS.map((column) => sql.ref(`excluded.${column}`)));
  await sql`
    WITH written_places AS (
      INSERT INTO places (${columns})
      SELECT ${columns} FROM jsonb_populate_recordset(NULL::places, ${JSON.stringify(records)})
      ON CONFLICT (id) DO UPDATE SET (${columns}) = (${newValues})
      RETURNING search_vector
    )
    INSERT INTO search_words
    SELECT DISTINCT unnest(tsvector_to_array(search_vector)) FROM written_places
    ON CONFLICT DO NOTHING
  `.execute(database);
}

/** A place that left its catalog file keeps its row, because plans and visits refer to it. */
export async function unlistCuratedPlaces(
  database: Database,
  destinationId: string,
): Promise<void> {
  await database
    .updateTable('places')
    .set({ isListed: false, searchVector: null })
    .where('destinationId', '=', destinationId)
    .where('isCurated', '=', true)
    .execute();
}

/** Merges the GIN pending lists and refreshes planner statistics. Cannot run in a transaction. */
export async function vacuumPlaces(database: Database): Promise<void> {
  await sql`VACUUM (ANALYZE) places, search_words`.execute(database);
}
