import { z } from 'zod';
import { computeDistanceM, type Coordinates } from '../geo/coordinates.ts';
import { MIN_NOTABLE_RATING } from '../limits.ts';
import { placeSchema, type Place } from '../places/place.schema.ts';

/** In descending priority. */
const watchReasonSchema = z.enum(['today', 'planned', 'notable']);
type WatchReason = z.infer<typeof watchReasonSchema>;

export const watchedPlaceSchema = z.object({ place: placeSchema, reason: watchReasonSchema });
export type WatchedPlace = z.infer<typeof watchedPlaceSchema>;

/** Lists each place once, with its highest-priority reason. */
export function listWatchedPlaces(candidates: Record<WatchReason, Place[]>): WatchedPlace[] {
  const watchedPlacesById = new Map<string, WatchedPlace>();
  for (const reason of watchReasonSchema.options) {
    for (const place of candidates[reason]) {
      if (reason === 'notable' && (place.rating ?? 0) < MIN_NOTABLE_RATING) continue;
      if (!watchedPlacesById.has(place.id)) watchedPlacesById.set(place.id, { place, reason });
    }
  }
  return [...watchedPlacesById.values()];
}

export function compareWatchReasons(first: WatchedPlace, second: WatchedPlace): number {
  const reasons = watchReasonSchema.options;
  return reasons.indexOf(first.reason) - reasons.indexOf(second.reason);
}

/** Sorts by reason, then by distance from `position`. */
export function sortByWatchPriority<Item extends WatchedPlace>(
  items: Item[],
  position: Coordinates,
): Item[] {
  return [...items].sort(
    (first, second) =>
      compareWatchReasons(first, second) ||
      computeDistanceM(position, first.place) - computeDistanceM(position, second.place),
  );
}
