import { isOneEditApart } from '@wayfinch/backend/src/search/typos.ts';
import { formatLocalTime, normalizeText } from '@wayfinch/common';
import { COGNATE_WORDS, SPELLCHECKED_WORDS } from '../vocabulary/grammar.ts';

/** Stands for every punctuation mark that ends a clause. */
export const CLAUSE_SEPARATOR = ',';
const MAX_NAME_WORD_COUNT = 7;

const TOKEN_PATTERN =
  /\d+[:.]\d+|[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*|[,.;:!?()\n]|(?<= )[-–—](?= \D)/gu;
const MERIDIEM_TIME_PATTERN = /\b(\d{1,2})(?:[:.]([0-5]\d))? ?([ap])\.?m\b/gi;
const MERIDIEM_RANGE_PATTERN = /(?<!\bday )\b(\d{1,2}) ?(?:-|–|to) ?(\d{1,2}) ?pm\b/gi;
const ABBREVIATION_PATTERN = /\b(st|mt|ft)\./gi;
const POSSESSIVE_PATTERN = /['’]s$/;

export interface Token {
  /** As typed. */
  source: string;
  word: string;
  /** Capitalized, although it does not begin a sentence. */
  isProperNoun: boolean;
}

function toLocalTime(
  _match: string,
  hour: string,
  minute: string | undefined,
  meridiem: string,
): string {
  const hourOfDay = (Number(hour) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  return formatLocalTime(hourOfDay * 60 + Number(minute ?? 0));
}

/** "2-6pm" starts in the afternoon, and "10-4pm" in the morning. */
function expandTimeRange(_match: string, startHour: string, endHour: string): string {
  const startMeridiem = Number(startHour) % 12 < Number(endHour) % 12 ? 'pm' : 'am';
  return `${startHour}${startMeridiem} to ${endHour}pm`;
}

function toWord(source: string): string {
  if (/^\d+[:.]\d+$/.test(source)) return source;

  const word = normalizeText(source).replaceAll(' ', '') || CLAUSE_SEPARATOR;
  if (SPELLCHECKED_WORDS.includes(word) || COGNATE_WORDS.test(word)) return word;
  return SPELLCHECKED_WORDS.find((knownWord) => isOneEditApart(word, knownWord)) ?? word;
}

/** Times become "HH:MM" tokens. */
export function tokenizeText(text: string): Token[] {
  const sources =
    text
      .replace(ABBREVIATION_PATTERN, '$1')
      .replace(/ [&+] /g, ' and ')
      .replace(MERIDIEM_RANGE_PATTERN, expandTimeRange)
      .replace(MERIDIEM_TIME_PATTERN, toLocalTime)
      .match(TOKEN_PATTERN) ?? [];
  const hasLowerCase = /\p{Ll}/u.test(text);
  return sources.map((source, index) => {
    const isSentenceStart = /^[.!?\n]$/.test(sources[index - 1] ?? '.');
    return {
      source,
      word: toWord(source),
      isProperNoun: hasLowerCase && !isSentenceStart && /^\p{Lu}/u.test(source),
    };
  });
}

export function joinWords(tokens: Token[]): string {
  return tokens.map(({ word }) => word).join(' ');
}

/** Drops a final possessive: "Rome's" is "Rome". */
export function joinSources(tokens: Token[]): string {
  return tokens
    .map(({ source }) => source)
    .join(' ')
    .replace(POSSESSIVE_PATTERN, '');
}

/** Returns the runs of tokens that begin at the first one and could be a name, longest first. */
export function listNameSpans(tokens: Token[]): Token[][] {
  const words = takeWhile(
    tokens.slice(0, MAX_NAME_WORD_COUNT),
    ({ word }) => word !== CLAUSE_SEPARATOR,
  );
  return words.map((_token, index) => words.slice(0, words.length - index));
}

export function takeWhile(
  tokens: Token[],
  isIncluded: (token: Token, index: number) => boolean,
): Token[] {
  const endIndex = tokens.findIndex((token, index) => !isIncluded(token, index));
  return endIndex === -1 ? tokens : tokens.slice(0, endIndex);
}
