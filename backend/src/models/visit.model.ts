import type { Coordinates, Page, Stamp, Visit } from '@wayfinch/common';
import type { Selectable } from 'kysely';
import type { Database } from '../database/database.ts';
import { createPage, isOlderThanCursor, type PageQuery } from '../database/pagination.ts';
import type { Tables } from '../database/tables.ts';

export type VisitRow = Selectable<Tables['visits']>;

/** The coordinates are those of the visited place. */
export interface VisitPosition extends Coordinates {
  visitedAt: Date;
}

export function toVisit({ id, placeId, visitedAt, firstVisitXp, newCountryXp }: VisitRow): Visit {
  return {
    id,
    placeId,
    visitedAt: visitedAt.toISOString(),
    xpAwarded: firstVisitXp + newCountryXp,
    firstVisitXp,
    newCountryXp,
  };
}

export async function insertVisit(database: Database, visit: VisitRow): Promise<void> {
  await database.insertInto('visits').values(visit).execute();
}

export function findVisitRow(
  database: Database,
  userId: string,
  visitId: string,
): Promise<VisitRow | undefined> {
  return database
    .selectFrom('visits')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', visitId)
    .executeTakeFirst();
}

/** Newest first. */
export async function listVisitPage(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Visit>> {
  const rows = await database
    .selectFrom('visits')
    .selectAll()
    .where('userId', '=', userId)
    .where(isOlderThanCursor(['visitedAt', 'id'], cursor))
    .orderBy('visitedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = createPage(rows, limit, (row) => ({ timestamp: row.visitedAt, id: row.id }));
  return { ...page, items: page.items.map(toVisit) };
}

function selectVisitsWithPlaces(database: Database, userId: string) {
  return database
    .selectFrom('visits')
    .innerJoin('places', 'places.id', 'visits.placeId')
    .where('userId', '=', userId);
}

export function listVisitPositions(
  database: Database,
  userId: string,
  interval: { start: Date; end: Date },
): Promise<VisitPosition[]> {
  return selectVisitsWithPlaces(database, userId)
    .select(['lat', 'lng', 'visitedAt'])
    .where('visitedAt', '>=', interval.start)
    .where('visitedAt', '<=', interval.end)
    .execute();
}

/** Newest first. */
export async function listStamps(database: Database, userId: string): Promise<Stamp[]> {
  const rows = await selectVisitsWithPlaces(database, userId)
    .select(['placeId', 'name', 'category', 'type', 'city', 'countryCode', 'timeZone', 'visitedAt'])
    .where('firstVisitXp', '>', 0)
    .orderBy('visitedAt', 'desc')
    .orderBy('placeId')
    .execute();
  return rows.map((row) => ({ ...row, visitedAt: row.visitedAt.toISOString() }));
}
