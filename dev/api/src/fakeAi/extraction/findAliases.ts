import { isOneEditApart } from '@wayfinch/backend/src/search/typos.ts';
import { removeSpaces } from '@wayfinch/backend/src/search/words.ts';
import { normalizeText } from '@wayfinch/common';

const MAX_NAME_WORD_COUNT = 8;
const MIN_MISSPELLED_KEY_LENGTH = 8;
const PRECEDING_WORD_COUNT = 3;

/** A hashtag or handle, a word, or a mark that no name continues across. */
const TOKEN_PATTERN = /[#@][\p{L}\p{N}_.]+|[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*|[,;:!?→]/gu;
const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

export interface AliasMatch<Value> {
  value: Value;
  /** As written. */
  words: string[];
  /** In `normalizeText` form. */
  precedingText: string;
  isMisspelled: boolean;
}

interface AliasOptions {
  /** Keys that a hashtag or handle may append to a name, as in "@giolitti_roma". */
  tagSuffixes?: string[];
}

/** The form in which "Russ & Daughters" and "@russanddaughters" are equal. */
export function createAliasKey(text: string): string {
  return removeSpaces(normalizeText(text)).replaceAll('and', '');
}

function findKey(words: string[], keys: Set<string>, tagSuffixes: string[]): string | undefined {
  const text = words.join(' ');
  const key = createAliasKey(text);
  const suffixes = /^[#@]/.test(text) ? tagSuffixes.filter((suffix) => key.endsWith(suffix)) : [];
  return [
    key,
    createAliasKey(text.replace(/['’]\p{L}{1,3}$/u, '')),
    ...suffixes.map((suffix) => key.slice(0, -suffix.length)),
  ].find((variant) => keys.has(variant));
}

function findMisspelledKey(words: string[], keys: Set<string>): string | undefined {
  const typedKey = createAliasKey(words.join(' '));
  if (typedKey.length < MIN_MISSPELLED_KEY_LENGTH) return undefined;
  return [...keys].find((key) => key[0] === typedKey[0] && isOneEditApart(key, typedKey));
}

/** Returns the runs of words at the start of `tokens`, longest first. A tag stands alone. */
function listSpans(tokens: string[]): string[][] {
  if (/^[#@]/.test(tokens[0] ?? '')) return [tokens.slice(0, 1)];
  return tokens
    .map((_token, index) => tokens.slice(0, index + 1))
    .filter((span) => span.every((token) => /^[\p{L}\p{N}]/u.test(token)))
    .reverse();
}

function matchLongestSpan(tokens: string[], keys: Set<string>, tagSuffixes: string[]) {
  const matches = listSpans(tokens).flatMap((words) => {
    const exactKey = findKey(words, keys, tagSuffixes);
    const key = exactKey ?? findMisspelledKey(words, keys);
    return key ? { key, words, isMisspelled: !exactKey } : [];
  });
  const [longestMatch] = matches;
  // "Pantheon e" is no misspelling of "Pantheon".
  return (
    matches.find(({ key, isMisspelled }) => key === longestMatch?.key && !isMisspelled) ??
    longestMatch
  );
}

/** Finds the keys of `valueByKey`, which are in `createAliasKey` form, in order of appearance. */
export function findAliases<Value>(
  text: string,
  valueByKey: Map<string, Value>,
  { tagSuffixes = [] }: AliasOptions = {},
): AliasMatch<Value>[] {
  const keys = new Set(valueByKey.keys());
  const tokens = text.match(TOKEN_PATTERN) ?? [];
  const matches: AliasMatch<Value>[] = [];
  let index = 0;
  while (index < tokens.length) {
    const match = matchLongestSpan(
      tokens.slice(index, index + MAX_NAME_WORD_COUNT),
      keys,
      tagSuffixes,
    );
    const value = match && valueByKey.get(match.key);
    const precedingTokens = tokens.slice(Math.max(0, index - PRECEDING_WORD_COUNT), index);
    if (value)
      matches.push({ ...match, value, precedingText: normalizeText(precedingTokens.join(' ')) });
    index += match?.words.length ?? 1;
  }

  const textKey = createAliasKey(text);
  const unspacedMatches = [...valueByKey]
    .filter(([key]) => UNSPACED_SCRIPT_PATTERN.test(key) && textKey.includes(key))
    .map(([key, value]) => ({ value, words: [key], precedingText: '', isMisspelled: false }));
  return [...matches, ...unspacedMatches];
}
