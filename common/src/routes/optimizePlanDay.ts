import polyline from '@mapbox/polyline';
import { MAX_OPTIMIZE_STOP_COUNT, MIN_OPTIMIZE_STOP_COUNT } from '../limits.ts';
import type { Plan, RouteResult } from '../plans/plan.schema.ts';
import { getStopIds } from '../plans/planSelectors.ts';
import type { Stop } from '../plans/stop.schema.ts';
import type { ScheduleConflict } from '../schedule/visitTime.ts';
import { getLegDuration, type DurationMatrix, type TravelMatrixRequest } from './durationMatrix.ts';
import { optimizeStopOrder } from './optimizeStopOrder.ts';
import { computePlanDay, type PlanDay } from './planDay.ts';

type MatrixLoader = (request: TravelMatrixRequest) => Promise<DurationMatrix>;

export function findStopCountIssue({ stops }: PlanDay): 'tooFewStops' | 'tooManyStops' | null {
  if (stops.length < MIN_OPTIMIZE_STOP_COUNT) return 'tooFewStops';
  return stops.length > MAX_OPTIMIZE_STOP_COUNT ? 'tooManyStops' : null;
}

/**
 * Covers the stops, then the accommodation if the day returns to it. Each column uses the mode in
 * which its point is reached, as the schedule does.
 */
async function loadDayMatrix(
  plan: Plan,
  day: PlanDay,
  loadMatrix: MatrixLoader,
): Promise<DurationMatrix> {
  const places = day.origin ? day.path.slice(1) : day.stops.map((stop) => stop.place);
  const points = places.map(({ lat, lng }) => ({ lat, lng }));
  // The return to the accommodation uses the mode of the first leg.
  const arrivalModes = points.map(
    (_, index) => (day.stops[index] ?? day.stops[0])?.legTravelMode ?? plan.travelMode,
  );
  const distinctModes = [...new Set(arrivalModes)];
  const matrices = await Promise.all(
    distinctModes.map((travelMode) => loadMatrix({ points, travelMode })),
  );
  const columnMatrices = arrivalModes.map((mode) => matrices[distinctModes.indexOf(mode)] ?? []);
  return points.map((_, fromIndex) =>
    columnMatrices.map((matrix, toIndex) => getLegDuration(matrix, fromIndex, toIndex)),
  );
}

/** Returns `day` in a shorter order with the same first stop, or null if there is none. */
export async function optimizePlanDay(
  plan: Plan,
  day: PlanDay,
  loadMatrix: MatrixLoader,
): Promise<PlanDay | null> {
  const matrix = await loadDayMatrix(plan, day, loadMatrix);
  // A return to the accommodation is a one-way route whose fixed last point is not a stop.
  const order = optimizeStopOrder(matrix, { isRoundTrip: plan.isRoundTrip && !day.origin });
  const stops = order.flatMap((stopIndex) => day.stops[stopIndex] ?? []);
  const optimizedDay = computePlanDay(plan, day.dayNumber, stops);
  return optimizedDay.schedule.travelDurationS < day.schedule.travelDurationS ? optimizedDay : null;
}

/** Returns the conflicts of `optimizedDay` that the same stop does not have in `currentDay`. */
export function findNewConflicts(
  currentDay: PlanDay,
  optimizedDay: PlanDay,
): { stop: Stop; conflict: ScheduleConflict }[] {
  if (currentDay.dayNumber === null) return [];

  const conflictTypesByStopId = new Map(
    currentDay.schedule.steps.map(({ stop, conflict }) => [stop.id, conflict?.type]),
  );
  return optimizedDay.schedule.steps.flatMap(({ stop, conflict }) =>
    conflict && conflict.type !== conflictTypesByStopId.get(stop.id) ? { stop, conflict } : [],
  );
}

export function createRouteResult(
  { dayNumber, stops, schedule, path }: PlanDay,
  now: Date,
): RouteResult {
  return {
    dayNumber,
    orderedStopIds: getStopIds(stops),
    distanceM: schedule.distanceM,
    durationS: schedule.travelDurationS,
    polyline: polyline.encode(path.map(({ lat, lng }) => [lat, lng])),
    computedAt: now.toISOString(),
  };
}
