import type { ExtractPlacesInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import type {
  ExtractedPlace,
  PlaceExtraction,
} from '@wayfinch/backend/src/clients/aiOutput.schema.ts';
import { uniq } from 'es-toolkit';
import type { CatalogIndex, IndexedPlace } from '../catalogIndex.ts';
import { createAliasKey, findAliases, type AliasMatch } from './findAliases.ts';

const CONFIDENCE = { named: 0.96, misspelled: 0.82, tagged: 0.74, incidental: 0.32 };

const MIN_TAGGED_CITY_LENGTH = 3;

/** Precedes a place that the post mentions without recommending it. */
const INCIDENTAL_CUE_PATTERN =
  /\b(near|next to|instead of|skip|avoid|perto d[aeo]|cerca del?)( the)?$/;
const PINNED_NAME_PATTERN = /(?<=📍 ?)\p{Lu}[\p{L}'’&]+(?: [\p{L}'’&]+){1,4}/gu;

type PlaceMatch = AliasMatch<IndexedPlace[]>;

function indexByAliasKey({ placesByAlias, destinationNameByAlias }: CatalogIndex) {
  const placesByKey = new Map<string, IndexedPlace[]>();
  for (const [alias, places] of placesByAlias) {
    const key = createAliasKey(alias);
    placesByKey.set(key, uniq([...(placesByKey.get(key) ?? []), ...places]));
  }
  const cityByKey = new Map(
    Array.from(destinationNameByAlias, ([alias, name]) => [createAliasKey(alias), name]),
  );
  return { placesByKey, cityByKey };
}

function getConfidence({ words, precedingText, isMisspelled }: PlaceMatch): number {
  if (INCIDENTAL_CUE_PATTERN.test(precedingText)) return CONFIDENCE.incidental;
  if (/^[#@]/.test(words.join(' '))) return CONFIDENCE.tagged;
  return isMisspelled ? CONFIDENCE.misspelled : CONFIDENCE.named;
}

/** A lone word in lower case is rarely a name ("rules", "greens"), unless it is a top sight's. */
function isWrittenAsName({ words, value: places }: PlaceMatch): boolean {
  return !/^\p{Ll}+$/u.test(words.join(' ')) || places.some(({ isTopSight }) => isTopSight);
}

/** Includes a city that begins or ends a hashtag or handle: "#romefood", "@giolitti_roma". */
function listNamedCities(text: string, cityByKey: Map<string, string>): string[] {
  const tagKeys = (text.match(/[#@]\S+/g) ?? []).map(createAliasKey);
  const taggedCities = [...cityByKey]
    .filter(([key]) => key.length >= MIN_TAGGED_CITY_LENGTH)
    .filter(([key]) => tagKeys.some((tagKey) => tagKey.startsWith(key) || tagKey.endsWith(key)))
    .map(([, city]) => city);
  return [...findAliases(text, cityByKey).map(({ value }) => value), ...taggedCities];
}

/** A top sight, or two places of one city, imply that city. */
function listImpliedCities(matches: PlaceMatch[]): string[] {
  const places = uniq(matches.flatMap(({ value }) => (value.length === 1 ? value : [])));
  const countPlaces = (city: string) =>
    places.filter((place) => place.destinationName === city).length;
  return places
    .filter(({ isTopSight, destinationName }) => isTopSight || countPlaces(destinationName) > 1)
    .map(({ destinationName }) => destinationName);
}

function createExtractedPlace(name: string, confidence: number): ExtractedPlace {
  return { name, confidence, category: null, lat: null, lng: null };
}

/** Finds the catalog places of the cities in the texts, and other names after a 📍. Reads no image. */
export function extractPlaces(
  catalog: CatalogIndex,
  { texts }: ExtractPlacesInput,
): PlaceExtraction {
  const text = texts.join(';\n');
  const { placesByKey, cityByKey } = indexByAliasKey(catalog);
  const tagSuffixes = [...cityByKey.keys(), 'official'];
  const matches = findAliases(text, placesByKey, { tagSuffixes }).filter(isWrittenAsName);
  const cities = uniq([...listNamedCities(text, cityByKey), ...listImpliedCities(matches)]);

  const catalogPlaces = matches.flatMap((match) => {
    const place = match.value.find(({ destinationName }) => cities.includes(destinationName));
    return place ? createExtractedPlace(place.name, getConfidence(match)) : [];
  });
  const otherPlaces = (text.match(PINNED_NAME_PATTERN) ?? [])
    .filter(
      (name) => findAliases(name, placesByKey).length + findAliases(name, cityByKey).length === 0,
    )
    .map((name) => createExtractedPlace(name, CONFIDENCE.named));

  const [city = null, ...otherCities] = cities;
  return {
    city: otherCities.length === 0 ? city : null,
    countryCode: null,
    places: [...catalogPlaces, ...otherPlaces],
  };
}
