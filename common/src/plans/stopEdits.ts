import { hasFields, pickChangedFields } from './changedFields.ts';
import { getDayStops, indexStopsById } from './planSelectors.ts';
import type { Stop, StopChanges } from './stop.schema.ts';

function getDayRank(stop: Stop): number {
  return stop.dayNumber ?? Infinity;
}

function findInsertionIndex(stops: Stop[], stop: Stop, afterStopId?: string | null): number {
  const anchorIndex = stops.findIndex(
    ({ id, dayNumber }) => id === afterStopId && dayNumber === stop.dayNumber,
  );
  if (anchorIndex >= 0) return anchorIndex + 1;

  const dayRank = getDayRank(stop);
  const nextIndex = stops.findIndex((other) =>
    afterStopId === null ? getDayRank(other) >= dayRank : getDayRank(other) > dayRank,
  );
  return nextIndex >= 0 ? nextIndex : stops.length;
}

/** Returns `stops` itself when it already has the id of `stop`. */
export function insertStop(stops: Stop[], stop: Stop, afterStopId?: string | null): Stop[] {
  if (stops.some(({ id }) => id === stop.id)) return stops;
  const index = findInsertionIndex(stops, stop, afterStopId);
  return stops.slice(0, index).concat(stop, stops.slice(index));
}

export function updateStop(stops: Stop[], stopId: string, changes: StopChanges): Stop[] {
  return stops.map((stop) => {
    if (stop.id !== stopId) return stop;
    const changedFields = pickChangedFields(stop, changes);
    return hasFields(changedFields) ? { ...stop, ...changedFields } : stop;
  });
}

export function moveStop(
  stops: Stop[],
  stopId: string,
  dayNumber: number | null,
  afterStopId?: string | null,
): Stop[] {
  const stop = stops.find(({ id }) => id === stopId);
  if (!stop) return stops;
  const movedStop = stop.dayNumber === dayNumber ? stop : { ...stop, dayNumber };
  return insertStop(removeStops(stops, [stopId]), movedStop, afterStopId);
}

export function removeStops(stops: Stop[], stopIds: string[]): Stop[] {
  const removedIds = new Set(stopIds);
  return stops.filter(({ id }) => !removedIds.has(id));
}

/** The stops in `stopIds` exchange their indexes. An unlisted stop keeps its index. */
export function reorderDay(stops: Stop[], dayNumber: number | null, stopIds: string[]): Stop[] {
  const dayStopsById = indexStopsById(getDayStops({ stops }, dayNumber));
  const listedStops = new Set(stopIds.flatMap((stopId) => dayStopsById.get(stopId) ?? []));
  const remainingStops = [...listedStops];
  return stops.map((stop) => (listedStops.has(stop) ? (remainingStops.shift() ?? stop) : stop));
}

export function moveLaterStopsToIdeas(stops: Stop[], dayCount: number): Stop[] {
  return stops.map((stop) =>
    stop.dayNumber !== null && stop.dayNumber > dayCount ? { ...stop, dayNumber: null } : stop,
  );
}
