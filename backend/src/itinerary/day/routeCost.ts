import type { DayContext } from './dayContext.ts';
import { computeRouteSteps, type RouteStep } from './routeStep.ts';
import type { Route } from './visits.ts';

/** A day may start this much later than its window to avoid waiting. */
export const MAX_START_DELAY_MINUTES = 90;

// A cost of 1 equals a leg as long as the region's areaRadiusM.
const WAIT_COST_PER_MINUTE = 1 / 60;
const FREE_TIME_COST_PER_MINUTE = 1 / 240;
const LATE_LUNCH_COST_PER_MINUTE = 1 / 180;
const MISSED_MORNING_COST = 0.25;
const CONSECUTIVE_MUSEUMS_COST = 0.1;
const CONSECUTIVE_FOOD_COST = 0.6;

const TOLERATED_WAIT_MINUTES = 15;
const MORNING_END_MINUTE = 11.5 * 60;
const LATE_LUNCH_MINUTE = 13.5 * 60;
const AFTERNOON_END_MINUTE = 17 * 60;

export function isEveningStep({ visit }: RouteStep): boolean {
  return visit.isDeferred || visit.mealType === 'dinner';
}

/** The wait before the evening is free time. Before the first stop, a later start absorbs it. */
function getWaitCost(previousStep: RouteStep, step: RouteStep): number {
  if (isEveningStep(step) && !isEveningStep(previousStep)) return 0;

  const isAbsorbable = step.visit.mealType === 'lunch';
  const toleratedMinutes = isAbsorbable ? MAX_START_DELAY_MINUTES : TOLERATED_WAIT_MINUTES;
  return Math.max(0, step.waitMinutes - toleratedMinutes) * WAIT_COST_PER_MINUTE;
}

function getRepetitionCost(previousStep: RouteStep, step: RouteStep): number {
  const { category } = step.visit.candidate;
  if (category !== previousStep.visit.candidate.category) return 0;
  if (category === 'museum') return CONSECUTIVE_MUSEUMS_COST;
  // A dessert may follow a meal; a meal should not follow a snack.
  return category === 'food' && step.visit.mealType ? CONSECUTIVE_FOOD_COST : 0;
}

function getTimeOfDayCost({ visit, startMinute }: RouteStep): number {
  if (visit.mealType === 'lunch') {
    return Math.max(0, startMinute - LATE_LUNCH_MINUTE) * LATE_LUNCH_COST_PER_MINUTE;
  }
  const isMorningMissed =
    visit.candidate.bestTimeOfDay === 'morning' && startMinute > MORNING_END_MINUTE;
  return isMorningMissed ? MISSED_MORNING_COST : 0;
}

export function getStepCost(
  previousStep: RouteStep | undefined,
  step: RouteStep,
  { region }: DayContext,
): number {
  const ownCost = (step.leg?.distanceM ?? 0) / region.areaRadiusM + getTimeOfDayCost(step);
  if (!previousStep) return ownCost;
  return ownCost + getWaitCost(previousStep, step) + getRepetitionCost(previousStep, step);
}

function getFreeTimeCost(steps: RouteStep[], context: DayContext): number {
  const daytimeEndMinute =
    steps.findLast((step) => !isEveningStep(step))?.endMinute ?? context.startMinute;
  return Math.max(0, AFTERNOON_END_MINUTE - daytimeEndMinute) * FREE_TIME_COST_PER_MINUTE;
}

/** Returns the travel distance plus penalties, or Infinity when `route` breaks a constraint. */
export function getRouteCost(route: Route, context: DayContext): number {
  const steps = computeRouteSteps(route, context);
  if (!steps) return Infinity;
  return steps.reduce(
    (cost, step, index) =>
      cost + getStepCost(index > 0 ? steps[index - 1] : undefined, step, context),
    getFreeTimeCost(steps, context),
  );
}
