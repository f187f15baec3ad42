import { languageSchema, type Language } from '@wayfinch/common';
import { GRAMMAR_ROWS } from '../glossary/grammar.ts';
import { PREFERENCE_ROWS } from '../glossary/preferences.ts';
import { REQUEST_ROWS } from '../glossary/requests.ts';
import { TIME_ROWS } from '../glossary/time.ts';
import { CALENDAR_WORDS } from '../vocabulary/grammar.ts';
import { definePhrases, listMatches, type PhraseTable } from '../vocabulary/phrases.ts';
import { isVocabularyWord } from './isVocabularyWord.ts';
import { joinWords, tokenizeText, type Token } from './tokenize.ts';

const ROWS = [...TIME_ROWS, ...PREFERENCE_ROWS, ...REQUEST_ROWS, ...GRAMMAR_ROWS];
const GLOSSARIES: Record<Language, PhraseTable<string>> = {
  en: [],
  es: ROWS.map(([english, spanish]) => [english, definePhrases(spanish)]),
  pt: ROWS.map(([english, , portuguese]) => [english, definePhrases(portuguese)]),
};

interface Replacement {
  english: string;
  tokenCount: number;
}

interface Translation {
  sourceLanguage: Language;
  tokens: Token[];
  recognizedWordCount: number;
}

/** Returns the longest match that starts at each token index. */
function findReplacements(tokens: Token[], language: Language): Map<number, Replacement> {
  const text = joinWords(tokens);
  const replacements = new Map<number, Replacement>();
  for (const [template, phrases] of GLOSSARIES[language]) {
    for (const match of listMatches(text, phrases)) {
      const tokenIndex = text.slice(0, match.index).split(' ').length - 1;
      const tokenCount = match[0].split(' ').length;
      if (tokenCount <= (replacements.get(tokenIndex)?.tokenCount ?? 0)) continue;

      const english = template.replace(/\$(\d)/g, (_text, group) => match[Number(group)] ?? '');
      replacements.set(tokenIndex, { english, tokenCount });
    }
  }
  return replacements;
}

function countWords(tokens: Token[]): number {
  return tokens.filter(({ word }) => /^\p{L}/u.test(word)).length;
}

function translateFrom(
  sourceLanguage: Language,
  tokens: Token[],
  nameTokens: Set<Token>,
): Translation {
  const replacements = findReplacements(tokens, sourceLanguage);
  const translation: Translation = { sourceLanguage, tokens: [], recognizedWordCount: 0 };
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;

    const replacement = replacements.get(index);
    const isCalendarWord = CALENDAR_WORDS.test(replacement?.english ?? token.word);
    if (nameTokens.has(token) || (token.isProperNoun && !isCalendarWord)) {
      translation.tokens.push(token);
    } else if (replacement) {
      nextIndex = index + replacement.tokenCount;
      translation.tokens.push(...tokenizeText(replacement.english));
      translation.recognizedWordCount += countWords(tokens.slice(index, nextIndex));
    } else {
      translation.tokens.push(token);
      const isRecognized = sourceLanguage === 'en' && isVocabularyWord(token);
      if (isRecognized) translation.recognizedWordCount += countWords([token]);
    }
  }
  return translation;
}

/**
 * Rewrites all but `nameTokens` into English, phrase by phrase. The source language is the one
 * with the most recognized words, and `preferredLanguage` in a tie.
 */
export function translateTokens(
  tokens: Token[],
  preferredLanguage: Language,
  nameTokens = new Set<Token>(),
): Translation {
  return languageSchema.options
    .filter((language) => language !== preferredLanguage)
    .map((language) => translateFrom(language, tokens, nameTokens))
    .reduce(
      (best, other) => (other.recognizedWordCount > best.recognizedWordCount ? other : best),
      translateFrom(preferredLanguage, tokens, nameTokens),
    );
}

/** Returns the normalized English words of `text`. */
export function translateText(text: string, preferredLanguage: Language): string {
  return joinWords(translateTokens(tokenizeText(text), preferredLanguage).tokens);
}
