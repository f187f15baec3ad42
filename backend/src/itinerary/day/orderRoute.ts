import { clamp, minBy, sumBy } from 'es-toolkit';
import type { DayContext } from './dayContext.ts';
import { getRouteCost, getStepCost } from './routeCost.ts';
import {
  computeRouteSteps,
  createRouteStep,
  needsLunchBreak,
  type RouteStep,
} from './routeStep.ts';
import { createSpanningDistanceLookup } from './spanningDistance.ts';
import type { Route, Visit } from './visits.ts';

const BEAM_WIDTH = 60;
/** `visitMask` has one bit for each visit. */
const MAX_VISIT_COUNT = 25;
/** While ordering, a cost of 1 equals this share of the day's travel. */
const COST_UNIT_SHARE = 0.07;
const MIN_COST_UNIT_M = 100;

interface PartialRoute {
  previous?: PartialRoute;
  lastStep?: RouteStep;
  visitMask: number;
  /** The last visit and those still to come. */
  remainingMask: number;
  cost: number;
}

function listRouteVisits({ previous, lastStep }: PartialRoute): Route {
  return previous && lastStep ? [...listRouteVisits(previous), lastStep.visit] : [];
}

function getStartDeadline(visit: Visit): number {
  const closeMinute = visit.openingRanges?.at(-1)?.closeMinute ?? Infinity;
  return (
    visit.fixedStartMinute ?? Math.min(visit.latestStartMinute, closeMinute - visit.durationMinutes)
  );
}

/** Appends each remaining visit, and keeps the cheapest result for a visit set and last visit. */
function extendBeam(beam: PartialRoute[], route: Route, context: DayContext): PartialRoute[] {
  const hasLunchBreak = needsLunchBreak(route, context);
  const deadlines = route.map(getStartDeadline);
  const cheapestByState = new Map<number, PartialRoute>();
  for (const previous of beam) {
    route.forEach((visit, visitIndex) => {
      const visitMask = previous.visitMask | (1 << visitIndex);
      if (visitMask === previous.visitMask) return;
      const lastStep = createRouteStep(previous.lastStep, visit, hasLunchBreak, context);
      if (!lastStep) return;
      const missesDeadline = deadlines.some(
        (deadline, index) => deadline < lastStep.endMinute && !(visitMask & (1 << index)),
      );
      if (missesDeadline) return;

      const cost = previous.cost + getStepCost(previous.lastStep, lastStep, context);
      const stateKey = visitMask * route.length + visitIndex;
      if (cost < (cheapestByState.get(stateKey)?.cost ?? Infinity)) {
        const remainingMask = ~previous.visitMask;
        cheapestByState.set(stateKey, { previous, lastStep, visitMask, remainingMask, cost });
      }
    });
  }
  return [...cheapestByState.values()];
}

/** Scales the penalties to the day, so that none of them justifies backtracking on a short route. */
function scaleCostUnit(route: Route, context: DayContext): DayContext {
  const steps = computeRouteSteps(route, context);
  if (!steps) return context;
  const distanceM = sumBy(steps, ({ leg }) => leg?.distanceM ?? 0);
  return {
    ...context,
    costUnitM: clamp(distanceM * COST_UNIT_SHARE, MIN_COST_UNIT_M, context.costUnitM),
  };
}

/** Returns the cheapest order that a beam search finds; never a costlier one than `route`. */
export function orderRoute(route: Route, dayContext: DayContext): Route {
  if (route.length > MAX_VISIT_COUNT) return route;

  const context = scaleCostUnit(route, dayContext);
  const getSpanningDistanceM = createSpanningDistanceLookup(
    route.map(({ candidate }) => candidate),
  );
  const currentCost = getRouteCost(route, context);
  let beam: PartialRoute[] = [{ visitMask: 0, remainingMask: ~0, cost: 0 }];
  for (let visitCount = 0; visitCount < route.length; visitCount++) {
    beam = extendBeam(beam, route, context)
      .map((partial) => ({
        partial,
        minTotalCost:
          partial.cost + getSpanningDistanceM(partial.remainingMask) / context.costUnitM,
      }))
      .filter(({ minTotalCost }) => minTotalCost < currentCost)
      .sort((first, second) => first.minTotalCost - second.minTotalCost)
      .slice(0, BEAM_WIDTH)
      .map(({ partial }) => partial);
  }
  return minBy([route, ...beam.map(listRouteVisits)], (order) => getRouteCost(order, context));
}
