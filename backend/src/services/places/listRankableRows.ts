import type { Coordinates } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Circle } from '../../geo/bounds.ts';
import {
  filterBroadMatches,
  listMatches,
  listNearestMatches,
  listProminentMatches,
  SHORTLIST_SIZE,
  type SearchRow,
} from '../../models/placeSearch.model.ts';
import { formatTsQuery, reduceToRareWords, type SearchQuery } from '../../search/searchQuery.ts';
import { createLexeme, isGenericWord } from '../../search/words.ts';

/** A query with this many matches is a common word or a short prefix, and is not read in full. */
const MAX_MATCH_COUNT = 120;

export interface SearchScope {
  /** Ranks nearer places higher. */
  position?: Coordinates;
  /** Excludes the places outside it. */
  circle?: Circle;
}

/** Returns up to MAX_MATCH_COUNT matches, in no order. */
async function listFirstMatches(
  database: Database,
  query: SearchQuery,
  circle: Circle | undefined,
): Promise<SearchRow[]> {
  const options = { circle, limit: MAX_MATCH_COUNT };
  const tsQuery = formatTsQuery(query);
  if (query.words.length === 1) return listMatches(database, tsQuery, options);

  // A lookup of "church" reads every one of its index entries, so the rare words are tried alone.
  const broadTsQuery = formatTsQuery(reduceToRareWords(query));
  const rows = await filterBroadMatches(database, { broadTsQuery, tsQuery }, options);
  return rows ?? listMatches(database, tsQuery, options);
}

/** Returns all matches, or of too many, those that can rank high by prominence, name or distance. */
export async function listRankableRows(
  database: Database,
  query: SearchQuery,
  { position, circle }: SearchScope,
): Promise<SearchRow[]> {
  const tsQuery = formatTsQuery(query);
  const prominentRows = await listProminentMatches(database, tsQuery);
  const isCommon = !circle && prominentRows.length === SHORTLIST_SIZE;
  const rows = isCommon ? [] : await listFirstMatches(database, query, circle);
  if (!isCommon && rows.length < MAX_MATCH_COUNT) return rows;

  const center = circle ?? position;
  const wholeName = createLexeme(query.compactText);
  const shortlists = await Promise.all([
    isGenericWord(wholeName)
      ? []
      : listMatches(database, wholeName, { circle, limit: SHORTLIST_SIZE }),
    center ? listNearestMatches(database, tsQuery, center) : [],
  ]);
  return [...prominentRows, ...rows, ...shortlists.flat()];
}
