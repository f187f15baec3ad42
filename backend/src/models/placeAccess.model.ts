import type { Place } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { PLACE_COLUMNS } from './place.model.ts';
import { canOpenPlan } from './plan.model.ts';
import { createIdOperand } from './sqlExpressions.ts';

/** Omits each private place that is in none of the plans, threads and imports of `userId`. */
export function listAccessiblePlaces(
  database: Database,
  userId: string,
  placeIds: string[],
): Promise<Place[]> {
  // One EXISTS over a UNION is probed per place. Separate ones may each be hashed in full.
  const isAccessible = sql<boolean>`(places.origin = 'catalog' OR EXISTS (
    SELECT FROM stops JOIN plans ON plans.id = stops.plan_id
    WHERE stops.place_id = places.id AND ${canOpenPlan(userId)}
    UNION ALL
    SELECT FROM plans WHERE plans.accommodation_id = places.id AND ${canOpenPlan(userId)}
    UNION ALL
    SELECT FROM thread_places JOIN threads ON threads.id = thread_places.thread_id
    WHERE thread_places.place_id = places.id AND threads.user_id = ${userId}
    UNION ALL
    SELECT FROM import_candidates JOIN import_jobs ON import_jobs.id = import_candidates.job_id
    WHERE import_candidates.place_id = places.id AND import_jobs.user_id = ${userId}
  ))`;
  return database
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('id', '=', createIdOperand(placeIds))
    .where(isAccessible)
    .execute();
}

export async function deleteUnreferencedPrivatePlaces(database: Database): Promise<void> {
  await sql`
    DELETE FROM places WHERE origin <> 'catalog'
      AND NOT EXISTS (SELECT FROM stops WHERE place_id = places.id)
      AND NOT EXISTS (SELECT FROM plans WHERE accommodation_id = places.id)
      AND NOT EXISTS (SELECT FROM import_candidates WHERE place_id = places.id)
      AND NOT EXISTS (SELECT FROM thread_places WHERE place_id = places.id)`.execute(database);
}
