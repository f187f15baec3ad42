import { computeDistanceM } from '@wayfinch/common';
import { matchesInterests } from '../candidateRules.ts';
import type { Candidate } from '../itinerary.types.ts';
import type { DayContext } from './dayContext.ts';
import type { Route } from './visits.ts';

/** The farthest that a sight may lie from the other stops, in units of `areaRadiusM`. */
export const MAX_SIGHT_RADII = { usual: 1.5, interest: 2, requested: 3, sparseDay: 5 };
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

export function getMaxSightRadii(
  candidate: Candidate,
  sightMinutes: number,
  context: DayContext,
): number {
  if (isSparseDay(sightMinutes, context)) return MAX_SIGHT_RADII.sparseDay;
  return MAX_SIGHT_RADII[matchesInterests(candidate, context.preferences) ? 'interest' : 'usual'];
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
