import { sumBy } from 'es-toolkit';
import type { TripRequest } from '../../../clients/aiRequest.schema.ts';

export const DEFAULT_STAY_DAY_COUNT = 2;

export function sumDayCounts(dayCounts: (number | null)[]): number {
  return sumBy(dayCounts, (dayCount) => dayCount ?? 0);
}

/** True for a request that covers part of one day, or the surroundings of the user. */
export function isOuting({
  isNearUser,
  durationMinutes,
  dayStartTime,
  dayEndTime,
  dayCount,
}: TripRequest): boolean {
  const isPartOfDay = durationMinutes !== null || (dayStartTime !== null && dayEndTime !== null);
  return (dayCount ?? 1) === 1 && (isNearUser || isPartOfDay);
}

/**
 * Returns the length of each stay. The stays with a null length share the rest of the trip, and
 * earlier ones get the odd days. A stay for which no day remains gets 0.
 */
export function allocateDays(trip: TripRequest, requestedDayCounts: (number | null)[]): number[] {
  const defaultDayCount = isOuting(trip) ? 1 : DEFAULT_STAY_DAY_COUNT;
  if (trip.dayCount === null)
    return requestedDayCounts.map((dayCount) => dayCount ?? defaultDayCount);

  let remainingDayCount = Math.max(0, trip.dayCount - sumDayCounts(requestedDayCounts));
  let remainingStayCount = requestedDayCounts.filter((dayCount) => dayCount === null).length;
  return requestedDayCounts.map((requestedDayCount) => {
    if (requestedDayCount !== null) return requestedDayCount;

    const dayCount = Math.ceil(remainingDayCount / remainingStayCount);
    remainingDayCount -= dayCount;
    remainingStayCount -= 1;
    return dayCount;
  });
}
