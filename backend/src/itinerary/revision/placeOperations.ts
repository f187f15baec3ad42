import type { LocalTime } from '@wayfinch/common';
import { sortBy, zip } from 'es-toolkit';
import { isRequired, matchesKind } from '../candidateRules.ts';
import { addMeal } from '../day/addMeal.ts';
import { addBestSight } from '../day/addSights.ts';
import type { DayContext } from '../day/dayContext.ts';
import { getRadiiFromRoute } from '../day/routeProximity.ts';
import { insertCandidate, isVisitable, isWithinLimits } from '../day/insertVisit.ts';
import { orderRoute } from '../day/orderRoute.ts';
import { computeRouteSteps } from '../day/routeStep.ts';
import { listSights, listVisits, type Route } from '../day/visits.ts';
import type { Candidate, PlaceKind } from '../itinerary.types.ts';
import { getUnscheduledCause } from '../notices.ts';
import { editDays } from './editDays.ts';
import { excludePlaces } from './excludePlaces.ts';
import { findCandidate, removeVisits, restoreRoute } from './restoreRoute.ts';
import {
  addNotices,
  markExcluded,
  findDayOfPlace,
  listContexts,
  markRequired,
  updatePreferences,
  type RevisionResult,
  type RevisionState,
} from './revisionState.ts';
import { addMissingMeals, listOptionalSights } from './routeEdits.ts';

function removeFromRoute(route: Route, placeId: string, context: DayContext): Route {
  const removedVisits = route.filter(({ candidate }) => candidate.id === placeId);
  return removeVisits(route, removedVisits, context);
}

function removeFromDay(state: RevisionState, placeId: string): RevisionState {
  const day = findDayOfPlace(state, placeId);
  if (!day) return state;
  return editDays(state, day.dayNumber, (route, context) =>
    removeFromRoute(route, placeId, context),
  );
}

/** Keeps the order of `route` if it can. Returns null when no order has time for `candidate`. */
function fitIntoRoute(route: Route, candidate: Candidate, context: DayContext): Route | null {
  const insertion = insertCandidate(route, candidate, context);
  if (insertion) return insertion.route;

  const reorderedRoutes = listVisits(candidate, context)
    .filter(({ mealType }) => !mealType || route.every((visit) => visit.mealType !== mealType))
    .map((visit) => [...route, visit])
    .filter((extendedRoute) => isWithinLimits(extendedRoute, context))
    .map((extendedRoute) => orderRoute(extendedRoute, context));
  return reorderedRoutes.find((reordered) => computeRouteSteps(reordered, context)) ?? null;
}

/** Makes room by removing one visit if that is enough, or else the least valuable ones. */
function forceIntoRoute(route: Route, candidate: Candidate, context: DayContext): Route | null {
  const optionalMeals = route.filter(
    (visit) => visit.mealType && !isRequired(visit.candidate, context.preferences),
  );
  const optionalVisits = [...listOptionalSights(route, context), ...optionalMeals];
  const removalOptions = [
    [],
    ...optionalVisits.filter((visit) => !visit.candidate.isTopSight).map((visit) => [visit]),
    ...optionalVisits.map((_, index) => optionalVisits.slice(0, index + 1)),
  ];
  for (const removedVisits of removalOptions) {
    const reducedRoute = removeVisits(route, removedVisits, context);
    const extendedRoute = fitIntoRoute(reducedRoute, candidate, context);
    if (extendedRoute) return extendedRoute;
  }
  return null;
}

/** Returns the days in the destination of `candidate` on which it is open, the nearest first. */
function listSuitableDayNumbers(state: RevisionState, candidate: Candidate): number[] {
  const options = zip(state.days, listContexts(state))
    .filter(([, { region }]) => region.candidates.some(({ id }) => id === candidate.id))
    .filter(([, context]) => isVisitable(candidate, context))
    .map(([day, context]) => ({
      dayNumber: day.dayNumber,
      radii: getRadiiFromRoute(candidate, restoreRoute(state, day, context), context),
    }));
  return sortBy(options, ['radii']).map(({ dayNumber }) => dayNumber);
}

/** Adds the place, or moves it if another day holds it. If it does not fit, nothing changes. */
export function schedulePlace(
  state: RevisionState,
  { placeId, dayNumber }: { placeId: string; dayNumber: number | null },
): RevisionResult {
  const candidate = findCandidate(state, placeId);
  if (!candidate) return 'placeNotFound';
  const isTargetDay = (otherDayNumber: number) =>
    dayNumber === null || otherDayNumber === dayNumber;
  const currentDay = findDayOfPlace(state, placeId);
  if (currentDay && isTargetDay(currentDay.dayNumber)) return 'alreadyScheduled';

  const requiringState = markRequired(removeFromDay(state, placeId), placeId);
  const targetDayNumbers = listSuitableDayNumbers(requiringState, candidate).filter(isTargetDay);
  for (const targetDayNumber of targetDayNumbers) {
    const revisedState = editDays(requiringState, targetDayNumber, (route, context, unused) => {
      const extendedRoute = forceIntoRoute(route, candidate, context);
      return extendedRoute ? addMissingMeals(extendedRoute, unused, context) : route;
    });
    if (findDayOfPlace(revisedState, placeId)) return revisedState;
  }
  const targetContexts = listContexts(state).filter((context) => isTargetDay(context.dayNumber));
  const cause = getUnscheduledCause(placeId, targetContexts);
  return addNotices(state, [{ type: 'placeNotScheduled', placeId, cause }]);
}

/** Fixes the start of the visit, as for a timed ticket, and arranges the day around it. */
export function setVisitTime(
  state: RevisionState,
  {
    placeId,
    dayNumber,
    startTime,
  }: { placeId: string; dayNumber: number | null; startTime: LocalTime },
): RevisionResult {
  const targetDayNumber = dayNumber ?? findDayOfPlace(state, placeId)?.dayNumber ?? null;
  const fixedStartTimes = { ...state.preferences.fixedStartTimes, [placeId]: startTime };
  const timedState = updatePreferences(removeFromDay(state, placeId), { fixedStartTimes });
  const result = schedulePlace(timedState, { placeId, dayNumber: targetDayNumber });
  if (typeof result === 'string' || findDayOfPlace(result, placeId)) return result;
  return addNotices(state, [{ type: 'visitTimeNotSet', placeId, startTime }]);
}

/** Leaves the freed time free, unless the place was the only sight of its day. */
export function removePlace(state: RevisionState, placeId: string): RevisionResult {
  const day = findDayOfPlace(state, placeId);
  if (!day) return 'placeNotFound';
  const isOnlySight = listSights(day.stops).every((stop) => stop.placeId === placeId);
  if (isOnlySight) return excludePlaces(state, [placeId]);
  return removeFromDay(markExcluded(state, placeId), placeId);
}

/** Replaces a meal by another eatery and a sight by another sight. */
export function swapPlace(
  state: RevisionState,
  { placeId, kind }: { placeId: string; kind: PlaceKind | null },
): RevisionResult {
  const day = findDayOfPlace(state, placeId);
  if (!day) return 'placeNotFound';

  const mealType = day.stops.find((stop) => stop.placeId === placeId)?.mealType;
  const revisedState = editDays(
    markExcluded(state, placeId),
    day.dayNumber,
    (route, context, unused) => {
      const matches = unused.filter((candidate) => kind === null || matchesKind(candidate, kind));
      const reducedRoute = removeFromRoute(route, placeId, context);
      const swappedRoute = mealType
        ? addMeal(reducedRoute, mealType, matches, context)
        : addBestSight(reducedRoute, matches, context, { isRequested: true });
      return swappedRoute && swappedRoute !== reducedRoute ? swappedRoute : route;
    },
  );
  return findDayOfPlace(revisedState, placeId) ? 'noMatchingPlace' : revisedState;
}
