import type { Language, LocalTime } from '@wayfinch/common';
import { definePhrases, type PhraseTable } from './phrases.ts';

/** A count of units lasts `count * daysPerUnit + extraDayCount` days. */
export const LENGTH_UNITS = [
  {
    phrases: definePhrases(
      '([0-9]+) (?:(?!on |per |each |every )[a-z]+ )?(?:days?|d|dyas|dys|dayz|dasy|daus)',
    ),
    daysPerUnit: 1,
    extraDayCount: 0,
  },
  { phrases: definePhrases('([0-9]+) nights?'), daysPerUnit: 1, extraDayCount: 1 },
  {
    phrases: definePhrases('([0-9]+) (?:[a-z]+ )?(?:weeks?|wks?)'),
    daysPerUnit: 7,
    extraDayCount: 0,
  },
  {
    phrases: definePhrases('([0-9]+) (?:whole |full )?months?(?! old)'),
    daysPerUnit: 30,
    extraDayCount: 0,
  },
];

/** Counts of days that are no trip length: a rate, a start date or a side trip. */
export const NON_LENGTH_PHRASES = definePhrases(`
  (?<=(?:stops|things|sights|places|hours|museums?|euros|dollars) )1 day, in [0-9]+ (?:weeks|months),
  [0-9]+ (?:days?|weeks?) from now, half 1 day, (?:with|including|plus|and) 1 day trip`);

export const DAY_COUNT_BY_PHRASE: PhraseTable<number> = [
  [14, definePhrases('fortnight')],
  [7, definePhrases('week long, weeklong, (?<!next |this )week in, for the week')],
  [3, definePhrases('long weekend')],
  [2, definePhrases('weekend, week end, overnight')],
  [1, definePhrases('day trip, daytrip, day in, day out, for the day, all day, layover, stopover')],
];

/** The ISO weekday on which the trip starts when no date is given. */
export const START_WEEKDAY_BY_PHRASE: PhraseTable<number> = [
  [5, definePhrases('long weekend, 3 day weekend')],
  [6, definePhrases('weekend')],
];

/** A date with one of these is the first of several days. */
export const OPEN_ENDED_DATE_CUES = definePhrases(
  'from, start(?:s|ing)?, arriv(?:e|es|ing), land(?:s|ing)?, weeks?, trip, going to',
);

/** With one of these, "a weekend" is not the next one. */
export const VAGUE_DATE_PHRASES = definePhrases(
  'spring, summer, autumn, fall, winter, christmas, easter, next (?:month|year), some ?time, someday',
);

export const HOUR_COUNT_PHRASES = definePhrases(
  '([0-9]+(?:[.][0-9]+)?) (?:[a-z]+ )?(?:hours?|hrs?|h)',
);
export const MINUTE_COUNT_PHRASES = definePhrases('([0-9]+) (?:minutes|mins?)');
export const HALF_DAY_PHRASES = definePhrases('half (?:1 |the )?day');
export const LAYOVER_PHRASES = definePhrases('layover, stopover, between flights');
export const TODAY_PHRASES = definePhrases(
  'this (?:morning|afternoon|evening), tonight, right now',
);

/** Of the dates that chrono-node counts from today, only these are not trip lengths. */
export const RELATIVE_DATE_PHRASES = definePhrases('next week, from now, in [a-z0-9]+ weeks');

/** chrono-node reads these as dates, although alone they rarely are. */
export const FALSE_DATE_PATTERN = /^(?:the |on )?(?:sun|sat|wed|mon|now|weekend|weekday)$/i;

/** Applied to a message before chrono-node reads it in that language. */
export const DATE_REWRITES: Record<Language, [pattern: RegExp, replacement: string][]> = {
  // chrono-node misses the start of a range with an article: "the 12th to the 15th of May".
  en: [[/\bthe (?=\d)/gi, '']],
  // It reads every "mañana" as tomorrow, and "mar" as Tuesday.
  es: [[/\b(?:(?:la|una|esta|pasado) ma[ñn]ana|mar|ahora)(?!\p{L})/giu, '']],
  pt: [
    [/\b(?:ter|agora|depois de amanh[ãa]|(?:segunda|quarta|quinta) parada)(?!\p{L})/giu, ''],
    [/(?<=\d) (?:at[ée]|ao)(?: o)?(?: dia)? (?=\d)/gi, ' a '],
  ],
};

export const DAY_OF_MONTH_PHRASES = definePhrases(
  '(?:on|from|starting) the ([0-9]+)th(?! (?:day|morning|afternoon|evening|night|stop))',
);
export const UNIT_WORDS = definePhrases('days?, nights?, weeks?, hours?, adults?, people, kids?');

interface PartOfDay {
  startTime: LocalTime;
  endTime: LocalTime;
  /** The time of an arrival or a departure in this part of the day. */
  travelTime: LocalTime;
}

export const PARTS_OF_DAY: PhraseTable<PartOfDay> = [
  [
    { startTime: '09:00', endTime: '13:00', travelTime: '10:00' },
    definePhrases('(?<!good )morning'),
  ],
  [
    { startTime: '13:00', endTime: '18:00', travelTime: '15:00' },
    definePhrases('(?<!good )afternoon'),
  ],
  [
    { startTime: '17:00', endTime: '22:30', travelTime: '19:00' },
    definePhrases(
      '(?<!good )evening, tonight, (?<=day |at )night, night out, (?<=(?:get in|arrive|arriving|land) )late',
    ),
  ],
];

export type TimeField = 'arrivalTime' | 'departureTime' | 'dayStartTime' | 'dayEndTime';

export const TIME_CUES: PhraseTable<TimeField> = [
  [
    'arrivalTime',
    definePhrases(
      'arriv(?:e|es|ing|al), land(?:s|ing)?, (?:get|gets|getting|fly|flying) (?:in|into|there)',
    ),
  ],
  [
    'departureTime',
    definePhrases(
      'leav(?:e|es|ing), depart(?:s|ing|ure)?, (?:fly|flying|flight|train|head|heading) (?:out|home|back)',
    ),
  ],
  [
    'dayStartTime',
    definePhrases('start(?:s|ing)?, begin(?:ning)?, from, between, after, (?:not|nothing) before'),
  ],
  ['dayEndTime', definePhrases('until, till, til, by, finish(?:ed|ing)?, end(?:s|ing)?, done')],
];

/** A bare number after one of these is an hour: "at 3". */
export const BARE_HOUR_PHRASES = definePhrases(
  '(?:at|around|until|till|by|before|after) ([0-9][0-9]?)',
);
/** Follows the name of a place. */
export const VISIT_TIME_PHRASES = definePhrases(
  '^(?:(?:tickets?|booked|on|for|the|day [0-9]+) )*(?:at [0-9]+|at noon|(?:at )?[0-9]+:[0-9]+)(?: on day [0-9]+)?',
);
export const TIME_RANGE_PHRASES = definePhrases(
  '([0-9]+:[0-9]+) (?:to |and |until |till )?([0-9]+:[0-9]+)',
);
export const TIME_BY_PHRASE: PhraseTable<LocalTime> = [
  ['12:00', definePhrases('noon, midday, lunchtime')],
];

export const DAY_START_TIME_BY_PHRASE: PhraseTable<LocalTime> = [
  [
    '11:00',
    definePhrases(
      'sleep in, lie in, later? (?:starts?|mornings), start(?: [a-z0-9]+)* later?, no early (?:starts?|mornings), not (?:a )?morning (?:person|people)',
    ),
  ],
  ['13:00', definePhrases('afternoons only, (?:only|just|free)(?: in| the| have)* afternoons')],
  ['17:00', definePhrases('evenings only, (?:only|just|free)(?: in| the| have)* evenings')],
  [
    '08:00',
    definePhrases('earl(?:y|ier) (?:starts?|risers?|birds?), start(?: [a-z0-9]+)* earl(?:y|ier)'),
  ],
];

export const DAY_END_TIME_BY_PHRASE: PhraseTable<LocalTime> = [
  [
    '18:00',
    definePhrases('(?:finish|end)(?: [a-z0-9]+)* earl(?:y|ier), early nights?, no dinners?'),
  ],
];
