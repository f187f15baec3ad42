import type { RequestedOperation } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import {
  parseConditions,
  parseInterests,
  parseNeeds,
  parsePartySize,
} from '../trip/parsePreferences.ts';
import { parseTimes } from '../trip/parseTimes.ts';
import { findValue } from '../vocabulary/phrases.ts';
import { PACE_PHRASES } from '../vocabulary/preferences.ts';
import { HOURS_BY_FREE_PART, LESS_WORDS, SHORTER_DAY_PHRASES } from '../vocabulary/revisions.ts';
import { findDayNumber, type Command } from './command.ts';

function parseInterestChanges(text: string, dayNumber: number | null): RequestedOperation[] {
  const { interests, excludedInterests } = parseInterests(text);
  if (LESS_WORDS.test(text)) {
    return [...interests, ...excludedInterests].map((interest) => ({
      type: 'decreaseInterest',
      interest,
      dayNumber,
    }));
  }
  return [
    ...excludedInterests.map((interest): RequestedOperation => ({
      type: 'excludeInterest',
      interest,
      dayNumber,
    })),
    ...interests.map((interest): RequestedOperation => ({
      type: 'increaseInterest',
      interest,
      dayNumber,
    })),
  ];
}

function parsePaceChange(text: string, dayNumber: number | null): RequestedOperation[] {
  const pace = SHORTER_DAY_PHRASES.test(text) ? 'relaxed' : findValue(text, PACE_PHRASES);
  if (!pace) return [];
  if (dayNumber === null || pace === 'normal') return [{ type: 'setPace', pace }];
  return [{ type: pace === 'relaxed' ? 'lightenDay' : 'fillDay', dayNumber }];
}

function parseConditionChange(text: string, dayNumber: number | null): RequestedOperation[] {
  const { hasChildren, isRainy, isLowBudget } = parseConditions(text);
  const conditions = {
    ...parseTimes(text),
    ...findValue(text, HOURS_BY_FREE_PART),
    hasChildren: hasChildren || null,
    isRainy: isRainy || null,
    isLowBudget: isLowBudget || null,
  };
  if (Object.values(conditions).every((value) => value === null)) return [];

  // An arrival or a departure belongs to the trip, even when its day is named.
  const isTravelTime = conditions.arrivalTime !== null || conditions.departureTime !== null;
  return [{ type: 'setConditions', dayNumber: isTravelTime ? null : dayNumber, ...conditions }];
}

/** Reads "more food", "make day 2 lighter", "it will rain on Sunday" and "we are 4". */
export function parsePreferenceCommand(
  command: Command,
  defaultDayNumber: number | null,
): RequestedOperation[] {
  const { text } = command;
  const dayNumber = findDayNumber(command) ?? defaultDayNumber;
  const needs = parseNeeds(text);
  // "Vegan food" asks for no further food stops.
  if (needs.length > 0) return [{ type: 'addNeeds', needs }];

  const interestChanges = parseInterestChanges(text, dayNumber);
  const operations = [
    ...parseConditionChange(text, dayNumber),
    // "Too much art" is about the interest, not the pace.
    ...(interestChanges.length > 0 && LESS_WORDS.test(text)
      ? []
      : parsePaceChange(text, dayNumber)),
    ...interestChanges,
  ];
  const partySize = parsePartySize(text);
  return partySize ? [...operations, { type: 'setPartySize', partySize }] : operations;
}
