import type { Area } from '@wayfinch/common';
import type { RequestedOperation } from '../../../clients/aiRequest.schema.ts';
import type { Database } from '../../../database/database.ts';
import type { RevisionOperation, TripConditions } from '../../../itinerary/itinerary.types.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import { resolveDestination } from '../../places/area.service.ts';
import { matchPlaceNames } from './matchPlaceNames.ts';
import { sanitizeName } from './resolveSuggestions.ts';
import { getAreaId, type TripDestination } from './tripDestinations.ts';

type ConditionsOperation = Extract<RequestedOperation, { type: 'setConditions' }>;

export interface ResolvedOperations {
  operations: RevisionOperation[];
  namedPlaces: CandidatePlace[];
  /** The place and destination names that were not found. Their operations are dropped. */
  unknownNames: string[];
}

/** Resolves the destinations of the "addDay" operations. A name that is not one city is left out. */
export async function resolveAddedAreas(
  database: Database,
  operations: RequestedOperation[],
): Promise<Map<string, Area>> {
  const areaByName = new Map<string, Area>();
  for (const operation of operations) {
    if (operation.type !== 'addDay' || operation.destinationName === null) continue;
    const resolution = await resolveDestination(database, sanitizeName(operation.destinationName));
    if ('area' in resolution) areaByName.set(operation.destinationName, resolution.area);
  }
  return areaByName;
}

function toConditionsOperation({
  type,
  dayNumber,
  ...fields
}: ConditionsOperation): RevisionOperation {
  const conditions: Partial<TripConditions> = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== null),
  );
  return { type, dayNumber, conditions };
}

/** Replaces the names in `requestedOperations` with the ids that the scheduler works with. */
export async function resolveOperations(
  database: Database,
  requestedOperations: RequestedOperation[],
  destinations: TripDestination[],
  addedAreaByName: Map<string, Area>,
): Promise<ResolvedOperations> {
  const result: ResolvedOperations = { operations: [], namedPlaces: [], unknownNames: [] };
  for (const operation of requestedOperations) {
    if ('placeName' in operation) {
      const placeName = sanitizeName(operation.placeName);
      const [place] = await matchPlaceNames(database, destinations, [placeName]);
      if (place) {
        result.operations.push({ ...operation, placeId: place.id });
        result.namedPlaces.push(place);
      } else {
        result.unknownNames.push(placeName);
      }
    } else if (operation.type === 'addDay') {
      const { destinationName } = operation;
      const area = destinationName === null ? null : addedAreaByName.get(destinationName);
      if (area === undefined) result.unknownNames.push(sanitizeName(destinationName ?? ''));
      else result.operations.push({ type: 'addDay', destinationId: area && getAreaId(area) });
    } else if (operation.type === 'setConditions') {
      result.operations.push(toConditionsOperation(operation));
    } else if (operation.type !== 'setPartySize') {
      result.operations.push(operation);
    }
  }
  return result;
}
