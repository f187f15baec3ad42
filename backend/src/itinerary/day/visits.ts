import { parseLocalTime, type MealType, type VisitConstraints } from '@wayfinch/common';
import { canVisitWithoutMeal, isRequired, matchesKind } from '../candidateRules.ts';
import type { Candidate } from '../itinerary.types.ts';
import type { DayContext } from './dayContext.ts';

const LATEST_MEAL_MINUTE: Record<MealType, number> = { lunch: 14.5 * 60, dinner: 21 * 60 };
const LATEST_DAYTIME_START_MINUTE = 19.5 * 60;
/** A day that starts late still has this long for daytime sights. */
const MIN_DAYTIME_MINUTES = 3 * 60;
const EVENING_START_MINUTE = 17.5 * 60;
const TWILIGHT_MINUTES = 20;

/** One way to include a candidate in a day. */
export interface Visit extends VisitConstraints {
  candidate: Candidate;
  earliestStartMinute: number;
  latestStartMinute: number;
}

/** The visits of one day, in order. */
export type Route = Visit[];

export function listSights<Stop extends Pick<Visit, 'mealType'>>(stops: Stop[]): Stop[] {
  return stops.filter(({ mealType }) => mealType === null);
}

/** Returns null for a place that is not best at sunset or in the evening. */
export function getIdealLateStartMinute(candidate: Candidate, context: DayContext): number | null {
  if (candidate.bestTimeOfDay === 'evening') return EVENING_START_MINUTE;
  if (candidate.bestTimeOfDay !== 'sunset' || context.preferences.isRainy) return null;
  return context.sunsetMinute - candidate.durationMinutes;
}

function getLatestSightStartMinute(candidate: Candidate, context: DayContext): number {
  const { category, isIndoor, bestTimeOfDay, durationMinutes } = candidate;
  if (bestTimeOfDay === 'evening') return Infinity;

  const daylightLimit = context.sunsetMinute + TWILIGHT_MINUTES - durationMinutes;
  const daytimeLimit = Math.max(
    LATEST_DAYTIME_START_MINUTE,
    context.startMinute + MIN_DAYTIME_MINUTES,
    bestTimeOfDay === 'sunset' ? daylightLimit : 0,
  );
  const needsDaylight = !isIndoor && (category === 'nature' || matchesKind(candidate, 'nature'));
  return needsDaylight ? Math.min(daylightLimit, daytimeLimit) : daytimeLimit;
}

function getStartWindow(candidate: Candidate, mealType: MealType | null, context: DayContext) {
  if (mealType) return { earliestStartMinute: 0, latestStartMinute: LATEST_MEAL_MINUTE[mealType] };

  const isNightSpot =
    candidate.bestTimeOfDay === 'evening' &&
    candidate.interests[0] === 'nightlife' &&
    !isRequired(candidate, context.preferences);
  return {
    earliestStartMinute: isNightSpot ? EVENING_START_MINUTE : 0,
    latestStartMinute: getLatestSightStartMinute(candidate, context),
  };
}

export function createVisit(
  candidate: Candidate,
  mealType: MealType | null,
  context: DayContext,
): Visit {
  const fixedStartTime = context.preferences.fixedStartTimes[candidate.id];
  const { earliestStartMinute, latestStartMinute } = fixedStartTime
    ? { earliestStartMinute: 0, latestStartMinute: Infinity }
    : getStartWindow(candidate, mealType, context);
  return {
    candidate,
    mealType,
    durationMinutes: candidate.durationMinutes,
    openingRanges: context.region.getOpeningRanges(candidate, context.date),
    fixedStartMinute: fixedStartTime ? parseLocalTime(fixedStartTime) : null,
    earliestStartMinute,
    latestStartMinute,
  };
}

/** Returns every way to include `candidate`, the preferred one first. */
export function listVisits(candidate: Candidate, context: DayContext): Visit[] {
  const mealVisits = candidate.mealTypes
    .filter((mealType) => context.mealTypes.includes(mealType))
    .map((mealType) => createVisit(candidate, mealType, context));
  return canVisitWithoutMeal(candidate)
    ? [...mealVisits, createVisit(candidate, null, context)]
    : mealVisits;
}
