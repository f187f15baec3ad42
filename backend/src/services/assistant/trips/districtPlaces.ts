import { computeDistanceM, normalizeText } from '@wayfinch/common';
import type { CandidatePlace } from '../../../models/place.model.ts';
import type { TripDestination } from './tripDestinations.ts';

const MAIN_DISTRICT_SIGHT_COUNT = 2;
const MAX_NEARBY_DISTANCE_M = 1200;

/** Returns the places of the district `name`, the most prominent sights first. */
export function listDistrictPlaces(
  destinations: TripDestination[],
  name: string,
): CandidatePlace[] {
  const normalizedName = normalizeText(name);
  return destinations
    .flatMap(({ candidates }) => candidates)
    .filter(({ district }) => district !== null && normalizeText(district) === normalizedName);
}

/** A district that is named after one of its places, such as Central Park, means that place. */
export function isDistrictName(destinations: TripDestination[], name: string): boolean {
  const placeNames = listDistrictPlaces(destinations, name).map((place) =>
    normalizeText(place.name),
  );
  return placeNames.length > 0 && !placeNames.includes(normalizeText(name));
}

/** Returns the sights that a request for the district `name` stands for. */
export function listMainDistrictSights(
  destinations: TripDestination[],
  name: string,
): CandidatePlace[] {
  return listDistrictPlaces(destinations, name).slice(0, MAIN_DISTRICT_SIGHT_COUNT);
}

/** Returns the sights that are more than a short walk from every one of `places`. */
export function listDistantSights(
  destinations: TripDestination[],
  places: CandidatePlace[],
): CandidatePlace[] {
  return destinations
    .flatMap(({ candidates }) => candidates)
    .filter(({ mealTypes }) => mealTypes.length === 0)
    .filter((sight) =>
      places.every((place) => computeDistanceM(place, sight) > MAX_NEARBY_DISTANCE_M),
    );
}
