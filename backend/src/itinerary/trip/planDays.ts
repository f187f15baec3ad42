import { computeDistanceM, type MealType } from '@wayfinch/common';
import { difference, sortBy } from 'es-toolkit';
import { isAttraction, isEligible, isRequired } from '../candidateRules.ts';
import { addMeal } from '../day/addMeal.ts';
import { addSights, limitSightCount } from '../day/addSights.ts';
import type { DayContext } from '../day/dayContext.ts';
import { insertCandidate } from '../day/insertVisit.ts';
import { orderRoute } from '../day/orderRoute.ts';
import { computeRouteSteps } from '../day/routeStep.ts';
import type { Route } from '../day/visits.ts';
import type { Candidate } from '../itinerary.types.ts';
import { assignDates, groupEquivalentDays } from './assignDates.ts';
import { selectAreas, type Area } from './selectAreas.ts';

/** These sights are scheduled before any meal, so that no eatery takes their time. */
const CORE_SIGHT_COUNT = 2;

export interface DayDraft {
  context: DayContext;
  area: Area;
  route: Route;
}

function createDrafts(candidates: Candidate[], contexts: DayContext[]): DayDraft[] {
  const drafts: DayDraft[] = [];
  for (const group of groupEquivalentDays(contexts)) {
    const areas = selectAreas(
      difference(
        candidates,
        drafts.flatMap(({ area }) => area),
      ),
      group,
    );
    for (const { item, context } of assignDates(areas, group, (area) => area)) {
      drafts.push({ context, area: item, route: [] });
    }
  }
  return drafts;
}

function listUnused(candidates: Candidate[], drafts: DayDraft[]): Candidate[] {
  return difference(
    candidates,
    drafts.flatMap(({ route }) => route.map((visit) => visit.candidate)),
  );
}

/** Adds `candidate` to the day with the nearest area that has room for it. */
function addToNearestDay(candidate: Candidate, drafts: DayDraft[]): void {
  const getAreaDistanceM = ({ area }: DayDraft) =>
    Math.min(...area.map((member) => computeDistanceM(member, candidate)));
  for (const draft of sortBy(drafts, [getAreaDistanceM])) {
    const { preferences } = draft.context;
    if (!isRequired(candidate, preferences) || !isEligible(candidate, preferences)) return;
    const insertion = insertCandidate(draft.route, candidate, draft.context);
    if (insertion) {
      draft.route = insertion.route;
      return;
    }
  }
}

function addAreaMembers(route: Route, members: Candidate[], context: DayContext): Route {
  return members.reduce(
    (current, member) => insertCandidate(current, member, context)?.route ?? current,
    route,
  );
}

/** Chooses the eatery again, now that the sights around it are known. */
function replaceMeal(draft: DayDraft, mealType: MealType, unused: Candidate[]): Route {
  const { route, context } = draft;
  const meal = route.find((visit) => visit.mealType === mealType);
  if (!meal) return addMeal(route, mealType, unused, context);
  if (isAttraction(meal.candidate, context.preferences)) return route;

  const otherVisits = route.filter((visit) => visit !== meal);
  if (!computeRouteSteps(otherVisits, context)) return route;
  const revisedRoute = addMeal(otherVisits, mealType, [meal.candidate, ...unused], context);
  return revisedRoute.length === route.length ? revisedRoute : route;
}

/**
 * Plans days in one region. Each phase runs for every day before the next phase starts, so an
 * early day takes neither the sights nor the only lunch of a later one.
 */
export function planDays(candidates: Candidate[], contexts: DayContext[]): DayDraft[] {
  const drafts = createDrafts(candidates, contexts);
  const runPhase = (reviseRoute: (draft: DayDraft, unused: Candidate[]) => Route) => {
    for (const draft of drafts) draft.route = reviseRoute(draft, listUnused(candidates, drafts));
  };

  const requiredCandidates = candidates.filter((candidate) =>
    contexts.some(({ preferences }) => isRequired(candidate, preferences)),
  );
  for (const candidate of requiredCandidates) addToNearestDay(candidate, drafts);
  runPhase(({ route, area, context }) =>
    addAreaMembers(route, listUnused(area, drafts), limitSightCount(context, CORE_SIGHT_COUNT)),
  );
  runPhase(({ route, context }, unused) =>
    addMeal(route, context.mealTypes[0] ?? 'lunch', unused, context),
  );
  runPhase(({ route, area, context }) => addAreaMembers(route, listUnused(area, drafts), context));
  runPhase(({ route, context }, unused) => addSights(orderRoute(route, context), unused, context));
  runPhase((draft, unused) => replaceMeal(draft, 'lunch', unused));
  runPhase((draft, unused) => replaceMeal(draft, 'dinner', unused));
  runPhase(({ route, context }) => orderRoute(route, context));
  return drafts;
}
