import {
  estimateTravelLeg,
  findVisitConflict,
  getLegMinutes,
  getVisitStartMinute,
  type Coordinates,
  type TravelLeg,
} from '@wayfinch/common';
import type { DayContext } from './dayContext.ts';
import type { Route, Visit } from './visits.ts';

const MAX_WALK_DISTANCE_M = { usual: 2000, reduced: 1300 };
const LUNCH_BREAK = {
  durationMinutes: 60,
  earliestMinute: 11.5 * 60,
  usualMinute: 12 * 60,
  latestMinute: 14 * 60,
};

/** A visit with its times. */
export interface RouteStep {
  visit: Visit;
  leg: TravelLeg | null;
  /** The end of the leg, without any lunch break before the visit. */
  arrivalMinute: number;
  /** The wait before the visit, without any lunch break. */
  waitMinutes: number;
  startMinute: number;
  endMinute: number;
  /** True while the day has still to leave time for a lunch that has no eatery. */
  isLunchBreakDue: boolean;
}

function chooseLeg(from: Coordinates, to: Coordinates, context: DayContext): TravelLeg {
  const { hasChildren, isRainy } = context.preferences;
  const maxDistanceM = MAX_WALK_DISTANCE_M[hasChildren || isRainy ? 'reduced' : 'usual'];
  const walk = estimateTravelLeg(from, to, 'walk');
  if (walk.distanceM <= maxDistanceM) return walk;
  return estimateTravelLeg(from, to, context.region.longLegTravelMode);
}

function isLunchBreakTime(minute: number, nextVisit: Visit): boolean {
  if (minute >= LUNCH_BREAK.usualMinute) return true;
  return (
    minute >= LUNCH_BREAK.earliestMinute &&
    minute + nextVisit.durationMinutes > LUNCH_BREAK.latestMinute
  );
}

export function needsLunchBreak(route: Route, { mealTypes }: DayContext): boolean {
  return mealTypes.includes('lunch') && !route.some(({ mealType }) => mealType === 'lunch');
}

/** Times `visit` after `previousStep`. Returns null when that would break a constraint. */
export function createRouteStep(
  previousStep: RouteStep | undefined,
  visit: Visit,
  hasLunchBreak: boolean,
  context: DayContext,
): RouteStep | null {
  const from = previousStep?.visit.candidate ?? context.origin;
  const departureMinute = previousStep?.endMinute ?? context.startMinute;
  const leg = from && chooseLeg(from, visit.candidate, context);
  const arrivalMinute = departureMinute + getLegMinutes(leg);

  const takesBreak = previousStep?.isLunchBreakDue && isLunchBreakTime(departureMinute, visit);
  const readyMinute = arrivalMinute + (takesBreak ? LUNCH_BREAK.durationMinutes : 0);
  const startMinute = getVisitStartMinute(visit, Math.max(readyMinute, visit.earliestStartMinute));
  const endMinute = startMinute + visit.durationMinutes;
  if (startMinute > visit.latestStartMinute || endMinute > context.endMinute) return null;
  if (findVisitConflict(visit, startMinute)) return null;

  return {
    visit,
    leg,
    arrivalMinute,
    waitMinutes: startMinute - readyMinute,
    startMinute,
    endMinute,
    isLunchBreakDue: (previousStep?.isLunchBreakDue ?? hasLunchBreak) && !takesBreak,
  };
}

/** Returns null when `route` cannot be followed in this order. */
export function computeRouteSteps(route: Route, context: DayContext): RouteStep[] | null {
  const hasLunchBreak = needsLunchBreak(route, context);
  const steps: RouteStep[] = [];
  for (const visit of route) {
    const step = createRouteStep(steps.at(-1), visit, hasLunchBreak, context);
    if (!step) return null;
    steps.push(step);
  }
  return steps;
}
