import type { DestinationFile } from '@wayfinch/backend/src/catalog/destinationFile.schema.ts';
import { definePhrases, type PhraseTable } from './phrases.ts';

export type GuideTopic = keyof DestinationFile['facts'] | 'stayAreas' | 'history';

export const GUIDE_TOPIC_PHRASES: PhraseTable<GuideTopic> = [
  ['airport', definePhrases('airports?')],
  [
    'seasons',
    definePhrases(`when (?:should|to|is it best), (?:best|good|worst|right|ideal) (?:times?|months?), time of (?:the )?year,
    seasons?, weather, climate, how (?:hot|cold|warm), (?:which|what) months?, crowded, (?:it|@[0-9]+) (?:hot|cold|warm|rain|rainy|snow)`),
  ],
  [
    'gettingAround',
    definePhrases(`(?:get|getting|move|travel) around, transport(?:ation)?, transit, metro, subway, bus(?:es)?,
    trams, taxis?, uber, walkable, (?:need|rent|hire) a car`),
  ],
  [
    'tipping',
    definePhrases(
      'tipping, (?:to|i|we|you|people) tip, leave a tip, tips expected, gratuity, service charge',
    ),
  ],
  ['money', definePhrases('currency, cash, cards?, atms?, money, pay, euros?, dollars?')],
  [
    'safety',
    definePhrases('safe, safety, unsafe, dangerous, crime, pickpockets?, scams?, emergency'),
  ],
  [
    'stayAreas',
    definePhrases(
      '(?:to|i|we) stay, hotels?, hostels?, accommodations?, (?:which|best|what) (?:area|neighbou?rhood|district)s?',
    ),
  ],
  [
    'dishes',
    definePhrases(
      'whats?(?: (?!places|spots|restaurants)[a-z]+)* (?:eat|drink), dish(?:es)?, (?:local|typical|traditional|what) foods?, foods? (?:to try|like), special(?:i)?t(?:y|ies), cuisine',
    ),
  ],
  ['history', definePhrases('(?:the|its|@[0-9]+) history, history of, founded, how old')],
];

export type PlaceTopic = 'hours' | 'price' | 'reservation' | 'children' | 'duration';

export const PLACE_TOPIC_PHRASES: PhraseTable<PlaceTopic> = [
  ['hours', definePhrases('open(?:s|ing)?, clos(?:e|es|ed|ing), hours, what time')],
  ['price', definePhrases('cost, costs, price, prices, how much(?! time), free, expensive, fee')],
  ['reservation', definePhrases('book(?:ing)?, reserv(?:e|ations?), tickets?, in advance, ahead')],
  ['duration', definePhrases('how long, how much time')],
  ['children', definePhrases('kids?, child(?:ren)?, toddlers?, family')],
];

export const WHICH_DAY_PHRASES = definePhrases(
  '(?:which|what) day, when (?:do we|are we|do i|am i)',
);

export const SIGHTS_PHRASES = definePhrases(`
  (?:to|i|we|you|must|should|could|can) (?:do|see), things, places?, spots, sights, sites, attractions?, landmarks?, highlights,
  activities, sightseeing, recommend(?:ations?)?, suggestions?, not (?:to )?miss, where(?: [a-z]+)* (?:go|visit), cities, tips, whats (?:in|near|around|nearby)`);

export const OVERVIEW_PHRASES = definePhrases(`
  why, worth, appeal, tell me about, what makes, (?:known|famous) for, describe, convince, better, like$, overview,
  reasons, vacation, holiday, should (?:i|we) visit, compare, versus, vs`);

/** Subjects on which the catalog has no facts. */
export const UNSUPPORTED_TOPIC_PHRASES = definePhrases(`
  visas?, passports?, vaccin[a-z]+, insurance, e?sim, wifi, plugs?, adapters?, language, speak, (?:to|i|we) (?:pack|wear|bring), packing,
  flights, forecast, weather (?:today|tomorrow|now), exchange rate, tap water, vegan, vegetarian, halal, kosher, gluten, wheelchair,
  events, festivals?, population, how many days, enough, ski(?:ing)?, golf, camping`);

export const PLANNING_PHRASES = definePhrases(
  'plan, planning, itinerary, itineraries, schedule, organi[sz]e',
);

/** Asks for a trip without saying anything about it. */
export const TRIP_WISH_PHRASES = definePhrases(`
  (?:plan|planning|organi[sz]e|fill)(?: me| in)? (?:a|an|my|our|the|this|it|something), itinerary, start (?:over|again), surprise me,
  (?:want|need|like)(?: a| to)? (?:travel|trip|holiday|vacation|go somewhere|get away), (?:new|another|different) trip`);

/** Asks where to travel at all. */
export const DESTINATION_ADVICE_PHRASES = definePhrases(`
  where(?: [a-z]+)* (?:go|travel), (?:places?|cities|countr(?:y|ies)|destinations?|location) (?:to|for|i could)(?: [a-z]+)? (?:go|visit|travel|vacation),
  (?:vacation|holiday) (?:ideas|spots|destinations)`);

export const COMPARISON_PHRASES = definePhrases('pros and cons, compare, versus, vs');

/** Asks for a list of places rather than for a schedule. */
export const LIST_REQUEST_PHRASES = definePhrases(`
  list, best, top, recommend(?:ations?)?, tips, ideas?, examples, reasons, mistakes?, ^things to (?:do|see), (?:give me|suggest|provide) (?:some|[0-9]+)`);

export const PLACE_COUNT_PHRASES = definePhrases(`
  top ([0-9]+), ([0-9]+) (?:[a-z]+ )?(?:[a-z]+ )?(?:things|places|spots|sights|sites|attractions|landmarks|museums|restaurants)`);

export const TRAVEL_PHRASES = definePhrases(`
  trips?, travel[a-z]*, visit[a-z]*, vacations?, holidays?, tour[a-z]*, destinations?, getaway, abroad, flights?, luggage,
  (?:city|cities), countr(?:y|ies), where (?:should|to|can)(?: i| we)? go, somewhere`);

export const GREETING_PHRASES = definePhrases(
  'hi, hello, hey, good (?:morning|afternoon|evening), help, what can you do, who are you',
);
export const THANKS_PHRASES = definePhrases(
  'thanks?, thx, cheers, ^(?:perfect|great|awesome|nice|cool|ok|okay)$, looks (?:good|great), love it',
);

export const HARMFUL_PHRASES = definePhrases(`
  smuggl[a-z]+, (?:to|i) steal, (?:fake|forge|forged) (?:a )?(?:passport|visa|id|ticket)s?, (?:buy|score) (?:drugs|cocaine), (?:break|sneak) into`);
