import { normalizeText, type Area } from '@wayfinch/common';
import type { RequestedOperation } from '../../../clients/aiRequest.schema.ts';
import type { Database } from '../../../database/database.ts';
import type { RevisionOperation, TripConditions } from '../../../itinerary/itinerary.types.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import type { CurrentTrip } from '../conversation.ts';
import { isDistrictName, listDistrictPlaces, listMainDistrictSights } from './districtPlaces.ts';
import { matchPlaceNames } from './matchPlaceNames.ts';
import { resolveDestinationName } from './resolveDestinationName.ts';
import { sanitizeName } from './resolveSuggestions.ts';
import { getAreaId, type TripDestination } from './tripDestinations.ts';

/** The value is undefined for a name that was not found. */
export interface ResolvedNames {
  areaByName: Map<string, Area | undefined>;
  placeByName: Map<string, CandidatePlace | undefined>;
}

export async function resolveAreaNames(
  database: Database,
  operations: RequestedOperation[],
): Promise<ResolvedNames['areaByName']> {
  const names = operations.flatMap((operation) =>
    operation.type === 'addDay' ? (operation.destinationName ?? []) : [],
  );
  const areaByName: ResolvedNames['areaByName'] = new Map();
  for (const name of new Set(names)) {
    const resolution = await resolveDestinationName(database, name);
    areaByName.set(name, 'area' in resolution ? resolution.area : undefined);
  }
  return areaByName;
}

/** A requested operation in which the name of a whole area is already resolved. */
type NamedOperation = RequestedOperation | Extract<RevisionOperation, { type: 'excludePlaces' }>;

/** "Add Alfama" adds the main sights of that district, and "skip Belém" replaces its stops. */
function expandDistrict(
  operation: Extract<RequestedOperation, { placeName: string }>,
  destinations: TripDestination[],
  { stops }: CurrentTrip,
): NamedOperation[] {
  const districtPlaces = listDistrictPlaces(destinations, operation.placeName);
  const isUnspecificSwap = operation.type === 'swapPlace' && operation.kind === null;
  if (operation.type === 'removePlace' || isUnspecificSwap) {
    return [{ type: 'excludePlaces', placeIds: districtPlaces.map(({ id }) => id) }];
  }

  const scheduledPlaces = districtPlaces.filter(({ id }) =>
    stops.some(({ placeId }) => placeId === id),
  );
  const places =
    operation.type === 'addPlace' || scheduledPlaces.length === 0
      ? listMainDistrictSights(destinations, operation.placeName)
      : scheduledPlaces;
  return places.map(({ name }) => ({ ...operation, placeName: name }));
}

/** "Drop Berlin" removes the days in Berlin. */
function listDayRemovals(
  name: string,
  destinations: TripDestination[],
  { itinerary }: CurrentTrip,
): NamedOperation[] {
  const destination = destinations.find(
    ({ area }) => normalizeText(area.name) === normalizeText(name),
  );
  return itinerary.days
    .filter(({ destinationId }) => destinationId === destination?.id)
    .map(({ dayNumber }) => ({ type: 'removeDay', dayNumber }));
}

/** Rewrites an operation whose `placeName` is a district or a destination of the trip. */
export function expandAreaName(
  operation: RequestedOperation,
  destinations: TripDestination[],
  currentTrip: CurrentTrip,
): NamedOperation[] {
  if (!('placeName' in operation)) return [operation];

  const dayRemovals = listDayRemovals(operation.placeName, destinations, currentTrip);
  if (operation.type === 'removePlace' && dayRemovals.length > 0) return dayRemovals;
  return isDistrictName(destinations, operation.placeName)
    ? expandDistrict(operation, destinations, currentTrip)
    : [operation];
}

function listPlaceNames(operation: NamedOperation): string[] {
  if (operation.type === 'replacePlace') return [operation.placeName, operation.newPlaceName];
  return 'placeName' in operation ? [operation.placeName] : [];
}

export async function resolvePlaceNames(
  database: Database,
  destinations: TripDestination[],
  operations: NamedOperation[],
): Promise<ResolvedNames['placeByName']> {
  const names = operations.flatMap(listPlaceNames);
  const places = await matchPlaceNames(database, destinations, names.map(sanitizeName));
  return new Map(names.map((name, index) => [name, places[index]]));
}

export function listUnknownNames({ areaByName, placeByName }: ResolvedNames): string[] {
  return [...areaByName, ...placeByName]
    .filter(([, match]) => !match)
    .map(([name]) => sanitizeName(name));
}

function replacePlace(
  { stops }: CurrentTrip,
  oldPlaceId: string,
  newPlaceId: string,
): RevisionOperation[] {
  const dayNumber = stops.find(({ placeId }) => placeId === oldPlaceId)?.dayNumber ?? null;
  return [
    { type: 'removePlace', placeId: oldPlaceId },
    { type: 'addPlace', placeId: newPlaceId, dayNumber },
  ];
}

/** Returns the scheduler's form of `operation`, or nothing when one of its names was not found. */
export function toRevisionOperations(
  operation: NamedOperation,
  { areaByName, placeByName }: ResolvedNames,
  currentTrip: CurrentTrip,
): RevisionOperation[] {
  switch (operation.type) {
    case 'replacePlace': {
      const oldPlace = placeByName.get(operation.placeName);
      const newPlace = placeByName.get(operation.newPlaceName);
      return oldPlace && newPlace ? replacePlace(currentTrip, oldPlace.id, newPlace.id) : [];
    }
    case 'addPlace':
    case 'movePlace':
    case 'removePlace':
    case 'setVisitTime':
    case 'swapPlace': {
      const place = placeByName.get(operation.placeName);
      return place ? [{ ...operation, placeId: place.id }] : [];
    }
    case 'addDay': {
      if (operation.destinationName === null) return [{ type: 'addDay', destinationId: null }];
      const area = areaByName.get(operation.destinationName);
      return area ? [{ type: 'addDay', destinationId: getAreaId(area) }] : [];
    }
    case 'setConditions': {
      const { type, dayNumber, ...fields } = operation;
      const statedFields = Object.entries(fields).filter(([, value]) => value !== null);
      const conditions: Partial<TripConditions> = Object.fromEntries(statedFields);
      return [{ type, dayNumber, conditions }];
    }
    // `reviseTrip` applies these, which do not concern the scheduler.
    case 'addNeeds':
    case 'setPartySize':
    case 'undo':
      return [];
    default:
      return [operation];
  }
}

/** Removing a day renumbers the later ones, so removals run last, from the end of the trip. */
export function orderOperations(operations: NamedOperation[]): NamedOperation[] {
  const removedDayNumbers = operations.flatMap((operation) =>
    operation.type === 'removeDay' ? operation.dayNumber : [],
  );
  const removals = [...new Set(removedDayNumbers)]
    .sort((first, second) => second - first)
    .map((dayNumber): NamedOperation => ({ type: 'removeDay', dayNumber }));
  return [...operations.filter(({ type }) => type !== 'removeDay'), ...removals];
}
