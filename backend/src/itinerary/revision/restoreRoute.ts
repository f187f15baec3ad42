import { computeDaySchedule } from '@wayfinch/common';
import { orderBy } from 'es-toolkit';
import type { DayContext } from '../day/dayContext.ts';
import { insertFirstVisit } from '../day/insertVisit.ts';
import { orderRoute } from '../day/orderRoute.ts';
import { computeRouteSteps } from '../day/routeStep.ts';
import {
  createVisit,
  listSightVisits,
  type PlannedVisit,
  type Route,
  type Visit,
} from '../day/visits.ts';
import type { Candidate, ItineraryDay } from '../itinerary.types.ts';
import type { RevisionState } from './revisionState.ts';

export function findCandidate(state: RevisionState, placeId: string): Candidate | undefined {
  for (const { candidates } of state.destinations) {
    const candidate = candidates.find(({ id }) => id === placeId);
    if (candidate) return candidate;
  }
  return undefined;
}

export function scheduleDay(state: RevisionState, { stops, startTime, date }: ItineraryDay) {
  const stopsWithPlaces = stops.map((stop) => {
    const place = findCandidate(state, stop.placeId);
    if (!place) throw new RangeError(`destinations has no candidate with id ${stop.placeId}`);
    return { ...stop, place };
  });
  return computeDaySchedule({ stops: stopsWithPlaces, startTime, date, travelMode: 'walk' });
}

function listAlternativeVisits(
  { candidate, mealType, durationMinutes }: PlannedVisit,
  context: DayContext,
): Visit[] {
  const visits = mealType
    ? [createVisit(candidate, mealType, context)]
    : listSightVisits(candidate, context);
  return visits.map((visit) => ({ ...visit, durationMinutes }));
}

/** Returns `route` if it is feasible, else another order, else the most valuable visits that fit. */
export function repairRoute(route: Route, context: DayContext): Route {
  if (computeRouteSteps(route, context)) return route;
  const reorderedRoute = orderRoute(route, context);
  if (computeRouteSteps(reorderedRoute, context)) return reorderedRoute;

  return orderBy(route, [({ candidate }) => context.getScore(candidate)], ['desc']).reduce<Route>(
    (current, visit) =>
      insertFirstVisit(current, listAlternativeVisits(visit, context), context)?.route ?? current,
    [],
  );
}

export function removeVisits(route: Route, removedVisits: Visit[], context: DayContext): Route {
  if (removedVisits.length === 0) return route;
  return repairRoute(
    route.filter((visit) => !removedVisits.includes(visit)),
    context,
  );
}

/** Turns the stops of `day` back into a feasible route. */
export function restoreRoute(state: RevisionState, day: ItineraryDay, context: DayContext): Route {
  const route = scheduleDay(state, day).steps.map(({ stop, startMinute }) => {
    const { place: candidate, mealType, durationMinutes } = stop;
    const matchingVisit = listAlternativeVisits(
      { candidate, mealType, durationMinutes },
      context,
    ).find(
      (visit) => visit.earliestStartMinute <= startMinute && startMinute <= visit.latestStartMinute,
    );
    return matchingVisit ?? { ...createVisit(candidate, mealType, context), durationMinutes };
  });
  return repairRoute(route, context);
}
