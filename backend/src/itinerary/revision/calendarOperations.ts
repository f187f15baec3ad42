import { MAX_ITINERARY_DAY_COUNT, type CalendarDate } from '@wayfinch/common';
import { sortBy } from 'es-toolkit';
import { buildItinerary } from '../buildItinerary.ts';
import { isMainSight } from '../candidateRules.ts';
import { addSights, limitSightCount } from '../day/addSights.ts';
import { listSights } from '../day/visits.ts';
import type { ItineraryDay, Stay } from '../itinerary.types.ts';
import { assignDates, groupEquivalentDays } from '../trip/assignDates.ts';
import { editDays } from './editDays.ts';
import { findCandidate } from './restoreRoute.ts';
import {
  addNotices,
  listContexts,
  updatePreferences,
  type RevisionResult,
  type RevisionState,
} from './revisionState.ts';
import { addMissingMeals } from './routeEdits.ts';

/** Replaces the stops that the day's new date rules out. */
function repairDay(state: RevisionState, day: ItineraryDay): RevisionState {
  const sightCount = listSights(day.stops).length;
  return editDays(state, day.dayNumber, (route, context, unused) => {
    if (route.length === day.stops.length) return route;
    const refilledRoute = addSights(route, unused, limitSightCount(context, sightCount));
    return addMissingMeals(refilledRoute, unused, context);
  });
}

/**
 * Numbers and dates the days from `firstDayIndex` on. Two of them trade dates where that avoids a
 * closing day.
 */
function redateDays(state: RevisionState, firstDayIndex: number): RevisionState {
  const redatedDays = groupEquivalentDays(listContexts(state).slice(firstDayIndex))
    .flatMap((contexts) =>
      assignDates(
        contexts.flatMap(({ dayNumber }) => state.days[dayNumber - 1] ?? []),
        contexts,
        (day) => day.stops.flatMap(({ placeId }) => findCandidate(state, placeId) ?? []),
      ),
    )
    .map(({ item: day, context: { dayNumber, date } }) => ({ ...day, dayNumber, date }));
  const days = [...state.days.slice(0, firstDayIndex), ...sortBy(redatedDays, ['dayNumber'])];
  return redatedDays.reduce(repairDay, { ...state, days });
}

export function setStartDate(state: RevisionState, startDate: CalendarDate | null): RevisionResult {
  if (startDate === state.preferences.startDate) return 'nothingToChange';
  return redateDays(updatePreferences(state, { startDate }), 0);
}

export function removeDay(state: RevisionState, dayNumber: number): RevisionResult {
  if (state.days.length === 1) return 'dayLimit';
  return redateDays({ ...state, days: state.days.toSpliced(dayNumber - 1, 1) }, dayNumber - 1);
}

/** Nothing changes when a top sight or a required place would not fit its new day. */
export function swapDays(
  state: RevisionState,
  { dayNumber, otherDayNumber }: { dayNumber: number; otherDayNumber: number },
): RevisionResult {
  const day = state.days[dayNumber - 1];
  const otherDay = state.days[otherDayNumber - 1];
  if (!day || !otherDay) return 'dayNotFound';
  if (day === otherDay) return 'nothingToChange';

  const days = state.days
    .with(dayNumber - 1, { ...otherDay, dayNumber, date: day.date })
    .with(otherDayNumber - 1, { ...day, dayNumber: otherDayNumber, date: otherDay.date });
  const revisedState = days
    .filter((swappedDay) => !state.days.includes(swappedDay))
    .reduce(repairDay, { ...state, days });
  const blockingNotices = revisedState.notices.slice(state.notices.length).filter((notice) => {
    const candidate = 'placeId' in notice && findCandidate(state, notice.placeId);
    return candidate && isMainSight(candidate, state.preferences);
  });
  return blockingNotices.length > 0 ? addNotices(state, blockingNotices) : revisedState;
}

export function groupIntoStays(days: Pick<ItineraryDay, 'destinationId' | 'isDayTrip'>[]): Stay[] {
  const stays: Stay[] = [];
  for (const { destinationId, isDayTrip } of days) {
    const lastStay = stays.at(-1);
    if (lastStay && (isDayTrip || lastStay.destinationId === destinationId)) lastStay.dayCount++;
    else stays.push({ destinationId, dayCount: 1 });
  }
  return stays;
}

/** Adds a day at the end of the stay in `requestedId`, or at the end of the trip. */
export function addDay(state: RevisionState, requestedId: string | null): RevisionResult {
  const { days, destinations, preferences } = state;
  if (days.length >= MAX_ITINERARY_DAY_COUNT) return 'dayLimit';
  const lastStayId = groupIntoStays(days).at(-1)?.destinationId;
  const destinationId = requestedId ?? lastStayId;
  if (!destinationId) return 'noMatchingPlace';

  const lastStayDay = days.findLast((day) => !day.isDayTrip && day.destinationId === destinationId);
  const dayIndex =
    lastStayDay && destinationId !== lastStayId ? lastStayDay.dayNumber : days.length;
  const itinerary = buildItinerary({
    stays: groupIntoStays([
      ...days.slice(0, dayIndex),
      { destinationId, isDayTrip: false },
      ...days.slice(dayIndex),
    ]),
    lockedDays: days.map((day) =>
      day.dayNumber > dayIndex ? { ...day, dayNumber: day.dayNumber + 1 } : day,
    ),
    destinations,
    preferences,
  });
  const addedDay = itinerary.days[dayIndex];
  if (!addedDay || listSights(addedDay.stops).length === 0) return 'noPlacesLeft';

  const dayNotices = itinerary.notices.filter((notice) => 'dayNumber' in notice);
  return redateDays(addNotices({ ...state, days: itinerary.days }, dayNotices), dayIndex + 1);
}

export function canAddDay(state: RevisionState): boolean {
  return typeof addDay(state, null) !== 'string';
}
