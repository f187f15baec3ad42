import {
  getDayStops,
  stopChangesSchema,
  type NewPlan,
  type NewStop,
  type Place,
  type Plan,
  type PlanChanges,
  type PlanEdit,
} from '@wayfinch/common';
import { v4 as createUuid } from 'uuid';

export interface StopDraft extends Omit<NewStop, 'id' | 'placeId' | 'afterStopId'> {
  place: Place;
  /** Defaults to a random id. */
  stopId?: string;
}

/** Places to save, with the fields of the plan that is created when there is no target plan. */
export interface PlanDraft extends Pick<
  NewPlan,
  'title' | 'startDate' | 'dayCount' | 'travelMode' | 'dayStartTimes'
> {
  stops: StopDraft[];
}

export function createNewStop(draft: StopDraft): NewStop {
  return {
    ...stopChangesSchema.parse(draft),
    id: draft.stopId ?? createUuid(),
    placeId: draft.place.id,
    dayNumber: draft.dayNumber,
  };
}

/** Omits the stops whose place is in `plan` or occurs earlier in `stops`. */
export function omitDuplicateStops(plan: Plan | null, stops: StopDraft[]): StopDraft[] {
  const placeIds = new Set(plan?.stops.map((stop) => stop.placeId));
  return stops.filter(({ place }) => {
    const isDuplicate = placeIds.has(place.id);
    placeIds.add(place.id);
    return !isDuplicate;
  });
}

/** `plan` keeps its dates, and the start time of every day that has stops. */
function getMissingPlanFields(plan: Plan, draft: PlanDraft): PlanChanges {
  const emptyDayStartTimes = Object.entries(draft.dayStartTimes ?? {}).filter(
    ([dayKey]) => getDayStops(plan, Number(dayKey)).length === 0,
  );
  const changes: PlanChanges = { dayStartTimes: Object.fromEntries(emptyDayStartTimes) };
  if (!plan.startDate && draft.startDate) changes.startDate = draft.startDate;
  if (plan.stops.length === 0) changes.travelMode = draft.travelMode;
  return changes;
}

/** Returns the one edit that adds `draft` to `plan`, or creates the plan when `plan` is null. */
export function createSaveEdit(plan: Plan | null, draft: PlanDraft): PlanEdit {
  const stops = draft.stops.map(createNewStop);
  if (!plan) return { type: 'createPlan', plan: { ...draft, stops } };

  return {
    type: 'batch',
    edits: [
      { type: 'addStops', stops },
      { type: 'updatePlan', changes: getMissingPlanFields(plan, draft) },
    ],
  };
}
