import type { ParseTripRequestInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import { isOneEditApart } from '@wayfinch/backend/src/search/typos.ts';
import { addCalendarDays, getWeekday, normalizeText } from '@wayfinch/common';
import { locateMentions } from '../message/clauses.ts';
import type { Message } from '../message/readMessage.ts';
import { COMMON_WORDS } from '../vocabulary/grammar.ts';
import { findNumber, findValue } from '../vocabulary/phrases.ts';
import {
  DAY_NUMBER_PHRASES,
  LAST_DAY_PHRASES,
  LAST_STOP_PHRASES,
  MEAL_PHRASES,
  STOP_NUMBER_PHRASES,
  WEEKDAY_PHRASES,
} from '../vocabulary/revisions.ts';

const MIN_TYPO_WORD_LENGTH = 6;

export type CurrentItinerary = NonNullable<ParseTripRequestInput['currentItinerary']>;

/** One clause of a message that asks for a change. */
export interface Command extends Pick<Message, 'text' | 'mentions'> {
  itinerary: CurrentItinerary;
}

/** Reads "day 2", "the last day", and "Saturday" when the trip includes one. */
export function findDayNumber({ text, itinerary: { days, trip } }: Command): number | null {
  if (LAST_DAY_PHRASES.test(text)) return days.length;

  const { startDate } = trip;
  const weekday = findValue(text, WEEKDAY_PHRASES);
  const day = startDate
    ? days.find(
        ({ dayNumber }) => getWeekday(addCalendarDays(startDate, dayNumber - 1)) === weekday,
      )
    : undefined;
  return findNumber(text, DAY_NUMBER_PHRASES) ?? day?.dayNumber ?? null;
}

export function findStopDayNumber({ days }: CurrentItinerary, placeName: string): number | null {
  return days.find(({ placeNames }) => placeNames.includes(placeName))?.dayNumber ?? null;
}

export function listNamedPlaces(command: Command): string[] {
  return locateMentions(command).flatMap(({ mention }) =>
    mention.kind === 'place' ? mention.name : [],
  );
}

/** A plural is an interest ("museums"), not a misspelling of one stop. */
export function isSameWord(typedWord: string, nameWord: string): boolean {
  if (typedWord === nameWord) return true;
  return (
    typedWord.length >= MIN_TYPO_WORD_LENGTH &&
    typedWord !== `${nameWord}s` &&
    isOneEditApart(typedWord, nameWord)
  );
}

function listBestMatchingNames(text: string, names: string[]): string[] {
  const typedWords = text.split(' ').filter((word) => !COMMON_WORDS.test(word));
  const matchCounts = names.map(
    (name) =>
      normalizeText(name)
        .split(' ')
        .filter((nameWord) => typedWords.some((word) => isSameWord(word, nameWord))).length,
  );
  const bestCount = Math.max(1, ...matchCounts);
  return names.filter((_name, index) => matchCounts[index] === bestCount);
}

/** Returns the stops that "the castle" or "the last stop on day 2" could mean. */
export function listDescribedStops(command: Command): string[] {
  const { text, itinerary } = command;
  const dayNumber = findDayNumber(command);
  const days = itinerary.days.filter((day) => dayNumber === null || day.dayNumber === dayNumber);
  const mealType = findValue(text, MEAL_PHRASES);
  if (mealType) return days.flatMap((day) => day.mealPlaceNames[mealType] ?? []);

  const names = days.flatMap((day) => day.placeNames);
  if (LAST_STOP_PHRASES.test(text)) return names.slice(-1);

  const stopNumber = findNumber(text, STOP_NUMBER_PHRASES);
  if (stopNumber) return names.slice(stopNumber - 1, stopNumber);

  const districtNames = locateMentions(command).flatMap(({ mention }) =>
    mention.kind === 'district' ? normalizeText(mention.name) : [],
  );
  return listBestMatchingNames([text, ...districtNames].join(' '), names);
}
