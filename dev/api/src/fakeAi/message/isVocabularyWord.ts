import { NEAR_USER_PHRASES } from '../vocabulary/destinations.ts';
import {
  AFFIRMATIONS,
  CALENDAR_WORDS,
  COMMON_WORDS,
  NEGATIONS,
  QUESTION_OPENERS,
} from '../vocabulary/grammar.ts';
import {
  ADULT_COUNT_BY_PHRASE,
  CHILDREN_PHRASES,
  INTEREST_PHRASES,
  LOW_BUDGET_PHRASES,
  NEED_PHRASES,
  PACE_PHRASES,
  RAIN_PHRASES,
} from '../vocabulary/preferences.ts';
import {
  GREETING_PHRASES,
  GUIDE_TOPIC_PHRASES,
  PLACE_TOPIC_PHRASES,
  PLANNING_PHRASES,
  THANKS_PHRASES,
  TRAVEL_PHRASES,
} from '../vocabulary/questions.ts';
import { LESS_WORDS, MOVE_WORDS, SWAP_WORDS } from '../vocabulary/revisions.ts';
import {
  DAY_COUNT_BY_PHRASE,
  PARTS_OF_DAY,
  TIME_BY_PHRASE,
  TIME_CUES,
} from '../vocabulary/time.ts';
import { CLAUSE_SEPARATOR, type Token } from './tokenize.ts';

const TABLES = [
  ADULT_COUNT_BY_PHRASE,
  NEED_PHRASES,
  INTEREST_PHRASES,
  PACE_PHRASES,
  GUIDE_TOPIC_PHRASES,
  PLACE_TOPIC_PHRASES,
  DAY_COUNT_BY_PHRASE,
  PARTS_OF_DAY,
  TIME_BY_PHRASE,
  TIME_CUES,
];

const VOCABULARY = [
  COMMON_WORDS,
  CALENDAR_WORDS,
  NEGATIONS,
  AFFIRMATIONS,
  QUESTION_OPENERS,
  NEAR_USER_PHRASES,
  CHILDREN_PHRASES,
  RAIN_PHRASES,
  LOW_BUDGET_PHRASES,
  PLANNING_PHRASES,
  TRAVEL_PHRASES,
  GREETING_PHRASES,
  THANKS_PHRASES,
  LESS_WORDS,
  MOVE_WORDS,
  SWAP_WORDS,
  ...TABLES.flatMap((table) => table.map(([, phrases]) => phrases)),
];

/** Many everyday words, such as "Best" and "March", are also towns in the gazetteer. */
export function isVocabularyWord({ word }: Pick<Token, 'word'>): boolean {
  return word === CLAUSE_SEPARATOR || VOCABULARY.some((phrases) => phrases.test(word));
}
