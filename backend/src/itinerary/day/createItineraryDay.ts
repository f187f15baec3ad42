import { formatLocalTime, getVisitStartMinute } from '@wayfinch/common';
import { minBy, range, sumBy } from 'es-toolkit';
import type { ItineraryDay, ItineraryStop } from '../itinerary.types.ts';
import type { DayContext } from './dayContext.ts';
import { getDayDistricts } from './dayDistricts.ts';
import { getRouteCost, MAX_START_DELAY_MINUTES } from './routeCost.ts';
import { computeRouteSteps, type RouteStep } from './routeStep.ts';
import type { Route } from './visits.ts';

const START_DELAY_STEP_MINUTES = 15;
const IDLE_COST_PER_MINUTE = 1 / 400;

/** Starts the day later where that shortens its waits. */
function computeDelayedSteps(route: Route, context: DayContext): RouteStep[] {
  const maxDelayMinutes = context.preferences.dayStartTime ? 0 : MAX_START_DELAY_MINUTES;
  const options = range(0, maxDelayMinutes + 1, START_DELAY_STEP_MINUTES).flatMap((delay) => {
    const delayedContext = { ...context, startMinute: context.startMinute + delay };
    const steps = computeRouteSteps(route, delayedContext);
    if (!steps) return [];
    const idleMinutes = sumBy(steps.slice(1), ({ waitMinutes }) => waitMinutes);
    return {
      steps,
      cost: getRouteCost(route, delayedContext) + idleMinutes * IDLE_COST_PER_MINUTE,
    };
  });
  const bestOption = minBy(options, ({ cost }) => cost);
  if (!bestOption) throw new Error(`route of dayNumber ${context.dayNumber} must be feasible`);
  return bestOption.steps;
}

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

export function createItineraryDay(route: Route, context: DayContext): ItineraryDay {
  const steps = computeDelayedSteps(route, context);
  return {
    ...context.outline,
    dayNumber: context.dayNumber,
    date: context.date,
    startTime: formatLocalTime(steps[0]?.startMinute ?? context.startMinute),
    districts: getDayDistricts(route),
    stops: steps.map(createStop),
  };
}
