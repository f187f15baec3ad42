import { sortBy } from 'es-toolkit';
import { isRequired } from '../candidateRules.ts';
import { addMeal } from '../day/addMeal.ts';
import { addSights, limitSightCount } from '../day/addSights.ts';
import type { DayContext } from '../day/dayContext.ts';
import { listSights, type Route, type Visit } from '../day/visits.ts';
import type { Candidate } from '../itinerary.types.ts';
import { planDays } from '../trip/planDays.ts';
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

/** With no sight left, the meals would tie the day to its old area, so they are chosen again. */
function replanDay(meals: Route, unused: Candidate[], context: DayContext): Route {
  const candidates = [...unused, ...meals.map(({ candidate }) => candidate)];
  const route = planDays(candidates, [context])[0]?.route ?? [];
  return listSights(route).length > 0 ? route : meals;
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
  const hasLostAllSights = listSights(reducedRoute).length === 0 && listSights(route).length > 0;
  if (hasLostAllSights) return replanDay(reducedRoute, unused, context);

  const limitedContext = limitSightCount(context, listSights(route).length);
  return addMissingMeals(addSights(reducedRoute, unused, limitedContext), unused, context);
}
