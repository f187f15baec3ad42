import type { Coordinates } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';
import { METERS_PER_DEGREE } from '../geo/bounds.ts';
import { createAnyOperand } from './sqlExpressions.ts';

export const MAX_CITY_RADIUS_M = 25_000;

/** Splits the position index in two, so that a lookup scans a small box for the many towns. */
const MAX_TOWN_RADIUS_M = 4000;

/** A lighter name is found only when it is typed in full. */
const MIN_PREFIX_MATCH_WEIGHT = 15_000;
const MAX_PREFIX_MATCH_COUNT = 40;
const LAST_CODE_POINT = '\u{10FFFF}';

export type CityRow = Tables['cities'];
export type CityNameRow = Tables['cityNames'];
export type WeightedCity = CityRow & Pick<CityNameRow, 'weight'>;

export async function hasCities(database: Database): Promise<boolean> {
  const row = await database.selectFrom('cities').select('id').limit(1).executeTakeFirst();
  return row !== undefined;
}

export async function insertCities(
  database: Database,
  cities: CityRow[],
  cityNames: CityNameRow[],
): Promise<void> {
  await sql`
    WITH inserted_cities AS (
      INSERT INTO cities (id, name, region, country_code, time_zone, lat, lng, radius_m, is_district)
      SELECT * FROM json_to_recordset(${JSON.stringify(cities)}) AS city(
        id integer, name text, region text, "countryCode" text, "timeZone" text,
        lat float8, lng float8, "radiusM" integer, "isDistrict" boolean
      )
    )
    INSERT INTO city_names (city_id, name, weight)
    SELECT * FROM json_to_recordset(${JSON.stringify(cityNames)})
      AS city_name("cityId" integer, name text, weight integer)
  `.execute(database);
}

/** Building these indexes over the loaded rows is several times faster than maintaining them. */
export async function createCityIndexes(database: Database): Promise<void> {
  await sql`
    CREATE INDEX IF NOT EXISTS city_names_name_idx ON city_names (name);
    CREATE INDEX IF NOT EXISTS large_city_names_name_idx ON city_names (name)
      INCLUDE (city_id, weight) WHERE weight >= ${sql.lit(MIN_PREFIX_MATCH_WEIGHT)};
    CREATE INDEX IF NOT EXISTS cities_position_idx ON cities
      USING gist (project_mercator(lat, lng));
    CREATE INDEX IF NOT EXISTS large_cities_position_idx ON cities
      USING gist (project_mercator(lat, lng)) WHERE radius_m > ${sql.lit(MAX_TOWN_RADIUS_M)};
  `.execute(database);
}

/** Enables index-only scans and collects planner statistics. Cannot run in a transaction. */
export async function vacuumCities(database: Database): Promise<void> {
  await sql`VACUUM (ANALYZE) cities, city_names`.execute(database);
}

/** Returns one row for each matching name, heaviest first. */
export function listCitiesByNames(database: Database, names: string[]): Promise<WeightedCity[]> {
  return database
    .selectFrom('cityNames')
    .innerJoin('cities', 'cities.id', 'cityNames.cityId')
    .selectAll('cities')
    .select('weight')
    .where('cityNames.name', '=', createAnyOperand(names))
    .orderBy('weight', 'desc')
    .orderBy('cities.id')
    .execute();
}

/** Returns every city named `prefix`, and the heaviest of those whose name continues it. */
export async function listCitiesByPrefix(
  database: Database,
  prefix: string,
): Promise<(WeightedCity & { isExactMatch: boolean })[]> {
  // A range in the "C" collation equals LIKE, which PostgreSQL would plan again for each prefix.
  const { rows } = await sql<WeightedCity & { isExactMatch: boolean }>`
    SELECT cities.*, weight, is_exact_match
    FROM (
      SELECT city_id, weight, true AS is_exact_match FROM city_names WHERE name = ${prefix}
      UNION ALL (
        SELECT city_id, weight, false FROM city_names
        WHERE name > (SELECT ${prefix}::text) AND name < (SELECT ${prefix + LAST_CODE_POINT}::text)
          AND weight >= ${sql.lit(MIN_PREFIX_MATCH_WEIGHT)}
        ORDER BY weight DESC LIMIT ${sql.lit(MAX_PREFIX_MATCH_COUNT)}
      )
    ) AS names
    JOIN cities ON cities.id = names.city_id
    ORDER BY weight DESC, cities.id`.execute(database);
  return rows;
}

/** Returns the city around each position. Where cities overlap, the larger one is favored. */
export async function findCitiesAt(
  database: Database,
  positions: Coordinates[],
): Promise<(CityRow | undefined)[]> {
  const positionsJson = JSON.stringify(positions, ['lat', 'lng']);
  const isCityWithin = (radiusM: number) => sql`
    project_mercator(cities.lat, cities.lng) <@ circle(origin, ${sql.lit(radiusM)} / scale_m)`;
  const { rows } = await sql<CityRow & { positionNumber: number }>`
    SELECT position_number, city.*
    FROM ROWS FROM (json_to_recordset(${positionsJson}) AS (lat float8, lng float8))
      WITH ORDINALITY AS positions(lat, lng, position_number),
    LATERAL (
      SELECT project_mercator(lat, lng) AS origin,
        ${sql.lit(METERS_PER_DEGREE)} * greatest(cosd(lat), 0.01) AS scale_m
    ) AS projection,
    LATERAL (
      SELECT cities.*
      FROM cities,
        LATERAL (SELECT (project_mercator(cities.lat, cities.lng) <-> origin) * scale_m)
          AS distances(distance_m)
      WHERE NOT is_district AND distance_m <= radius_m
        AND (${isCityWithin(MAX_TOWN_RADIUS_M)}
          OR (radius_m > ${sql.lit(MAX_TOWN_RADIUS_M)} AND ${isCityWithin(MAX_CITY_RADIUS_M)}))
      ORDER BY distance_m / radius_m ^ 3
      LIMIT 1
    ) AS city
  `.execute(database);
  const cityByIndex = new Map(
    rows.map(({ positionNumber, ...city }) => [positionNumber - 1, city]),
  );
  return positions.map((_position, index) => cityByIndex.get(index));
}
