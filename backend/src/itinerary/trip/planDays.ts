import { computeDistanceM } from '@wayfinch/common';
import { difference, orderBy, sortBy } from 'es-toolkit';
import { isAttraction, isEligible, isRequired } from '../candidateRules.ts';
import { addMeal } from '../day/addMeal.ts';
import { addSights } from '../day/addSights.ts';
import type { DayContext } from '../day/dayContext.ts';
import { insertCandidate } from '../day/insertVisit.ts';
import { orderRoute } from '../day/orderRoute.ts';
import { isOverlong } from '../day/routeLength.ts';
import { getNearestDistanceM, isNearRoute } from '../day/routeProximity.ts';
import { listSights, type Route } from '../day/visits.ts';
import type { Candidate } from '../itinerary.types.ts';
import { getVarietyFactor } from '../scoreCandidate.ts';
import { assignDates, groupEquivalentDays } from './assignDates.ts';
import type { Area } from './compactAreas.ts';
import { selectAreas } from './selectAreas.ts';

/** These sights are scheduled before any meal, so that no eatery takes their time. */
const CORE_SIGHT_COUNT = 2;
/** The range of a top sight from the members of an area that it joins, in `areaRadiusM`. */
const MAX_TOP_SIGHT_RADII = { nearest: 2.5, farthest: 3.5 };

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

export function listUnused(candidates: Candidate[], drafts: DayDraft[]): Candidate[] {
  const unused = new Set(candidates);
  for (const { route } of drafts) {
    for (const { candidate } of route) unused.delete(candidate);
  }
  return [...unused];
}

function getRadiiFromArea(candidate: Candidate, { area, context }: DayDraft): number {
  return getNearestDistanceM(candidate, area) / context.region.areaRadiusM;
}

function canJoinArea(topSight: Candidate, { area, context }: DayDraft): boolean {
  if (area.includes(topSight)) return true;
  const radii = area.map(
    (member) => computeDistanceM(member, topSight) / context.region.areaRadiusM,
  );
  return (
    Math.min(...radii) <= MAX_TOP_SIGHT_RADII.nearest &&
    Math.max(...radii) <= MAX_TOP_SIGHT_RADII.farthest
  );
}

function belongsToDay(candidate: Candidate, draft: DayDraft): boolean {
  const { area, route, context } = draft;
  if (!isEligible(candidate, context.preferences)) return false;
  if (isRequired(candidate, context.preferences)) return true;
  if (!candidate.isTopSight && !area.includes(candidate)) return false;

  const sights = listSights(route).map((visit) => visit.candidate);
  if (getVarietyFactor(candidate, sights, context.preferences) === 0) return false;
  return candidate.isTopSight
    ? canJoinArea(candidate, draft)
    : isNearRoute(candidate, route, context);
}

/** Adds `candidate` to the day with the nearest area that has room for it. */
function addToNearestDay(candidate: Candidate, drafts: DayDraft[], maxSightCount: number): void {
  const nearestDrafts = sortBy(
    drafts.filter((draft) => belongsToDay(candidate, draft)),
    [(draft) => getRadiiFromArea(candidate, draft)],
  );
  for (const draft of nearestDrafts) {
    const isOptional = !isRequired(candidate, draft.context.preferences);
    if (isOptional && listSights(draft.route).length >= maxSightCount) return;
    const insertion = insertCandidate(draft.route, candidate, draft.context);
    if (!insertion) continue;
    const isMinor = isOptional && !candidate.isTopSight;
    if (isMinor && isOverlong(insertion.route, draft.route, draft.context)) continue;
    draft.route = insertion.route;
    return;
  }
}

/** Schedules the required places, the top sights and the members of the areas, the best first. */
function addMainSights(candidates: Candidate[], drafts: DayDraft[], maxSightCount: number): void {
  const options = listUnused(candidates, drafts).flatMap((candidate) => {
    const draft = drafts.find(
      ({ area, context }) =>
        candidate.isTopSight ||
        area.includes(candidate) ||
        isRequired(candidate, context.preferences),
    );
    return draft ? { candidate, score: draft.context.getScore(candidate) } : [];
  });
  for (const { candidate } of orderBy(options, ['score'], ['desc'])) {
    addToNearestDay(candidate, drafts, maxSightCount);
  }
}

/** Orders the sights without the provisional eatery, and then chooses the eatery to suit them. */
function reselectMeal({ route, context }: DayDraft, unused: Candidate[]): Route {
  const meal = route.find(({ candidate }) => !isAttraction(candidate, context.preferences));
  const sightRoute = orderRoute(
    route.filter((visit) => visit !== meal),
    context,
  );
  if (!meal?.mealType) return sightRoute;

  const revisedRoute = addMeal(sightRoute, meal.mealType, [meal.candidate, ...unused], context);
  return revisedRoute === sightRoute ? route : revisedRoute;
}

/**
 * Plans days in one region. Each phase runs for every day before the next phase starts, so an
 * early day takes neither the sights nor the only lunch of a later one. The routes are feasible,
 * but not yet in their best order.
 */
export function planDays(candidates: Candidate[], contexts: DayContext[]): DayDraft[] {
  const drafts = createDrafts(candidates, contexts);
  // A day for which no sights are left stays empty, but a travel day still gets its meals.
  const activeDrafts = drafts.filter(({ area, context }) => area.length > 0 || context.isTravelDay);
  const runPhase = (reviseRoute: (draft: DayDraft, unused: Candidate[]) => Route) => {
    for (const draft of activeDrafts)
      draft.route = reviseRoute(draft, listUnused(candidates, drafts));
  };

  addMainSights(candidates, drafts, CORE_SIGHT_COUNT);
  runPhase(({ route, context }, unused) =>
    addMeal(route, context.mealTypes[0] ?? 'lunch', unused, context),
  );
  addMainSights(candidates, drafts, Infinity);
  runPhase(reselectMeal);
  runPhase(({ route, context }, unused) => addSights(route, unused, context));
  runPhase(({ route, context }, unused) => addMeal(route, 'lunch', unused, context));
  runPhase(({ route, context }, unused) => addMeal(route, 'dinner', unused, context));
  return drafts;
}
