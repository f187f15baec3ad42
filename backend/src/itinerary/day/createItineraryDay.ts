import { formatLocalTime, getVisitStartMinute } from '@wayfinch/common';
import type { ItineraryDay, ItineraryStop } from '../itinerary.types.ts';
import type { DayContext } from './dayContext.ts';
import { getDayDistricts } from './dayDistricts.ts';
import { distributeSlack } from './distributeSlack.ts';
import { orderRoute } from './orderRoute.ts';
import type { RouteStep } from './routeStep.ts';
import type { Route } from './visits.ts';

/** Fixes the start time wherever `computeDaySchedule` would otherwise derive another one. */
function createStop(step: RouteStep, stepIndex: number): ItineraryStop {
  const { visit, leg, arrivalMinute, startMinute } = step;
  const isFirst = stepIndex === 0;
  const isDerivable = isFirst || getVisitStartMinute(visit, arrivalMinute) === startMinute;
  return {
    placeId: visit.candidate.id,
    durationMinutes: visit.durationMinutes,
    mealType: visit.mealType,
    legTravelMode: leg && leg.travelMode !== 'walk' ? leg.travelMode : null,
    fixedStartTime:
      isDerivable && visit.fixedStartMinute === null ? null : formatLocalTime(startMinute),
  };
}

/** Orders and times the visits of a feasible route. */
export function createItineraryDay(visits: Route, context: DayContext): ItineraryDay {
  const route = orderRoute(visits, context);
  const steps = distributeSlack(route, context);
  return {
    ...context.outline,
    dayNumber: context.dayNumber,
    date: context.date,
    startTime: formatLocalTime(steps[0]?.startMinute ?? context.startMinute),
    districts: getDayDistricts(route),
    stops: steps.map(createStop),
  };
}
