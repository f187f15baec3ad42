import { normalizeText } from '@wayfinch/common';
import type { TripRequest } from '../../../clients/aiRequest.schema.ts';
import type { Database } from '../../../database/database.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import { matchPlaceNames } from './matchPlaceNames.ts';
import { sanitizeName, type UnresolvedName } from './resolveSuggestions.ts';
import type { TripDestination } from './tripDestinations.ts';

const MAX_NAMED_PLACE_COUNT = 20;

interface NamedPlaces {
  requiredPlaces: CandidatePlace[];
  excludedPlaces: CandidatePlace[];
  unresolvedNames: UnresolvedName[];
}

function sanitizeNames(names: string[]): string[] {
  return names
    .slice(0, MAX_NAMED_PLACE_COUNT)
    .map(sanitizeName)
    .filter((name) => name !== '');
}

function listDistrictPlaces(
  destinations: TripDestination[],
  districtNames: string[],
): CandidatePlace[] {
  const normalizedNames = districtNames.map(normalizeText);
  return destinations
    .flatMap(({ candidates }) => candidates)
    .filter(
      ({ district }) => district !== null && normalizedNames.includes(normalizeText(district)),
    );
}

/** Resolves the must-see and excluded names. An excluded district excludes all of its places. */
export async function resolveNamedPlaces(
  database: Database,
  destinations: TripDestination[],
  trip: TripRequest,
): Promise<NamedPlaces> {
  const requiredNames = sanitizeNames(trip.requiredPlaceNames);
  const excludedNames = sanitizeNames(trip.excludedPlaceNames);
  const requiredMatches = await matchPlaceNames(database, destinations, requiredNames);
  const excludedMatches = await matchPlaceNames(database, destinations, excludedNames);
  return {
    requiredPlaces: requiredMatches.filter((place) => place !== undefined),
    excludedPlaces: [
      ...excludedMatches.filter((place) => place !== undefined),
      ...listDistrictPlaces(destinations, excludedNames),
    ],
    unresolvedNames: requiredNames
      .filter((_name, index) => requiredMatches[index] === undefined)
      .map((name) => ({ name, reason: '', destinationId: null })),
  };
}
