import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

function selectPlaceJson(idColumn: string) {
  return sql`(
    SELECT json_build_object('id', id, 'name', name, 'lat', lat, 'lng', lng, 'origin', origin)
    FROM places WHERE places.id = ${sql.ref(idColumn)}
  )`;
}

/** An expression on `plans`. It leaves out the notes that other members wrote. */
function selectOwnStopsJson(userId: string) {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', id,
      'place', ${selectPlaceJson('stops.placeId')},
      'dayNumber', day_number,
      'note', CASE note_author_id WHEN ${userId} THEN note END,
      'durationMinutes', duration_minutes,
      'localTip', local_tip,
      'mealType', meal_type,
      'legTravelMode', leg_travel_mode,
      'fixedStartTime', fixed_start_time,
      'removedAt', removed_at
    ) ORDER BY day_number, index_in_day), '[]')
    FROM stops WHERE plan_id = plans.id
  )`;
}

export async function listPlanRows(database: Database, userId: string) {
  const namedStops = database
    .selectFrom('stops')
    .innerJoin('places', 'places.id', 'stops.placeId')
    .select(['stops.id as stopId', 'planId', 'places.name as placeName']);

  return {
    folders: await database
      .selectFrom('folders')
      .innerJoin('folderMembers', 'folderMembers.folderId', 'folders.id')
      .select((builder) => ['id', 'name', builder('ownerId', '=', userId).as('isOwner')])
      .where('userId', '=', userId)
      .orderBy('joinOrder')
      .execute(),
    plans: await database
      .selectFrom('plans')
      .select(['id', 'folderId', 'sourcePostId', 'title', 'startDate', 'endDate', 'dayCount'])
      .select(['travelMode', 'isRoundTrip', 'dayStartTimes', 'routeResults'])
      .select(['createdAt', 'updatedAt'])
      .select(selectPlaceJson('plans.accommodationId').as('accommodation'))
      .select(selectOwnStopsJson(userId).as('stops'))
      .where('ownerId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    stopsAddedToOtherPlans: await namedStops
      .innerJoin('plans', 'plans.id', 'stops.planId')
      .where('addedBy', '=', userId)
      .where('ownerId', '<>', userId)
      .execute(),
    notesInOtherPlans: await namedStops
      .innerJoin('plans', 'plans.id', 'stops.planId')
      .select('note')
      .where('noteAuthorId', '=', userId)
      .where('ownerId', '<>', userId)
      .execute(),
    visitedStops: await namedStops
      .innerJoin('visitedStops', 'visitedStops.stopId', 'stops.id')
      .where('userId', '=', userId)
      .execute(),
  };
}
