import { summarizeStops, type Plan, type PlanSummary } from '@wayfinch/common';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import { isOlderThanCursor, type PageQuery } from '../database/pagination.ts';
import type { Tables } from '../database/tables.ts';
import { selectPlaceJson } from './place.model.ts';
import { listJsonFields } from './sqlExpressions.ts';
import { selectStopsJson } from './stop.model.ts';
import { isUserVisible } from './visibility.ts';

const HEADER_COLUMNS = [
  'plans.id',
  'plans.ownerId',
  'plans.folderId',
  'plans.title',
  'plans.startDate',
  'plans.endDate',
  'plans.dayCount',
  'plans.version',
] as const;

const PLAN_JSON_FIELDS = listJsonFields([
  ...HEADER_COLUMNS,
  'plans.travelMode',
  'plans.isRoundTrip',
  'plans.dayStartTimes',
  'plans.routeResults',
]);

/** The format of `Date.toISOString`. */
const ISO_TIMESTAMP_FORMAT = sql.lit('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

/** Null while the author is hidden from `viewerId`. */
function selectCreditJson(viewerId: string) {
  return sql<Plan['credit']>`(
    SELECT json_build_object('postId', source_post_id, 'authorId', id, 'authorName', display_name)
    FROM users WHERE users.id = plans.source_author_id AND ${isUserVisible('users.id', viewerId)}
  )`;
}

/** A condition on `plans`: `userId` owns the plan or is a member of its folder. */
export function canOpenPlan(userId: string) {
  return sql<boolean>`(plans.owner_id = ${userId} OR plans.folder_id = ANY(
    ARRAY(SELECT folder_id FROM folder_members WHERE user_id = ${userId})
  ))`;
}

function toPlanRow({ stops, accommodation, credit, ...plan }: Plan): Insertable<Tables['plans']> {
  return {
    ...plan,
    accommodationId: accommodation?.id ?? null,
    sourcePostId: credit?.postId ?? null,
    sourceAuthorId: credit?.authorId ?? null,
    dayStartTimes: JSON.stringify(plan.dayStartTimes),
    routeResults: JSON.stringify(plan.routeResults),
    stopsOverview: JSON.stringify(summarizeStops(stops)),
    createdAt: new Date(plan.createdAt),
    updatedAt: new Date(plan.updatedAt),
  };
}

/** One statement, so that `version` and `stops` come from the same snapshot. */
function selectPlan(userId: string, planId: string) {
  return sql`
    SELECT ${PLAN_JSON_FIELDS},
      to_char(created_at AT TIME ZONE 'UTC', ${ISO_TIMESTAMP_FORMAT}) AS "createdAt",
      to_char(updated_at AT TIME ZONE 'UTC', ${ISO_TIMESTAMP_FORMAT}) AS "updatedAt",
      ${selectPlaceJson('plans.accommodationId')} AS accommodation,
      ${selectCreditJson(userId)} AS credit,
      ${selectStopsJson(userId)} AS stops
    FROM plans WHERE id = ${planId} AND ${canOpenPlan(userId)}`;
}

export async function findPlan(
  database: Database,
  userId: string,
  planId: string,
): Promise<Plan | undefined> {
  const { rows } = await sql<{ plan: Plan }>`
    SELECT to_json(plan) AS plan FROM (${selectPlan(userId, planId)}) AS plan`.execute(database);
  return rows[0]?.plan;
}

/** Returns the JSON text of what `findPlan` returns, which a response can send without parsing. */
export async function findPlanJson(
  database: Database,
  userId: string,
  planId: string,
): Promise<string | undefined> {
  const { rows } = await sql<{ json: string }>`
    SELECT to_json(plan)::text AS json FROM (${selectPlan(userId, planId)}) AS plan`.execute(
    database,
  );
  return rows[0]?.json;
}

/** Locks the plan of `stopId` as `lockPlanRow` does, and returns its id. */
export async function lockStopPlanRow(
  transaction: Database,
  userId: string,
  stopId: string,
): Promise<string | undefined> {
  const row = await transaction
    .selectFrom('stops')
    .innerJoin('plans', 'plans.id', 'stops.planId')
    .select('planId')
    .where('stops.id', '=', stopId)
    .where(canOpenPlan(userId))
    .forNoKeyUpdate('plans')
    .executeTakeFirst();
  return row?.planId;
}

/** Separate from `findPlan`: a statement that waited for a lock keeps its old snapshot of stops. */
export async function lockPlanRow(transaction: Database, planId: string): Promise<void> {
  await transaction
    .selectFrom('plans')
    .select('id')
    .where('id', '=', planId)
    .forNoKeyUpdate()
    .execute();
}

/** Returns up to `limit + 1` plans, newest first. */
export async function listPlanSummaries(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<PlanSummary[]> {
  const rows = await database
    .selectFrom('plans')
    .select([...HEADER_COLUMNS, 'createdAt', 'updatedAt', 'stopsOverview'])
    .where(canOpenPlan(userId))
    .where(isOlderThanCursor(['createdAt', 'id'], cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return rows.map(({ stopsOverview, ...row }) => ({
    ...row,
    ...stopsOverview,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}

/** Returns false when a plan with the same id exists. */
export async function insertPlanRow(database: Database, plan: Plan): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('plans')
    .values(toPlanRow(plan))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

export async function updatePlanRow(database: Database, plan: Plan): Promise<void> {
  // The credit never changes, and plan.credit is null for an editor who cannot see its author.
  const { id, sourcePostId, sourceAuthorId, ...columns } = toPlanRow(plan);
  await database.updateTable('plans').set(columns).where('id', '=', id).execute();
}

export async function deletePlanRow(database: Database, planId: string): Promise<void> {
  await database.deleteFrom('plans').where('id', '=', planId).execute();
}

/** Takes the plans of `ownerIds` out of the folder, each as a new version. */
export async function detachFolderPlans(
  database: Database,
  { folderId, ownerIds, updatedAt }: { folderId: string; ownerIds: string[]; updatedAt: Date },
): Promise<void> {
  await database
    .updateTable('plans')
    .set((builder) => ({ folderId: null, version: builder('version', '+', 1), updatedAt }))
    .where('folderId', '=', folderId)
    .where('ownerId', 'in', ownerIds)
    .execute();
}
