import type { MealType } from '@wayfinch/common';
import { minBy } from 'es-toolkit';
import { EXPENSIVE_PRICE_LEVEL, isEligible } from '../candidateRules.ts';
import type { Candidate } from '../itinerary.types.ts';
import type { DayContext } from './dayContext.ts';
import { insertVisit } from './insertVisit.ts';
import { getRouteCost } from './routeCost.ts';
import { getRadiiFromRoute, isOnWayToCenter } from './routeProximity.ts';
import { createVisit, type Route } from './visits.ts';

/** The farthest that an eatery may lie from the route, in units of `areaRadiusM`. */
const MAX_EATERY_RADII: Record<MealType, number> = { lunch: 1.5, dinner: 3 };
const MAX_ADDED_COST: Record<MealType, number> = { lunch: 2.5, dinner: Infinity };
const MAX_COMPARED_EATERY_COUNT = 8;
/** The route cost that one point of an eatery's score outweighs. */
const SCORE_WEIGHT = 0.5;
/** Favors an eatery that serves only this meal, which leaves the others for other meals. */
const SINGLE_MEAL_BONUS = 0.3;
const EVENING_EATERY_LUNCH_COST = 0.6;

function getEateryValue(candidate: Candidate, mealType: MealType, context: DayContext): number {
  const isEveningEatery =
    candidate.bestTimeOfDay === 'evening' || candidate.priceLevel === EXPENSIVE_PRICE_LEVEL;
  const isMistimed = mealType === 'lunch' && isEveningEatery;
  return (
    context.getScore(candidate) * SCORE_WEIGHT +
    (candidate.mealTypes.length === 1 ? SINGLE_MEAL_BONUS : 0) -
    (isMistimed ? EVENING_EATERY_LUNCH_COST : 0)
  );
}

/** Adds the best eatery near the route. Returns `route` when the meal is not due or none fits. */
export function addMeal(
  route: Route,
  mealType: MealType,
  candidates: Candidate[],
  context: DayContext,
): Route {
  if (!context.mealTypes.includes(mealType)) return route;
  if (route.some((visit) => visit.mealType === mealType)) return route;

  const maxCost = getRouteCost(route, context) + MAX_ADDED_COST[mealType];
  const options = candidates
    .filter((candidate) => candidate.mealTypes.includes(mealType))
    .filter((candidate) => isEligible(candidate, context.preferences))
    .filter((candidate) => route.every((visit) => visit.candidate.id !== candidate.id))
    .map((candidate) => ({ candidate, radii: getRadiiFromRoute(candidate, route, context) }))
    .filter(
      ({ candidate, radii }) =>
        radii <= MAX_EATERY_RADII[mealType] ||
        (mealType === 'dinner' && isOnWayToCenter(candidate, route, context)),
    )
    .sort((first, second) => first.radii - second.radii)
    .slice(0, MAX_COMPARED_EATERY_COUNT)
    .flatMap(({ candidate }) => {
      const insertion = insertVisit(route, createVisit(candidate, mealType, context), context);
      return insertion && insertion.cost <= maxCost ? [{ candidate, ...insertion }] : [];
    });
  const bestOption = minBy(
    options,
    ({ candidate, cost }) => cost - getEateryValue(candidate, mealType, context),
  );
  return bestOption?.route ?? route;
}
