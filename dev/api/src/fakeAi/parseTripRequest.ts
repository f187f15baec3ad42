import type { ParseTripRequestInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { ParsedRequest, TripRequest } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { getCalendarDayDifference, type Language } from '@wayfinch/common';
import { classifyMessage } from './classifyMessage.ts';
import { completeAnswer } from './completeAnswer.ts';
import type { KnownNames, MessageReader } from './message/readMessage.ts';
import { listTopicNames, parseDestinations } from './trip/parseNames.ts';
import { hasTarget } from './trip/parseTrip.ts';

const NO_KNOWN_NAMES: KnownNames = { destinationNames: [], stopNames: [] };

/** A thread that was started from an empty plan takes the dates and the destination from it. */
async function applyPlanDefaults(
  readMessage: MessageReader,
  trip: TripRequest,
  plan: NonNullable<ParseTripRequestInput['plan']>,
): Promise<TripRequest> {
  const { title, startDate, endDate } = plan;
  const planDayCount =
    startDate && endDate ? getCalendarDayDifference(endDate, startDate) + 1 : null;
  return {
    ...trip,
    destinations: hasTarget(trip)
      ? trip.destinations
      : parseDestinations(await readMessage(title, NO_KNOWN_NAMES)),
    startDate: trip.startDate ?? startDate,
    dayCount: trip.dayCount ?? planDayCount,
  };
}

/** Returns the destinations of the itinerary, or else of the latest question that names any. */
async function listThreadDestinationNames(
  readMessage: MessageReader,
  { currentItinerary, pendingTrip, history }: ParseTripRequestInput,
): Promise<string[]> {
  if (currentItinerary) return currentItinerary.trip.destinations.map(({ name }) => name);
  if (pendingTrip) return [];

  for (const { text } of history.filter(({ role }) => role === 'user').toReversed()) {
    const names = listTopicNames(await readMessage(text, NO_KNOWN_NAMES));
    if (names.length > 0) return names;
  }
  return [];
}

export async function parseTripRequest(
  readMessage: MessageReader,
  input: ParseTripRequestInput,
  language: Language,
): Promise<ParsedRequest> {
  const { currentItinerary, plan } = input;
  const destinationNames = await listThreadDestinationNames(readMessage, input);
  const stopNames = currentItinerary?.days.flatMap(({ placeNames }) => placeNames) ?? [];
  const message = await readMessage(completeAnswer(input, language), {
    destinationNames,
    stopNames,
  });
  const request = classifyMessage(message, input);
  if (request.kind !== 'itinerary' || currentItinerary) return request;

  const destinations = destinationNames.map((name) => ({ name, dayCount: null }));
  const trip = hasTarget(request.trip) ? request.trip : { ...request.trip, destinations };
  return {
    kind: 'itinerary',
    trip: plan ? await applyPlanDefaults(readMessage, trip, plan) : trip,
  };
}
