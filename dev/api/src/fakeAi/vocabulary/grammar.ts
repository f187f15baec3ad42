import { definePhrases } from './phrases.ts';

const CARDINAL_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty`.split(/\s+/);
const ORDINAL_WORDS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

/** Applied in order to `Message.text`. Every ordinal ends in "th": "second" becomes "2th". */
export const NUMBER_REWRITES: [pattern: RegExp, replacement: string][] = [
  ...CARDINAL_WORDS.map((word, value): [RegExp, string] => [definePhrases(word), `${value}`]),
  ...ORDINAL_WORDS.map((word, index): [RegExp, string] => [definePhrases(word), `${index + 1}th`]),
  [definePhrases('thirty'), '30'],
  [definePhrases('([23])0 ([1-9])(?= days)'), '$1$2'],
  [definePhrases('([0-9]+)(?:st|nd|rd)'), '$1th'],
  [definePhrases('([0-9]+)(days?|nights?|weeks?|hours?|hrs?|h|d)'), '$1 $2'],
  [definePhrases('(?:a )?couple(?: of)?(?= (?:more )?(?:days|nights|hours|weeks))'), '2'],
  [definePhrases('(?:a few|few|several)(?= (?:more |free )?(?:days|nights|hours|weeks))'), '3'],
  [definePhrases('an?(?: single)?(?= (?:[a-z]+ )?(?:day|week|month|hour)\\b)'), '1'],
  [definePhrases('([0-9]+) (?:hours? and a half|and 1 half hours?)'), '$1.5 hours'],
  [definePhrases('half 1 hour'), '30 minutes'],
];

/** A word that is one edit from one of these is read as that word. */
export const SPELLCHECKED_WORDS =
  `museums museum weekend itinerary restaurants restaurant architecture
  churches galleries nightlife children relaxed tomorrow afternoon viewpoints outdoors`.split(
    /\s+/,
  );

/** Spanish and Portuguese words that are one edit from SPELLCHECKED_WORDS, and part of names. */
export const COGNATE_WORDS = definePhrases('museus?, restaurantes?');

export const NEGATIONS = definePhrases(`
  (?:dont|doesnt|not|never|wont|no)(?: really| much| very| that| a| big)*(?: like| love| want| enjoy| into| interested| interest| keen| fan| fans| need| more| include| add)?,
  without, w o, skip, skipping, avoid, avoiding, except, exclude, excluding, hates?, dislikes?, cant stand,
  (?:anything|everything) but, nothing, none, neither, (?:tired|sick|bored) of, already(?! (?:have|got|bought|booked|reserved)), been to,
  (?:ive|weve|have) (?:seen|done|visited), leave out, take out, remove, drop, delete, cut, ditch, cancel, get rid of, minus`);

/** Negates what stands before it in the clause. */
export const TRAILING_NEGATIONS = definePhrases(`
  (?:is |are )?(?:not|isnt|arent)(?: really)? (?:my|our|for) (?:thing|me|us), (?:is|are) boring, bores? (?:me|us)`);

/** Ends the scope of a negation. */
export const AFFIRMATIONS = definePhrases(`
  but, just, only, loves?, likes?, prefer, wants?, more, mostly, lots of, plenty of, miss, must, instead,
  with, focus, add, include, so`);

export const ALTERNATIVE_WORDS = definePhrases('or, nor');

export const QUESTION_OPENERS = definePhrases(`
  what, whats, when, whens, where, wheres, which, who, why, how, hows, is, are, do(?! @), does, did, should, will,
  (?:can|could) (?:i|we) (?!add|swap|switch|replace|skip|drop|remove|move|put|start|sleep in|finish|make|have|do|stay|see|go)[a-z]+, any, tell me, explain,
  describe, list, name, write, discuss, compare, (?:can|could) you (?:tell|offer|explain|list)`);

/** Opens like a question, but asks for a change. */
export const PROPOSAL_OPENERS = definePhrases(
  '(?:what|how) about, what if, why not, is it possible to (?:add|swap|skip|drop|remove|move|start|make)',
);

export const AGREEMENT_PHRASES = definePhrases('^(?:yes|yeah|yep|sure|ok|okay)(?: please)?$');
export const OPTION_NUMBER_PHRASES = definePhrases('^(?:the )?([0-9]+)th(?: 1| option)?$');
export const OPTION_FILLER_WORDS = definePhrases('the, one, in, of, please');

/** Capitalized in English without being names, like PRONOUN_I_WORDS. */
export const CALENDAR_WORDS = definePhrases(`
  january, february, march, april, may, june, july, august, september, october, november, december,
  jan, feb, mar, apr, jun, jul, aug, sept?, oct, nov, dec, (?:mon|tues|wednes|thurs|fri|satur|sun)days?,
  mon, tue, wed, thu, fri, sat, sun, today, tomorrow, overmorrow, spring, summer, autumn, fall, winter, christmas, easter`);

export const PRONOUN_I_WORDS = definePhrases('i, im, id, ill, ive');

/** With the other tables, the words that are never read as the name of a town. */
export const COMMON_WORDS = definePhrases(`
  a, an, the, and, or, of, in, on, at, to, for, from, by, as, if, it, its, i, im, id, ill, ive, me, my, we, were,
  us, our, you, your, he, she, they, them, their, this, that, these, those, there, here, then, than, be, am,
  was, been, have, has, had, can, could, would, may, might, go, going, get, got, give, make, take, see, show,
  find, help, need, think, know, come, let, lets, put, keep, try, spend, spending, suggest, recommend, provide,
  please, some, something, somewhere, anywhere, all, each, every, many, much, most, very, really, too, also,
  about, around, near, into, over, out, up, down, after, before, during, between, while, best, good, great,
  nice, fun, cool, top, new, old, big, small, long, short, full, half, whole, next, last, other, another, same,
  different, perfect, famous, popular, local, main, early, late, free, time, times, things?, places?, spots?,
  stops?, sights?, parts?, ports?, city, cities, town, country, countries, world, area, center, centre, downtown,
  home, work, school, total, general, mind, order, advance, person, style, love, ideas?, tips?, way, ways,
  days?, nights?, weeks?, months?, years?, hours?, (?:north|south|east|west)(?:ern)?, central,
  yes, ok, okay, sure, maybe,
  actually, surprise, romantic, honeymoon, friends?, walking, reading, mobile, split, [0-9]\\S*`);
