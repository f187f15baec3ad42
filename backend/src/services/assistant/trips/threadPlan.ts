import {
  getDayStartTime,
  getDayStops,
  hasErrorCode,
  type Area,
  type Plan,
  type Stop,
} from '@wayfinch/common';
import { EMPTY_TRIP_REQUEST } from '../../../clients/aiRequest.schema.ts';
import type { Database } from '../../../database/database.ts';
import { createItinerary } from '../../../itinerary/createItinerary.ts';
import type { ItineraryStop } from '../../../itinerary/itinerary.types.ts';
import { listCandidatePlacesByIds } from '../../../models/place.model.ts';
import { findAreaAt } from '../../places/area.service.ts';
import { getPlan } from '../../plans/plan.service.ts';
import type { CurrentTrip } from '../conversation.ts';
import type { ReplyContext } from '../replyContext.ts';
import { createGettingAroundChip } from '../text/chips.ts';
import {
  addCandidates,
  getAreaId,
  loadTripDestinations,
  removeDuplicateAreas,
} from './tripDestinations.ts';

interface PlanDay {
  dayNumber: number;
  area: Area;
  stops: Stop[];
}

/** Returns null when the plan is deleted, not yet synced or not open to the user. */
export async function findThreadPlan(context: ReplyContext): Promise<Plan | null> {
  const { thread, user } = context;
  if (!thread.planId) return null;
  try {
    return await getPlan(context, user.id, thread.planId);
  } catch (error) {
    if (hasErrorCode(error, 'NOT_FOUND')) return null;
    throw error;
  }
}

/** A day lies in the area of its first stop; an empty day lies where the day before it does. */
async function listPlanDays(database: Database, plan: Plan): Promise<PlanDay[]> {
  const firstStop = plan.stops.find(({ dayNumber }) => dayNumber !== null);
  let area = firstStop && (await findAreaAt(database, firstStop.place));
  if (!area) return [];

  const days: PlanDay[] = [];
  for (let dayNumber = 1; dayNumber <= plan.dayCount; dayNumber++) {
    const stops = getDayStops(plan, dayNumber);
    if (stops[0]) area = (await findAreaAt(database, stops[0].place)) ?? area;
    days.push({ dayNumber, area, stops });
  }
  return days;
}

/** An itinerary reads a null `legTravelMode` as walking, and a plan as its own mode. */
function toItineraryStop(plan: Plan, stop: Stop): ItineraryStop {
  const { placeId, durationMinutes, mealType, fixedStartTime } = stop;
  const defaultMode = plan.travelMode === 'walk' ? null : plan.travelMode;
  return {
    placeId,
    durationMinutes,
    mealType,
    fixedStartTime,
    legTravelMode: stop.legTravelMode ?? defaultMode,
  };
}

/** Returns null for a plan with no stop on any day. Notes are not read. */
export async function createTripFromPlan(
  { database, user, translate }: ReplyContext,
  plan: Plan,
): Promise<CurrentTrip | null> {
  const days = await listPlanDays(database, plan);
  if (days.length === 0) return null;

  const { startDate, dayCount } = plan;
  const areas = removeDuplicateAreas(days.map(({ area }) => area));
  const places = await listCandidatePlacesByIds(
    database,
    plan.stops.map(({ placeId }) => placeId),
  );
  const itinerary = createItinerary({
    days: days.map(({ dayNumber, area, stops }) => ({
      destinationId: getAreaId(area),
      startTime: getDayStartTime(plan, dayNumber),
      stops: stops.map((stop) => toItineraryStop(plan, stop)),
    })),
    preferences: { startDate, pace: user.pace, interests: user.interests },
    destinations: addCandidates(await loadTripDestinations(database, areas), places),
  });
  const destinations = areas.map(({ name }) => ({ name, dayCount: null }));
  return {
    request: { ...EMPTY_TRIP_REQUEST, destinations, startDate, dayCount },
    areas,
    itinerary,
    messageId: null,
    previousMessageId: null,
    chips: [createGettingAroundChip(translate)],
    stops: days.flatMap(({ dayNumber, stops }) =>
      stops.map(({ placeId, place, mealType, localTip }) => ({
        placeId,
        name: place.name,
        dayNumber,
        mealType,
        reason: '',
        localTip,
      })),
    ),
    previousStops: [],
  };
}
