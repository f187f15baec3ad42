import {
  DESTINATION_CONNECTORS,
  LOCATION_CUES,
  NAME_PARTICLES,
  STAY_CUES,
} from '../vocabulary/destinations.ts';
import { CALENDAR_WORDS, PRONOUN_I_WORDS } from '../vocabulary/grammar.ts';
import { endsWithPhrase, startsWithPhrase } from '../vocabulary/phrases.ts';
import { MUST_SEE_CUES } from '../vocabulary/preferences.ts';
import { isVocabularyWord } from './isVocabularyWord.ts';
import type { MentionContext, MentionMatch } from './mention.ts';
import { joinSources, joinWords, takeWhile, type Token } from './tokenize.ts';

/** A name that continues a list is of the same kind as the one before it. */
const LIST_ITEM_PATTERN = new RegExp(`@\\d+ ${DESTINATION_CONNECTORS.source}$`);

function isNameWord(token: Token | undefined): boolean {
  return (
    token !== undefined &&
    token.isProperNoun &&
    !CALENDAR_WORDS.test(token.word) &&
    !PRONOUN_I_WORDS.test(token.word)
  );
}

/** Returns the capitalized words at the start of `tokens`: "Lake Tahoe", "Tasca da Esquina". */
export function takeProperName(tokens: Token[]): Token[] {
  const span = takeWhile(
    tokens,
    (token, index) =>
      isNameWord(token) ||
      (index > 0 && NAME_PARTICLES.test(token.word) && isNameWord(tokens[index + 1])),
  );
  // In "Northern Italy", the first word is a cue for the name that follows.
  const startsWithCue = startsWithPhrase(joinWords(span), LOCATION_CUES);
  return startsWithCue || span.every(isVocabularyWord) ? [] : span;
}

/** Reads a name that is in no index, by its position in the sentence. */
export function matchUnknownName(
  tokens: Token[],
  { precedingText, previousMention }: MentionContext,
): MentionMatch | undefined {
  const listKind = LIST_ITEM_PATTERN.test(precedingText) ? previousMention?.kind : undefined;
  const isPlaceCued = listKind === 'place' || endsWithPhrase(precedingText, MUST_SEE_CUES);
  const isStayCued = endsWithPhrase(precedingText, STAY_CUES);
  const isCityCued = listKind === 'city' || isStayCued;
  if (!isPlaceCued && !isCityCued && !endsWithPhrase(precedingText, LOCATION_CUES))
    return undefined;

  const properName = takeProperName(tokens);
  const span =
    properName.length === 0 && isStayCued
      ? takeWhile(tokens, (token) => !isVocabularyWord(token))
      : properName;
  if (span.length === 0) return undefined;

  const name = joinSources(span);
  const tokenCount = span.length;
  if (isPlaceCued) return { mention: { kind: 'place', name, destinationName: null }, tokenCount };
  return { mention: { kind: isCityCued ? 'city' : 'unknown', name }, tokenCount };
}
