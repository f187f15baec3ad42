import { computeDistanceM, normalizeText } from '@wayfinch/common';
import { compact } from 'es-toolkit';
import type { FocusArea } from '../../../itinerary/itinerary.types.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import type { TripDestination } from './tripDestinations.ts';

const MAIN_DISTRICT_SIGHT_COUNT = 2;
const MAX_NEARBY_DISTANCE_M = 800;
/** A circle that is estimated from the population reaches far beyond a dense borough. */
const BOROUGH_RADIUS_SHARE = 1 / 3;

/** A district may be followed by its borough, and goes by both names: "Dumbo, Brooklyn". */
export function listDistrictNames(district: string | null): string[] {
  return district?.split(', ') ?? [];
}

export function getShortDistrictName(district: string): string {
  return listDistrictNames(district)[0] ?? district;
}

/** Returns the places of the district `name`, the most prominent sights first. */
export function listDistrictPlaces(
  destinations: TripDestination[],
  name: string,
): CandidatePlace[] {
  const normalizedName = normalizeText(name);
  return destinations
    .flatMap(({ candidates }) => candidates)
    .filter(({ district }) =>
      [district ?? [], listDistrictNames(district)]
        .flat()
        .map(normalizeText)
        .includes(normalizedName),
    );
}

/** A district that is named after one of its places, such as Central Park, means that place. */
export function isDistrictName(destinations: TripDestination[], name: string): boolean {
  const placeNames = listDistrictPlaces(destinations, name).map((place) =>
    normalizeText(place.name),
  );
  return placeNames.length > 0 && !placeNames.includes(normalizeText(name));
}

/** Returns the sights that a request for the district `name` stands for, or else its eateries. */
export function listMainDistrictSights(
  destinations: TripDestination[],
  name: string,
): CandidatePlace[] {
  const places = listDistrictPlaces(destinations, name);
  const sights = places.filter(({ mealTypes }) => mealTypes.length === 0);
  return (sights.length > 0 ? sights : places).slice(0, MAIN_DISTRICT_SIGHT_COUNT);
}

/** Holds the places of the district, and those within a short walk of its main sights. */
function findDistrictFocus(destination: TripDestination, name: string): FocusArea | null {
  const districtPlaces = listDistrictPlaces([destination], name);
  if (districtPlaces.length === 0) return null;

  const mainSights = listMainDistrictSights([destination], name);
  const places = destination.candidates.filter(
    (place) =>
      districtPlaces.includes(place) ||
      (!place.isTopSight &&
        mainSights.some((sight) => computeDistanceM(sight, place) <= MAX_NEARBY_DISTANCE_M)),
  );
  return { name, destinationId: destination.id, placeIds: places.map(({ id }) => id) };
}

/** The circle of a borough such as Brooklyn also holds the top sights of the city around it. */
function findBoroughFocus(destination: TripDestination): FocusArea | null {
  const { id: destinationId, guide, candidates, area } = destination;
  if (guide !== null || !candidates.some(({ isTopSight }) => isTopSight)) return null;

  const districtPlaces = listDistrictPlaces([destination], area.name);
  // Where the catalog uses the name, its districts settle what belongs to the borough.
  const isCentral = (place: CandidatePlace) =>
    (districtPlaces.length === 0 || place.district === null) &&
    computeDistanceM(area, place) <= area.radiusM * BOROUGH_RADIUS_SHARE;
  const places = candidates.filter(
    (place) =>
      districtPlaces.includes(place) ||
      place.origin === 'approximate' ||
      place.name.includes(area.name) ||
      isCentral(place),
  );
  return { name: area.name, destinationId, placeIds: places.map(({ id }) => id) };
}

export function hasOwnPlaces(destination: TripDestination): boolean {
  return (findBoroughFocus(destination)?.placeIds ?? destination.candidates).length > 0;
}

export function listFocusAreas(
  destinations: TripDestination[],
  districtNames: string[],
): FocusArea[] {
  return compact([
    ...destinations.map(findBoroughFocus),
    ...destinations.flatMap((destination) =>
      districtNames.map((name) => findDistrictFocus(destination, name)),
    ),
  ]);
}
