import { normalizeText } from '@wayfinch/common';
import { isOneEditApart } from './typos.ts';
import { createLexeme, expandAbbreviation, listSignificantWords, removeSpaces } from './words.ts';

const MAX_QUERY_WORD_COUNT = 12;

export interface SearchQuery {
  /** The significant words, normalized. */
  words: string[];
  /** The whole normalized text with no spaces. */
  compactText: string;
  /** True while the user is typing, so the last word may be incomplete. */
  isPrefix: boolean;
}

export function parseSearchQuery(text: string, { isPrefix }: { isPrefix: boolean }): SearchQuery {
  const normalizedText = normalizeText(text);
  return {
    words: listSignificantWords(normalizedText).slice(0, MAX_QUERY_WORD_COUNT),
    compactText: removeSpaces(normalizedText),
    isPrefix,
  };
}

/**
 * Returns a tsquery that requires every word, or one of the `corrections` that is one edit from it.
 * Normalized text holds only letters and digits, so no word can be read as an operator.
 */
export function formatTsQuery(
  { words, compactText, isPrefix }: SearchQuery,
  corrections: string[],
): string {
  const formatAlternatives = (word: string, suffix: string) => {
    const variants = corrections.filter((correction) => isOneEditApart(word, correction));
    const otherWords = [expandAbbreviation(word), ...variants].filter((other) => other !== word);
    return `(${[createLexeme(word) + suffix, ...otherWords].join(' | ')})`;
  };
  const wordTerms = words.map((word, index) =>
    formatAlternatives(word, isPrefix && index === words.length - 1 ? ':*' : ''),
  );
  return `${wordTerms.join(' & ')} | ${formatAlternatives(compactText, '')}`;
}
