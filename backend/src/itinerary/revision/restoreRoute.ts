import { computeDaySchedule } from '@wayfinch/common';
import { orderBy } from 'es-toolkit';
import type { DayContext } from '../day/dayContext.ts';
import { insertVisit } from '../day/insertVisit.ts';
import { orderRoute } from '../day/orderRoute.ts';
import { computeRouteSteps } from '../day/routeStep.ts';
import { createVisit, type Route, type Visit } from '../day/visits.ts';
import type { Candidate, ItineraryDay } from '../itinerary.types.ts';
import type { RevisionState } from './revisionState.ts';

type CandidateSource = Pick<RevisionState, 'destinations'>;

export function findCandidate(state: CandidateSource, placeId: string): Candidate | undefined {
  for (const { candidates } of state.destinations) {
    const candidate = candidates.find(({ id }) => id === placeId);
    if (candidate) return candidate;
  }
  return undefined;
}

function getCandidate(state: CandidateSource, placeId: string): Candidate {
  const candidate = findCandidate(state, placeId);
  if (!candidate) throw new RangeError(`destinations has no candidate with id ${placeId}`);
  return candidate;
}

export function scheduleDay(state: CandidateSource, { stops, startTime, date }: ItineraryDay) {
  const stopsWithPlaces = stops.map((stop) => ({
    ...stop,
    place: getCandidate(state, stop.placeId),
  }));
  return computeDaySchedule({ stops: stopsWithPlaces, startTime, date, travelMode: 'walk' });
}

/** Returns `route` if it is feasible, else another order, else the most valuable visits that fit. */
function repairRoute(route: Route, context: DayContext): Route {
  if (computeRouteSteps(route, context)) return route;
  const reorderedRoute = orderRoute(route, context);
  if (computeRouteSteps(reorderedRoute, context)) return reorderedRoute;

  return orderBy(route, [({ candidate }) => context.getScore(candidate)], ['desc']).reduce<Route>(
    (current, visit) => insertVisit(current, visit, context)?.route ?? current,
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
  const route = day.stops.map(({ placeId, mealType, durationMinutes }) => {
    const candidate =
      context.region.candidates.find(({ id }) => id === placeId) ?? getCandidate(state, placeId);
    return { ...createVisit(candidate, mealType, context), durationMinutes };
  });
  return repairRoute(route, context);
}
