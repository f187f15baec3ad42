import type { Coordinates } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { computeCircleBounds, type Circle } from '../geo/bounds.ts';
import type { SearchText } from '../search/searchColumns.ts';
import { createAnyOperand, isLocationInBounds, measureLocationDistance } from './sqlExpressions.ts';

/** A query with this many matches is a common word or a short prefix, and is not read in full. */
export const MAX_MATCH_COUNT = 200;

/** Equals the bound of the partial index in the migration. */
const MIN_PROMINENT_VALUE = 0.4;
const NEAREST_SCAN_COUNT = 1500;
const SHORTLIST_SIZE = 50;

/** What ranking needs of a place. Private places have no search vector, so they never match. */
export interface SearchRow extends SearchText, Coordinates {
  id: string;
  prominence: number;
  isListed: boolean;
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

/** Returns up to MAX_MATCH_COUNT matches in no order, from the bounds of `circle` when given. */
export function listMatches(
  database: Database,
  tsQuery: string,
  circle?: Circle,
): Promise<SearchRow[]> {
  let matches = database
    .selectFrom('places')
    .select(SEARCH_ROW_COLUMNS)
    .where(matchesTsQuery(tsQuery));
  if (circle) matches = matches.where(isLocationInBounds(computeCircleBounds(circle)));

  // Materialized, or the LIMIT makes the planner prefer a sequential scan, even for a rare prefix.
  return database
    .with(
      (cte) => cte('matches').materialized(),
      () => matches,
    )
    .selectFrom('matches')
    .selectAll()
    .limit(MAX_MATCH_COUNT)
    .execute();
}

export function listProminentMatches(database: Database, tsQuery: string): Promise<SearchRow[]> {
  return database
    .selectFrom('places')
    .select(SEARCH_ROW_COLUMNS)
    .where(matchesTsQuery(tsQuery))
    .where('prominence', '>=', MIN_PROMINENT_VALUE)
    .orderBy('prominence', 'desc')
    .limit(SHORTLIST_SIZE)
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
    .where('isListed', '=', true)
    .orderBy(measureLocationDistance(position))
    .limit(NEAREST_SCAN_COUNT);
  return database
    .selectFrom(nearestPlaces.as('nearestPlaces'))
    .select(SEARCH_ROW_COLUMNS)
    .where(matchesTsQuery(tsQuery))
    .limit(SHORTLIST_SIZE)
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
