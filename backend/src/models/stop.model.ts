import type { Stop } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { PLACE_JSON_FIELDS } from './place.model.ts';
import { createIdOperand, listJsonFields } from './sqlExpressions.ts';

interface PositionedStop extends Stop {
  indexInDay: number;
}

const STOP_JSON_FIELDS = listJsonFields([
  'stops.id',
  'stops.placeId',
  'stops.dayNumber',
  'stops.note',
  'stops.durationMinutes',
  'stops.localTip',
  'stops.mealType',
  'stops.legTravelMode',
  'stops.fixedStartTime',
  'stops.addedBy',
  'stops.updatedBy',
  'stops.updatedVersion',
]);

/**
 * An expression for the ordered stops of a row of `plans`, with the `visited` values of `userId`.
 * With the plan id as a parameter, its statistics could make PostgreSQL plan every read again.
 */
export function selectStopsJson(userId: string, removedStopIds?: string[]) {
  const condition = removedStopIds
    ? sql`stops.removed_at IS NOT NULL AND stops.id = ANY(${removedStopIds})`
    : sql`stops.removed_at IS NULL`;
  return sql<Stop[]>`(
    SELECT coalesce(json_agg(stop ORDER BY stops.day_number, stops.index_in_day), '[]')
    FROM stops JOIN places ON places.id = stops.place_id,
    LATERAL (SELECT ${PLACE_JSON_FIELDS}) AS place,
    LATERAL (
      SELECT ${STOP_JSON_FIELDS}, place,
        EXISTS (SELECT FROM visited_stops WHERE stop_id = stops.id AND user_id = ${userId}) AS visited
    ) AS stop
    WHERE stops.plan_id = plans.id AND ${condition}
  )`;
}

export async function listRemovedStops(
  database: Database,
  { planId, userId, stopIds }: { planId: string; userId: string; stopIds: string[] },
): Promise<Stop[]> {
  if (stopIds.length === 0) return [];
  const { stops } = await database
    .selectFrom('plans')
    .select(selectStopsJson(userId, stopIds).as('stops'))
    .where('id', '=', planId)
    .executeTakeFirstOrThrow();
  return stops;
}

/** Returns the number of rows written. A stop whose id belongs to another plan is not written. */
export async function upsertStops(
  database: Database,
  planId: string,
  stops: PositionedStop[],
): Promise<number> {
  if (stops.length === 0) return 0;
  const rows = stops.map((stop) => ({
    id: stop.id,
    plan_id: planId,
    place_id: stop.placeId,
    day_number: stop.dayNumber,
    index_in_day: stop.indexInDay,
    note: stop.note,
    duration_minutes: stop.durationMinutes,
    local_tip: stop.localTip,
    meal_type: stop.mealType,
    leg_travel_mode: stop.legTravelMode,
    fixed_start_time: stop.fixedStartTime,
    added_by: stop.addedBy,
    updated_by: stop.updatedBy,
    note_author_id: stop.note && stop.updatedBy,
    updated_version: stop.updatedVersion,
  }));
  const { numAffectedRows } = await sql`
    INSERT INTO stops SELECT * FROM json_populate_recordset(NULL::stops, ${JSON.stringify(rows)})
    ON CONFLICT (id) DO UPDATE SET
      place_id = excluded.place_id,
      day_number = excluded.day_number,
      index_in_day = excluded.index_in_day,
      note = excluded.note,
      duration_minutes = excluded.duration_minutes,
      local_tip = excluded.local_tip,
      meal_type = excluded.meal_type,
      leg_travel_mode = excluded.leg_travel_mode,
      fixed_start_time = excluded.fixed_start_time,
      added_by = excluded.added_by,
      updated_by = excluded.updated_by,
      note_author_id = CASE stops.note
        WHEN excluded.note THEN stops.note_author_id ELSE excluded.note_author_id END,
      updated_version = excluded.updated_version,
      removed_at = NULL
    WHERE stops.plan_id = excluded.plan_id`.execute(database);
  return Number(numAffectedRows);
}

export async function markStopsRemoved(
  database: Database,
  stopIds: string[],
  removedAt: Date,
): Promise<void> {
  if (stopIds.length === 0) return;
  await database
    .updateTable('stops')
    .set({ removedAt })
    .where('id', '=', createIdOperand(stopIds))
    .execute();
}

export async function updateVisitedStops(
  database: Database,
  userId: string,
  stops: Stop[],
): Promise<void> {
  if (stops.length === 0) return;
  const stopIds = stops.map((stop) => stop.id);
  await database
    .deleteFrom('visitedStops')
    .where('userId', '=', userId)
    .where('stopId', '=', createIdOperand(stopIds))
    .execute();

  const rows = stops.filter((stop) => stop.visited).map((stop) => ({ userId, stopId: stop.id }));
  if (rows.length > 0) await database.insertInto('visitedStops').values(rows).execute();
}

/** Sets `visited` to false for every user. */
export async function deleteVisitedStops(database: Database, stopIds: string[]): Promise<void> {
  if (stopIds.length === 0) return;
  await database
    .deleteFrom('visitedStops')
    .where('stopId', '=', createIdOperand(stopIds))
    .execute();
}

export async function deleteStopsRemovedBefore(database: Database, time: Date): Promise<void> {
  await database.deleteFrom('stops').where('removedAt', '<', time).execute();
}
