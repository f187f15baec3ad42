import { compact, partition, union } from 'es-toolkit';
import type { TripRequest } from '../../../clients/aiRequest.schema.ts';
import type { Database } from '../../../database/database.ts';
import type { FocusArea } from '../../../itinerary/itinerary.types.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import {
  isDistrictName,
  listDistrictPlaces,
  listFocusAreas,
  listMainDistrictSights,
} from './districtPlaces.ts';
import { matchPlaceNames } from './matchPlaceNames.ts';
import { sanitizeName, type UnresolvedName } from './resolveSuggestions.ts';
import type { TripDestination } from './tripDestinations.ts';

const MAX_NAMED_PLACE_COUNT = 20;

interface NamedPlaces {
  requiredPlaces: CandidatePlace[];
  excludedPlaces: CandidatePlace[];
  focusAreas: FocusArea[];
  unresolvedNames: UnresolvedName[];
}

function sanitizeNames(names: string[]): string[] {
  return names
    .slice(0, MAX_NAMED_PLACE_COUNT)
    .map(sanitizeName)
    .filter((name) => name !== '');
}

/** Resolves the must-see and excluded names, each of which is a place or a district. */
export async function resolveNamedPlaces(
  database: Database,
  destinations: TripDestination[],
  trip: TripRequest,
): Promise<NamedPlaces> {
  const focusNames = sanitizeNames(trip.districtNames);
  const names = union(sanitizeNames(trip.requiredPlaceNames), focusNames);
  const [districtNames, requiredNames] = partition(names, (name) =>
    isDistrictName(destinations, name),
  );
  const excludedNames = sanitizeNames(trip.excludedPlaceNames);
  const requiredMatches = await matchPlaceNames(database, destinations, requiredNames);
  const excludedMatches = await matchPlaceNames(database, destinations, excludedNames);
  const districtSights = districtNames.flatMap((name) =>
    listMainDistrictSights(destinations, name),
  );
  const requiredPlaces = [...compact(requiredMatches), ...districtSights];
  return {
    requiredPlaces,
    excludedPlaces: [
      ...compact(excludedMatches),
      ...excludedNames.flatMap((name) => listDistrictPlaces(destinations, name)),
    ],
    focusAreas: listFocusAreas(destinations, focusNames),
    unresolvedNames: requiredNames
      .filter((_name, index) => requiredMatches[index] === undefined)
      .map((name) => ({ name, reason: '', destinationId: null })),
  };
}
