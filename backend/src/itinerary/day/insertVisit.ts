import { sumBy } from 'es-toolkit';
import type { Candidate } from '../itinerary.types.ts';
import type { DayContext } from './dayContext.ts';
import { getRouteCost } from './routeCost.ts';
import { computeRouteSteps } from './routeStep.ts';
import { listSights, listVisits, type Route, type Visit } from './visits.ts';

export interface Insertion {
  route: Route;
  cost: number;
}

export function getSightMinutes(route: Route): number {
  return sumBy(listSights(route), ({ durationMinutes }) => durationMinutes);
}

/** One sight is always within the limits, however long it takes. */
export function isWithinLimits(route: Route, { limits }: DayContext): boolean {
  const sightCount = listSights(route).length;
  if (sightCount > limits.maxSightCount) return false;
  return sightCount === 1 || getSightMinutes(route) <= limits.maxSightMinutes;
}

/** True when the day could hold `candidate` as its only stop. */
export function isVisitable(candidate: Candidate, context: DayContext): boolean {
  return listVisits(candidate, context).some((visit) => computeRouteSteps([visit], context));
}

/** Inserts `visit` at its cheapest index. Returns null when it fits nowhere. */
export function insertVisit(route: Route, visit: Visit, context: DayContext): Insertion | null {
  if (visit.mealType && route.some(({ mealType }) => mealType === visit.mealType)) return null;
  if (!visit.mealType && !isWithinLimits([...route, visit], context)) return null;

  let cheapestInsertion: Insertion | null = null;
  for (let index = 0; index <= route.length; index++) {
    const extendedRoute = route.toSpliced(index, 0, visit);
    const cost = getRouteCost(extendedRoute, context);
    if (cost < (cheapestInsertion?.cost ?? Infinity)) {
      cheapestInsertion = { route: extendedRoute, cost };
    }
  }
  return cheapestInsertion;
}

/** Inserts the first way to visit `candidate` that fits. */
export function insertCandidate(
  route: Route,
  candidate: Candidate,
  context: DayContext,
): Insertion | null {
  for (const visit of listVisits(candidate, context)) {
    const insertion = insertVisit(route, visit, context);
    if (insertion) return insertion;
  }
  return null;
}
