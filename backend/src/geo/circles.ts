import { computeDistanceM, type Coordinates } from '@wayfinch/common';
import type { Circle } from './bounds.ts';

export function isInsideCircle(position: Coordinates, circle: Circle): boolean {
  return computeDistanceM(position, circle) <= circle.radiusM;
}

export function sortByDistance<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
): Item[] {
  return items.toSorted(
    (first, second) => computeDistanceM(origin, first) - computeDistanceM(origin, second),
  );
}

/** Where circles overlap, returns the one with the nearest center. */
export function findEnclosingCircle<Item extends Circle>(
  circles: Item[],
  position: Coordinates,
): Item | undefined {
  const enclosingCircles = circles.filter((circle) => isInsideCircle(position, circle));
  return sortByDistance(enclosingCircles, position)[0];
}
