import type { RequestedOperation } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { MAX_ITINERARY_DAY_COUNT } from '@wayfinch/common';
import { isAffirmedIn } from '../message/clauses.ts';
import { parseDayCount } from '../trip/parseLength.ts';
import { locateDestinations } from '../trip/parseNames.ts';
import { endsWithPhrase, findNumber, listNumbers } from '../vocabulary/phrases.ts';
import {
  ADD_DAY_PHRASES,
  ADDED_DAY_COUNT_PHRASES,
  ADDED_DESTINATION_CUES,
  NEW_LENGTH_PHRASES,
  REMOVE_DAY_PHRASES,
  REMOVED_DAY_COUNT_PHRASES,
  REVERSE_DAYS_PHRASES,
  SWAP_DAYS_PHRASES,
} from '../vocabulary/revisions.ts';
import { findDayNumber, type Command } from './command.ts';

function addDays(dayCount: number, destinationName: string | null): RequestedOperation[] {
  const length = Math.min(dayCount, MAX_ITINERARY_DAY_COUNT);
  return Array.from({ length }, () => ({ type: 'addDay', destinationName }));
}

function removeLastDays({ itinerary }: Command, dayCount: number): RequestedOperation[] {
  return itinerary.days
    .toReversed()
    .slice(0, dayCount)
    .map(({ dayNumber }) => ({ type: 'removeDay', dayNumber }));
}

export function changeLength(command: Command, dayCount: number): RequestedOperation[] {
  const difference = dayCount - command.itinerary.days.length;
  return difference > 0 ? addDays(difference, null) : removeLastDays(command, -difference);
}

function parseDaySwap({ text, itinerary }: Command): RequestedOperation | null {
  if (itinerary.days.length === 2 && REVERSE_DAYS_PHRASES.test(text)) {
    return { type: 'swapDays', dayNumber: 1, otherDayNumber: 2 };
  }
  const [dayNumber, otherDayNumber] = listNumbers(text, SWAP_DAYS_PHRASES);
  return dayNumber && otherDayNumber ? { type: 'swapDays', dayNumber, otherDayNumber } : null;
}

/** Reads "swap days 1 and 2", "add a day", "add Sintra", "drop day 2" and "make it 4 days". */
export function parseDayCommand(command: Command): RequestedOperation[] {
  const daySwap = parseDaySwap(command);
  if (daySwap) return [daySwap];

  const { text } = command;
  const dayNumber = findDayNumber(command);
  if (REMOVE_DAY_PHRASES.test(text) && dayNumber !== null)
    return [{ type: 'removeDay', dayNumber }];

  const removedDayCount = findNumber(text, REMOVED_DAY_COUNT_PHRASES);
  if (removedDayCount) return removeLastDays(command, removedDayCount);

  const [destination] = locateDestinations(command);
  const addedDayCount = findNumber(text, ADDED_DAY_COUNT_PHRASES);
  const addsDestination =
    destination !== undefined && endsWithPhrase(destination.textBefore, ADDED_DESTINATION_CUES);
  if (addedDayCount || addsDestination || isAffirmedIn(text, ADD_DAY_PHRASES)) {
    return addDays(addedDayCount ?? parseDayCount(text) ?? 1, destination?.mention.name ?? null);
  }

  const dayCount = NEW_LENGTH_PHRASES.test(text) && dayNumber === null ? parseDayCount(text) : null;
  return dayCount === null ? [] : changeLength(command, dayCount);
}
