import { listDistrictNames } from '@wayfinch/backend/src/services/assistant/trips/districtPlaces.ts';
import { normalizeText } from '@wayfinch/common';
import type { IndexedPlace } from '../catalogIndex.ts';
import { isVocabularyWord } from './isVocabularyWord.ts';
import type { Mention, MentionContext } from './mention.ts';
import { joinSources, joinWords, type Token } from './tokenize.ts';

/** "Copacabana" is the district of Rio, not one of the small towns of that name. */
const MAX_NAMESAKE_TOWN_WEIGHT = 50_000;

function findContextPlace(
  places: IndexedPlace[],
  { destinationNames }: MentionContext,
): IndexedPlace | undefined {
  return places.find(({ destinationName }) => destinationNames.includes(destinationName));
}

/** Returns the first place, unless another destination or a city over `maxCityWeight` shares the name. */
function findUnambiguousPlace(
  places: IndexedPlace[],
  alias: string,
  context: MentionContext,
  maxCityWeight = -1,
): IndexedPlace | undefined {
  const destinationCount = new Set(places.map(({ destinationName }) => destinationName)).size;
  const [place] = places;
  if (destinationCount !== 1) return undefined;
  return (context.cityWeightByName.get(alias) ?? -1) > maxCityWeight ? undefined : place;
}

/** Matches a stop of the current itinerary or a catalog place. */
export function matchPlace(span: Token[], context: MentionContext): Mention | undefined {
  const alias = joinWords(span);
  const stopName = context.stopNameByAlias.get(alias);
  if (stopName) return { kind: 'place', name: stopName, destinationName: null };

  const places = context.catalog.placesByAlias.get(alias) ?? [];
  const isProperNoun = span.some((token) => token.isProperNoun);
  if (places.length === 0 || (!isProperNoun && span.every(isVocabularyWord))) return undefined;

  const contextPlace = findContextPlace(places, context);
  if (contextPlace)
    return {
      kind: 'place',
      name: contextPlace.name,
      destinationName: contextPlace.destinationName,
    };

  // Outside its destination, a lone word in lower case is rarely a name: "rules", "bills".
  const topSight = places.length === 1 ? places.find(({ isTopSight }) => isTopSight) : undefined;
  const isDistinctive = isProperNoun || span.length > 1;
  const place =
    topSight ?? (isDistinctive ? findUnambiguousPlace(places, alias, context) : undefined);
  if (!place) return undefined;

  const name = context.destinationNames.length > 0 ? joinSources(span) : place.name;
  return { kind: 'place', name, destinationName: place.destinationName };
}

export function matchDistrict(span: Token[], context: MentionContext): Mention | undefined {
  const alias = joinWords(span);
  const places = context.catalog.placesByDistrict.get(alias) ?? [];
  if (places.length === 0 || span.every(isVocabularyWord)) return undefined;

  const place =
    findContextPlace(places, context) ??
    findUnambiguousPlace(places, alias, context, MAX_NAMESAKE_TOWN_WEIGHT);
  const name = listDistrictNames(place?.district ?? null).find(
    (districtName) => normalizeText(districtName) === alias,
  );
  if (!place || !name) return undefined;
  return { kind: 'district', name, destinationName: place.destinationName };
}
