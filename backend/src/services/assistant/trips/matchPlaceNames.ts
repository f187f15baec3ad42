import { normalizeText } from '@wayfinch/common';
import type { Database } from '../../../database/database.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import { geocodePlaceNames } from '../../places/geocoding.service.ts';
import type { TripDestination } from './tripDestinations.ts';

/** A weaker match is more often another place than a misspelling, and would give a wrong pin. */
const MIN_MATCH_SCORE = 0.7;

/** Returns the place of each name within `destinations`, in the order of `names`. */
export async function matchPlaceNames(
  database: Database,
  destinations: TripDestination[],
  names: string[],
): Promise<(CandidatePlace | undefined)[]> {
  const candidates = destinations.flatMap((destination) => destination.candidates);
  // Reversed, so that the most prominent of several places with one name is kept.
  const placeByName = new Map(
    candidates.toReversed().map((place) => [normalizeText(place.name), place]),
  );
  const normalizedNames = names.map(normalizeText);

  for (const { area } of destinations) {
    const unmatchedNames = normalizedNames.filter((name) => !placeByName.has(name));
    if (unmatchedNames.length === 0) break;

    const matches = await geocodePlaceNames(database, unmatchedNames, area);
    for (const [index, name] of unmatchedNames.entries()) {
      const match = matches[index];
      if (match && match.score >= MIN_MATCH_SCORE) placeByName.set(name, match.place);
    }
  }
  return normalizedNames.map((name) => placeByName.get(name));
}
