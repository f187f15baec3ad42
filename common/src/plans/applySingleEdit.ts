import { ApiError } from '../api/errors.ts';
import type { Place } from '../places/place.schema.ts';
import { addCalendarDays, getCalendarDayDifference } from '../time/calendar.ts';
import { pickChangedFields } from './changedFields.ts';
import type { Plan, RouteResult } from './plan.schema.ts';
import type { NewStop, PlanChanges, PlanMutation, SingleEdit } from './planEdit.schema.ts';
import { getDayStops, hasStopOrder } from './planSelectors.ts';
import type { Stop } from './stop.schema.ts';
import {
  insertStop,
  moveLaterStopsToIdeas,
  moveStop,
  removeStops,
  reorderDay,
  updateStop,
} from './stopEdits.ts';

type EditContext = Pick<PlanMutation, 'authorId' | 'places' | 'removedStops'>;
type StopEdit = Exclude<SingleEdit, { type: 'updatePlan' | 'acceptRoute' }>;

function getPlace({ places }: EditContext, placeId: string): Place {
  const place = places.find(({ id }) => id === placeId);
  if (!place) throw new ApiError('NOT_FOUND', `Place ${placeId} does not exist`);
  return place;
}

function createStop(newStop: NewStop, context: EditContext): Stop {
  const place = getPlace(context, newStop.placeId);
  return {
    id: newStop.id,
    placeId: place.id,
    place,
    dayNumber: newStop.dayNumber ?? null,
    note: newStop.note ?? null,
    durationMinutes: newStop.durationMinutes ?? place.durationMinutes,
    localTip: newStop.localTip ?? null,
    mealType: newStop.mealType ?? null,
    legTravelMode: newStop.legTravelMode ?? null,
    fixedStartTime: newStop.fixedStartTime ?? null,
    visited: newStop.visited ?? false,
    addedBy: context.authorId,
    updatedBy: context.authorId,
    updatedVersion: 0,
  };
}

function applyStopEdit(stops: Stop[], edit: StopEdit, context: EditContext): Stop[] {
  switch (edit.type) {
    case 'addStops':
      return edit.stops.reduce(
        (result, newStop) => insertStop(result, createStop(newStop, context), newStop.afterStopId),
        stops,
      );
    case 'restoreStops':
      return edit.stops.reduce((result, { id, afterStopId }) => {
        const removedStop = context.removedStops.find((stop) => stop.id === id);
        return removedStop ? insertStop(result, removedStop, afterStopId) : result;
      }, stops);
    case 'updateStop':
      return updateStop(stops, edit.stopId, edit.changes);
    case 'moveStop':
      return moveStop(stops, edit.stopId, edit.dayNumber, edit.afterStopId);
    case 'removeStops':
      return removeStops(stops, edit.stopIds);
    case 'reorderDay':
      return reorderDay(stops, edit.dayNumber, edit.stopIds);
  }
}

function mergeDayStartTimes(plan: Plan, changes: PlanChanges): Plan['dayStartTimes'] {
  const dayStartTimes = { ...plan.dayStartTimes };
  for (const [dayKey, startTime] of Object.entries(changes.dayStartTimes ?? {})) {
    if (startTime === null) delete dayStartTimes[dayKey];
    else dayStartTimes[dayKey] = startTime;
  }
  return dayStartTimes;
}

function updatePlan(plan: Plan, changes: PlanChanges, context: EditContext): Plan {
  const { endDate, accommodationId, dayStartTimes, ...fields } = changes;
  const nextPlan = { ...plan, ...pickChangedFields(plan, fields) };
  if (fields.startDate && endDate) {
    nextPlan.dayCount = getCalendarDayDifference(endDate, fields.startDate) + 1;
  }
  if (accommodationId !== undefined) {
    nextPlan.accommodation = accommodationId === null ? null : getPlace(context, accommodationId);
  }
  if (dayStartTimes) nextPlan.dayStartTimes = mergeDayStartTimes(plan, changes);
  return { ...nextPlan, stops: moveLaterStopsToIdeas(plan.stops, nextPlan.dayCount) };
}

/** `routeResult` is stored only when it covers exactly the current stops of its day. */
function acceptRoute(plan: Plan, routeResult: RouteResult): Plan {
  const { dayNumber, orderedStopIds } = routeResult;
  const stops = reorderDay(plan.stops, dayNumber, orderedStopIds);
  const routeResults = plan.routeResults.filter((result) => result.dayNumber !== dayNumber);
  if (hasStopOrder(getDayStops({ stops }, dayNumber), orderedStopIds)) {
    routeResults.push(routeResult);
  }
  return { ...plan, stops, routeResults };
}

function isRouteUnchanged(previousPlan: Plan, plan: Plan, routeResult: RouteResult): boolean {
  const previousStops = getDayStops(previousPlan, routeResult.dayNumber);
  const stops = getDayStops(plan, routeResult.dayNumber);
  return (
    plan.travelMode === previousPlan.travelMode &&
    plan.isRoundTrip === previousPlan.isRoundTrip &&
    plan.accommodation?.id === previousPlan.accommodation?.id &&
    hasStopOrder(stops, routeResult.orderedStopIds) &&
    stops.every((stop, index) => stop.legTravelMode === previousStops[index]?.legTravelMode)
  );
}

/** Extends `dayCount` to the last day with a stop, derives `endDate` and drops stale routes. */
function updateDerivedFields(previousPlan: Plan, plan: Plan): Plan {
  const dayCount = Math.max(plan.dayCount, ...plan.stops.map((stop) => stop.dayNumber ?? 1));
  const endDate = plan.startDate && addCalendarDays(plan.startDate, dayCount - 1);
  const validResults = plan.routeResults.filter((routeResult) =>
    isRouteUnchanged(previousPlan, plan, routeResult),
  );
  const routeResults =
    validResults.length === plan.routeResults.length ? plan.routeResults : validResults;
  return { ...plan, dayCount, endDate, routeResults };
}

export function applySingleEdit(plan: Plan, edit: SingleEdit, context: EditContext): Plan {
  if (edit.type === 'acceptRoute') return acceptRoute(plan, edit.routeResult);
  const editedPlan =
    edit.type === 'updatePlan'
      ? updatePlan(plan, edit.changes, context)
      : { ...plan, stops: applyStopEdit(plan.stops, edit, context) };
  return updateDerivedFields(plan, editedPlan);
}
