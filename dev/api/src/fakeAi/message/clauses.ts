import {
  AFFIRMATIONS,
  ALTERNATIVE_WORDS,
  NEGATIONS,
  TRAILING_NEGATIONS,
} from '../vocabulary/grammar.ts';
import { listMatches, startsWithPhrase } from '../vocabulary/phrases.ts';
import type { Mention } from './mention.ts';
import type { Message } from './readMessage.ts';
import { CLAUSE_SEPARATOR } from './tokenize.ts';

/** The commas of "no museums, churches or shops", which do not end the negation. */
const LIST_COMMA_PATTERN = new RegExp(
  `,(?= (?:\\S+ , )*(?:\\S+ )?${ALTERNATIVE_WORDS.source})`,
  'g',
);

export interface LocatedMention {
  mention: Mention;
  textBefore: string;
  textAfter: string;
  isNegated: boolean;
}

export function splitClauses(text: string): string[] {
  return text
    .split(CLAUSE_SEPARATOR)
    .map((clause) => clause.trim())
    .filter(Boolean);
}

function isNegated(text: string, match: RegExpExecArray): boolean {
  if (startsWithPhrase(text.slice(match.index + match[0].length), TRAILING_NEGATIONS)) return true;

  const textBefore = text.replace(LIST_COMMA_PATTERN, ' ').slice(0, match.index);
  const clauseStart = textBefore.slice(textBefore.lastIndexOf(CLAUSE_SEPARATOR) + 1);
  const negation = listMatches(clauseStart, NEGATIONS).at(-1);
  return (
    negation !== undefined &&
    !AFFIRMATIONS.test(clauseStart.slice(negation.index + negation[0].length))
  );
}

export function isAffirmedIn(text: string, phrases: RegExp): boolean {
  return listMatches(text, phrases).some((match) => !isNegated(text, match));
}

export function isNegatedIn(text: string, phrases: RegExp): boolean {
  return listMatches(text, phrases).some((match) => isNegated(text, match));
}

/** Returns the mentions whose placeholders occur in `text`, which may be a part of the message. */
export function locateMentions({
  text,
  mentions,
}: Pick<Message, 'text' | 'mentions'>): LocatedMention[] {
  return listMatches(text, /@(\d+)/).flatMap((match) => {
    const mention = mentions[Number(match[1])];
    if (!mention) return [];
    return {
      mention,
      textBefore: text.slice(0, match.index),
      textAfter: text.slice(match.index + match[0].length),
      isNegated: isNegated(text, match),
    };
  });
}
