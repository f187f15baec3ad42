import { normalizeText } from '@wayfinch/common';
import { isOneEditApart } from './typos.ts';
import {
  createLexeme,
  expandAbbreviation,
  isGenericWord,
  listSignificantWords,
  removeSpaces,
} from './words.ts';

const MAX_QUERY_WORD_COUNT = 12;

export interface SearchQuery {
  /** The significant words, normalized. */
  words: string[];
  /** The whole normalized text with no spaces. */
  compactText: string;
  /** True while the user is typing, so the last word may be incomplete. */
  isPrefix: boolean;
  /** Indexed words that are one edit from a word of the query. */
  corrections: string[];
}

export function parseSearchQuery(text: string, { isPrefix }: { isPrefix: boolean }): SearchQuery {
  const normalizedText = normalizeText(text);
  return {
    words: listSignificantWords(normalizedText).slice(0, MAX_QUERY_WORD_COUNT),
    compactText: removeSpaces(normalizedText),
    isPrefix,
    corrections: [],
  };
}

/** Returns a broader query: the complete words that are not generic, or else the last word. */
export function reduceToRareWords(query: SearchQuery): SearchQuery {
  const isRare = (word: string) =>
    ![expandAbbreviation(word), ...listVariants(word, query.corrections)].some(isGenericWord);
  const rareWords = query.words.slice(0, -1).filter(isRare);
  return rareWords.length > 0
    ? { ...query, words: rareWords, isPrefix: false }
    : { ...query, words: query.words.slice(-1) };
}

function listVariants(word: string, corrections: string[]): string[] {
  return corrections.filter((correction) => isOneEditApart(word, correction));
}

/**
 * Returns a tsquery that requires every word, or one of the `corrections` that is one edit from it.
 * Normalized text holds only letters and digits, so no word can be read as an operator.
 */
export function formatTsQuery({ words, compactText, isPrefix, corrections }: SearchQuery): string {
  const formatAlternatives = (word: string, suffix: string) => {
    const variants = listVariants(word, corrections);
    const otherWords = [expandAbbreviation(word), ...variants].filter((other) => other !== word);
    return `(${[createLexeme(word) + suffix, ...otherWords].join(' | ')})`;
  };
  const wordTerms = words.map((word, index) =>
    formatAlternatives(word, isPrefix && index === words.length - 1 ? ':*' : ''),
  );
  return `${wordTerms.join(' & ')} | ${formatAlternatives(compactText, '')}`;
}
