import type { Database } from '../../database/database.ts';
import type { Circle } from '../../geo/bounds.ts';
import { listCandidatePlacesByIds, type CandidatePlace } from '../../models/place.model.ts';
import { ALL_WORDS_SCORE } from '../../search/scoreMatch.ts';
import { parseSearchQuery } from '../../search/searchQuery.ts';
import { matchPlaces, type PlaceMatch } from './placeMatching.ts';

/** Above the score of half a name, so "Belém" is not Belém Tower and "ramen" is no restaurant. */
export const MIN_GEOCODING_SCORE = 0.5;

interface GeocodedPlace {
  place: CandidatePlace;
  /** From MIN_GEOCODING_SCORE to 1, which is an exact name. */
  score: number;
}

/** Tries the whole name, then the part before a comma or bracket: "Pantheon (Rotonda), Rome". */
async function findBestMatch(
  database: Database,
  name: string,
  circle: Circle | undefined,
): Promise<PlaceMatch | undefined> {
  // With no circle, the part after the comma is all that tells homonyms apart.
  const shortName = circle ? name.replace(/\s*([,(]|\s[-–—]\s).*/s, '') : name;
  for (const text of new Set([name, shortName])) {
    const matches = await matchPlaces(database, parseSearchQuery(text, { isPrefix: false }), {
      circle,
    });
    const [bestMatch] = matches
      .filter(({ isListed, score }) => isListed && score >= MIN_GEOCODING_SCORE)
      .sort((first, second) => second.score - first.score);
    if (bestMatch) return bestMatch;
  }
  return undefined;
}

/** Resolves each name to a visitable public place, inside `circle` when given, or to undefined. */
export async function geocodePlaceNames(
  database: Database,
  names: string[],
  circle?: Circle,
): Promise<(GeocodedPlace | undefined)[]> {
  const matches: (PlaceMatch | undefined)[] = [];
  // Sequential, so that a long list does not take every connection of the pool.
  for (const name of names) matches.push(await findBestMatch(database, name, circle));

  const placeIds = matches.flatMap((match) => match?.id ?? []);
  const places = await listCandidatePlacesByIds(database, placeIds);
  return matches.map((match) => {
    const place = places.find(({ id }) => id === match?.id);
    return match && place && { place, score: match.score };
  });
}

/** Returns every public place whose whole name `text` states, with no typo. */
export async function listPlaceIdsByFullName(database: Database, text: string): Promise<string[]> {
  const matches = await matchPlaces(database, parseSearchQuery(text, { isPrefix: false }), {});
  return matches.filter(({ score }) => score >= ALL_WORDS_SCORE).map(({ id }) => id);
}
