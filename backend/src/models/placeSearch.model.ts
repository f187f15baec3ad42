import type { Coordinates } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { computeCircleBounds, type Circle } from '../geo/bounds.ts';
import type { SearchText } from '../search/searchColumns.ts';
import { createAnyOperand, isLocationInBounds, measureLocationDistance } from './sqlExpressions.ts';

/** Equals the bound of the partial index in the migration. */
const MIN_PROMINENT_VALUE = 0.4;
const NEAREST_SCAN_COUNT = 800;
export const SHORTLIST_SIZE = 30;

/** What ranking needs of a place. Private places have no search vector, so they never match. */
export interface SearchRow extends SearchText, Coordinates {
  id: string;
  prominence: number;
  isListed: boolean;
}

interface MatchOptions {
  circle?: Circle;
  limit: number;
}

const SEARCH_ROW_COLUMNS = [
  'id',
  'lat',
  'lng',
  'prominence',
  'isListed',
  'searchNames',
  'searchContext',
] as const;

function matchesTsQuery(tsQuery: string) {
  return sql<boolean>`search_vector @@ ${tsQuery}::tsquery`;
}

function selectMatches(database: Database, tsQuery: string, { circle, limit }: MatchOptions) {
  let matches = database
    .selectFrom('places')
    .select([...SEARCH_ROW_COLUMNS, 'searchVector'])
    .where(matchesTsQuery(tsQuery));
  if (circle) matches = matches.where(isLocationInBounds(computeCircleBounds(circle)));

  // Materialized, or the LIMIT makes the planner prefer a sequential scan, even for a rare prefix.
  return database
    .with(
      (cte) => cte('matches').materialized(),
      () => matches,
    )
    .selectFrom('matches')
    .select(SEARCH_ROW_COLUMNS)
    .limit(limit);
}

/** Returns up to `limit` matches in no order, from the bounds of `circle` when given. */
export function listMatches(
  database: Database,
  tsQuery: string,
  options: MatchOptions,
): Promise<SearchRow[]> {
  return selectMatches(database, tsQuery, options).execute();
}

/**
 * Looks up `broadTsQuery` in the index, and tests `tsQuery` on the rows found.
 * Returns undefined when `broadTsQuery` has `limit` matches or more.
 */
export async function filterBroadMatches(
  database: Database,
  { broadTsQuery, tsQuery }: { broadTsQuery: string; tsQuery: string },
  options: MatchOptions,
): Promise<SearchRow[] | undefined> {
  const rows = await selectMatches(database, broadTsQuery, options)
    .select(matchesTsQuery(tsQuery).as('isMatch'))
    .execute();
  return rows.length < options.limit ? rows.filter((row) => row.isMatch) : undefined;
}

export function listProminentMatches(database: Database, tsQuery: string): Promise<SearchRow[]> {
  return database
    .selectFrom('places')
    .select(SEARCH_ROW_COLUMNS)
    .where(matchesTsQuery(tsQuery))
    .where('prominence', '>=', sql.lit(MIN_PROMINENT_VALUE))
    .orderBy('prominence', 'desc')
    .limit(sql.lit(SHORTLIST_SIZE))
    .execute();
}

/** Returns matches from the NEAREST_SCAN_COUNT places around `position`. */
export function listNearestMatches(
  database: Database,
  tsQuery: string,
  position: Coordinates,
): Promise<SearchRow[]> {
  const nearestPlaces = database
    .selectFrom('places')
    .select([...SEARCH_ROW_COLUMNS, 'searchVector'])
    .where('isListed', '=', sql.lit(true))
    .orderBy(measureLocationDistance(position))
    .limit(sql.lit(NEAREST_SCAN_COUNT));
  return database
    .selectFrom(nearestPlaces.as('nearestPlaces'))
    .select(SEARCH_ROW_COLUMNS)
    .where(matchesTsQuery(tsQuery))
    .limit(sql.lit(SHORTLIST_SIZE))
    .execute();
}

/** Returns those of `words` that occur in the search vector of any place. */
export async function listIndexedWords(database: Database, words: string[]): Promise<string[]> {
  const rows = await database
    .selectFrom('searchWords')
    .select('word')
    .where('word', '=', createAnyOperand(words))
    .execute();
  return rows.map((row) => row.word);
}
