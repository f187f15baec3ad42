import type { Area, Place } from '@wayfinch/common';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';
import { computeCircleBounds, type Circle } from '../geo/bounds.ts';
import { isInsideCircle } from '../geo/circles.ts';
import { createIdOperand, isLocationInBounds, listJsonFields } from './sqlExpressions.ts';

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

export const PLACE_JSON_FIELDS = listJsonFields(PLACE_COLUMNS);

const SCHEDULING_COLUMNS = [
  'localName',
  'alternateNames',
  'interests',
  'openingHours',
  'priceLevel',
  'isIndoor',
  'isChildFriendly',
  'isReservationRecommended',
  'isTopSight',
  'mealTypes',
  'bestTimeOfDay',
  'reason',
  'localTip',
  'description',
  'prominence',
] as const;

const MAX_CANDIDATE_SIGHT_COUNT = 90;
const MAX_CANDIDATE_FOOD_COUNT = 30;

/** A place with everything that ranking, scheduling and a reply need. */
export type CandidatePlace = Place &
  Pick<Selectable<Tables['places']>, (typeof SCHEDULING_COLUMNS)[number]>;

/** An expression for the place whose id is in `idColumn`, which is qualified by its table. */
export function selectPlaceJson(idColumn: string) {
  return sql<Place | null>`(
    SELECT to_json(place)
    FROM (SELECT ${PLACE_JSON_FIELDS} FROM places WHERE id = ${sql.ref(idColumn)}) AS place
  )`;
}

/** Inserts travelers' pins and approximate locations. An existing id keeps its row. */
export async function insertPrivatePlaces(database: Database, places: Place[]): Promise<void> {
  if (places.length === 0) return;
  await database
    .insertInto('places')
    .values(places.map((place) => ({ ...place, openingIntervals: null })))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** Returns places of every origin, so the caller checks access. */
export function listPlacesByIds(database: Database, placeIds: string[]): Promise<Place[]> {
  return database
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('id', '=', createIdOperand(placeIds))
    .execute();
}

/** Returns places of every origin, so the caller checks access. */
export function listCandidatePlacesByIds(
  database: Database,
  placeIds: string[],
): Promise<CandidatePlace[]> {
  return database
    .selectFrom('places')
    .select([...PLACE_COLUMNS, ...SCHEDULING_COLUMNS])
    .where('id', '=', createIdOperand(placeIds))
    .execute();
}

/**
 * Returns the sights of an area, then its food places. In both groups, curated places come before
 * imported ones, most prominent first.
 */
export async function listCandidatePlaces(
  database: Database,
  area: Circle & Pick<Area, 'destinationId'>,
): Promise<CandidatePlace[]> {
  const { destinationId } = area;
  const candidates = database
    .selectFrom('places')
    .select([...PLACE_COLUMNS, ...SCHEDULING_COLUMNS])
    .where('isListed', '=', true)
    .where((builder) =>
      destinationId
        ? builder('destinationId', '=', destinationId)
        : isLocationInBounds(computeCircleBounds(area)),
    )
    .orderBy('isCurated', 'desc')
    .orderBy('prominence', 'desc')
    .orderBy('id');
  const groups = await Promise.all([
    candidates.where('category', '!=', 'food').limit(MAX_CANDIDATE_SIGHT_COUNT).execute(),
    candidates.where('category', '=', 'food').limit(MAX_CANDIDATE_FOOD_COUNT).execute(),
  ]);
  return groups.flat().filter((place) => isInsideCircle(place, area));
}
