import type { ParseTripRequestInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { ParsedRequest, TripRequest } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { getCalendarDayDifference, type Language } from '@wayfinch/common';
import { classifyMessage } from './classifyMessage.ts';
import { completeAnswer } from './completeAnswer.ts';
import type { KnownNames, MessageReader } from './message/readMessage.ts';
import { parseDestinations } from './trip/parseNames.ts';

/** A thread that was started from an empty plan takes the dates and the destination from it. */
async function applyPlanDefaults(
  readMessage: MessageReader,
  trip: TripRequest,
  plan: NonNullable<ParseTripRequestInput['plan']>,
): Promise<TripRequest> {
  const { title, startDate, endDate } = plan;
  const hasTarget = trip.destinations.length > 0 || trip.isNearUser;
  const planDayCount =
    startDate && endDate ? getCalendarDayDifference(endDate, startDate) + 1 : null;
  return {
    ...trip,
    destinations: hasTarget
      ? trip.destinations
      : parseDestinations(await readMessage(title, { destinationNames: [], stopNames: [] })),
    startDate: trip.startDate ?? startDate,
    dayCount: trip.dayCount ?? planDayCount,
  };
}

export async function parseTripRequest(
  readMessage: MessageReader,
  input: ParseTripRequestInput,
  language: Language,
): Promise<ParsedRequest> {
  const { currentItinerary, plan } = input;
  const knownNames: KnownNames = {
    destinationNames: currentItinerary?.trip.destinations.map(({ name }) => name) ?? [],
    stopNames: currentItinerary?.days.flatMap(({ placeNames }) => placeNames) ?? [],
  };
  const request = classifyMessage(
    await readMessage(completeAnswer(input, language), knownNames),
    input,
  );
  if (request.kind !== 'itinerary' || !plan || currentItinerary) return request;
  return { kind: 'itinerary', trip: await applyPlanDefaults(readMessage, request.trip, plan) };
}
