import type { SearchText } from './searchColumns.ts';
import type { SearchQuery } from './searchQuery.ts';
import { isOneEditApart } from './typos.ts';
import { expandAbbreviation, isGenericWord, listSignificantWords, removeSpaces } from './words.ts';

export const EXACT_NAME_SCORE = 1;
export const ALL_WORDS_SCORE = 0.95;
const PREFIX_SCORE = 0.85;
const TYPO_SCORE = 0.8;

/** The weight of "museum" or "lisbon" in a name, relative to a distinctive word. */
const COMMON_WORD_WEIGHT = 0.3;

function scoreNameWord({ words, isPrefix }: SearchQuery, nameWord: string): number {
  if (words.some((word) => expandAbbreviation(word) === expandAbbreviation(nameWord))) return 1;
  if (isPrefix && words.slice(-1).some((word) => nameWord.startsWith(word))) return PREFIX_SCORE;
  return words.some((word) => isOneEditApart(word, nameWord)) ? TYPO_SCORE : 0;
}

/** Returns the weighted share of the words of `name` that the query contains. */
function computeCoverage(query: SearchQuery, name: string, contextWords: string[]): number {
  let totalWeight = 0;
  let matchedWeight = 0;
  for (const word of listSignificantWords(name)) {
    const isCommon = isGenericWord(expandAbbreviation(word)) || contextWords.includes(word);
    const weight = isCommon ? COMMON_WORD_WEIGHT : 1;
    totalWeight += weight;
    matchedWeight += weight * scoreNameWord(query, word);
  }
  return matchedWeight / totalWeight;
}

function scoreName(query: SearchQuery, name: string, contextWords: string[]): number {
  const compactName = removeSpaces(name);
  if (query.compactText === compactName) return EXACT_NAME_SCORE;

  const wordScore = ALL_WORDS_SCORE * computeCoverage(query, name, contextWords);
  return isOneEditApart(query.compactText, compactName)
    ? Math.max(wordScore, TYPO_SCORE)
    : wordScore;
}

/** Returns, from 0 to 1, how fully `query` states one of the names of a place that it matched. */
export function scoreMatch(query: SearchQuery, { searchNames, searchContext }: SearchText): number {
  return Math.max(0, ...searchNames.map((name) => scoreName(query, name, searchContext)));
}
