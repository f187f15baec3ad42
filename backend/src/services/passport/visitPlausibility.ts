import {
  ApiError,
  computeDistanceM,
  getSampleTimeMs,
  MAX_ALERT_RADIUS_M,
  MAX_LOCATION_ACCURACY_M,
  type LocationSample,
} from '@wayfinch/common';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { millisecondsInSecond } from 'date-fns/constants';
import type { Database } from '../../database/database.ts';
import { listVisitPositions, type VisitPosition } from '../../models/visit.model.ts';

const MAX_CLOCK_SKEW_MINUTES = 2;
const MAX_VISIT_AGE_DAYS = 365;
/** One position can count as a visit to two places that are this far apart. */
const MAX_STATIONARY_DISTANCE_M = 2 * (MAX_ALERT_RADIUS_M + MAX_LOCATION_ACCURACY_M);
/** 360 km/h, above any scheduled train. */
const MAX_GROUND_SPEED_M_PER_S = 100;
/** 1,260 km/h, an airliner in a jet stream. */
const MAX_FLIGHT_SPEED_M_PER_S = 350;
const MIN_FLIGHT_OVERHEAD_S = 30 * 60;

export function assertPlausibleTimes(samples: LocationSample[], now: Date): void {
  const minTime = subDays(now, MAX_VISIT_AGE_DAYS);
  const maxTime = addMinutes(now, MAX_CLOCK_SKEW_MINUTES);
  const isInRange = (timeMs: number) => timeMs >= minTime.getTime() && timeMs <= maxTime.getTime();
  if (samples.map(getSampleTimeMs).every(isInRange)) return;

  throw new ApiError(
    'VISIT_TIME_INVALID',
    `recordedAt must be from ${minTime.toISOString()} to ${maxTime.toISOString()}`,
  );
}

function isTravelPossible(first: VisitPosition, second: VisitPosition): boolean {
  const distanceM = computeDistanceM(first, second) - MAX_STATIONARY_DISTANCE_M;
  const minTravelTimeS = Math.min(
    distanceM / MAX_GROUND_SPEED_M_PER_S,
    MIN_FLIGHT_OVERHEAD_S + distanceM / MAX_FLIGHT_SPEED_M_PER_S,
  );
  const elapsedMs = Math.abs(first.visitedAt.getTime() - second.visitedAt.getTime());
  return elapsedMs >= minTravelTimeS * millisecondsInSecond;
}

/** Compares `position` with earlier and later visits, since offline visits arrive out of order. */
export async function assertPossibleTravel(
  database: Database,
  userId: string,
  position: VisitPosition,
): Promise<void> {
  // Any two points on Earth are less than a day apart at MAX_FLIGHT_SPEED_M_PER_S.
  const interval = { start: subDays(position.visitedAt, 1), end: addDays(position.visitedAt, 1) };
  const storedPositions = await listVisitPositions(database, userId, interval);
  if (storedPositions.every((storedPosition) => isTravelPossible(storedPosition, position))) return;

  throw new ApiError('IMPOSSIBLE_TRAVEL', 'placeId is too far from another visit at a close time');
}
