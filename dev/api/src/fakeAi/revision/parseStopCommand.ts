import type { RequestedOperation } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { locateMentions } from '../message/clauses.ts';
import { isVocabularyWord } from '../message/isVocabularyWord.ts';
import { parsePlaceNames } from '../trip/parseNames.ts';
import { parseInterests, parseNeeds } from '../trip/parsePreferences.ts';
import { findTime } from '../trip/parseTimes.ts';
import { SETTING_CUES } from '../vocabulary/destinations.ts';
import { NEGATIONS } from '../vocabulary/grammar.ts';
import { endsWithPhrase, findValue, listValues, startsWithPhrase } from '../vocabulary/phrases.ts';
import { INTEREST_PHRASES } from '../vocabulary/preferences.ts';
import {
  ADD_WORDS,
  BOOKING_PHRASES,
  DEFINITE_ARTICLES,
  INDEFINITE_WORDS,
  LESS_WORDS,
  MOVE_WORDS,
  PLACE_KIND_PHRASES,
  REPLACEMENT_SEPARATORS,
  REVERSED_REPLACEMENT_SEPARATORS,
  SWAP_WORDS,
  TARGET_DAY_SEPARATORS,
} from '../vocabulary/revisions.ts';
import {
  findDayNumber,
  findStopDayNumber,
  listDescribedStops,
  listNamedPlaces,
  type Command,
} from './command.ts';

/** With `ambiguousStopNames`, the command fits several stops and the traveler has to choose. */
export interface StopCommandResult {
  operations: RequestedOperation[];
  ambiguousStopNames?: string[];
}

const NO_RESULT: StopCommandResult = { operations: [] };

function joinUnknownWords(text: string): string {
  return text
    .split(' ')
    .filter((word) => /^\p{L}/u.test(word) && !isVocabularyWord({ word }))
    .join(' ');
}

function applyToStops(
  subject: Command,
  createOperations: (placeName: string) => RequestedOperation[],
): StopCommandResult {
  const namedPlaces = listNamedPlaces(subject);
  if (namedPlaces.length > 0) return { operations: namedPlaces.flatMap(createOperations) };

  const stopNames = listDescribedStops(subject);
  if (stopNames.length > 1) return { operations: [], ambiguousStopNames: stopNames };
  return { operations: stopNames.flatMap(createOperations) };
}

function splitCommand(command: Command, separators: RegExp): [Command, Command] {
  const [head = '', ...tail] = command.text.split(separators);
  return [
    { ...command, text: head },
    { ...command, text: tail.join('') },
  ];
}

/** Reads "swap museums for parks". */
function swapInterests(subject: Command, replacement: Command): RequestedOperation[] {
  const [oldInterest] = listValues(subject.text, INTEREST_PHRASES);
  const [newInterest] = listValues(replacement.text, INTEREST_PHRASES);
  if (!oldInterest || !newInterest) return [];

  const dayNumber = findDayNumber(subject) ?? findDayNumber(replacement);
  return [
    { type: 'excludeInterest', interest: oldInterest, dayNumber },
    { type: 'increaseInterest', interest: newInterest, dayNumber },
  ];
}

/** In "swap the Louvre and Orsay", the two stops trade days. */
function exchangeStops(subject: Command): RequestedOperation[] {
  const [first, second, ...others] = listNamedPlaces(subject);
  if (!first || !second || others.length > 0) return [];

  const firstDayNumber = findStopDayNumber(subject.itinerary, first);
  const secondDayNumber = findStopDayNumber(subject.itinerary, second);
  if (!firstDayNumber || !secondDayNumber) return [];
  return [
    { type: 'movePlace', placeName: first, dayNumber: secondDayNumber },
    { type: 'movePlace', placeName: second, dayNumber: firstDayNumber },
  ];
}

function parseSwap(subject: Command, replacement: Command): StopCommandResult {
  const exchange = replacement.text === '' ? exchangeStops(subject) : [];
  if (exchange.length > 0) return { operations: exchange };

  const kind = findValue(replacement.text, PLACE_KIND_PHRASES);
  const isDescription = INDEFINITE_WORDS.test(replacement.text);
  const newPlaceName =
    listNamedPlaces(replacement)[0] ?? (isDescription ? '' : joinUnknownWords(replacement.text));
  const result = applyToStops(subject, (placeName) => [
    newPlaceName
      ? { type: 'replacePlace', placeName, newPlaceName }
      : { type: 'swapPlace', placeName, kind },
  ]);
  return result.operations.length > 0 || result.ambiguousStopNames
    ? result
    : { operations: swapInterests(subject, replacement) };
}

function parseMove(command: Command): StopCommandResult | null {
  const [subject, target] = splitCommand(command, TARGET_DAY_SEPARATORS);
  const dayNumber = findDayNumber(target);
  if (!MOVE_WORDS.test(subject.text) || dayNumber === null) return null;

  return applyToStops(subject, (placeName) => {
    const isScheduled = findStopDayNumber(command.itinerary, placeName) !== null;
    return [{ type: isScheduled ? 'movePlace' : 'addPlace', placeName, dayNumber }];
  });
}

/** Reads "we have tickets for the Louvre on day 2 at 10am" and "move dinner to 8pm". */
function parseVisitTime(command: Command): StopCommandResult | null {
  const { text } = command;
  const startTime = findTime(text, 'dayStartTime');
  const namesStop =
    listNamedPlaces(command).length > 0 || BOOKING_PHRASES.test(text) || MOVE_WORDS.test(text);
  if (!startTime || !namesStop) return null;

  const dayNumber = findDayNumber(command);
  const result = applyToStops(command, (placeName) => [
    { type: 'setVisitTime', placeName, dayNumber, startTime },
  ]);
  return result.operations.length > 0 || result.ambiguousStopNames ? result : null;
}

/** Reads "drop Berlin". The server removes the days in it. */
function parseDestinationRemoval(command: Command): RequestedOperation[] {
  return locateMentions(command)
    .filter(({ mention, isNegated }) => mention.kind === 'city' && isNegated)
    .filter(({ textBefore }) => !endsWithPhrase(textBefore, SETTING_CUES))
    .map(({ mention }) => ({ type: 'removePlace', placeName: mention.name }));
}

function parseNamedPlaces(command: Command): RequestedOperation[] {
  const { requiredPlaceNames, excludedPlaceNames } = parsePlaceNames(command);
  const dayNumber = findDayNumber(command);
  return [
    ...excludedPlaceNames.map((placeName): RequestedOperation => ({
      type: 'removePlace',
      placeName,
    })),
    ...requiredPlaceNames.map((placeName): RequestedOperation => ({
      type: 'addPlace',
      placeName,
      dayNumber,
    })),
  ];
}

/** "Skip the castle" names a stop, whereas "no art" names an interest. */
function isStopRemoval({ text }: Command): boolean {
  const namesInterest = parseInterests(text).excludedInterests.length > 0;
  return (
    NEGATIONS.test(text) &&
    !LESS_WORDS.test(text) &&
    parseNeeds(text).length === 0 &&
    (DEFINITE_ARTICLES.test(text) || !namesInterest)
  );
}

/** Reads the commands that swap, move, add or remove single stops. */
export function parseStopCommand(command: Command): StopCommandResult {
  const { text } = command;
  if (REVERSED_REPLACEMENT_SEPARATORS.test(text)) {
    const [replacement, subject] = splitCommand(command, REVERSED_REPLACEMENT_SEPARATORS);
    return parseSwap(subject, replacement);
  }
  if (SWAP_WORDS.test(text)) return parseSwap(...splitCommand(command, REPLACEMENT_SEPARATORS));

  const placement = parseVisitTime(command) ?? parseMove(command);
  if (placement) return placement;

  const operations = [...parseNamedPlaces(command), ...parseDestinationRemoval(command)];
  if (operations.length > 0) return { operations };
  return isStopRemoval(command)
    ? applyToStops(command, (placeName) => [{ type: 'removePlace', placeName }])
    : NO_RESULT;
}

/** Passes the unknown words of "add oceanario" on, for the server's geocoder to resolve. */
export function parseUnknownAddition(command: Command): RequestedOperation[] {
  if (!startsWithPhrase(command.text, ADD_WORDS)) return [];

  const placeName = joinUnknownWords(command.text.replace(ADD_WORDS, ''));
  return placeName ? [{ type: 'addPlace', placeName, dayNumber: findDayNumber(command) }] : [];
}
