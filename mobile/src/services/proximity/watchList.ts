import {
  computeDistanceM,
  coordinatesSchema,
  GEOFENCE_REFRESH_DISTANCE_M,
  listWatchedPlaces,
  MAX_ALERT_RADIUS_M,
  MIN_NOTABLE_RATING,
  placeSchema,
  type Coordinates,
  type Stop,
  type WatchedPlace,
} from '@wayfinch/common';
import { z } from 'zod';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { listTodayStops } from '../activeTrip';
import { fetchNearbyPlaces } from '../place.api';
import type { ProximityContext } from './proximityContext';
import { createStoredValue } from './storedValue';

/** An older plan is watched while the device has a copy of it. */
const MAX_FETCHED_PLAN_COUNT = 50;

const NOTABLE_PLACE_FILTER = {
  radiusM: GEOFENCE_REFRESH_DISTANCE_M + MAX_ALERT_RADIUS_M,
  minRating: MIN_NOTABLE_RATING,
  limit: 150,
};

const watchAreaSchema = z.object({
  center: coordinatesSchema.nullable(),
  notablePlaces: z.array(placeSchema),
  /** True while `notablePlaces` are those of an earlier `center`. */
  isStale: z.boolean(),
});

/** The places of the user's plans, and the notable places around the last refresh position. */
export function createWatchList(context: ProximityContext) {
  const { apiClient, planSync, clock, logError } = context;
  const initialArea = { center: null, notablePlaces: [], isStale: false };
  const area = createStoredValue(context, 'watchArea', watchAreaSchema, initialArea);

  async function restoreState(): Promise<void> {
    await Promise.all([area.restoreState(), planSync.restored]);
    await Promise.all(context.listPlanSummaries().map(({ id }) => planSync.loadCachedPlan(id)));
  }

  function listPlaces(): WatchedPlace[] {
    const plans = context.listLoadedPlans();
    const tripDay = context.getTripDay();
    const getPlace = (stop: Stop) => stop.place;
    return listWatchedPlaces({
      today: plans.flatMap((plan) => listTodayStops(plan, tripDay, clock.now())).map(getPlace),
      planned: plans.flatMap((plan) => plan.stops).map(getPlace),
      notable: area.get().notablePlaces,
    });
  }

  async function fetchNotablePlaces(): Promise<void> {
    const { center, isStale } = area.get();
    if (!center || !isStale) return;
    const { items } = await fetchNearbyPlaces(apiClient, center, NOTABLE_PLACE_FILTER);
    if (area.get().center !== center) return;
    await area.set({ center, notablePlaces: items, isStale: false });
  }

  async function loadRecentPlans(): Promise<void> {
    const summaries = context.listPlanSummaries().filter(({ stopCount }) => stopCount > 0);
    for (const { id } of summaries.slice(0, MAX_FETCHED_PLAN_COUNT)) {
      if (context.canDetectVisits()) await planSync.loadPlan(id);
    }
  }

  return {
    restoreState,
    listPlaces,
    getCenter: () => area.get().center,

    isOutsideArea: (position: Coordinates): boolean => {
      const { center } = area.get();
      return !center || computeDistanceM(center, position) >= GEOFENCE_REFRESH_DISTANCE_M;
    },

    moveCenter: ({ lat, lng }: Coordinates) =>
      area.set({ ...area.get(), center: { lat, lng }, isStale: true }),

    /** Never rejects. The next call retries what failed. */
    fetchMissingPlaces: coalesceCalls(async () => {
      if (!context.canDetectVisits() || !context.isOnline()) return;
      await Promise.all([fetchNotablePlaces().catch(logError), loadRecentPlans().catch(logError)]);
    }),
  };
}
