import { computeDistanceM, type Coordinates } from '@wayfinch/common';

const MAX_DAY_TRIP_DISTANCE_M = 50_000;

/** Returns the other destinations that are near enough for a day trip, nearest first. */
export function listDayTripDestinations<Destination extends Coordinates & { id: string }>(
  base: Coordinates & { id: string },
  destinations: Destination[],
): Destination[] {
  return destinations
    .filter(({ id }) => id !== base.id)
    .filter((destination) => computeDistanceM(base, destination) <= MAX_DAY_TRIP_DISTANCE_M)
    .sort((first, second) => computeDistanceM(base, first) - computeDistanceM(base, second));
}
