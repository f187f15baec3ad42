import type { Database } from '@wayfinch/backend/src/database/database.ts';
import { normalizeText, type Language } from '@wayfinch/common';
import type { CatalogIndex } from '../catalogIndex.ts';
import { SENTENCES, type Sentences } from '../sentences/index.ts';
import { NUMBER_REWRITES } from '../vocabulary/grammar.ts';
import { isVocabularyWord } from './isVocabularyWord.ts';
import {
  matchCatalogDestination,
  matchDayTripOrigin,
  matchGazetteerCity,
  matchMisspelledDestination,
  matchRegion,
} from './matchDestination.ts';
import { matchDistrict, matchPlace } from './matchPlace.ts';
import { matchUnknownName, takeProperName } from './matchUnknownName.ts';
import type { Mention, MentionContext, MentionMatch } from './mention.ts';
import {
  CLAUSE_SEPARATOR,
  joinWords,
  listNameSpans,
  tokenizeText,
  type Token,
} from './tokenize.ts';
import { translateTokens } from './translateTokens.ts';

/** Among names of one length, the first matcher wins. */
const MATCHERS = [
  matchDayTripOrigin,
  matchCatalogDestination,
  matchPlace,
  matchDistrict,
  matchRegion,
  matchGazetteerCity,
  matchMisspelledDestination,
];

export interface Message {
  /** As typed. */
  source: string;
  sourceLanguage: Language;
  /**
   * Normalized English words with numbers as digits, "," between clauses, and "@n" for
   * `mentions[n]`: "Two days in Lisboa. No museums!" is "2 days in @0 , no museums ,".
   */
  text: string;
  mentions: Mention[];
  /** In the language of the reply, which can differ from `sourceLanguage`. */
  sentences: Sentences;
}

/** The names that the conversation has already established. */
export interface KnownNames {
  destinationNames: string[];
  stopNames: string[];
}

interface ReaderContext {
  database: Database;
  catalog: CatalogIndex;
  /** The language of the traveler's app. */
  language: Language;
}

export type MessageReader = (source: string, knownNames: KnownNames) => Promise<Message>;

async function loadCityWeights(database: Database, names: string[]): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('cityNames')
    .select(['name', 'weight'])
    .where((builder) => builder('name', '=', builder.fn.any(builder.val(names))))
    .orderBy('weight')
    .execute();
  return new Map(rows.map(({ name, weight }) => [name, weight]));
}

function matchKnownName(tokens: Token[], context: MentionContext): MentionMatch | undefined {
  for (const span of listNameSpans(tokens)) {
    for (const matchSpan of MATCHERS) {
      const mention = matchSpan(span, context);
      if (mention) return { mention, tokenCount: span.length };
    }
  }
  return undefined;
}

function matchMention(tokens: Token[], context: MentionContext): MentionMatch | undefined {
  const match = matchKnownName(tokens, context);
  if (!match) return matchUnknownName(tokens, context);

  // A city that only begins a longer name is not meant: "Rio Secreto" is not Rio.
  const remainder = takeProperName(tokens).slice(match.tokenCount);
  const isPrefix =
    match.mention.kind === 'city' &&
    !remainder.every(isVocabularyWord) &&
    !matchKnownName(remainder, { ...context, precedingText: '@0' });
  return (isPrefix ? matchUnknownName(tokens, context) : undefined) ?? match;
}

/** Returns the tokens of names of several words, which are not translated: "Torre de Belém". */
function findNameTokens(tokens: Token[], context: MentionContext): Set<Token> {
  const names = tokens.map((_token, index) => {
    const remainder = tokens.slice(index);
    const match = matchKnownName(remainder, context);
    return match ? remainder.slice(0, match.tokenCount) : takeProperName(remainder);
  });
  return new Set(names.filter((name) => name.length > 1).flat());
}

/** A region directly after a city qualifies it: "Portland, Oregon" is one mention. */
function appendMention(words: string[], mentions: Mention[], mention: Mention): void {
  const previousMention = mentions.at(-1);
  const placeholderIndex = words.findLastIndex((word) => word !== CLAUSE_SEPARATOR);
  const isQualifiable = previousMention?.kind === 'city' || previousMention?.kind === 'unknown';
  const isAdjacent = words[placeholderIndex] === `@${mentions.length - 1}`;
  if (mention.kind === 'region' && isQualifiable && isAdjacent) {
    previousMention.name += `, ${mention.name}`;
    words.length = placeholderIndex + 1;
    return;
  }
  words.push(`@${mentions.length}`);
  mentions.push(mention);
}

export function rewriteNumbers(text: string): string {
  return NUMBER_REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(new RegExp(pattern, 'g'), replacement),
    text,
  );
}

export async function readMessage(
  { database, catalog, language }: ReaderContext,
  source: string,
  knownNames: KnownNames,
): Promise<Message> {
  const sourceTokens = tokenizeText(source);
  const spans = sourceTokens.flatMap((_token, index) => listNameSpans(sourceTokens.slice(index)));
  const namedDestinations = spans.flatMap(
    (span) => matchCatalogDestination(span, { catalog })?.name ?? [],
  );
  const context: MentionContext = {
    catalog,
    cityWeightByName: await loadCityWeights(database, spans.map(joinWords)),
    destinationNames: [...namedDestinations, ...knownNames.destinationNames],
    stopNameByAlias: new Map(knownNames.stopNames.map((name) => [normalizeText(name), name])),
    precedingText: CLAUSE_SEPARATOR,
    previousMention: undefined,
  };
  const nameTokens = findNameTokens(sourceTokens, context);
  const { tokens, sourceLanguage } = translateTokens(sourceTokens, language, nameTokens);

  const words: string[] = [];
  const mentions: Mention[] = [];
  while (tokens[0]) {
    const match = matchMention(tokens, {
      ...context,
      precedingText: words.join(' '),
      previousMention: mentions.at(-1),
    });
    if (match) appendMention(words, mentions, match.mention);
    else words.push(tokens[0].word);
    tokens.splice(0, match?.tokenCount ?? 1);
  }
  const text = rewriteNumbers(words.join(' '));
  return { source, sourceLanguage, text, mentions, sentences: SENTENCES[language] };
}
