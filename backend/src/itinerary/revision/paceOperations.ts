import type { Pace } from '@wayfinch/common';
import { addBestSight, addSights } from '../day/addSights.ts';
import type { DayContext } from '../day/dayContext.ts';
import { isWithinLimits } from '../day/insertVisit.ts';
import { listSights, type Route } from '../day/visits.ts';
import { FASTER_PACE, PACE_LIMITS, SLOWER_PACE } from '../paceLimits.ts';
import { canEditDays, editDays } from './editDays.ts';
import { removeVisits } from './restoreRoute.ts';
import {
  hasSameDays,
  updateDays,
  updatePreferences,
  type RevisionResult,
  type RevisionState,
} from './revisionState.ts';
import { addMissingMeals, listOptionalSights } from './routeEdits.ts';

/** The only sight of a day stays. */
function removeLeastValuableSight(route: Route, context: DayContext): Route {
  if (listSights(route).length <= 1) return route;
  return removeVisits(route, listOptionalSights(route, context).slice(0, 1), context);
}

function trimToLimits(route: Route, context: DayContext): Route {
  if (isWithinLimits(route, context)) return route;
  const shorterRoute = removeLeastValuableSight(route, context);
  return shorterRoute === route ? route : trimToLimits(shorterRoute, context);
}

export function canLightenDay(state: RevisionState, dayNumber: number): boolean {
  return canEditDays(state, dayNumber, removeLeastValuableSight);
}

export function lightenDay(state: RevisionState, dayNumber: number): RevisionResult {
  const slowerState = updateDays(state, dayNumber, ({ pace }) => ({ pace: SLOWER_PACE[pace] }));
  const revisedState = editDays(slowerState, dayNumber, (route, context) =>
    trimToLimits(removeLeastValuableSight(route, context), context),
  );
  return hasSameDays(slowerState, revisedState) ? 'nothingToChange' : revisedState;
}

export function raisePace(state: RevisionState, dayNumber: number | null): RevisionState {
  return updateDays(state, dayNumber, ({ pace }) => ({ pace: FASTER_PACE[pace] }));
}

export function fillDay(state: RevisionState, dayNumber: number): RevisionResult {
  const fasterState = raisePace(state, dayNumber);
  const revisedState = editDays(fasterState, dayNumber, (route, context, unused) => {
    const longerRoute = addBestSight(route, unused, context, { isRequested: true });
    if (!longerRoute) return route;
    return addMissingMeals(addSights(longerRoute, unused, context), unused, context);
  });
  return hasSameDays(fasterState, revisedState) ? 'noMatchingPlace' : revisedState;
}

export function setPace(state: RevisionState, pace: Pace): RevisionResult {
  if (state.days.every((day) => day.pace === pace)) return 'nothingToChange';

  const slowerDayNumbers = state.days
    .filter((day) => PACE_LIMITS[day.pace].maxSightCount < PACE_LIMITS[pace].maxSightCount)
    .map(({ dayNumber }) => dayNumber);
  const updatedState = updateDays(updatePreferences(state, { pace }), null, () => ({ pace }));
  return editDays(updatedState, null, (route, context, unused) =>
    slowerDayNumbers.includes(context.dayNumber)
      ? addSights(route, unused, context)
      : trimToLimits(route, context),
  );
}
