import { minBy, range, sumBy } from 'es-toolkit';
import type { DayContext } from './dayContext.ts';
import { getRouteCost, isDaytimeStep, isTooEarly, MAX_START_DELAY_MINUTES } from './routeCost.ts';
import { computeRouteSteps, type RouteStep } from './routeStep.ts';
import { getIdealLateStartMinute, type Route } from './visits.ts';

const START_DELAY_STEP_MINUTES = 15;
const IDLE_COST_PER_MINUTE = 1 / 400;
/** A deferred sight that precedes dinner ends by then. */
const LATEST_PRE_DINNER_END_MINUTE = 19.5 * 60;
/** A sight is not deferred past a longer gap. */
const MAX_DEFERRAL_MINUTES = 150;

/** Starts the day later where that shortens its waits. */
function delayStart(route: Route, context: DayContext): DayContext {
  if (context.preferences.dayStartTime) return context;

  const delayedContexts = range(0, MAX_START_DELAY_MINUTES + 1, START_DELAY_STEP_MINUTES).map(
    (delayMinutes) => ({ ...context, startMinute: context.startMinute + delayMinutes }),
  );
  const bestContext = minBy(delayedContexts, (delayedContext) => {
    const steps = computeRouteSteps(route, delayedContext) ?? [];
    const idleMinutes = sumBy(steps.slice(1), ({ waitMinutes }) => waitMinutes);
    return getRouteCost(route, delayedContext) + idleMinutes * IDLE_COST_PER_MINUTE;
  });
  return bestContext ?? context;
}

/** Holds a sunset or evening sight until its best time, if the rest of the day allows it. */
function deferStep(steps: RouteStep[], stepIndex: number, context: DayContext): RouteStep[] {
  const [step, ...laterSteps] = steps.slice(stepIndex);
  if (!step || !isTooEarly(step, context)) return steps;
  if (laterSteps.some((laterStep) => isDaytimeStep(laterStep, context))) return steps;

  const { visit } = step;
  const precedesDinner = laterSteps.some((laterStep) => laterStep.visit.mealType === 'dinner');
  const earliestStartMinute = Math.min(
    getIdealLateStartMinute(visit.candidate, context) ?? 0,
    precedesDinner ? LATEST_PRE_DINNER_END_MINUTE - visit.durationMinutes : Infinity,
  );
  if (earliestStartMinute - step.startMinute > MAX_DEFERRAL_MINUTES) return steps;

  const route = steps.map((other) =>
    other === step ? { ...visit, earliestStartMinute } : other.visit,
  );
  return computeRouteSteps(route, context) ?? steps;
}

/** Returns the final times of a feasible route. */
export function distributeSlack(route: Route, context: DayContext): RouteStep[] {
  const delayedContext = delayStart(route, context);
  const steps = computeRouteSteps(route, delayedContext);
  if (!steps) throw new Error(`route of dayNumber ${context.dayNumber} must be feasible`);
  return range(1, steps.length).reduce(
    (current, stepIndex) => deferStep(current, stepIndex, delayedContext),
    steps,
  );
}
