import { computeDistanceM } from '@wayfinch/common';
import { matchesInterests } from '../candidateRules.ts';
import type { Candidate } from '../itinerary.types.ts';
import type { DayContext } from './dayContext.ts';
import { getSightMinutes } from './insertVisit.ts';
import type { Route } from './visits.ts';

/** The farthest that a sight may lie from the other stops, in units of `areaRadiusM`. */
export const MAX_SIGHT_RADII = { usual: 1.5, interest: 2, requested: 3, sparseDay: 4 };
/** A day is sparse below this share of its pace's sightseeing time. */
const SPARSE_DAY_SHARE = 0.55;
const MAX_RETURN_DETOUR_SHARE = 0.2;

export function isSparseDay(
  sightMinutes: number,
  { limits, startMinute, endMinute }: DayContext,
): boolean {
  return (
    sightMinutes < Math.min(limits.maxSightMinutes, endMinute - startMinute) * SPARSE_DAY_SHARE
  );
}

/**
 * True when `candidate` lies near one of the day's stops, which are `distancesM` away. A sparse day
 * may take a second area, but that has to be within range of every stop, so there is never a third.
 */
export function isNearStops(
  candidate: Candidate,
  distancesM: number[],
  sightMinutes: number,
  context: DayContext,
): boolean {
  if (distancesM.length === 0) return true;

  const { areaRadiusM } = context.region;
  const isMatch = matchesInterests(candidate, context.preferences);
  const maxRadii = isMatch ? MAX_SIGHT_RADII.interest : MAX_SIGHT_RADII.usual;
  if (Math.min(...distancesM) <= maxRadii * areaRadiusM) return true;
  return (
    isSparseDay(sightMinutes, context) &&
    Math.max(...distancesM) <= MAX_SIGHT_RADII.sparseDay * areaRadiusM
  );
}

export function isNearRoute(candidate: Candidate, route: Route, context: DayContext): boolean {
  const distancesM = route.map((visit) => computeDistanceM(visit.candidate, candidate));
  return isNearStops(candidate, distancesM, getSightMinutes(route), context);
}

export function getNearestDistanceM(candidate: Candidate, others: Candidate[]): number {
  return Math.min(...others.map((other) => computeDistanceM(other, candidate)));
}

/** Returns the distance to the nearest stop, in units of `areaRadiusM`. */
export function getRadiiFromRoute(
  candidate: Candidate,
  route: Route,
  { region }: DayContext,
): number {
  if (route.length === 0) return 0;
  return (
    getNearestDistanceM(
      candidate,
      route.map((visit) => visit.candidate),
    ) / region.areaRadiusM
  );
}

/** After an excursion the traveler returns to town anyway, so a stop on that way is no detour. */
export function isOnWayToCenter(
  candidate: Candidate,
  route: Route,
  { region }: DayContext,
): boolean {
  const lastStop = route.at(-1)?.candidate ?? region;
  const directM = computeDistanceM(lastStop, region);
  const detourM =
    computeDistanceM(lastStop, candidate) + computeDistanceM(candidate, region) - directM;
  return detourM <= Math.max(region.areaRadiusM, directM * MAX_RETURN_DETOUR_SHARE);
}
