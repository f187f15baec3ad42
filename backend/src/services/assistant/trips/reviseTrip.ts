import { isDeepStrictEqual } from 'node:util';
import type { Area } from '@wayfinch/common';
import { difference, union } from 'es-toolkit';
import type { RequestedOperation, TripRequest } from '../../../clients/aiRequest.schema.ts';
import type { Database } from '../../../database/database.ts';
import { reviseItinerary } from '../../../itinerary/reviseItinerary.ts';
import { listCandidatePlacesByIds } from '../../../models/place.model.ts';
import { findPreviousTrip, type CurrentTrip } from '../conversation.ts';
import type { ReplyContext, ReplyDraft } from '../replyContext.ts';
import { listStarterChips } from '../text/chips.ts';
import { describeNeeds } from '../text/describeNeeds.ts';
import { describeNotices } from '../text/describeNotices.ts';
import { describeRevision } from '../text/describeRevision.ts';
import { createItineraryReply } from './createItineraryReply.ts';
import {
  expandAreaName,
  listUnknownNames,
  orderOperations,
  resolveAreaNames,
  resolvePlaceNames,
  toRevisionOperations,
} from './resolveOperations.ts';
import { suggestPlaces, type DestinationStay } from './resolveSuggestions.ts';
import { listScheduledPlaces, type ScheduledTrip } from './scheduledTrip.ts';
import {
  addCandidates,
  addDayTripAreas,
  loadTripDestinations,
  type TripDestination,
} from './tripDestinations.ts';
import { listUnsuitablePlaceIds } from './unsuitablePlaces.ts';

const MAX_OPERATION_COUNT = 20;
const PLACE_ADDING_TYPES: RequestedOperation['type'][] = [
  'addDay',
  'addPlace',
  'fillDay',
  'increaseInterest',
  'swapPlace',
];

interface Revision {
  trip: ScheduledTrip;
  unknownNames: string[];
}

/** Also loads the trip's approximate and custom places, which no destination lists. */
async function loadRevisionDestinations(
  database: Database,
  currentTrip: CurrentTrip,
  addedAreas: Area[],
): Promise<TripDestination[]> {
  const areas = await addDayTripAreas(database, [...currentTrip.areas, ...addedAreas]);
  const { rankedPlaceIds, requiredPlaceIds } = currentTrip.itinerary.preferences;
  const placeIds = [
    ...currentTrip.stops.map(({ placeId }) => placeId),
    ...rankedPlaceIds,
    ...requiredPlaceIds,
  ];
  const [destinations, places] = await Promise.all([
    loadTripDestinations(database, areas),
    listCandidatePlacesByIds(database, placeIds),
  ]);
  return addCandidates(destinations, places);
}

/** Outside the catalog, further places can come only from the model. */
function listStaysNeedingPlaces(
  currentTrip: CurrentTrip,
  destinations: TripDestination[],
  operations: RequestedOperation[],
): DestinationStay[] {
  const additionCount = operations.filter(({ type }) => PLACE_ADDING_TYPES.includes(type)).length;
  if (additionCount === 0) return [];

  const dayCount = currentTrip.itinerary.days.length + additionCount;
  return destinations
    .filter(({ guide }) => guide === null)
    .map((destination) => ({ destination, dayCount }));
}

/** Applies the operations that concern the party rather than the schedule. */
function reviseRequest(request: TripRequest, operations: RequestedOperation[]): TripRequest {
  const { partySize } =
    operations.findLast((operation) => operation.type === 'setPartySize') ?? request;
  const addedNeeds = operations.flatMap((operation) =>
    operation.type === 'addNeeds' ? operation.needs : [],
  );
  return { ...request, partySize, needs: union(request.needs, addedNeeds) };
}

async function applyOperations(
  context: ReplyContext,
  currentTrip: CurrentTrip,
  requestedOperations: RequestedOperation[],
): Promise<Revision> {
  const { database } = context;
  await context.reportStage('searching');
  const areaByName = await resolveAreaNames(database, requestedOperations);
  const addedAreas = [...areaByName.values()].filter((area) => area !== undefined);
  const storedDestinations = await loadRevisionDestinations(database, currentTrip, addedAreas);
  const stays = listStaysNeedingPlaces(currentTrip, storedDestinations, requestedOperations);
  const { rankedPlaces } = await suggestPlaces(context, currentTrip.request, stays);
  const rankedDestinations = addCandidates(
    storedDestinations,
    rankedPlaces.map(({ place }) => place),
  );

  await context.reportStage('scheduling');
  const namedOperations = orderOperations(
    requestedOperations.flatMap((operation) =>
      expandAreaName(operation, rankedDestinations, currentTrip),
    ),
  );
  const placeByName = await resolvePlaceNames(database, rankedDestinations, namedOperations);
  const names = { areaByName, placeByName };
  const operations = namedOperations.flatMap((operation) =>
    toRevisionOperations(operation, names, currentTrip),
  );
  const namedPlaces = [...placeByName.values()].filter((place) => place !== undefined);
  const destinations = addCandidates(rankedDestinations, namedPlaces);
  const revisedRequest = reviseRequest(currentTrip.request, requestedOperations);
  const unsuitablePlaceIds = listUnsuitablePlaceIds(
    destinations,
    revisedRequest.needs,
    currentTrip.itinerary.preferences.requiredPlaceIds,
  );
  const itinerary = reviseItinerary({
    itinerary: currentTrip.itinerary,
    operations: [{ type: 'excludePlaces', placeIds: unsuitablePlaceIds }, ...operations],
    destinations,
  });
  const request = { ...revisedRequest, dayCount: itinerary.days.length };
  const suggestionTexts = [...currentTrip.stops, ...rankedPlaces];
  return {
    trip: { request, itinerary, destinations, suggestionTexts, unresolvedNames: [] },
    unknownNames: listUnknownNames(names),
  };
}

function hasChanged(currentTrip: CurrentTrip, trip: ScheduledTrip): boolean {
  return (
    !isDeepStrictEqual(currentTrip.itinerary.days, trip.itinerary.days) ||
    currentTrip.request.partySize !== trip.request.partySize ||
    !isDeepStrictEqual(currentTrip.request.needs, trip.request.needs)
  );
}

export async function reviseTrip(
  context: ReplyContext,
  currentTrip: CurrentTrip | null,
  operations: RequestedOperation[],
): Promise<ReplyDraft> {
  const { translate } = context;
  if (!currentTrip) {
    return {
      kind: 'clarification',
      text: translate('assistant.revision.noItinerary'),
      chips: listStarterChips(translate),
    };
  }

  const { chips } = currentTrip;
  const isUndo = operations.some(({ type }) => type === 'undo');
  const baseTrip = isUndo ? await findPreviousTrip(context, currentTrip) : currentTrip;
  if (!baseTrip) {
    return { kind: 'answer', text: translate('assistant.revision.nothingToUndo'), chips };
  }

  const { trip, unknownNames } = await applyOperations(
    context,
    baseTrip,
    operations.slice(0, MAX_OPERATION_COUNT),
  );
  if (listScheduledPlaces(trip).length === 0) {
    return { kind: 'answer', text: translate('assistant.revision.nothingLeft'), chips };
  }

  const notices = [
    ...unknownNames.map((name) => translate('assistant.notices.nameNotFound', { name })),
    ...describeNeeds(translate, difference(trip.request.needs, currentTrip.request.needs)),
    ...describeNotices(translate, trip),
  ];
  if (!hasChanged(currentTrip, trip)) {
    const conclusion = translate(
      notices.length > 0 ? 'assistant.revision.notChanged' : 'assistant.revision.alreadyFits',
    );
    return { kind: 'answer', text: [...notices, conclusion].join(' '), chips };
  }

  const text = isUndo
    ? translate('assistant.revision.undone')
    : describeRevision(translate, currentTrip, trip);
  return createItineraryReply(context, trip, { text, notices, previousTrip: currentTrip });
}
