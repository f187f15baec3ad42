import { isAttraction, isEligible } from '../candidateRules.ts';
import type { Candidate } from '../itinerary.types.ts';
import { getVarietyFactor } from '../scoreCandidate.ts';
import type { DayContext } from './dayContext.ts';
import { getSightMinutes, insertCandidate } from './insertVisit.ts';
import { getRouteCost } from './routeCost.ts';
import { isOverlong } from './routeLength.ts';
import {
  getRadiiFromRoute,
  isNearRoute,
  isOnWayToCenter,
  isSparseDay,
  MAX_SIGHT_RADII,
} from './routeProximity.ts';
import { listSights, type Route } from './visits.ts';

/** Rules out a sight that lies near the route but fits only by going back for it. */
const MAX_ADDED_COST = 2;

function isWithinRange(candidate: Candidate, route: Route, context: DayContext): boolean {
  if (isNearRoute(candidate, route, context)) return true;
  return (
    !context.origin &&
    isSparseDay(getSightMinutes(route), context) &&
    isOnWayToCenter(candidate, route, context)
  );
}

/** Adds the candidate with the best ratio of value to added cost. Returns null when none fits. */
export function addBestSight(
  route: Route,
  candidates: Candidate[],
  context: DayContext,
  { isRequested } = { isRequested: false },
): Route | null {
  const { preferences, limits, getScore } = context;
  const sights = listSights(route).map((visit) => visit.candidate);
  if (sights.length >= limits.maxSightCount) return null;

  const options = candidates
    .filter(
      (candidate) => isAttraction(candidate, preferences) && isEligible(candidate, preferences),
    )
    .filter((candidate) => route.every((visit) => visit.candidate.id !== candidate.id))
    .map((candidate) => ({
      candidate,
      value: getScore(candidate) * getVarietyFactor(candidate, sights, preferences),
    }))
    .sort((first, second) => second.value - first.value);

  const currentCost = getRouteCost(route, context);
  const isDetourAllowed = isRequested || isSparseDay(getSightMinutes(route), context);
  const maxCost = isDetourAllowed ? Infinity : currentCost + MAX_ADDED_COST;
  let bestRoute: Route | null = null;
  let bestGain = 0;
  for (const { candidate, value } of options) {
    // A gain never exceeds its value, so no later option can be better.
    if (value <= bestGain) break;
    const isRequestedNearby =
      isRequested && getRadiiFromRoute(candidate, route, context) <= MAX_SIGHT_RADII.requested;
    if (!isRequestedNearby && !isWithinRange(candidate, route, context)) continue;
    const insertion = insertCandidate(route, candidate, context);
    if (!insertion || insertion.cost > maxCost) continue;
    if (!isRequested && isOverlong(insertion.route, route, context)) continue;
    const gain = value / (1 + Math.max(0, insertion.cost - currentCost));
    if (gain > bestGain) [bestRoute, bestGain] = [insertion.route, gain];
  }
  return bestRoute;
}

/** Adds sights until the day is full or no candidate fits. */
export function addSights(route: Route, candidates: Candidate[], context: DayContext): Route {
  const extendedRoute = addBestSight(route, candidates, context);
  return extendedRoute ? addSights(extendedRoute, candidates, context) : route;
}

export function limitSightCount(context: DayContext, sightCount: number): DayContext {
  const maxSightCount = Math.min(context.limits.maxSightCount, sightCount);
  return { ...context, limits: { ...context.limits, maxSightCount } };
}
