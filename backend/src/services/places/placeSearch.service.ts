import {
  coordinatesSchema,
  type Coordinates,
  type Place,
  type PlaceSearchQuery,
  type PlaceSearchResult,
} from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import { listCitiesByNames } from '../../models/city.model.ts';
import { listPlacesByIds } from '../../models/place.model.ts';
import { listQualifiedNames } from '../../search/qualifiers.ts';
import { parseSearchQuery } from '../../search/searchQuery.ts';
import { resolveAreas, searchAreas } from './areaSearch.service.ts';
import { MIN_GEOCODING_SCORE } from './geocoding.service.ts';
import { matchPlaces, type PlaceMatch } from './placeMatching.ts';

const SEARCH_RESULT_COUNT = 20;
const MAX_HOMONYM_COUNT = 3;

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
