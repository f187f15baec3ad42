import { formatLocalTime, localTimeSchema, type LocalTime } from '@wayfinch/common';
import { splitClauses } from '../message/clauses.ts';
import { findNumber, findValue, listMatches } from '../vocabulary/phrases.ts';
import {
  BARE_HOUR_PHRASES,
  DAY_END_TIME_BY_PHRASE,
  DAY_START_TIME_BY_PHRASE,
  PARTS_OF_DAY,
  TIME_BY_PHRASE,
  TIME_CUES,
  TIME_RANGE_PHRASES,
  type TimeField,
} from '../vocabulary/time.ts';

/** A bare hour below this is in the afternoon: "at 3". */
const EARLIEST_MORNING_HOUR = 7;

type TripTimes = Record<TimeField, LocalTime | null>;

function toLocalTime(digits: string | undefined): LocalTime | null {
  return localTimeSchema.safeParse(digits?.padStart('HH:MM'.length, '0')).data ?? null;
}

export function findTime(segment: string, field: TimeField): LocalTime | null {
  const exactTime = toLocalTime(/\d+:\d+/.exec(segment)?.[0]) ?? findValue(segment, TIME_BY_PHRASE);
  if (exactTime) return exactTime;

  const hour = findNumber(segment, BARE_HOUR_PHRASES);
  if (hour !== null && hour < 24) {
    const isAfternoon = hour < (field === 'dayEndTime' ? 12 : EARLIEST_MORNING_HOUR);
    return formatLocalTime((isAfternoon ? hour + 12 : hour) * 60);
  }
  const isTravel = field === 'arrivalTime' || field === 'departureTime';
  return isTravel ? (findValue(segment, PARTS_OF_DAY)?.travelTime ?? null) : null;
}

/** Each cue governs the words up to the next cue of another field. */
function listCuedSegments(clause: string): { field: TimeField; segment: string }[] {
  const cues = TIME_CUES.flatMap(([field, phrases]) =>
    listMatches(clause, phrases).map(({ index }) => ({ field, index })),
  ).sort((first, second) => first.index - second.index);
  return cues.map(({ field, index }, cueIndex) => ({
    field,
    segment: clause.slice(index, cues[cueIndex + 1]?.index),
  }));
}

export function parseTimes(text: string): TripTimes {
  const [, rangeStart, rangeEnd] = TIME_RANGE_PHRASES.exec(text) ?? [];
  const times: TripTimes = {
    arrivalTime: null,
    departureTime: null,
    dayStartTime: toLocalTime(rangeStart),
    dayEndTime: toLocalTime(rangeEnd),
  };
  for (const { field, segment } of splitClauses(text).flatMap(listCuedSegments)) {
    times[field] ??= findTime(segment, field);
  }
  times.dayStartTime ??= findValue(text, DAY_START_TIME_BY_PHRASE);
  times.dayEndTime ??= findValue(text, DAY_END_TIME_BY_PHRASE);
  return times;
}

/** Also reads "an afternoon in Rome", for a request that is no longer than a day. */
export function parseSingleDayTimes(text: string): TripTimes {
  const times = parseTimes(text);
  const partOfDay = findValue(text, PARTS_OF_DAY);
  if (!partOfDay || times.arrivalTime || times.departureTime) return times;
  return {
    ...times,
    dayStartTime: times.dayStartTime ?? partOfDay.startTime,
    dayEndTime: times.dayEndTime ?? partOfDay.endTime,
  };
}
