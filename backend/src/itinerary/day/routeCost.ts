import { EARLIEST_MEAL_MINUTE } from '@wayfinch/common';
import { clamp } from 'es-toolkit';
import { hasMuseumInterest, matchesInterests } from '../candidateRules.ts';
import type { Candidate } from '../itinerary.types.ts';
import type { DayContext } from './dayContext.ts';
import { computeRouteSteps, type RouteStep } from './routeStep.ts';
import { getIdealLateStartMinute, type Route } from './visits.ts';

/** A day may start this much later than its window to avoid waiting. */
export const MAX_START_DELAY_MINUTES = 60;

// A cost of 1 equals a leg of the context's costUnitM.
const WAIT_COST_PER_MINUTE = 1 / 40;
const FREE_TIME_COST_PER_MINUTE = 1 / 240;
const MISTIMED_LUNCH_COST_PER_MINUTE = 1 / 180;
const EMPTY_MORNING_COST = 4;
const MISSED_OPENING_MUSEUM_COST = 3.5;
const UNRELATED_FIRST_STOP_COST = 0.3;
const MISSED_MORNING_COST = 0.2;
const MISSED_EVENING_COST = 0.6;
const CONSECUTIVE_MUSEUMS_COST = 0.1;
const SNACK_BEFORE_MEAL_COST = 0.6;

const TOLERATED_WAIT_MINUTES = 15;
const TOLERATED_EARLINESS_MINUTES = 45;
const MORNING_END_MINUTE = 11.5 * 60;
const IDEAL_LUNCH = { earliestMinute: 12.5 * 60, latestMinute: 13.5 * 60 };
const AFTERNOON_END_MINUTE = 17.5 * 60;

/** A wait for the evening is free time, and a later start absorbs some of a wait for lunch. */
function getWaitCost({ visit, waitMinutes, startMinute }: RouteStep): number {
  if (visit.mealType === 'dinner' || visit.candidate.bestTimeOfDay === 'evening') {
    const lateMinutes = Math.max(0, startMinute - EARLIEST_MEAL_MINUTE.dinner);
    return Math.min(waitMinutes, lateMinutes) * FREE_TIME_COST_PER_MINUTE;
  }
  const toleratedMinutes =
    visit.mealType === 'lunch' ? MAX_START_DELAY_MINUTES : TOLERATED_WAIT_MINUTES;
  return Math.max(0, waitMinutes - toleratedMinutes) * WAIT_COST_PER_MINUTE;
}

function getRepetitionCost(previousStep: RouteStep, { visit }: RouteStep): number {
  const { category } = visit.candidate;
  if (category !== previousStep.visit.candidate.category) return 0;
  if (category === 'museum') return CONSECUTIVE_MUSEUMS_COST;
  return category === 'food' && visit.mealType ? SNACK_BEFORE_MEAL_COST : 0;
}

function getStartTimeCost({ visit, startMinute }: RouteStep): number {
  if (visit.mealType === 'lunch') {
    const idealMinute = clamp(startMinute, IDEAL_LUNCH.earliestMinute, IDEAL_LUNCH.latestMinute);
    return Math.abs(startMinute - idealMinute) * MISTIMED_LUNCH_COST_PER_MINUTE;
  }
  const isMorningMissed =
    visit.candidate.bestTimeOfDay === 'morning' && startMinute > MORNING_END_MINUTE;
  return isMorningMissed ? MISSED_MORNING_COST : 0;
}

/** True for a sunset or evening sight that starts well before its best time. */
export function isTooEarly({ visit, startMinute }: RouteStep, context: DayContext): boolean {
  const idealMinute = getIdealLateStartMinute(visit.candidate, context);
  if (visit.mealType || idealMinute === null) return false;
  return startMinute < idealMinute - TOLERATED_EARLINESS_MINUTES;
}

export function isDaytimeStep({ visit }: RouteStep, context: DayContext): boolean {
  if (visit.mealType) return visit.mealType === 'lunch';
  return getIdealLateStartMinute(visit.candidate, context) === null;
}

/** A museum trip opens with a museum, and any other day preferably with a stated interest. */
function getOpeningStopCost(candidate: Candidate, { preferences, dayNumber }: DayContext): number {
  if (preferences.interests.length === 0) return 0;

  const needsMuseum = dayNumber === 1 && hasMuseumInterest(preferences);
  if (needsMuseum && candidate.category !== 'museum') return MISSED_OPENING_MUSEUM_COST;
  return matchesInterests(candidate, preferences) ? 0 : UNRELATED_FIRST_STOP_COST;
}

function getFirstStepCost(step: RouteStep, context: DayContext): number {
  const isMorningEmpty = step.waitMinutes > 0 && step.startMinute > MORNING_END_MINUTE;
  return isMorningEmpty ? EMPTY_MORNING_COST : getOpeningStopCost(step.visit.candidate, context);
}

export function getStepCost(
  previousStep: RouteStep | undefined,
  step: RouteStep,
  context: DayContext,
): number {
  const cost = (step.leg?.distanceM ?? 0) / context.costUnitM + getStartTimeCost(step);
  if (!previousStep) return cost + getFirstStepCost(step, context);

  // With no daytime stop after it, an early sight can still be deferred to its best time.
  const isEveningMissed = isTooEarly(previousStep, context) && isDaytimeStep(step, context);
  return (
    cost +
    getWaitCost(step) +
    getRepetitionCost(previousStep, step) +
    (isEveningMissed ? MISSED_EVENING_COST : 0)
  );
}

function getFreeTimeCost(steps: RouteStep[], context: DayContext): number {
  const lastStep = steps.findLast(({ startMinute }) => startMinute < AFTERNOON_END_MINUTE);
  const freeMinutes = AFTERNOON_END_MINUTE - (lastStep?.endMinute ?? context.startMinute);
  return Math.max(0, freeMinutes) * FREE_TIME_COST_PER_MINUTE;
}

/** Returns the travel distance plus penalties, or Infinity when `route` breaks a constraint. */
export function getRouteCost(route: Route, context: DayContext): number {
  const steps = computeRouteSteps(route, context);
  if (!steps) return Infinity;

  let cost = getFreeTimeCost(steps, context);
  let previousStep: RouteStep | undefined;
  for (const step of steps) {
    cost += getStepCost(previousStep, step, context);
    previousStep = step;
  }
  return cost;
}
