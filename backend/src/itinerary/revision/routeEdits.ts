import { sortBy } from 'es-toolkit';
import { isRequired } from '../candidateRules.ts';
import { addMeal } from '../day/addMeal.ts';
import { addSights, limitSightCount } from '../day/addSights.ts';
import type { DayContext } from '../day/dayContext.ts';
import { listSights, type Route, type Visit } from '../day/visits.ts';
import type { Candidate } from '../itinerary.types.ts';
import { removeVisits } from './restoreRoute.ts';

/** Returns the sights that the traveler neither asked for nor timed, the least valuable first. */
export function listOptionalSights(route: Route, context: DayContext): Visit[] {
  const optionalSights = listSights(route).filter(
    ({ candidate, fixedStartMinute }) =>
      fixedStartMinute === null && !isRequired(candidate, context.preferences),
  );
  return sortBy(optionalSights, [({ candidate }) => context.getScore(candidate)]);
}

export function addMissingMeals(route: Route, unused: Candidate[], context: DayContext): Route {
  return context.mealTypes.reduce(
    (current, mealType) => addMeal(current, mealType, unused, context),
    route,
  );
}

/** Removes `removedVisits`, and fills their time from `unused` up to the same number of sights. */
export function replaceVisits(
  route: Route,
  removedVisits: Visit[],
  unused: Candidate[],
  context: DayContext,
): Route {
  if (removedVisits.length === 0) return route;

  const reducedRoute = removeVisits(route, removedVisits, context);
  const limitedContext = limitSightCount(context, listSights(route).length);
  return addMissingMeals(addSights(reducedRoute, unused, limitedContext), unused, context);
}
