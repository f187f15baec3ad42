import { isDeepStrictEqual } from 'node:util';
import type {
  ParsedRequest,
  RequestedOperation,
} from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import type { CalendarDate } from '@wayfinch/common';
import { splitClauses } from '../message/clauses.ts';
import type { Message } from '../message/readMessage.ts';
import { parseDates } from '../trip/parseDates.ts';
import { COMMAND_SEPARATORS, UNDO_PHRASES } from '../vocabulary/revisions.ts';
import { findDayNumber, type Command, type CurrentItinerary } from './command.ts';
import { changeLength, parseDayCommand } from './parseDayCommand.ts';
import { parsePreferenceCommand } from './parsePreferenceCommand.ts';
import {
  parseStopCommand,
  parseUnknownAddition,
  type StopCommandResult,
} from './parseStopCommand.ts';

function parseCommand(command: Command, earlierDayNumber: number | null): StopCommandResult {
  if (UNDO_PHRASES.test(command.text)) return { operations: [{ type: 'undo' }] };

  const dayOperations = parseDayCommand(command);
  if (dayOperations.length > 0) return { operations: dayOperations };

  const stopResult = parseStopCommand(command);
  if (stopResult.operations.length > 0 || stopResult.ambiguousStopNames) return stopResult;

  const operations = parsePreferenceCommand(command, earlierDayNumber);
  return { operations: operations.length > 0 ? operations : parseUnknownAddition(command) };
}

/** A date moves the trip, unless it only picks the day for another change: "less on Sunday". */
function parseDateChange(
  message: Message,
  itinerary: CurrentItinerary,
  today: CalendarDate,
  hasOtherChanges: boolean,
): RequestedOperation[] {
  const command = { ...message, itinerary };
  const { startDate, dayCount } = parseDates(message, today);
  if (!startDate || (hasOtherChanges && findDayNumber(command) !== null)) return [];
  return [
    { type: 'setStartDate', startDate },
    ...(dayCount ? changeLength(command, dayCount) : []),
  ];
}

/** Returns null when the message asks for no change that the fake understands. */
export function parseRevision(
  message: Message,
  itinerary: CurrentItinerary,
  today: CalendarDate,
): ParsedRequest | null {
  const operations: RequestedOperation[] = [];
  // In "day 2 is too busy, make it lighter", both clauses are one request about day 2.
  let dayNumber: number | null = null;
  for (const text of splitClauses(message.text).flatMap((clause) =>
    clause.split(COMMAND_SEPARATORS),
  )) {
    const command = { text: text.trim(), mentions: message.mentions, itinerary };
    const result = parseCommand(command, dayNumber);
    if (result.ambiguousStopNames) {
      return {
        kind: 'clarification',
        question: message.sentences.whichStop,
        options: result.ambiguousStopNames,
      };
    }
    operations.push(
      ...result.operations.filter(
        (operation) => !operations.some((earlier) => isDeepStrictEqual(earlier, operation)),
      ),
    );
    dayNumber = findDayNumber(command) ?? dayNumber;
  }

  operations.unshift(...parseDateChange(message, itinerary, today, operations.length > 0));
  return operations.length > 0 ? { kind: 'revision', operations } : null;
}
