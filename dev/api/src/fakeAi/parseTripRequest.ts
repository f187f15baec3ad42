import type { ParseTripRequestInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { ParsedRequest, TripRequest } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { getCalendarDayDifference } from '@wayfinch/common';
import { classifyMessage } from './classifyMessage.ts';
import { isVocabularyWord } from './message/isVocabularyWord.ts';
import type { KnownNames, MessageReader } from './message/readMessage.ts';
import { tokenize } from './message/tokenize.ts';
import { SENTENCES } from './sentences.ts';
import { parseDestinations } from './trip/parseNames.ts';

const MAX_ANSWER_WORD_COUNT = 7;

/** Joins a short answer to what it answers, so that the two are read as one message. */
function completeAnswer({ message, history, pendingTrip }: ParseTripRequestInput): string {
  const tokens = tokenize(message);
  const [previousMessage, previousReply] = history.slice(-2).map(({ text }) => text);
  if (tokens.length > MAX_ANSWER_WORD_COUNT) return message;
  if (previousReply === SENTENCES.whichStop) return `${message} ${previousMessage}`;

  const startsWithName = tokens[0] !== undefined && !isVocabularyWord(tokens[0]);
  if (previousReply === SENTENCES.whichDestination && !/\d/.test(message))
    return `${SENTENCES.tripTo(message)}, ${previousMessage}`;
  return pendingTrip && startsWithName ? SENTENCES.tripTo(message) : message;
}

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
): Promise<ParsedRequest> {
  const { currentItinerary, plan } = input;
  const knownNames: KnownNames = {
    destinationNames: currentItinerary?.trip.destinations.map(({ name }) => name) ?? [],
    stopNames: currentItinerary?.days.flatMap(({ placeNames }) => placeNames) ?? [],
  };
  const request = classifyMessage(await readMessage(completeAnswer(input), knownNames), input);
  if (request.kind !== 'itinerary' || !plan || currentItinerary) return request;
  return { kind: 'itinerary', trip: await applyPlanDefaults(readMessage, request.trip, plan) };
}
