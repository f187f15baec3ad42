import { findCountryCode } from '@wayfinch/backend/src/search/countries.ts';
import { findRegionTowns } from '@wayfinch/backend/src/search/travelRegions.ts';
import { isOneEditApart } from '@wayfinch/backend/src/search/typos.ts';
import { findUsStateCode } from '@wayfinch/backend/src/search/usStates.ts';
import { normalizeText } from '@wayfinch/common';
import {
  COUNTRY_BY_REGION,
  DAY_TRIP_ORIGIN_CUES,
  DESTINATION_CONNECTORS,
  LOCATION_CUES,
  STAY_CUES,
} from '../vocabulary/destinations.ts';
import { CALENDAR_WORDS } from '../vocabulary/grammar.ts';
import { endsWithPhrase } from '../vocabulary/phrases.ts';
import { isVocabularyWord } from './isVocabularyWord.ts';
import type { Mention, MentionContext } from './mention.ts';
import { joinSources, joinWords, type Token } from './tokenize.ts';

/** The gazetteer weight from which a name counts anywhere in a message, and after a cue. */
const MIN_WELL_KNOWN_CITY_WEIGHT = 300_000;
const MIN_CUED_CITY_WEIGHT = 15_000;
/** Shorter gazetteer names are mostly airport codes. */
const MIN_CITY_NAME_LENGTH = 4;
const MIN_UNCUED_TYPO_LENGTH = 6;
const REGION_CODE_LENGTH = 2;

const FOLLOWS_MENTION_PATTERN = /@\d+(?: ,)?$/;
const CONTINUES_LIST_PATTERN = new RegExp(`@\\d+ (?:,|(?:, )?${DESTINATION_CONNECTORS.source})$`);

function isCued({ precedingText, previousMention }: MentionContext): boolean {
  const listsDestinations = previousMention?.kind !== 'place';
  return (
    precedingText === '' ||
    endsWithPhrase(precedingText, LOCATION_CUES) ||
    (listsDestinations && CONTINUES_LIST_PATTERN.test(precedingText))
  );
}

export function matchCatalogDestination(
  span: Token[],
  { catalog }: Pick<MentionContext, 'catalog'>,
): Mention | undefined {
  const name = catalog.destinationNameByAlias.get(normalizeText(joinSources(span)));
  return name === undefined ? undefined : { kind: 'city', name };
}

/** "A day trip from Lisbon" goes to Sintra. */
export function matchDayTripOrigin(span: Token[], context: MentionContext): Mention | undefined {
  const origin = matchCatalogDestination(span, context);
  const name = origin && context.catalog.dayTripNames.get(origin.name);
  return name && endsWithPhrase(context.precedingText, DAY_TRIP_ORIGIN_CUES)
    ? { kind: 'city', name, isDayTrip: true }
    : undefined;
}

/** "OR", "IN" and "US" are also words, so a code counts only in capitals or when it is no word. */
function isRegionCode(token: Token, { precedingText }: MentionContext): boolean {
  const isWrittenAsCode =
    (token.isProperNoun && token.source === token.source.toUpperCase()) || !isVocabularyWord(token);
  return (
    isWrittenAsCode &&
    (findCountryCode(token.word) !== undefined || FOLLOWS_MENTION_PATTERN.test(precedingText))
  );
}

export function matchRegion(span: Token[], context: MentionContext): Mention | undefined {
  const alias = joinWords(span);
  const [countryName] =
    COUNTRY_BY_REGION.find(([, phrases]) => phrases.exec(alias)?.[0] === alias) ?? [];
  if (countryName) {
    const isQualifier = FOLLOWS_MENTION_PATTERN.test(context.precedingText);
    return { kind: 'region', name: isQualifier ? countryName : joinSources(span) };
  }
  if (!findCountryCode(alias) && !findUsStateCode(alias) && !findRegionTowns(alias)) {
    return undefined;
  }

  const isAccepted =
    alias.length > REGION_CODE_LENGTH || span.every((token) => isRegionCode(token, context));
  return isAccepted ? { kind: 'region', name: joinSources(span) } : undefined;
}

function getMinCityWeight(span: Token[], context: MentionContext): number {
  const isProperNoun = span.every((token) => token.isProperNoun);
  if (span.every(isVocabularyWord)) {
    // "3 days in Nice", but not "a nice walk" or "3 days in March".
    const isNamed = isProperNoun
      ? isCued(context)
      : endsWithPhrase(context.precedingText, STAY_CUES);
    return isNamed && !CALENDAR_WORDS.test(joinWords(span)) ? MIN_CUED_CITY_WEIGHT : Infinity;
  }
  if (!isCued(context)) return MIN_WELL_KNOWN_CITY_WEIGHT;
  return isProperNoun ? 0 : MIN_CUED_CITY_WEIGHT;
}

export function matchGazetteerCity(span: Token[], context: MentionContext): Mention | undefined {
  const alias = joinWords(span);
  const weight = context.cityWeightByName.get(alias);
  if (weight === undefined || alias.length < MIN_CITY_NAME_LENGTH) return undefined;
  return weight >= getMinCityWeight(span, context)
    ? { kind: 'city', name: joinSources(span) }
    : undefined;
}

export function matchMisspelledDestination(
  span: Token[],
  context: MentionContext,
): Mention | undefined {
  const alias = joinWords(span);
  if (alias.length < (isCued(context) ? MIN_CITY_NAME_LENGTH : MIN_UNCUED_TYPO_LENGTH))
    return undefined;

  for (const [knownAlias, name] of context.catalog.destinationNameByAlias) {
    const isSimilar =
      knownAlias.length >= MIN_CITY_NAME_LENGTH &&
      knownAlias[0] === alias[0] &&
      isOneEditApart(alias, knownAlias);
    if (isSimilar && !span.every(isVocabularyWord)) return { kind: 'city', name };
  }
  return undefined;
}
