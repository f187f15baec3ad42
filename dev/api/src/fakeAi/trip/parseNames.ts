import type { TripRequest } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { locateMentions, type LocatedMention } from '../message/clauses.ts';
import type { Mention } from '../message/mention.ts';
import type { Message } from '../message/readMessage.ts';
import {
  DAY_TRIP_CUES,
  ORIGIN_CUES,
  SEQUENCE_WORDS,
  SETTING_CUES,
  STAY_CUES,
  STAY_LENGTH_AFTER_PHRASES,
  STAY_LENGTH_BEFORE_PHRASES,
} from '../vocabulary/destinations.ts';
import { endsWithPhrase, findNumber } from '../vocabulary/phrases.ts';
import { DAY_NUMBER_PHRASES } from '../vocabulary/revisions.ts';
import { VISIT_TIME_PHRASES } from '../vocabulary/time.ts';
import { findTime } from './parseTimes.ts';

type MessagePart = Pick<Message, 'text' | 'mentions'>;

/** In "no museums in Rome", the negation ends before the destination. */
function isTarget({ mention, isNegated, textBefore }: LocatedMention): boolean {
  if (isNegated && !endsWithPhrase(textBefore, SETTING_CUES)) return false;
  return 'isDayTrip' in mention || !endsWithPhrase(textBefore, ORIGIN_CUES);
}

/** Returns the cities and regions that the traveler is going to. */
export function locateDestinations(message: MessagePart): LocatedMention[] {
  const targets = locateMentions(message).filter(isTarget);
  const knownTargets = targets.filter(
    ({ mention }) => mention.kind === 'city' || mention.kind === 'region',
  );
  return knownTargets.length > 0
    ? knownTargets
    : targets.filter(({ mention }) => mention.kind === 'unknown');
}

/** Returns the destinations in which the named places and districts lie. */
export function listImpliedDestinationNames({ mentions }: MessagePart): string[] {
  const names = mentions.flatMap((mention) =>
    'destinationName' in mention ? (mention.destinationName ?? []) : [],
  );
  return [...new Set(names)];
}

/** Returns the destinations that a question is about. Beside a town, a region only locates it. */
export function listTopicNames(message: MessagePart): string[] {
  const listNames = (kind: Mention['kind']) =>
    message.mentions.filter((mention) => mention.kind === kind).map(({ name }) => name);
  const nameLists = [
    listNames('city'),
    listImpliedDestinationNames(message),
    listNames('unknown'),
    listNames('region'),
  ];
  return nameLists.find((names) => names.length > 0) ?? [];
}

/** One length among several destinations is that of the whole trip: "5 days in Lisbon and Porto". */
function listStayLengths(destinations: LocatedMention[]): (number | null)[] {
  const lengthsBefore = destinations.map(({ textBefore }) =>
    findNumber(textBefore.trim(), STAY_LENGTH_BEFORE_PHRASES),
  );
  const lengthsAfter = destinations.map(({ textAfter }) =>
    findNumber(textAfter.trim(), STAY_LENGTH_AFTER_PHRASES),
  );
  const countLengths = (lengths: (number | null)[]) => lengths.filter(Boolean).length;
  const lengths =
    countLengths(lengthsAfter) > countLengths(lengthsBefore) ? lengthsAfter : lengthsBefore;
  if (countLengths(lengths) > 1) return lengths;

  // "2 days in Porto, then Lisbon for 3" states one length on each side.
  const mixedLengths = lengthsBefore.map((length, index) => length ?? lengthsAfter[index] ?? null);
  const isSequence = SEQUENCE_WORDS.test(destinations.at(-1)?.textBefore ?? '');
  if (isSequence && lengthsBefore[0] && countLengths(mixedLengths) > 1) return mixedLengths;

  return destinations.map(({ textBefore }, index) =>
    index > 0 && endsWithPhrase(textBefore, DAY_TRIP_CUES) ? 1 : null,
  );
}

export function parseDestinations(message: MessagePart): TripRequest['destinations'] {
  const destinations = locateDestinations(message);
  if (destinations.length === 0)
    return listImpliedDestinationNames(message).map((name) => ({ name, dayCount: null }));

  const lengths = listStayLengths(destinations);
  return destinations.map(({ mention }, index) => ({
    name: mention.name,
    dayCount: lengths[index] || null,
  }));
}

/** "2 days in Trastevere" stays there, whereas "2 days in Rome, and see Trastevere" does not. */
export function parseDistrictNames(message: MessagePart): string[] {
  const namesDestination = locateDestinations(message).length > 0;
  return locateMentions(message)
    .filter(({ mention, isNegated }) => mention.kind === 'district' && !isNegated)
    .filter(({ textBefore }) => !namesDestination || endsWithPhrase(textBefore, STAY_CUES))
    .map(({ mention }) => mention.name);
}

/** Reads "the Louvre at 2pm" and "the Louvre on day 2 at 10". */
export function parseTimedVisits(message: MessagePart): TripRequest['timedVisits'] {
  return locateMentions(message).flatMap(({ mention, isNegated, textAfter }) => {
    const [timeText] = VISIT_TIME_PHRASES.exec(textAfter.trim()) ?? [];
    const startTime = timeText && findTime(timeText, 'dayStartTime');
    if (mention.kind !== 'place' || isNegated || !startTime) return [];
    return {
      placeName: mention.name,
      dayNumber: findNumber(timeText, DAY_NUMBER_PHRASES),
      startTime,
    };
  });
}

export function parsePlaceNames(
  message: MessagePart,
): Pick<TripRequest, 'requiredPlaceNames' | 'excludedPlaceNames'> {
  const places = locateMentions(message).filter(
    ({ mention }) => mention.kind === 'place' || mention.kind === 'district',
  );
  return {
    requiredPlaceNames: places
      .filter(({ isNegated }) => !isNegated)
      .map(({ mention }) => mention.name),
    excludedPlaceNames: places
      .filter(({ isNegated }) => isNegated)
      .map(({ mention }) => mention.name),
  };
}
