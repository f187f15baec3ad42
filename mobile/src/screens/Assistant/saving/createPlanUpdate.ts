import {
  getDayStartTime,
  getDayStops,
  hasFields,
  hasStopOrder,
  pickChangedFields,
  type Itinerary,
  type NewStop,
  type Place,
  type Plan,
  type PlanChanges,
  type SingleEdit,
  type Stop,
  type StopChanges,
  type Suggestion,
} from '@wayfinch/common';
import { createNewStop } from '../../../utils/createSaveEdit';
import type { ItineraryReply } from '../itinerary/scheduleItinerary';
import type { Baseline } from './findBaseline';
import { getSuggestedStopId } from './getSuggestedStopId';

interface PlanUpdateInput {
  plan: Plan;
  baseline: Baseline;
  revision: ItineraryReply;
  userId: string;
}

export interface PlanUpdate {
  edits: SingleEdit[];
  addedPlaces: Place[];
  /** The stops that leave their day, those of `movedToIdeasCount` included. */
  removedCount: number;
  movedToIdeasCount: number;
}

function findByPlaceId<Item extends { placeId: string }>(items: Item[], placeId: string) {
  return items.find((item) => item.placeId === placeId);
}

/** Of several stops at one place, prefers the one on the baseline's day. */
function findPlanStop({ plan, baseline }: PlanUpdateInput, placeId: string): Stop | undefined {
  const dayNumber = findByPlaceId(baseline.stops, placeId)?.dayNumber ?? null;
  return findByPlaceId(getDayStops(plan, dayNumber), placeId) ?? findByPlaceId(plan.stops, placeId);
}

function listDroppedStops(input: PlanUpdateInput): Stop[] {
  const { baseline, revision, userId } = input;
  const stops = baseline.stops
    .filter(({ placeId }) => !findByPlaceId(revision.suggestions, placeId))
    .flatMap(({ placeId }) => findPlanStop(input, placeId) ?? [])
    .filter((stop) => stop.dayNumber !== null && (baseline.isPlan || stop.addedBy === userId));
  return [...new Set(stops)];
}

/** A stop with a note, or one that the thread did not save, holds the user's own work. */
function isRemovable({ plan, revision }: PlanUpdateInput, stop: Stop): boolean {
  return !stop.note && stop.id === getSuggestedStopId(revision.threadId, plan.id, stop.placeId);
}

function createRemovalEdits(input: PlanUpdateInput, droppedStops: Stop[]): SingleEdit[] {
  return droppedStops.map((stop) =>
    isRemovable(input, stop)
      ? { type: 'removeStops', stopIds: [stop.id] }
      : { type: 'moveStop', stopId: stop.id, dayNumber: null },
  );
}

function createStopFieldEdits(
  { baseline }: PlanUpdateInput,
  stop: Stop,
  { durationMinutes, mealType, legTravelMode, fixedStartTime }: Suggestion,
): SingleEdit[] {
  const fields: StopChanges = { durationMinutes, mealType, legTravelMode, fixedStartTime };
  const revisedFields = pickChangedFields(
    findByPlaceId(baseline.stops, stop.placeId) ?? {},
    fields,
  );
  const changes = pickChangedFields(stop, revisedFields);
  return hasFields(changes) ? [{ type: 'updateStop', stopId: stop.id, changes }] : [];
}

function isDayOrderRevised({ baseline, revision }: PlanUpdateInput, dayNumber: number): boolean {
  const [before, after] = [baseline.stops, revision.suggestions].map((stops) =>
    stops.flatMap((stop) => (stop.dayNumber === dayNumber ? stop.placeId : [])).join(),
  );
  return before !== after;
}

function createDayEdits(input: PlanUpdateInput, dayNumber: number): SingleEdit[] {
  const { plan, baseline, revision } = input;
  const edits: SingleEdit[] = [];
  const unmovedStopIds: string[] = [];
  let afterStopId: string | null = null;

  for (const suggestion of revision.suggestions.filter((step) => step.dayNumber === dayNumber)) {
    const baselineStop = findByPlaceId(baseline.stops, suggestion.placeId);
    const stop = findPlanStop(input, suggestion.placeId);
    if (!stop) {
      // A baseline place that the plan lacks was left unselected or was removed by hand.
      if (baselineStop) continue;
      const stopId = getSuggestedStopId(revision.threadId, plan.id, suggestion.placeId);
      const newStop: NewStop = { ...createNewStop({ ...suggestion, stopId }), afterStopId };
      edits.push({ type: 'addStops', stops: [newStop] });
      afterStopId = newStop.id;
      continue;
    }

    const isMovedByHand = stop.dayNumber !== dayNumber && baselineStop?.dayNumber === dayNumber;
    if (isMovedByHand) continue;
    if (stop.dayNumber === dayNumber) unmovedStopIds.push(stop.id);
    else edits.push({ type: 'moveStop', stopId: stop.id, dayNumber, afterStopId });
    edits.push(...createStopFieldEdits(input, stop, suggestion));
    afterStopId = stop.id;
  }

  const unmovedStops = plan.stops.filter(({ id }) => unmovedStopIds.includes(id));
  if (hasStopOrder(unmovedStops, unmovedStopIds) || !isDayOrderRevised(input, dayNumber))
    return edits;
  return [{ type: 'reorderDay', dayNumber, stopIds: unmovedStopIds }, ...edits];
}

function getRevisedStartTimes(plan: Plan, previous: Itinerary | null, { days }: Itinerary) {
  const revisedDays = days.filter(
    ({ dayNumber, startTime }) =>
      startTime !== previous?.days.find((day) => day.dayNumber === dayNumber)?.startTime &&
      startTime !== getDayStartTime(plan, dayNumber),
  );
  return Object.fromEntries(revisedDays.map((day) => [day.dayNumber, day.startTime]));
}

/** A day that still has a stop from outside the revision is not removed. */
function getRevisedDayCount({ plan, baseline, revision }: PlanUpdateInput, droppedStops: Stop[]) {
  const getLastDayNumber = (items: { dayNumber: number | null }[]) =>
    Math.max(1, ...items.map((item) => item.dayNumber ?? 1));
  const revisedDayCount = getLastDayNumber(revision.itinerary.days);
  if (revisedDayCount >= getLastDayNumber(baseline.stops)) return undefined;

  const otherStops = plan.stops.filter(
    (stop) => !droppedStops.includes(stop) && !findByPlaceId(revision.suggestions, stop.placeId),
  );
  return Math.max(revisedDayCount, getLastDayNumber(otherStops));
}

function createPlanFieldEdits(input: PlanUpdateInput, droppedStops: Stop[]): SingleEdit[] {
  const { plan, baseline, revision } = input;
  const { startDate } = revision.itinerary;
  const isStartDateRevised = startDate !== null && startDate !== baseline.itinerary?.startDate;
  const dayStartTimes = getRevisedStartTimes(plan, baseline.itinerary, revision.itinerary);
  const changes = pickChangedFields<PlanChanges>(plan, {
    startDate: isStartDateRevised ? startDate : undefined,
    dayCount: getRevisedDayCount(input, droppedStops),
    dayStartTimes: hasFields(dayStartTimes) ? dayStartTimes : undefined,
  });
  return hasFields(changes) ? [{ type: 'updatePlan', changes }] : [];
}

/**
 * A three-way merge: the edits apply to `plan` only what changed from `baseline` to `revision`.
 * Returns null when `plan` already has every change.
 */
export function createPlanUpdate(input: PlanUpdateInput): PlanUpdate | null {
  const { plan, baseline, revision } = input;
  const droppedStops = listDroppedStops(input);
  const edits = [
    ...createRemovalEdits(input, droppedStops),
    ...revision.itinerary.days.flatMap(({ dayNumber }) => createDayEdits(input, dayNumber)),
    ...createPlanFieldEdits(input, droppedStops),
  ];
  if (edits.length === 0) return null;

  const knownStops = [...plan.stops, ...baseline.stops];
  return {
    edits,
    addedPlaces: revision.suggestions
      .filter(({ placeId }) => !findByPlaceId(knownStops, placeId))
      .map((suggestion) => suggestion.place),
    removedCount: droppedStops.length,
    movedToIdeasCount: droppedStops.filter((stop) => !isRemovable(input, stop)).length,
  };
}
