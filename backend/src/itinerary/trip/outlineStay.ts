import { range } from 'es-toolkit';
import { isAttraction, isEligible, isRequired } from '../candidateRules.ts';
import type { DayOutline } from '../day/dayContext.ts';
import { listDayTripDestinations } from '../dayTrips.ts';
import type { ItineraryDestination, Stay } from '../itinerary.types.ts';
import type { SchedulingRequest } from './schedulingRequest.ts';

const MIN_DAY_TRIP_STAY_DAY_COUNT = 4;
const MIN_DAY_TRIP_SIGHT_COUNT = 4;
const PREFERRED_DAY_TRIP_INDEX = 2;

/** A required place in a nearby destination brings the day trip into any stay of several days. */
function findDayTripDestination(
  stay: Stay,
  request: SchedulingRequest,
): ItineraryDestination | undefined {
  const { stays, lockedDays, destinations, preferences, getRegion } = request;
  const visitedIds = [...stays, ...lockedDays].map(({ destinationId }) => destinationId);
  const options = listDayTripDestinations(getRegion(stay.destinationId), destinations).filter(
    ({ id }) => !visitedIds.includes(id),
  );
  const requiredOption = options.find(({ candidates }) =>
    candidates.some((candidate) => isRequired(candidate, preferences)),
  );
  if (requiredOption && stay.dayCount > 1) return requiredOption;
  if (stay.dayCount < MIN_DAY_TRIP_STAY_DAY_COUNT) return undefined;

  return options.find(({ candidates }) => {
    const sights = candidates.filter(
      (candidate) => isAttraction(candidate, preferences) && isEligible(candidate, preferences),
    );
    return sights.length >= MIN_DAY_TRIP_SIGHT_COUNT;
  });
}

/** One day in a destination near the previous stay needs no change of hotel. */
function isDayTripStay(stay: Stay, { stays, getRegion }: SchedulingRequest): boolean {
  const base = stays[stays.indexOf(stay) - 1];
  if (stay.dayCount !== 1 || !base || base.dayCount < 2) return false;
  const region = getRegion(stay.destinationId);
  return listDayTripDestinations(getRegion(base.destinationId), [region]).length > 0;
}

/** Returns where each day of `stay` is spent. */
export function outlineStay(
  stay: Stay,
  firstDayNumber: number,
  request: SchedulingRequest,
): DayOutline[] {
  const dayIndexes = range(stay.dayCount);
  const findLockedDay = (dayIndex: number) =>
    request.lockedDays.find(({ dayNumber }) => dayNumber === firstDayNumber + dayIndex);
  const freeIndexes = dayIndexes.filter((dayIndex) => dayIndex > 0 && !findLockedDay(dayIndex));
  const dayTripIndex =
    freeIndexes.find((dayIndex) => dayIndex >= PREFERRED_DAY_TRIP_INDEX) ?? freeIndexes.at(-1);
  const dayTripDestination = findDayTripDestination(stay, request);

  return dayIndexes.map((dayIndex) => {
    const isDayTrip = dayTripDestination !== undefined && dayIndex === dayTripIndex;
    return (
      findLockedDay(dayIndex) ?? {
        destinationId: isDayTrip ? dayTripDestination.id : stay.destinationId,
        isDayTrip: isDayTrip || isDayTripStay(stay, request),
        pace: request.preferences.pace,
        conditions: {},
      }
    );
  });
}
