import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { coordinatesSchema } from '../geo/coordinates.ts';
import { estimateTravelLeg, travelModeSchema } from '../geo/travel.ts';
import { placeSchema } from '../places/place.schema.ts';
import type { Plan } from '../plans/plan.schema.ts';
import { dayNumberSchema } from '../plans/stop.schema.ts';

const MAX_PREVIEW_STOP_COUNT = 12;

export const sharedStopSchema = z.object({
  placeId: idSchema,
  place: placeSchema,
  /** Null means "Ideas". */
  dayNumber: dayNumberSchema.nullable(),
  /** Null means the route's `travelMode`. */
  legTravelMode: travelModeSchema.nullable().default(null),
});
export type SharedStop = z.infer<typeof sharedStopSchema>;

/** What the feed shows of a shared route. Its size does not grow with the number of stops. */
export const routeOverviewSchema = z.object({
  title: z.string(),
  travelMode: travelModeSchema,
  dayCount: dayNumberSchema,
  stopCount: z.int(),
  distanceM: z.int(),
  previewStops: z.array(coordinatesSchema.extend({ dayNumber: sharedStopSchema.shape.dayNumber })),
});
export type RouteOverview = z.infer<typeof routeOverviewSchema>;

export interface SharedRoute {
  overview: RouteOverview;
  /** By day, with Ideas last, then in visiting order. */
  stops: SharedStop[];
  /** The stops at private places, which are left out. Only the author sees this number. */
  privateStopCount: number;
}

/** Sums the legs within each day. Ideas have no legs. */
function computeRouteDistanceM(stops: SharedStop[], travelMode: Plan['travelMode']): number {
  return stops.reduce((distanceM, stop, index) => {
    const previousStop = stops[index - 1];
    if (stop.dayNumber === null || previousStop?.dayNumber !== stop.dayNumber) return distanceM;
    const leg = estimateTravelLeg(previousStop.place, stop.place, stop.legTravelMode ?? travelMode);
    return distanceM + leg.distanceM;
  }, 0);
}

/**
 * Returns everything of `plan` that a post makes public. Fields are copied by name, so notes,
 * dates, members, the accommodation and private places stay out, as does any field added later.
 */
export function createSharedRoute(plan: Plan, title = plan.title): SharedRoute {
  const stops = plan.stops
    .filter(({ place }) => place.origin === 'catalog')
    .map(({ placeId, place, dayNumber, legTravelMode }) => ({
      placeId,
      place,
      dayNumber,
      legTravelMode,
    }));
  const overview = {
    title,
    travelMode: plan.travelMode,
    dayCount: plan.dayCount,
    stopCount: stops.length,
    distanceM: computeRouteDistanceM(stops, plan.travelMode),
    previewStops: stops
      .slice(0, MAX_PREVIEW_STOP_COUNT)
      .map(({ place, dayNumber }) => ({ lat: place.lat, lng: place.lng, dayNumber })),
  };
  return { overview, stops, privateStopCount: plan.stops.length - stops.length };
}
