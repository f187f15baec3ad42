import { computeDistanceM, type Coordinates } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import { isInsideCircle } from '../../geo/circles.ts';
import { listIndexedWords, type SearchRow } from '../../models/placeSearch.model.ts';
import { EXACT_NAME_SCORE, scoreMatch } from '../../search/scoreMatch.ts';
import type { SearchQuery } from '../../search/searchQuery.ts';
import {
  listDeletionVariants,
  listOneEditVariants,
  MIN_TYPO_TEXT_LENGTH,
} from '../../search/typos.ts';
import { listRankableRows, type SearchScope } from './listRankableRows.ts';

/** A query with this many matches as typed is not retried with corrections. */
const SUFFICIENT_MATCH_COUNT = 5;

/** Weights in the rank, in which the match score has the weight 1. */
const PROMINENCE_WEIGHT = 0.5;
const PROXIMITY_WEIGHT = 0.5;
const MAX_DISTANCE_KM = 20_000;

export interface PlaceMatch extends SearchRow {
  score: number;
  rank: number;
}

/** Falls from 1 to 0 with the logarithm of the distance. */
function computeProximity(from: Coordinates, to: Coordinates): number {
  return 1 - Math.log1p(computeDistanceM(from, to) / 1000) / Math.log1p(MAX_DISTANCE_KM);
}

function rankRows(rows: SearchRow[], query: SearchQuery, scope: SearchScope): PlaceMatch[] {
  const distinctRows = new Map(rows.map((row) => [row.id, row])).values();
  return [...distinctRows]
    .filter((row) => !scope.circle || isInsideCircle(row, scope.circle))
    .map((row) => {
      const score = scoreMatch(query, row);
      const proximity = scope.position ? computeProximity(scope.position, row) : 0;
      const rank = score + PROMINENCE_WEIGHT * row.prominence + PROXIMITY_WEIGHT * proximity;
      return { ...row, score, rank };
    })
    .sort((first, second) => second.rank - first.rank);
}

async function listWordCorrections(database: Database, query: SearchQuery): Promise<string[]> {
  if (query.compactText.length < MIN_TYPO_TEXT_LENGTH) return [];
  // "Tram 25" is not a misspelling of "Tram 28".
  const correctableWords = query.words.filter((word) => !/^\d+$/.test(word));
  return listIndexedWords(database, [
    ...correctableWords.flatMap(listOneEditVariants),
    // Covers a letter typed instead of a space.
    ...listDeletionVariants(query.compactText),
  ]);
}

/** Returns the public places that match `query` as typed, then those that match once corrected. */
export async function matchPlaces(
  database: Database,
  query: SearchQuery,
  scope: SearchScope,
): Promise<PlaceMatch[]> {
  if (query.words.length === 0) return [];

  const listRankedMatches = async (corrections: string[]) =>
    rankRows(await listRankableRows(database, { ...query, corrections }, scope), query, scope);

  const matches = await listRankedMatches([]);
  const hasExactName = matches.some(({ score }) => score === EXACT_NAME_SCORE);
  if (hasExactName || matches.length >= SUFFICIENT_MATCH_COUNT) return matches;

  const corrections = await listWordCorrections(database, query);
  if (corrections.length === 0) return matches;

  const matchedIds = new Set(matches.map(({ id }) => id));
  const correctedMatches = await listRankedMatches(corrections);
  return [...matches, ...correctedMatches.filter(({ id }) => !matchedIds.has(id))];
}
