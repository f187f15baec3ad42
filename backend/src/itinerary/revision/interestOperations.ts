import type { Interest } from '@wayfinch/common';
import { union, without } from 'es-toolkit';
import { isAttraction, isEligible, matchesInterests, matchesKind } from '../candidateRules.ts';
import { addBestSight } from '../day/addSights.ts';
import type { DayContext } from '../day/dayContext.ts';
import type { Route } from '../day/visits.ts';
import type { Candidate } from '../itinerary.types.ts';
import { canEditDays, editDays } from './editDays.ts';
import { raisePace } from './paceOperations.ts';
import { removeVisits } from './restoreRoute.ts';
import {
  hasSameDays,
  updatePreferences,
  type RevisionResult,
  type RevisionState,
} from './revisionState.ts';
import { listOptionalSights, replaceVisits } from './routeEdits.ts';

interface InterestChange {
  interest: Interest;
  dayNumber: number | null;
}

/** In a full day, the least valuable sight that is neither a top sight nor of interest makes room. */
function addMatchingSight(
  route: Route,
  interest: Interest,
  unused: Candidate[],
  dayContext: DayContext,
): Route {
  const interests = union(dayContext.preferences.interests, [interest]);
  const context = { ...dayContext, preferences: { ...dayContext.preferences, interests } };
  const matches = unused.filter(
    (candidate) => matchesKind(candidate, interest) && isAttraction(candidate, context.preferences),
  );
  if (matches.length === 0) return route;

  const reducedRoutes = listOptionalSights(route, context)
    .filter(
      ({ candidate }) => !candidate.isTopSight && !matchesInterests(candidate, context.preferences),
    )
    .map((visit) => removeVisits(route, [visit], context));

  for (const baseRoute of [route, ...reducedRoutes]) {
    const extendedRoute = addBestSight(baseRoute, matches, context, { isRequested: true });
    if (extendedRoute) return extendedRoute;
  }
  return route;
}

/** A day with no sight to spare takes the new one at the next faster pace. */
function addMatchToDay(state: RevisionState, interest: Interest, dayNumber: number): RevisionState {
  for (const baseState of [state, raisePace(state, dayNumber)]) {
    const revisedState = editDays(baseState, dayNumber, (route, context, unused) =>
      addMatchingSight(route, interest, unused, context),
    );
    if (!hasSameDays(baseState, revisedState)) return revisedState;
  }
  return state;
}

export function canIncreaseInterest(state: RevisionState, interest: Interest): boolean {
  return canEditDays(raisePace(state, null), null, (route, context, unused) =>
    addMatchingSight(route, interest, unused, context),
  );
}

export function increaseInterest(
  state: RevisionState,
  { interest, dayNumber }: InterestChange,
): RevisionResult {
  const { interests, excludedInterests } = state.preferences;
  const updatedState = updatePreferences(state, {
    interests: dayNumber === null ? union(interests, [interest]) : interests,
    excludedInterests: without(excludedInterests, interest),
  });
  const dayNumbers = dayNumber === null ? state.days.map((day) => day.dayNumber) : [dayNumber];
  let revisedState = updatedState;
  for (const targetDayNumber of dayNumbers) {
    revisedState = addMatchToDay(revisedState, interest, targetDayNumber);
  }
  return hasSameDays(state, revisedState) ? 'noMatchingPlace' : revisedState;
}

function removeInterest(state: RevisionState, { interest, dayNumber }: InterestChange) {
  if (dayNumber !== null) return state;
  return updatePreferences(state, { interests: without(state.preferences.interests, interest) });
}

/** Replaces the less valuable half of the matching sights. A lone top sight stays. */
export function decreaseInterest(state: RevisionState, change: InterestChange): RevisionResult {
  const isMatch = (candidate: Candidate) => matchesKind(candidate, change.interest);
  const revisedState = editDays(
    removeInterest(state, change),
    change.dayNumber,
    (route, context, unused) => {
      const matches = listOptionalSights(route, context).filter((visit) =>
        isMatch(visit.candidate),
      );
      if (matches.length === 1 && matches[0]?.candidate.isTopSight) return route;
      const removedVisits = matches.slice(0, Math.ceil(matches.length / 2));
      const replacements = unused.filter((candidate) => !isMatch(candidate));
      return replaceVisits(route, removedVisits, replacements, context);
    },
  );
  return hasSameDays(state, revisedState) ? 'nothingToChange' : revisedState;
}

export function excludeInterest(state: RevisionState, change: InterestChange): RevisionResult {
  const excludingState = updatePreferences(removeInterest(state, change), {
    excludedInterests: union(state.preferences.excludedInterests, [change.interest]),
  });
  const isAllowed = (candidate: Candidate) => isEligible(candidate, excludingState.preferences);
  const revisedState = editDays(
    change.dayNumber === null ? excludingState : state,
    change.dayNumber,
    (route, context, unused) => {
      const removedVisits = route.filter(({ candidate }) => !isAllowed(candidate));
      return replaceVisits(route, removedVisits, unused.filter(isAllowed), context);
    },
  );
  return hasSameDays(state, revisedState) ? 'nothingToChange' : revisedState;
}
