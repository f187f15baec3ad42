import { compact, partition } from 'es-toolkit';
import type { TripRequest } from '../../../clients/aiRequest.schema.ts';
import type { Database } from '../../../database/database.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import { isOuting } from './allocateDays.ts';
import {
  isDistrictName,
  listDistantSights,
  listDistrictPlaces,
  listMainDistrictSights,
} from './districtPlaces.ts';
import { matchPlaceNames } from './matchPlaceNames.ts';
import { sanitizeName, type UnresolvedName } from './resolveSuggestions.ts';
import type { TripDestination } from './tripDestinations.ts';

const MAX_NAMED_PLACE_COUNT = 20;

interface NamedPlaces {
  requiredPlaces: CandidatePlace[];
  excludedPlaces: CandidatePlace[];
  /** Left out of a day in a district, but available to later revisions. */
  distantSights: CandidatePlace[];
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
  const [districtNames, requiredNames] = partition(sanitizeNames(trip.requiredPlaceNames), (name) =>
    isDistrictName(destinations, name),
  );
  const excludedNames = sanitizeNames(trip.excludedPlaceNames);
  const requiredMatches = await matchPlaceNames(database, destinations, requiredNames);
  const excludedMatches = await matchPlaceNames(database, destinations, excludedNames);
  const districtSights = districtNames.flatMap((name) =>
    listMainDistrictSights(destinations, name),
  );
  const requiredPlaces = [...compact(requiredMatches), ...districtSights];
  const isDayInDistrict = districtNames.length > 0 && (trip.dayCount === 1 || isOuting(trip));
  return {
    requiredPlaces,
    excludedPlaces: [
      ...compact(excludedMatches),
      ...excludedNames.flatMap((name) => listDistrictPlaces(destinations, name)),
    ],
    distantSights: isDayInDistrict ? listDistantSights(destinations, requiredPlaces) : [],
    unresolvedNames: requiredNames
      .filter((_name, index) => requiredMatches[index] === undefined)
      .map((name) => ({ name, reason: '', destinationId: null })),
  };
}
