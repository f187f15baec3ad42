import {
  MINUTES_PER_DAY,
  parseLocalTime,
  roundUpToTimeStep,
  type MealType,
} from '@wayfinch/common';
import type { ItineraryPreferences } from '../itinerary.types.ts';
import { PACE_LIMITS } from '../paceLimits.ts';

const ARRIVAL_ALLOWANCE_MINUTES = 90;
const DEPARTURE_ALLOWANCE_MINUTES = 150;
const END_MINUTE_WITH_CHILDREN = 21.5 * 60;
const TRANSFER = {
  departureMinute: 9 * 60,
  overheadMinutes: 45,
  speedMPerMinute: 2000,
  latestArrivalMinute: 15 * 60,
};

/** A shorter outing has no lunch. */
const MIN_LUNCH_WINDOW_MINUTES = 3.5 * 60;
/** The windows that include each meal. */
const MEAL_COVERAGE = {
  lunch: { maxStartMinute: 12.5 * 60, minEndMinute: 13.5 * 60 },
  dinner: { maxStartMinute: 21 * 60, minEndMinute: 20.5 * 60 },
};

export interface DayWindow {
  startMinute: number;
  endMinute: number;
  /** True on the day of a stated arrival or departure. */
  isTravelDay: boolean;
}

export interface DayPosition {
  isFirstDay: boolean;
  isLastDay: boolean;
  /** The distance from where the traveler slept; 0 within one destination. */
  transferDistanceM: number;
}

function getTransferEndMinute(distanceM: number): number {
  if (distanceM === 0) return 0;
  const travelMinutes = TRANSFER.overheadMinutes + distanceM / TRANSFER.speedMPerMinute;
  return Math.min(TRANSFER.departureMinute + travelMinutes, TRANSFER.latestArrivalMinute);
}

function getStartMinute(preferences: ItineraryPreferences, position: DayPosition): number {
  const { dayStartTime, arrivalTime, pace } = preferences;
  const hasArrival = position.isFirstDay && arrivalTime !== null;
  return roundUpToTimeStep(
    Math.max(
      dayStartTime ? parseLocalTime(dayStartTime) : PACE_LIMITS[pace].startMinute,
      hasArrival ? parseLocalTime(arrivalTime) + ARRIVAL_ALLOWANCE_MINUTES : 0,
      getTransferEndMinute(position.transferDistanceM),
    ),
  );
}

function getUsualEndMinute(preferences: ItineraryPreferences): number {
  const { dayStartTime, dayEndTime, hasChildren, pace } = preferences;
  if (!dayEndTime) return hasChildren ? END_MINUTE_WITH_CHILDREN : PACE_LIMITS[pace].endMinute;

  const startMinute = dayStartTime ? parseLocalTime(dayStartTime) : PACE_LIMITS[pace].startMinute;
  const isPastMidnight = parseLocalTime(dayEndTime) < startMinute;
  return isPastMidnight ? MINUTES_PER_DAY : parseLocalTime(dayEndTime);
}

export function getDayWindow(preferences: ItineraryPreferences, position: DayPosition): DayWindow {
  const { departureTime } = preferences;
  const hasDeparture = position.isLastDay && departureTime !== null;
  return {
    isTravelDay: hasDeparture || (position.isFirstDay && preferences.arrivalTime !== null),
    startMinute: getStartMinute(preferences, position),
    endMinute: Math.min(
      getUsualEndMinute(preferences),
      hasDeparture ? parseLocalTime(departureTime) - DEPARTURE_ALLOWANCE_MINUTES : Infinity,
    ),
  };
}

export function listWindowMealTypes({ startMinute, endMinute }: DayWindow): MealType[] {
  const isCovered = (mealType: MealType) =>
    startMinute <= MEAL_COVERAGE[mealType].maxStartMinute &&
    endMinute >= MEAL_COVERAGE[mealType].minEndMinute;
  const mealTypes: MealType[] =
    endMinute - startMinute >= MIN_LUNCH_WINDOW_MINUTES ? ['lunch', 'dinner'] : ['dinner'];
  return mealTypes.filter(isCovered);
}
