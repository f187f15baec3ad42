import { isDeepStrictEqual } from 'node:util';
import { computeDistanceM } from '@wayfinch/common';
import type { PublicPlace } from '../../models/catalogPlace.model.ts';
import { listSearchNames } from '../../search/searchColumns.ts';

/** The catalog marks the entrance of a large site, and open data its center. */
export const MAX_CURATED_DUPLICATE_DISTANCE_M = 1000;
const MAX_DUPLICATE_DISTANCE_M = 200;

/** Two branches of one chain can stand in the same street. */
const MAX_FOOD_DUPLICATE_DISTANCE_M = 60;

type MergeOutcome = 'added' | 'updated' | 'merged' | 'unchanged';

function getMaxDuplicateDistanceM(stored: PublicPlace, incoming: PublicPlace): number {
  if (incoming.category === 'food') return MAX_FOOD_DUPLICATE_DISTANCE_M;
  const hasTwoWikidataIds = stored.wikidataId !== null && incoming.wikidataId !== null;
  // Wikidata has separate items for a museum and its building, which the catalog lists as one.
  if (hasTwoWikidataIds) return stored.isCurated ? MAX_DUPLICATE_DISTANCE_M : 0;
  return stored.isCurated ? MAX_CURATED_DUPLICATE_DISTANCE_M : MAX_DUPLICATE_DISTANCE_M;
}

/** `candidates` share an id, a Wikidata id or a name with `incoming`. */
function findDuplicate(incoming: PublicPlace, candidates: PublicPlace[]): PublicPlace | undefined {
  const { id, wikidataId } = incoming;
  return (
    candidates.find((stored) => stored.id === id) ??
    candidates.find((stored) => wikidataId !== null && stored.wikidataId === wikidataId) ??
    candidates.find(
      (stored) => computeDistanceM(stored, incoming) < getMaxDuplicateDistanceM(stored, incoming),
    )
  );
}

/** Keeps every value of `primary`, and takes from `secondary` only what `primary` lacks. */
function combinePlaces(primary: PublicPlace, secondary: PublicPlace): PublicPlace {
  const { openingHours, openingIntervals } = primary.openingHours ? primary : secondary;
  return {
    ...primary,
    localName: primary.localName ?? (primary.isCurated ? null : secondary.localName),
    wikidataId: primary.wikidataId ?? secondary.wikidataId,
    address: primary.address ?? secondary.address,
    openingHours,
    openingIntervals,
    rating: primary.rating ?? secondary.rating,
    reason: primary.reason ?? secondary.reason,
    description: primary.description ?? secondary.description,
    prominence: primary.isCurated
      ? primary.prominence
      : Math.max(primary.prominence, secondary.prominence),
  };
}

/** The record that created a place updates it. Any other record only adds to it. */
function mergeDuplicate(stored: PublicPlace, incoming: PublicPlace): PublicPlace {
  const place =
    stored.id === incoming.id ? combinePlaces(incoming, stored) : combinePlaces(stored, incoming);
  const newNames = [incoming.name, incoming.localName ?? [], incoming.alternateNames]
    .flat()
    .filter((name) => name !== place.name && name !== place.localName);
  const newSources = incoming.sources.filter(
    ({ credit }) => !stored.sources.some((source) => source.credit === credit),
  );
  return {
    ...place,
    alternateNames: [...new Set([...stored.alternateNames, ...newNames])],
    sources: [...stored.sources, ...newSources],
  };
}

function listMatchKeys(place: PublicPlace): string[] {
  const names = listSearchNames(place);
  // The catalog has short names: its "To-ji" is "To-ji Temple" in open data.
  const suffixes = place.isCurated ? [place.type, place.category] : [];
  const longNames = suffixes.flatMap((suffix) => names.map((name) => `${name} ${suffix}`));
  return [place.id, place.wikidataId ?? place.id, ...names, ...longNames];
}

/** Merges each incoming place into a stored place or an earlier incoming one, or else adds it. */
export function mergePlaces(
  storedPlaces: PublicPlace[],
  incomingPlaces: PublicPlace[],
): { changedPlaces: PublicPlace[]; outcomes: MergeOutcome[] } {
  const placesByKey = new Map<string, PublicPlace[]>();
  const changedPlaceById = new Map<string, PublicPlace>();

  function indexPlace(place: PublicPlace): void {
    for (const key of listMatchKeys(place)) {
      placesByKey.set(key, [...(placesByKey.get(key) ?? []), place]);
    }
  }

  function mergePlace(incoming: PublicPlace): MergeOutcome {
    const candidates = listMatchKeys(incoming)
      .flatMap((key) => placesByKey.get(key) ?? [])
      .map((place) => changedPlaceById.get(place.id) ?? place);
    const stored = findDuplicate(incoming, candidates);
    const place = stored ? mergeDuplicate(stored, incoming) : incoming;
    if (isDeepStrictEqual(place, stored)) return 'unchanged';

    indexPlace(place);
    changedPlaceById.set(place.id, place);
    if (!stored) return 'added';
    return stored.id === incoming.id ? 'updated' : 'merged';
  }

  storedPlaces.forEach(indexPlace);
  const outcomes = incomingPlaces.map(mergePlace);
  return { changedPlaces: [...changedPlaceById.values()], outcomes };
}
