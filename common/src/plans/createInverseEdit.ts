import { hasFields, pickChangedFields } from './changedFields.ts';
import type { Plan } from './plan.schema.ts';
import type { PlanChanges, ResolvedEdit, SingleEdit } from './planEdit.schema.ts';
import { getDayStops, getStopIds, hasStopOrder, indexStopsById } from './planSelectors.ts';
import { stopChangesSchema, type Stop } from './stop.schema.ts';

function getScalarFields(plan: Plan): PlanChanges {
  const { title, folderId, startDate, dayCount, travelMode, isRoundTrip } = plan;
  const accommodationId = plan.accommodation?.id ?? null;
  return { title, folderId, startDate, dayCount, travelMode, isRoundTrip, accommodationId };
}

function invertPlanFields(before: Plan, after: Plan): SingleEdit[] {
  const changes = pickChangedFields(getScalarFields(after), getScalarFields(before));
  for (const dayKey of Object.keys({ ...before.dayStartTimes, ...after.dayStartTimes })) {
    const startTime = before.dayStartTimes[dayKey];
    if (startTime === after.dayStartTimes[dayKey]) continue;
    changes.dayStartTimes = { ...changes.dayStartTimes, [dayKey]: startTime ?? null };
  }
  return hasFields(changes) ? [{ type: 'updatePlan', changes }] : [];
}

function getPreviousStopId(plan: Plan, stop: Stop): string | null {
  const previousStop = plan.stops[plan.stops.indexOf(stop) - 1];
  return previousStop?.dayNumber === stop.dayNumber ? previousStop.id : null;
}

function invertStop(before: Plan, stop: Stop, editedStop: Stop | undefined): SingleEdit[] {
  if (stop === editedStop) return [];
  const { id: stopId, dayNumber } = stop;
  const afterStopId = getPreviousStopId(before, stop);
  if (!editedStop) return [{ type: 'restoreStops', stops: [{ id: stopId, afterStopId }] }];

  const edits: SingleEdit[] = [];
  const changes = pickChangedFields(editedStop, stopChangesSchema.parse(stop));
  if (hasFields(changes)) edits.push({ type: 'updateStop', stopId, changes });
  if (dayNumber !== editedStop.dayNumber) {
    edits.push({ type: 'moveStop', stopId, dayNumber, afterStopId });
  }
  return edits;
}

/** Restores the order of a day in which the stops common to both plans changed their order. */
function invertDayOrder(before: Plan, after: Plan, dayNumber: number | null): SingleEdit[] {
  const stopIds = getStopIds(getDayStops(before, dayNumber));
  const commonStops = getDayStops(after, dayNumber).filter(({ id }) => stopIds.includes(id));
  const commonStopsById = indexStopsById(commonStops);
  const commonStopIds = stopIds.filter((stopId) => commonStopsById.has(stopId));
  if (hasStopOrder(commonStops, commonStopIds)) return [];
  return [{ type: 'reorderDay', dayNumber, stopIds }];
}

function invertStops(before: Plan, after: Plan): SingleEdit[] {
  const beforeById = indexStopsById(before.stops);
  const afterById = indexStopsById(after.stops);
  const addedStops = after.stops.filter(({ id }) => !beforeById.has(id));
  const dayNumbers = [...new Set(before.stops.map((stop) => stop.dayNumber))];
  return [
    { type: 'removeStops', stopIds: getStopIds(addedStops) },
    ...before.stops.flatMap((stop) => invertStop(before, stop, afterById.get(stop.id))),
    ...dayNumbers.flatMap((dayNumber) => invertDayOrder(before, after, dayNumber)),
  ];
}

function invertRouteResults(before: Plan, after: Plan): SingleEdit[] {
  return before.routeResults
    .filter((routeResult) => !after.routeResults.includes(routeResult))
    .map((routeResult) => ({ type: 'acceptRoute', routeResult }));
}

/**
 * Returns the edit that undoes the mutation which turned `before` into `after`. It names only
 * what that mutation changed, so later changes by others are kept.
 */
export function createInverseEdit(before: Plan | null, after: Plan): ResolvedEdit {
  if (!before) return { edit: { type: 'deletePlan' }, places: [], removedStops: [] };

  const edits = [
    ...invertStops(before, after),
    ...invertPlanFields(before, after),
    ...invertRouteResults(before, after),
  ];
  const afterById = indexStopsById(after.stops);
  return {
    edit: { type: 'batch', edits },
    places: before.accommodation ? [before.accommodation] : [],
    removedStops: before.stops.filter(({ id }) => !afterById.has(id)),
  };
}
