import { difference, zip } from 'es-toolkit';
import { createItineraryDay } from '../day/createItineraryDay.ts';
import type { DayContext } from '../day/dayContext.ts';
import type { Route } from '../day/visits.ts';
import type { Candidate, ItineraryDay, ItineraryNotice } from '../itinerary.types.ts';
import { getUnscheduledCause, listPlaceIds } from '../notices.ts';
import { restoreRoute, scheduleDay } from './restoreRoute.ts';
import { addNotices, listContexts, updateDays, type RevisionState } from './revisionState.ts';

/** Returns `route` itself to leave the day as it is. */
export type RouteEdit = (route: Route, context: DayContext, unused: Candidate[]) => Route;

function listUnusedCandidates({ days }: RevisionState, { region }: DayContext): Candidate[] {
  const usedIds = new Set(listPlaceIds(days));
  return region.candidates.filter(({ id }) => !usedIds.has(id));
}

function hasValidTimes(state: RevisionState, day: ItineraryDay, context: DayContext): boolean {
  return scheduleDay(state, day).steps.every(
    ({ conflict, startMinute, endMinute }) =>
      !conflict && startMinute >= context.startMinute && endMinute <= context.endMinute,
  );
}

function editDay(
  state: RevisionState,
  day: ItineraryDay,
  context: DayContext,
  editRoute: RouteEdit,
): RevisionState {
  const route = restoreRoute(state, day, context);
  const editedRoute = editRoute(route, context, listUnusedCandidates(state, context));
  if (editedRoute === route && hasValidTimes(state, day, context)) return state;

  const restoredIds = route.map(({ candidate }) => candidate.id);
  // A meal outside the day's new hours is not missed.
  const expectedIds = day.stops
    .filter(({ mealType }) => mealType === null || context.mealTypes.includes(mealType))
    .map(({ placeId }) => placeId);
  const droppedIds = difference(expectedIds, [
    ...restoredIds,
    ...state.preferences.excludedPlaceIds,
  ]);
  const notices = droppedIds.map((placeId): ItineraryNotice => ({
    type: 'placeNotScheduled',
    placeId,
    cause: getUnscheduledCause(placeId, [context]),
  }));
  const editedDay = createItineraryDay(editedRoute, context);
  return addNotices(
    updateDays(state, day.dayNumber, () => editedDay),
    notices,
  );
}

function listDaysWithContexts(state: RevisionState, dayNumber: number | null) {
  return zip(state.days, listContexts(state)).filter(
    ([day]) => dayNumber === null || day.dayNumber === dayNumber,
  );
}

/** Applies `editRoute` to one day, or to every day in turn when `dayNumber` is null. */
export function editDays(
  state: RevisionState,
  dayNumber: number | null,
  editRoute: RouteEdit,
): RevisionState {
  return listDaysWithContexts(state, dayNumber).reduce(
    (current, [day, context]) => editDay(current, day, context, editRoute),
    state,
  );
}

/** True when `editDays` would change a route. Much faster, since it orders and times no day. */
export function canEditDays(
  state: RevisionState,
  dayNumber: number | null,
  editRoute: RouteEdit,
): boolean {
  return listDaysWithContexts(state, dayNumber).some(([day, context]) => {
    const route = restoreRoute(state, day, context);
    return editRoute(route, context, listUnusedCandidates(state, context)) !== route;
  });
}
