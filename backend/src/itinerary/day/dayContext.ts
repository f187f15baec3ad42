import {
  addCalendarDays,
  computeDistanceM,
  type CalendarDate,
  type Coordinates,
  type MealType,
} from '@wayfinch/common';
import { memoize } from 'es-toolkit';
import type { Candidate, ItineraryDay, ItineraryPreferences } from '../itinerary.types.ts';
import { PACE_LIMITS, type SightLimits } from '../paceLimits.ts';
import type { Region, RegionLookup } from '../region.ts';
import { scoreCandidate } from '../scoreCandidate.ts';
import { getDayWindow, listWindowMealTypes, type DayWindow } from './dayWindow.ts';

export type DayOutline = Pick<ItineraryDay, 'destinationId' | 'isDayTrip' | 'pace' | 'conditions'>;

/** Everything that constrains the route of one day. */
export interface DayContext extends DayWindow {
  outline: DayOutline;
  dayNumber: number;
  date: CalendarDate | null;
  region: Region;
  /** The preferences of the trip, with the pace and conditions of this day. */
  preferences: ItineraryPreferences;
  limits: SightLimits;
  /** The travel distance that equals a route cost of 1. */
  costUnitM: number;
  mealTypes: MealType[];
  sunsetMinute: number;
  origin: Coordinates | null;
  getScore: (candidate: Candidate) => number;
}

/** Falls from 1 at no distance to 0.5 at `areaRadiusM`. */
export function getProximityFactor(distanceM: number, { areaRadiusM }: Region): number {
  return 1 / (1 + (distanceM / areaRadiusM) ** 2);
}

function createScoreLookup(preferences: ItineraryPreferences): DayContext['getScore'] {
  return memoize((candidate: Candidate) => scoreCandidate(candidate, preferences));
}

/** Returns one context for each day of the whole trip. */
export function createDayContexts(
  outlines: DayOutline[],
  tripPreferences: ItineraryPreferences,
  getRegion: RegionLookup,
): DayContext[] {
  const getTripScore = createScoreLookup(tripPreferences);
  return outlines.map(({ destinationId, isDayTrip, pace, conditions }, dayIndex) => {
    const preferences = { ...tripPreferences, ...conditions, pace };
    const region = getRegion(destinationId);
    const date = preferences.startDate && addCalendarDays(preferences.startDate, dayIndex);
    const origin = dayIndex === 0 ? preferences.origin : null;
    const previousBase = outlines.slice(0, dayIndex).findLast((outline) => !outline.isDayTrip);
    const window = getDayWindow(preferences, {
      isFirstDay: dayIndex === 0,
      isLastDay: dayIndex === outlines.length - 1,
      transferDistanceM: previousBase
        ? computeDistanceM(getRegion(previousBase.destinationId), region)
        : 0,
    });
    const hasOwnConditions = Object.keys(conditions).length > 0;
    const getScore = hasOwnConditions ? createScoreLookup(preferences) : getTripScore;
    return {
      ...window,
      outline: { destinationId, isDayTrip, pace, conditions },
      dayNumber: dayIndex + 1,
      date,
      region,
      preferences,
      limits: PACE_LIMITS[pace],
      costUnitM: region.areaRadiusM,
      mealTypes: listWindowMealTypes(window),
      sunsetMinute: region.getSunsetMinute(date),
      origin,
      getScore: origin
        ? (candidate) =>
            getScore(candidate) * getProximityFactor(computeDistanceM(origin, candidate), region)
        : getScore,
    };
  });
}
