import { definePhrases, type PhraseTable } from './phrases.ts';

/** What follows is a destination, even in lower case and even when no such town is known. */
export const STAY_CUES = definePhrases(`
  (?:days?|nights?|weeks?|weekend|hours?|month|morning|afternoon|evening|vacation|holiday|break) in,
  (?:trip|vacation|holiday|getaway|flying|heading|travell?ing) to, itinerary for`);

/** What follows is a destination when it looks like a name. */
export const LOCATION_CUES = definePhrases(`
  (?:in|to|at|for|of|around|near|about|from|across|through|visit|visiting|explore|exploring|plan|is|makes|on|into|via|why)(?: the)?,
  northern, southern, eastern, western, central, downtown`);

/** What follows is where the preceding words apply. */
export const SETTING_CUES = definePhrases('(?<!not |interested )in');

/** Joins the destinations of a list. */
export const DESTINATION_CONNECTORS = definePhrases('and then, and, then, or, plus, vs, versus');

export const SEQUENCE_WORDS = definePhrases('then, followed by, after that');

/** What follows is where the traveler comes from or sleeps. */
export const ORIGIN_CUES = definePhrases(
  'from(?: the)?, (?:live|living|based) in, (?:home|back) to, (?:depart|end|ending) at, instead of, (?:staying|hotel|hotel is) (?:near|at|by|next to)(?: the)?',
);

export const NEAR_USER_PHRASES = definePhrases(`
  (?:near|around|close to|next to) (?:me|us|here), nearby, near by, close by, from here, where i am,
  my (?:current )?(?:location|area)`);

/** After a city, a region that the gazetteer does not know is replaced by its country. */
export const COUNTRY_BY_REGION: PhraseTable<string> = [
  ['Canada', definePhrases('ontario, british columbia, alberta, nova scotia, manitoba')],
  ['Australia', definePhrases('new south wales, queensland, tasmania')],
  ['Italy', definePhrases('tuscany, sicily, sardinia')],
  ['Spain', definePhrases('catalonia, andalusia')],
];

/** The lower-case words inside a capitalized name. */
export const NAME_PARTICLES = definePhrases('of, de, da, do, das, dos, del, della, di, du, la');

/** The length of one stay, at the end of the text before its name or at the start of the text after it. */
export const STAY_LENGTH_BEFORE_PHRASES = definePhrases(
  '([0-9]+)(?: days?| nights?)?(?: in| at)?$',
);
export const STAY_LENGTH_AFTER_PHRASES = definePhrases(
  '^(?:\\W )?(?:for )?([0-9]+) (?:days?|nights?), ^for ([0-9]+)',
);
export const DAY_TRIP_CUES = definePhrases('day trip to');
export const DAY_TRIP_ORIGIN_CUES = definePhrases('day trips? (?:from|near|outside)');
