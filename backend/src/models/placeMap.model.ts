import type { NearbyQuery, Place, ViewportQuery } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { computeCircleBounds, splitAtAntimeridian, type Bounds } from '../geo/bounds.ts';
import { isInsideCircle, sortByDistance } from '../geo/circles.ts';
import { isLocationInBounds, measureLocationDistance } from './sqlExpressions.ts';
import { PLACE_COLUMNS } from './place.model.ts';

/** Above this count, walking the prominence index is faster than sorting the viewport's places. */
const MAX_SORTED_PLACE_COUNT = 2000;

function selectListedPlaces(
  database: Database,
  { category, minRating }: Pick<NearbyQuery, 'category' | 'minRating'>,
) {
  let places = database.selectFrom('places').where('isListed', '=', true);
  if (category) places = places.where('category', '=', category);
  if (minRating) places = places.where('rating', '>=', minRating);
  return places;
}

/** Returns the nearest places within `query.radiusM`, nearest first. */
export async function listNearestPlaces(database: Database, query: NearbyQuery): Promise<Place[]> {
  const places: Place[] = [];
  for (const bounds of splitAtAntimeridian(computeCircleBounds(query))) {
    // For the bounds beyond longitude 180, the origin moves by a full turn to lie next to them.
    const isOriginInside = bounds.west <= query.lng && query.lng <= bounds.east;
    const lng = isOriginInside ? query.lng : query.lng - 360 * Math.sign(query.lng);
    const nearestPlaces = await selectListedPlaces(database, query)
      .select(PLACE_COLUMNS)
      .where(isLocationInBounds(bounds))
      .orderBy(measureLocationDistance({ lat: query.lat, lng }))
      .limit(query.limit)
      .execute();
    places.push(...nearestPlaces.filter((place) => isInsideCircle(place, query)));
  }
  return sortByDistance(places, query).slice(0, query.limit);
}

async function isDense(database: Database, bounds: Bounds): Promise<boolean> {
  for (const part of splitAtAntimeridian(bounds)) {
    const row = await database
      .selectFrom('places')
      .select(sql.lit(1).as('one'))
      .where(isLocationInBounds(part))
      .offset(MAX_SORTED_PLACE_COUNT)
      .limit(1)
      .executeTakeFirst();
    if (row) return true;
  }
  return false;
}

/** Tests `lat` and `lng`, which the prominence index holds and the GiST index does not serve. */
function areCoordinatesInBounds({ south, west, north, east }: Bounds) {
  const lngCondition =
    west <= east ? sql`lng BETWEEN ${west} AND ${east}` : sql`(lng >= ${west} OR lng <= ${east})`;
  return sql<boolean>`lat BETWEEN ${south} AND ${north} AND ${lngCondition}`;
}

/** Returns the most prominent places of the viewport, most prominent first. */
export async function listProminentPlaces(
  database: Database,
  query: ViewportQuery,
): Promise<Place[]> {
  // PostgreSQL estimates the same row count for every box, so it cannot choose the index itself.
  const isInViewport = (await isDense(database, query))
    ? areCoordinatesInBounds(query)
    : isLocationInBounds(query);
  const placeIds = selectListedPlaces(database, query)
    .select('id')
    .where(isInViewport)
    .orderBy('prominence', 'desc')
    .orderBy('id')
    .limit(query.limit);
  return database
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('id', 'in', placeIds)
    .orderBy('prominence', 'desc')
    .orderBy('id')
    .execute();
}
