import {
  coordinatesSchema,
  type Coordinates,
  type Place,
  type PlaceSearchQuery,
  type PlaceSearchResult,
} from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Circle } from '../../geo/bounds.ts';
import { listCitiesByNames } from '../../models/city.model.ts';
import {
  listCandidatePlacesByIds,
  listPlacesByIds,
  type CandidatePlace,
} from '../../models/place.model.ts';
import { listQualifiedNames } from '../../search/qualifiers.ts';
import { ALL_WORDS_SCORE } from '../../search/scoreMatch.ts';
import { parseSearchQuery } from '../../search/searchQuery.ts';
import { resolveAreas, searchAreas } from './areaSearch.service.ts';
import { matchPlaces, type PlaceMatch } from './placeMatching.ts';

const SEARCH_RESULT_COUNT = 20;
const MAX_HOMONYM_COUNT = 3;

/** Above the score of half a name, so "Belém" is not Belém Tower and "ramen" is no restaurant. */
const MIN_GEOCODING_SCORE = 0.5;

interface GeocodedPlace {
  place: CandidatePlace;
  /** From MIN_GEOCODING_SCORE to 1, which is an exact name. */
  score: number;
}

/** Matches "name, city" for a spelling of the city that the place is not indexed under. */
async function matchPlacesInNamedCity(database: Database, text: string): Promise<PlaceMatch[]> {
  for (const { name, qualifier } of listQualifiedNames(text)) {
    const query = parseSearchQuery(name, { isPrefix: false });
    const cities = await listCitiesByNames(database, [qualifier]);
    for (const circle of cities.slice(0, MAX_HOMONYM_COUNT)) {
      const matches = await matchPlaces(database, query, { circle });
      if (matches.length > 0) return matches;
    }
  }
  return [];
}

async function matchTypedText(
  database: Database,
  text: string,
  position: Coordinates | undefined,
): Promise<PlaceMatch[]> {
  const query = parseSearchQuery(text, { isPrefix: true });
  const matches = await matchPlaces(database, query, { position });
  return matches.length > 0 ? matches : matchPlacesInNamedCity(database, text);
}

async function listMatchedPlaces(database: Database, matches: PlaceMatch[]): Promise<Place[]> {
  const placeIds = matches.slice(0, SEARCH_RESULT_COUNT).map(({ id }) => id);
  const places = await listPlacesByIds(database, placeIds);
  return places.sort((first, second) => placeIds.indexOf(first.id) - placeIds.indexOf(second.id));
}

export async function searchPlaces(
  database: Database,
  { query, ...coordinates }: PlaceSearchQuery,
): Promise<PlaceSearchResult> {
  const position = coordinatesSchema.safeParse(coordinates).data;
  const [matches, areas] = await Promise.all([
    matchTypedText(database, query, position),
    searchAreas(database, query, position),
  ]);
  const isRecognized =
    areas.length > 0 || matches.some(({ score }) => score >= MIN_GEOCODING_SCORE);
  return {
    items: await listMatchedPlaces(database, matches),
    nextCursor: null,
    areas: isRecognized ? areas : await resolveAreas(database, query),
  };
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
