import {
  EARLIEST_MEAL_MINUTE,
  parseLocalTime,
  type MealType,
  type VisitConstraints,
} from '@wayfinch/common';
import { canVisitWithoutMeal, isRequired } from '../candidateRules.ts';
import type { Candidate } from '../itinerary.types.ts';
import type { DayContext } from './dayContext.ts';

const LATEST_MEAL_MINUTE: Record<MealType, number> = { lunch: 14.5 * 60, dinner: 21 * 60 };
const LATEST_DAYTIME_START_MINUTE = 18.5 * 60;
/** A day that starts late still has this long for daytime sights. */
const MIN_DAYTIME_MINUTES = 3 * 60;
const EVENING_START_MINUTE = 17.5 * 60;
const TWILIGHT_MINUTES = 20;
/** A sunset visit ends at most this long before the sunset. */
const GOLDEN_HOUR_MINUTES = 45;

interface StartWindow {
  earliestStartMinute: number;
  latestStartMinute: number;
}

/** One way to include a candidate in a day. */
export interface Visit extends VisitConstraints, StartWindow {
  candidate: Candidate;
  /** True when the start window holds the visit until the sunset or the evening. */
  isDeferred: boolean;
}

/** The part of a visit that a stop stores. */
export type PlannedVisit = Pick<Visit, 'candidate' | 'mealType' | 'durationMinutes'>;

/** The visits of one day, in order. */
export type Route = Visit[];

export function listSights(route: Route): Visit[] {
  return route.filter(({ mealType }) => mealType === null);
}

function getStartWindow(
  { category, isIndoor, bestTimeOfDay, durationMinutes }: Candidate,
  mealType: MealType | null,
  context: DayContext,
): StartWindow {
  if (mealType) {
    return {
      earliestStartMinute: EARLIEST_MEAL_MINUTE[mealType],
      latestStartMinute: LATEST_MEAL_MINUTE[mealType],
    };
  }
  const needsDaylight = category === 'nature' && !isIndoor && bestTimeOfDay !== 'evening';
  return {
    earliestStartMinute: 0,
    latestStartMinute: Math.min(
      Math.max(LATEST_DAYTIME_START_MINUTE, context.startMinute + MIN_DAYTIME_MINUTES),
      needsDaylight ? context.sunsetMinute + TWILIGHT_MINUTES - durationMinutes : Infinity,
    ),
  };
}

export function createVisit(
  candidate: Candidate,
  mealType: MealType | null,
  context: DayContext,
): Visit {
  const fixedStartTime = context.preferences.fixedStartTimes[candidate.id];
  const window = fixedStartTime
    ? { earliestStartMinute: 0, latestStartMinute: Infinity }
    : getStartWindow(candidate, mealType, context);
  return {
    candidate,
    mealType,
    durationMinutes: candidate.durationMinutes,
    openingRanges: context.region.getOpeningRanges(candidate, context.date),
    fixedStartMinute: fixedStartTime ? parseLocalTime(fixedStartTime) : null,
    isDeferred: false,
    ...window,
  };
}

function getDeferredWindow(candidate: Candidate, context: DayContext): StartWindow | null {
  if (candidate.bestTimeOfDay === 'evening') {
    return { earliestStartMinute: EVENING_START_MINUTE, latestStartMinute: Infinity };
  }
  if (candidate.bestTimeOfDay !== 'sunset' || context.preferences.isRainy) return null;

  const idealStartMinute = context.sunsetMinute - candidate.durationMinutes;
  return {
    earliestStartMinute: idealStartMinute - GOLDEN_HOUR_MINUTES,
    latestStartMinute: idealStartMinute + TWILIGHT_MINUTES,
  };
}

/** Returns the ways to visit `candidate` between meals, the preferred one first. */
export function listSightVisits(candidate: Candidate, context: DayContext): Visit[] {
  const visit = createVisit(candidate, null, context);
  const deferredWindow = visit.fixedStartMinute === null && getDeferredWindow(candidate, context);
  if (!deferredWindow) return [visit];

  const deferredVisit = { ...visit, ...deferredWindow, isDeferred: true };
  const isNightlifeOnly =
    candidate.bestTimeOfDay === 'evening' &&
    candidate.interests[0] === 'nightlife' &&
    !isRequired(candidate, context.preferences);
  return isNightlifeOnly ? [deferredVisit] : [deferredVisit, visit];
}

/** Returns every way to include `candidate`, the preferred one first. */
export function listVisits(candidate: Candidate, context: DayContext): Visit[] {
  const mealVisits = candidate.mealTypes
    .filter((mealType) => context.mealTypes.includes(mealType))
    .map((mealType) => createVisit(candidate, mealType, context));
  return canVisitWithoutMeal(candidate)
    ? [...mealVisits, ...listSightVisits(candidate, context)]
    : mealVisits;
}
