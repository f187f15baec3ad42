import type { Interest } from '@wayfinch/common';
import { union, without } from 'es-toolkit';
import { isEligible, matchesKind } from '../candidateRules.ts';
import { addBestSight } from '../day/addSights.ts';
import type { DayContext } from '../day/dayContext.ts';
import type { Route } from '../day/visits.ts';
import type { Candidate } from '../itinerary.types.ts';
import { editDays } from './editDays.ts';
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

/** In a full day, the least valuable sight that neither matches nor is a top sight makes room. */
function addMatchingSight(
  route: Route,
  interest: Interest,
  unused: Candidate[],
  dayContext: DayContext,
): Route {
  const interests = union(dayContext.preferences.interests, [interest]);
  const context = { ...dayContext, preferences: { ...dayContext.preferences, interests } };
  const matches = unused.filter((candidate) => matchesKind(candidate, interest));
  const reducedRoutes = listOptionalSights(route, context)
    .filter(({ candidate }) => !candidate.isTopSight && !matchesKind(candidate, interest))
    .map((visit) => removeVisits(route, [visit], context));

  for (const baseRoute of [route, ...reducedRoutes]) {
    const extendedRoute = addBestSight(baseRoute, matches, context, { isRequested: true });
    if (extendedRoute) return extendedRoute;
  }
  return route;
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
  const revisedState = editDays(updatedState, dayNumber, (route, context, unused) =>
    addMatchingSight(route, interest, unused, context),
  );
  return hasSameDays(state, revisedState) ? 'noMatchingPlace' : revisedState;
}

function forgetInterest(state: RevisionState, { interest, dayNumber }: InterestChange) {
  if (dayNumber !== null) return state;
  return updatePreferences(state, { interests: without(state.preferences.interests, interest) });
}

/** Replaces the less valuable half of the matching sights. A lone top sight stays. */
export function decreaseInterest(state: RevisionState, change: InterestChange): RevisionResult {
  const isMatch = (candidate: Candidate) => matchesKind(candidate, change.interest);
  const revisedState = editDays(
    forgetInterest(state, change),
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
  const excludingState = updatePreferences(forgetInterest(state, change), {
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
