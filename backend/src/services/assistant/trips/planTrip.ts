import { MAX_ITINERARY_DAY_COUNT } from '@wayfinch/common';
import type { TripRequest } from '../../../clients/aiRequest.schema.ts';
import { buildItinerary } from '../../../itinerary/buildItinerary.ts';
import type { ItineraryPreferences } from '../../../itinerary/itinerary.types.ts';
import { reviseItinerary } from '../../../itinerary/reviseItinerary.ts';
import type { ReplyContext, ReplyDraft } from '../replyContext.ts';
import { describeItinerary } from '../text/describeItinerary.ts';
import { describeNeeds } from '../text/describeNeeds.ts';
import { describeNotices } from '../text/describeNotices.ts';
import { describeUnmetRequest } from '../text/describeUnmetRequest.ts';
import { allocateDays, sumDayCounts } from './allocateDays.ts';
import { askForShorterTrip, explainEmptySchedule, explainMissingPlaces } from './clarifications.ts';
import { createItineraryReply } from './createItineraryReply.ts';
import { hasOwnPlaces } from './districtPlaces.ts';
import { resolveNamedPlaces } from './resolveNamedPlaces.ts';
import {
  suggestPlaces,
  type DestinationStay,
  type ResolvedSuggestions,
} from './resolveSuggestions.ts';
import { resolveTripAreas, type TripAreas } from './resolveTripAreas.ts';
import { listScheduledPlaces, type ScheduledTrip } from './scheduledTrip.ts';
import {
  addCandidates,
  addDayTripAreas,
  getAreaId,
  loadTripDestinations,
  type TripDestination,
} from './tripDestinations.ts';
import { resolveTripTimes } from './tripTimes.ts';

interface SchedulingInput {
  request: TripRequest;
  stays: DestinationStay[];
  destinations: TripDestination[];
  suggestions: ResolvedSuggestions;
}

/** Shares the days of the trip between the requested areas that are among `destinations`. */
function listStays(
  request: TripRequest,
  { requestedAreas }: TripAreas,
  destinations: TripDestination[],
): DestinationStay[] {
  const requestedStays = requestedAreas.flatMap(({ area, dayCount }) => {
    const destination = destinations.find(({ id }) => id === getAreaId(area));
    return destination ? [{ destination, dayCount }] : [];
  });
  const dayCounts = allocateDays(
    request,
    requestedStays.map(({ dayCount }) => dayCount),
  );
  return requestedStays
    .map(({ destination, dayCount }, index) => ({
      destination,
      dayCount: dayCounts[index] ?? 0,
      isFlexible: dayCount === null,
    }))
    .filter(({ dayCount }) => dayCount > 0);
}

/** The profile supplies the pace and the interests that the request leaves open. */
function getPreferences(
  { user, clock }: ReplyContext,
  request: TripRequest,
  timeZone: string,
): Partial<ItineraryPreferences> {
  const { arrivalTime, departureTime, hasChildren, isRainy, isLowBudget, excludedInterests } =
    request;
  const interests = request.interests.length > 0 ? request.interests : user.interests;
  return {
    ...resolveTripTimes(request, clock.now(), timeZone),
    arrivalTime,
    departureTime,
    hasChildren,
    isRainy,
    isLowBudget,
    pace: request.pace ?? user.pace,
    interests: interests.filter((interest) => !excludedInterests.includes(interest)),
    excludedInterests,
  };
}

async function scheduleTrip(context: ReplyContext, input: SchedulingInput): Promise<ScheduledTrip> {
  const { request, stays, suggestions } = input;
  const namedPlaces = await resolveNamedPlaces(context.database, input.destinations, request);
  const destinations = addCandidates(input.destinations, namedPlaces.requiredPlaces);
  const [firstStay] = stays;
  const itinerary = buildItinerary({
    stays: stays.map(({ destination, ...stay }) => ({ ...stay, destinationId: destination.id })),
    destinations,
    preferences: {
      ...getPreferences(context, request, firstStay?.destination.timeZone ?? 'UTC'),
      origin: request.isNearUser ? context.location : null,
      rankedPlaceIds: suggestions.rankedPlaces.map(({ placeId }) => placeId),
      focusAreas: namedPlaces.focusAreas,
      requiredPlaceIds: namedPlaces.requiredPlaces.map(({ id }) => id),
      excludedPlaceIds: namedPlaces.excludedPlaceIds,
    },
  });
  const operations = namedPlaces.timingOperations;
  const timedItinerary = reviseItinerary({ itinerary, operations, destinations });
  return {
    request,
    itinerary: { ...timedItinerary, notices: [...itinerary.notices, ...timedItinerary.notices] },
    destinations,
    suggestionTexts: suggestions.rankedPlaces,
    unresolvedNames: [...namedPlaces.unresolvedNames, ...suggestions.unresolvedNames],
  };
}

export async function planTripInAreas(
  context: ReplyContext,
  request: TripRequest,
  tripAreas: TripAreas,
): Promise<ReplyDraft> {
  const { database, translate } = context;
  const areas = tripAreas.requestedAreas.map(({ area }) => area);
  const storedDestinations = await loadTripDestinations(
    database,
    await addDayTripAreas(database, areas),
  );
  const suggestions = await suggestPlaces(
    context,
    request,
    listStays(request, tripAreas, storedDestinations),
  );
  const destinations = addCandidates(
    storedDestinations,
    suggestions.rankedPlaces.map(({ place }) => place),
  ).filter(hasOwnPlaces);
  const stays = listStays(request, tripAreas, destinations);
  if (stays.length === 0) return explainMissingPlaces(context, areas);

  await context.reportStage('scheduling');
  const trip = await scheduleTrip(context, { request, stays, destinations, suggestions });
  if (listScheduledPlaces(trip).length === 0) return explainEmptySchedule(context);

  return createItineraryReply(context, trip, {
    text: describeItinerary(translate, trip),
    notices: [
      ...describeNeeds(translate, request.needs),
      ...describeUnmetRequest(context, trip, tripAreas),
      ...describeNotices(translate, trip),
    ],
    previousTrip: null,
  });
}

export async function planTrip(
  context: ReplyContext,
  parsedTrip: TripRequest,
): Promise<ReplyDraft> {
  await context.reportStage('searching');
  // A named destination replaces "near me".
  const request = {
    ...parsedTrip,
    isNearUser: parsedTrip.isNearUser && parsedTrip.destinations.length === 0,
  };
  const tripAreas = await resolveTripAreas(context, request);
  if (!('requestedAreas' in tripAreas)) return tripAreas;

  const dayCount = sumDayCounts(
    allocateDays(
      request,
      tripAreas.requestedAreas.map((area) => area.dayCount),
    ),
  );
  if (dayCount > MAX_ITINERARY_DAY_COUNT) return askForShorterTrip(context);
  return planTripInAreas(context, request, tripAreas);
}
