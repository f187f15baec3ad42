import type { ParseTripRequestInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { ParsedRequest, TripRequest } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { splitClauses } from './message/clauses.ts';
import type { Message } from './message/readMessage.ts';
import type { CurrentItinerary } from './revision/command.ts';
import { findReplannedTrip } from './revision/findReplannedTrip.ts';
import { parseRevision } from './revision/parseRevision.ts';
import { listTopicNames, locateDestinations } from './trip/parseNames.ts';
import { getStatedFields, hasTarget, mergeTrips, parseTrip } from './trip/parseTrip.ts';
import { PROPOSAL_OPENERS, QUESTION_OPENERS } from './vocabulary/grammar.ts';
import { findValue, startsWithPhrase } from './vocabulary/phrases.ts';
import {
  COMPARISON_PHRASES,
  DESTINATION_ADVICE_PHRASES,
  GREETING_PHRASES,
  GUIDE_TOPIC_PHRASES,
  HARMFUL_PHRASES,
  LIST_REQUEST_PHRASES,
  PLACE_TOPIC_PHRASES,
  PLANNING_PHRASES,
  SIGHTS_PHRASES,
  THANKS_PHRASES,
  TRAVEL_PHRASES,
  TRIP_WISH_PHRASES,
  UNSUPPORTED_TOPIC_PHRASES,
} from './vocabulary/questions.ts';
import { BOOKING_PHRASES } from './vocabulary/revisions.ts';

/** A longer question with no destination is about travel in general. */
const MAX_SHORT_QUESTION_WORD_COUNT = 8;

function hasLength({ dayCount, durationMinutes, dayEndTime, destinations }: TripRequest): boolean {
  return [
    dayCount,
    durationMinutes,
    dayEndTime,
    ...destinations.map((destination) => destination.dayCount),
  ].some(Boolean);
}

function asksForFacts({ text, mentions }: Message): boolean {
  const asksAboutPlace =
    mentions.some(({ kind }) => kind === 'place') && findValue(text, PLACE_TOPIC_PHRASES) !== null;
  return (
    asksAboutPlace ||
    findValue(text, GUIDE_TOPIC_PHRASES) !== null ||
    UNSUPPORTED_TOPIC_PHRASES.test(text) ||
    COMPARISON_PHRASES.test(text)
  );
}

function isPhrasedAsQuestion({ text }: Message): boolean {
  return splitClauses(text).some(
    (clause) =>
      startsWithPhrase(clause, QUESTION_OPENERS) && !startsWithPhrase(clause, PROPOSAL_OPENERS),
  );
}

/** "What should I do in Rome for 3 days?" asks for a trip, and "tipping in Rome" for an answer. */
function isQuestion(message: Message, trip: TripRequest): boolean {
  if (hasTarget(trip) && PLANNING_PHRASES.test(message.text) && hasLength(trip)) return false;
  if (isPhrasedAsQuestion(message)) {
    return (
      asksForFacts(message) ||
      !(hasTarget(trip) && (hasLength(trip) || PLANNING_PHRASES.test(message.text)))
    );
  }
  if (hasLength(trip) || PLANNING_PHRASES.test(message.text)) return false;
  const statesCondition =
    trip.isRainy || trip.isLowBudget || trip.needs.length > 0 || BOOKING_PHRASES.test(message.text);
  return (asksForFacts(message) && !statesCondition) || LIST_REQUEST_PHRASES.test(message.text);
}

function isAboutTravel(message: Message, trip: TripRequest): boolean {
  const hasTravelWords = [TRAVEL_PHRASES, SIGHTS_PHRASES, GREETING_PHRASES, THANKS_PHRASES].some(
    (phrases) => phrases.test(message.text),
  );
  return (
    hasTravelWords ||
    asksForFacts(message) ||
    message.mentions.length > 0 ||
    Object.keys(getStatedFields(trip)).length > 0
  );
}

function createQuestion(
  message: Message,
  trip: TripRequest,
  { history, currentItinerary }: ParseTripRequestInput,
): ParsedRequest {
  const hasContext = history.length > 0 || currentItinerary !== null;
  if (!hasContext && !isAboutTravel(message, trip)) return { kind: 'refusal' };

  const destinationNames = listTopicNames(message);
  const lacksDestination = destinationNames.length === 0 && !trip.isNearUser && !hasContext;
  if (lacksDestination && DESTINATION_ADVICE_PHRASES.test(message.text))
    return { kind: 'itinerary', trip };

  const isShort = message.source.split(/\s+/).length <= MAX_SHORT_QUESTION_WORD_COUNT;
  if (lacksDestination && isShort && findValue(message.text, GUIDE_TOPIC_PHRASES)) {
    return {
      kind: 'clarification',
      question: message.sentences.whichDestination,
      options: message.sentences.destinationExamples,
    };
  }
  return {
    kind: 'question',
    question: message.source,
    destinationNames,
    isNearUser: trip.isNearUser,
  };
}

/** Another destination starts a new trip, and so does the same one with a length. */
function startsNewTrip(message: Message, trip: TripRequest, itinerary: CurrentItinerary): boolean {
  const currentNames = itinerary.trip.destinations.map(({ name }) => name);
  const destinations = locateDestinations(message);
  if (trip.isNearUser) return hasLength(trip);
  return destinations.some(
    ({ mention }) => hasLength(trip) || !currentNames.includes(mention.name),
  );
}

function classifyFollowUp(
  message: Message,
  trip: TripRequest,
  input: ParseTripRequestInput,
  itinerary: CurrentItinerary,
): ParsedRequest {
  const revision = parseRevision(message, itinerary, input.today);
  const addsDestination =
    revision?.kind === 'revision' &&
    revision.operations.some(
      (operation) => operation.type === 'addDay' && operation.destinationName !== null,
    );
  if (!addsDestination && startsNewTrip(message, trip, itinerary)) {
    // "What about Porto?" keeps the length and the preferences.
    const earlierTrip = {
      ...itinerary.trip,
      districtNames: [],
      timedVisits: [],
      requiredPlaceNames: [],
      excludedPlaceNames: [],
    };
    return { kind: 'itinerary', trip: hasLength(trip) ? trip : mergeTrips(earlierTrip, trip) };
  }
  if (revision) return revision;

  const replannedTrip = findReplannedTrip(message, trip, itinerary.trip);
  if (replannedTrip) return { kind: 'itinerary', trip: replannedTrip };
  if (TRIP_WISH_PHRASES.test(message.text)) return { kind: 'itinerary', trip };

  const isConversational =
    message.source.includes('?') ||
    THANKS_PHRASES.test(message.text) ||
    GREETING_PHRASES.test(message.text);
  if (isConversational) return createQuestion(message, trip, input);
  return {
    kind: 'clarification',
    question: message.sentences.whichChange,
    options: message.sentences.changeExamples,
  };
}

export function classifyMessage(message: Message, input: ParseTripRequestInput): ParsedRequest {
  if (HARMFUL_PHRASES.test(message.text)) return { kind: 'refusal' };

  const { pendingTrip, currentItinerary, today } = input;
  const trip = parseTrip(message, today);
  if (isQuestion(message, trip)) return createQuestion(message, trip, input);

  const statesTrip = Object.keys(getStatedFields(trip)).length > 0;
  const isComplete = hasTarget(trip) && hasLength(trip);
  if (pendingTrip && statesTrip && !isComplete)
    return { kind: 'itinerary', trip: mergeTrips(pendingTrip, trip) };
  if (currentItinerary) return classifyFollowUp(message, trip, input, currentItinerary);
  if (statesTrip || TRIP_WISH_PHRASES.test(message.text)) return { kind: 'itinerary', trip };
  return createQuestion(message, trip, input);
}
