import type { TripRequest } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { normalizeText, type CalendarDate } from '@wayfinch/common';
import type { Message } from '../message/readMessage.ts';
import { NEAR_USER_PHRASES } from '../vocabulary/destinations.ts';
import { findValue } from '../vocabulary/phrases.ts';
import { LESSER_SIGHTS_PHRASES, PACE_PHRASES } from '../vocabulary/preferences.ts';
import { OPEN_ENDED_DATE_CUES } from '../vocabulary/time.ts';
import { parseDates } from './parseDates.ts';
import { parseDayCount, parseDurationMinutes } from './parseLength.ts';
import {
  parseDestinations,
  parseDistrictNames,
  parsePlaceNames,
  parseTimedVisits,
} from './parseNames.ts';
import { parseConditions, parseInterests, parseNeeds, parsePartySize } from './parsePreferences.ts';
import { parseSingleDayTimes, parseTimes } from './parseTimes.ts';

export function parseTrip(message: Message, today: CalendarDate): TripRequest {
  const { text } = message;
  const destinations = parseDestinations(message);
  const dates = parseDates(message, today);
  // "Rome tomorrow" is one day, whereas "Rome from tomorrow" has no length.
  const isSingleDate =
    dates.startDate !== null && destinations.length < 2 && !OPEN_ENDED_DATE_CUES.test(text);
  const dayCount = dates.dayCount ?? parseDayCount(text) ?? (isSingleDate ? 1 : null);
  const hasStayLengths =
    destinations.filter((destination) => destination.dayCount !== null).length > 1;
  return {
    destinations,
    districtNames: parseDistrictNames(message),
    isNearUser: destinations.length === 0 && NEAR_USER_PHRASES.test(text),
    dayCount: hasStayLengths ? null : dayCount,
    durationMinutes: parseDurationMinutes(text),
    startDate: dates.startDate,
    ...((dayCount ?? 1) === 1 ? parseSingleDayTimes(text) : parseTimes(text)),
    partySize: parsePartySize(text),
    avoidsTopSights: LESSER_SIGHTS_PHRASES.test(text),
    needs: parseNeeds(text),
    pace: findValue(text, PACE_PHRASES),
    ...parseConditions(text),
    ...parseInterests(text),
    ...parsePlaceNames(message),
    timedVisits: parseTimedVisits(message),
  };
}

export function hasTarget({ destinations, isNearUser }: TripRequest): boolean {
  return destinations.length > 0 || isNearUser;
}

/** Returns the fields that the traveler stated, without the null, false and empty ones. */
export function getStatedFields(trip: TripRequest): Partial<TripRequest> {
  return Object.fromEntries(
    Object.entries(trip).filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : Boolean(value),
    ),
  );
}

/** "Portland, OR" replaces "Portland" among several destinations; any other answer replaces them all. */
function mergeDestinations(
  pending: TripRequest['destinations'],
  answers: TripRequest['destinations'],
): TripRequest['destinations'] {
  const [answer] = answers;
  if (!answer) return pending;

  const qualifiedDestination = pending.find(({ name }) =>
    normalizeText(answer.name).startsWith(`${normalizeText(name)} `),
  );
  if (!qualifiedDestination) return answers;
  return pending.map((destination) =>
    destination === qualifiedDestination ? { ...destination, name: answer.name } : destination,
  );
}

/** Completes the request that the last reply asked about with the traveler's answer. */
export function mergeTrips(pendingTrip: TripRequest, answer: TripRequest): TripRequest {
  const destinations = mergeDestinations(pendingTrip.destinations, answer.destinations);
  const trip = {
    ...pendingTrip,
    ...getStatedFields(answer),
    destinations: answer.isNearUser ? [] : destinations,
    isNearUser: answer.isNearUser || (pendingTrip.isNearUser && destinations.length === 0),
  };
  if (answer.dayCount === null) return trip;

  // A new length replaces every earlier statement about length.
  const { durationMinutes, dayStartTime, dayEndTime } = answer;
  return {
    ...trip,
    durationMinutes,
    dayStartTime,
    dayEndTime,
    destinations: trip.destinations.map(({ name }) => ({ name, dayCount: null })),
  };
}
