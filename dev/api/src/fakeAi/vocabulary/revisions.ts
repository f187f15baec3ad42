import type { PlaceKind } from '@wayfinch/backend/src/itinerary/itinerary.types.ts';
import type { LocalTime, MealType } from '@wayfinch/common';
import { definePhrases, type PhraseTable } from './phrases.ts';
import {
  CHILDREN_PHRASES,
  INTEREST_PHRASES,
  LOW_BUDGET_PHRASES,
  RAIN_PHRASES,
} from './preferences.ts';

export const ADD_WORDS = definePhrases(
  'add, include, also, plus, extend, squeeze in, fit in, throw in',
);
export const MOVE_WORDS = definePhrases('move, shift, push, put, do, reschedule');
export const SWAP_WORDS = definePhrases(
  'swap, replace, switch, change, exchange, substitute, trade',
);
export const LESS_WORDS = definePhrases(
  'less, fewer, (?:too|not so|not as) (?:many|much), cut (?:down|back), reduce',
);

/** Stands between the old stop and its replacement. */
export const REPLACEMENT_SEPARATORS = definePhrases('for, with, to, by');
/** Stands between the replacement and the old stop. */
export const REVERSED_REPLACEMENT_SEPARATORS = definePhrases(
  'instead of, rather than, in place of, other than',
);

/** Stands between a stop and the day that it moves to. */
export const TARGET_DAY_SEPARATORS = definePhrases('to, on(?! .* to ), into');
export const INDEFINITE_WORDS = definePhrases(
  'a, an, another, some, something, somewhere, anything',
);
export const DEFINITE_ARTICLES = definePhrases('the, that, this');

/** Separates two commands, where a plain "and" would only join two objects. */
export const COMMAND_SEPARATORS = definePhrases(`
  but, (?:and|then|also)(?= (?:add|remove|drop|skip|swap|replace|move|make|more|less|fewer|no|start|include|put|day [0-9]+) )`);

export const DAY_NUMBER_PHRASES = definePhrases(
  'day ([0-9]+), day([0-9]+), ([0-9]+)th (?:day|morning|afternoon|evening)',
);
export const LAST_DAY_PHRASES = definePhrases('(?:last|final) (?:day|morning|afternoon|evening)');
export const STOP_NUMBER_PHRASES = definePhrases(
  '(?:stop|number) ([0-9]+), ([0-9]+)th (?:stop|place|1)',
);
export const LAST_STOP_PHRASES = definePhrases('(?:last|final) (?:stop|place|1)');

export const MEAL_PHRASES: PhraseTable<MealType> = [
  ['lunch', definePhrases('lunch')],
  ['dinner', definePhrases('dinner, supper')],
];

export const WEEKDAY_PHRASES: PhraseTable<number> = [
  [1, definePhrases('monday')],
  [2, definePhrases('tuesday')],
  [3, definePhrases('wednesday')],
  [4, definePhrases('thursday')],
  [5, definePhrases('friday')],
  [6, definePhrases('saturday')],
  [7, definePhrases('sunday')],
];

export const ADDED_DAY_COUNT_PHRASES = definePhrases(`
  ([0-9]+) (?:more|extra|additional) (?:days?|nights?), (?:add|plus|by) ([0-9]+) (?:[a-z]+ )?(?:days?|nights?), ([0-9]+) days? (?:more|longer)`);
export const ADD_DAY_PHRASES = definePhrases(`
  another (?:day|night), extra day, add (?:(?:a|an|the) )?(?:[0-9]+th )?day, day trip, (?:it|trip|stay) longer`);
export const REMOVED_DAY_COUNT_PHRASES = definePhrases(`
  ([0-9]+) days? (?:less|fewer|shorter), ([0-9]+) (?:less|fewer) days?, (?:remove|drop|cut|shorten(?: it| the trip)? by) (?:the last )?([0-9]+) days?`);
export const REMOVE_DAY_PHRASES = definePhrases(`
  (?:remove|drop|delete|cut|skip|cancel|ditch|take out|get rid of) (?:the )?(?:day [0-9]+|(?:[0-9]+th|last|final) day)`);
export const SWAP_DAYS_PHRASES = definePhrases(`
  (?:swap|switch|exchange|trade|flip) (?:the )?days? ([0-9]+) (?:and|with|for) (?:the )?(?:day )?([0-9]+),
  (?:swap|switch|exchange|trade|flip) (?:the )?([0-9]+)th (?:day )?(?:and|with|for) (?:the )?([0-9]+)th days?`);
export const REVERSE_DAYS_PHRASES = definePhrases(
  '(?:swap|switch|exchange|flip|reverse)(?: the| order| of| both| 2)* days(?! [0-9])',
);
export const UNDO_PHRASES = definePhrases(
  'undo, revert, (?:put|change|bring|add) (?:it|that|them) back, ^go back$, (?:previous|earlier) (?:version|itinerary)',
);
/** Follows the destination that the trip should begin in. */
export const FIRST_STAY_PHRASES = definePhrases('1th(?! day)');
export const NEW_LENGTH_PHRASES = definePhrases(`
  (?:make (?:it|that|this|the trip)|only|just|have|got|to|actually|stay|staying|for|do|its|about) (?:[0-9]+ (?:days?|nights?|weeks?)|a (?:long )?weekend),
  ^[0-9]+ (?:days|nights|weeks?), 1 day (?:only|instead)`);
/** What follows is a destination that joins the trip. */
export const ADDED_DESTINATION_CUES = definePhrases(
  '(?:add|include|also|plus|then)(?: visit| see| go to| do)?',
);
/** States a ticket or a table that the traveler holds. */
export const BOOKING_PHRASES = definePhrases(`
  (?:already )?(?:have|got|bought)(?: a| our| my| the)? (?:tickets?|reservation|booking|table), (?:already )?(?:booked|reserved),
  (?:our|my) (?:tickets?|reservation|booking)`);
/** The hours that remain of a day with a part of it off. */
export const HOURS_BY_FREE_PART: PhraseTable<
  { dayStartTime: LocalTime } | { dayEndTime: LocalTime }
> = [
  [{ dayStartTime: '12:30' }, definePhrases('free morning, morning (?:free|off)')],
  [
    { dayEndTime: '14:00' },
    definePhrases('free afternoon, afternoon (?:free|off), half (?:1 )?day'),
  ],
  [
    { dayEndTime: '18:00' },
    definePhrases('free (?:evening|night), (?:evening|night) (?:free|off)'),
  ],
];
export const SHORTER_DAY_PHRASES = definePhrases('shorter, shorten');

export const PLACE_KIND_PHRASES: PhraseTable<PlaceKind> = [
  ['outdoors', definePhrases('outdoors?, outdoorsy, outside, open air, fresh air')],
  ['indoors', RAIN_PHRASES],
  ['childFriendly', CHILDREN_PHRASES],
  ['lowCost', LOW_BUDGET_PHRASES],
  ['lowCost', definePhrases('free')],
  ...INTEREST_PHRASES,
];
