import { sql, type Selectable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';
import { METERS_PER_DEGREE } from '../geo/bounds.ts';
import { listSearchNames, type SearchColumns } from '../search/searchColumns.ts';

/** A public place, from a catalog file or an import, without its derived search columns. */
export type PublicPlace = Omit<Selectable<Tables['places']>, keyof SearchColumns>;

const PUBLIC_PLACE_COLUMNS = [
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

/** Every other column is `text`. */
const SQL_TYPE_BY_COLUMN: Partial<Record<keyof PublicPlace, string>> = {
  id: 'uuid',
  alternateNames: 'text[]',
  interests: 'text[]',
  lat: 'float8',
  lng: 'float8',
  openingIntervals: 'jsonb',
  durationMinutes: 'integer',
  priceLevel: 'smallint',
  isIndoor: 'boolean',
  isChildFriendly: 'boolean',
  isReservationRecommended: 'boolean',
  isTopSight: 'boolean',
  mealTypes: 'text[]',
  rating: 'float8',
  isCurated: 'boolean',
  isListed: 'boolean',
  prominence: 'float8',
  sources: 'jsonb',
};

/** Writes whole rows and adds their lexemes to `search_words`. The ids must be distinct. */
export async function upsertPublicPlaces(
  database: Database,
  rows: { place: PublicPlace; searchColumns: SearchColumns }[],
): Promise<void> {
  const columnNames = [...PUBLIC_PLACE_COLUMNS, 'searchNames', 'searchContext', 'searchVector'];
  const columns = sql.join(columnNames.map((column) => sql.ref(column)));
  const newValues = sql.join(columnNames.map((column) => sql.ref(`excluded.${column}`)));
  const placeFields = PUBLIC_PLACE_COLUMNS.map((column) =>
    sql.raw(`"${column}" ${SQL_TYPE_BY_COLUMN[column] ?? 'text'}`),
  );
  await sql`
    WITH written_places AS (
      INSERT INTO places (${columns})
      SELECT * FROM ROWS FROM (
        json_to_recordset(${JSON.stringify(rows.map((row) => row.place))})
          AS (${sql.join(placeFields)}),
        json_to_recordset(${JSON.stringify(rows.map((row) => row.searchColumns))})
          AS ("searchNames" text[], "searchContext" text[], "searchVector" tsvector)
      )
      ON CONFLICT (id) DO UPDATE SET (${columns}) = (${newValues}) WHERE places.origin = 'catalog'
      RETURNING search_vector
    )
    INSERT INTO search_words
    SELECT DISTINCT unnest(tsvector_to_array(search_vector)) FROM written_places
    ON CONFLICT DO NOTHING
  `.execute(database);
}

/** Returns the places with the same id or Wikidata id, and the nearby curated or same-named ones. */
export function listPossibleDuplicates(
  database: Database,
  places: PublicPlace[],
  maxDistanceM: number,
): Promise<PublicPlace[]> {
  const keys = places.map((place) => {
    const { id, wikidataId, lat, lng } = place;
    return { id, wikidataId, lat, lng, names: listSearchNames(place) };
  });
  // OFFSET 0 keeps each lookup a parameterized index scan while the table statistics are stale.
  const duplicateIds = sql<string>`ANY(ARRAY(
    SELECT duplicate.id
    FROM json_to_recordset(${JSON.stringify(keys)})
      AS incoming(id uuid, "wikidataId" text, lat float8, lng float8, names text[]),
    LATERAL (
      SELECT incoming.id
      UNION ALL
      SELECT id FROM places WHERE wikidata_id = incoming."wikidataId"
      UNION ALL
      SELECT id FROM places
      WHERE (is_curated OR search_names && incoming.names) AND location <@ circle(
        project_mercator(incoming.lat, incoming.lng),
        ${maxDistanceM / METERS_PER_DEGREE} / greatest(cosd(incoming.lat), 0.01)
      )
      OFFSET 0
    ) AS duplicate
  ))`;
  return database
    .selectFrom('places')
    .select(PUBLIC_PLACE_COLUMNS)
    .where('id', '=', duplicateIds)
    .where('origin', '=', 'catalog')
    .orderBy('isCurated', 'desc')
    .orderBy('id')
    .execute();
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

export async function listPublicPlaceIds(
  database: Database,
  key: { id: string } | { wikidataId: string },
): Promise<string[]> {
  const rows = await database
    .selectFrom('places')
    .select('id')
    .where((builder) => builder.and({ ...key, origin: 'catalog' }))
    .execute();
  return rows.map((row) => row.id);
}
