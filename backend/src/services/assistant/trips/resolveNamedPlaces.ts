import { compact, difference, partition, union } from 'es-toolkit';
import type { TripRequest } from '../../../clients/aiRequest.schema.ts';
import type { Database } from '../../../database/database.ts';
import type { FocusArea, RevisionOperation } from '../../../itinerary/itinerary.types.ts';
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
import { listUnsuitablePlaceIds } from './unsuitablePlaces.ts';

const MAX_NAMED_PLACE_COUNT = 20;

interface NamedPlaces {
  requiredPlaces: CandidatePlace[];
  excludedPlaceIds: string[];
  focusAreas: FocusArea[];
  /** Applied to the built itinerary. */
  timingOperations: RevisionOperation[];
  unresolvedNames: UnresolvedName[];
}

function sanitizeNames(names: string[]): string[] {
  return names
    .slice(0, MAX_NAMED_PLACE_COUNT)
    .map(sanitizeName)
    .filter((name) => name !== '');
}

async function listExcludedPlaceIds(
  database: Database,
  destinations: TripDestination[],
  trip: TripRequest,
  requiredPlaceIds: string[],
): Promise<string[]> {
  const names = sanitizeNames(trip.excludedPlaceNames);
  const namedPlaces = [
    ...compact(await matchPlaceNames(database, destinations, names)),
    ...names.flatMap((name) => listDistrictPlaces(destinations, name)),
  ];
  const avoidedIds = destinations
    .flatMap(({ candidates }) => candidates)
    .filter(({ isTopSight }) => isTopSight && trip.avoidsTopSights)
    .map(({ id }) => id);
  return [
    ...namedPlaces.map(({ id }) => id),
    ...difference(avoidedIds, requiredPlaceIds),
    ...listUnsuitablePlaceIds(destinations, trip.needs, requiredPlaceIds),
  ];
}

/** Resolves the names of a request, each of which is a place or a district. */
export async function resolveNamedPlaces(
  database: Database,
  destinations: TripDestination[],
  trip: TripRequest,
): Promise<NamedPlaces> {
  const focusNames = sanitizeNames(trip.districtNames);
  const timedNames = trip.timedVisits.map(({ placeName }) => placeName);
  const [districtNames, placeNames] = partition(
    union(sanitizeNames([...timedNames, ...trip.requiredPlaceNames]), focusNames),
    (name) => isDistrictName(destinations, name),
  );
  const matches = await matchPlaceNames(database, destinations, placeNames);
  const findMatch = (name: string) => matches[placeNames.indexOf(name)];
  const districtSights = difference(districtNames, focusNames).flatMap((name) =>
    listMainDistrictSights(destinations, name),
  );
  const requiredPlaces = [...compact(matches), ...districtSights];
  const requiredPlaceIds = requiredPlaces.map(({ id }) => id);
  return {
    requiredPlaces,
    excludedPlaceIds: await listExcludedPlaceIds(database, destinations, trip, requiredPlaceIds),
    focusAreas: listFocusAreas(destinations, focusNames),
    timingOperations: trip.timedVisits.flatMap(({ placeName, ...visit }) => {
      const place = findMatch(sanitizeName(placeName));
      return place ? { ...visit, type: 'setVisitTime', placeId: place.id } : [];
    }),
    unresolvedNames: placeNames
      .filter((name) => !findMatch(name))
      .map((name) => ({ name, reason: '', destinationId: null })),
  };
}
