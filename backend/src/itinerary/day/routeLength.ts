import { computeDistanceM, type Coordinates } from '@wayfinch/common';
import type { DayContext } from './dayContext.ts';
import type { Route } from './visits.ts';

/** The straight-line length beyond which a day in a city is no longer one area. */
const MAX_CITY_DAY_LENGTH_M = 7500;
/** A sight that adds no more than this lies on the way, however long the day is. */
const MAX_FREE_DETOUR_M = 600;

function getPathLengthM(points: Coordinates[]): number {
  let lengthM = 0;
  for (const [index, point] of points.entries()) {
    lengthM += computeDistanceM(points[index - 1] ?? point, point);
  }
  return lengthM;
}

/**
 * True when the sight that turns `route` into `extendedRoute` makes a day in a city too long. The
 * traveler returns to the center anyway, so a sight on that way never does.
 */
export function isOverlong(extendedRoute: Route, route: Route, { region }: DayContext): boolean {
  if (region.longLegTravelMode === 'drive') return false;

  const extendedStops = extendedRoute.map(({ candidate }) => candidate);
  const lengthM = getPathLengthM(extendedStops);
  if (lengthM <= MAX_CITY_DAY_LENGTH_M) return false;

  const stops = route.map(({ candidate }) => candidate);
  const detourM = Math.min(
    lengthM - getPathLengthM(stops),
    getPathLengthM([...extendedStops, region]) - getPathLengthM([...stops, region]),
  );
  return detourM > MAX_FREE_DETOUR_M;
}
