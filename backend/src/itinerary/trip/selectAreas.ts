import { computeDistanceM } from '@wayfinch/common';
import { difference, maxBy, mean, sortBy, without } from 'es-toolkit';
import { isAttraction, isEligible, matchesInterests, sumVisitMinutes } from '../candidateRules.ts';
import { isNearStops } from '../day/routeProximity.ts';
import { getProximityFactor, type DayContext } from '../day/dayContext.ts';
import { isVisitable } from '../day/insertVisit.ts';
import type { Candidate } from '../itinerary.types.ts';
import type { SightLimits } from '../paceLimits.ts';
import { getVarietyFactor } from '../scoreCandidate.ts';
import { compactAreas, type Area } from './compactAreas.ts';

const MAX_ANCHOR_COUNT = 6;
/** An anchor scores at least this share of the best unused sight. */
const MIN_ANCHOR_SCORE_SHARE = 0.6;
/** The share of a day's window that remains for sights after travel and meals. */
const SIGHTSEEING_SHARE = 0.7;
/** When sights are scarce, an area may exceed an equal share of them by this factor. */
const EQUAL_SHARE_TOLERANCE = 1.1;
/** Scarce sights make fewer days rather than days below this share of the pace. */
const MIN_PACE_SHARE = 0.7;
/** Favors matches of the stated interests until they are half of a day's sights. */
const MISSING_INTEREST_FACTOR = 4;
const MAX_NEIGHBOR_COUNT = 20;

interface Neighbor {
  candidate: Candidate;
  /** The distance to each member of the area that is being grown. */
  distancesM: number[];
}

function getAreaLimits(sights: Candidate[], dayCount: number, context: DayContext): SightLimits {
  const { limits, startMinute, endMinute } = context;
  const equalShareMinutes = (sumVisitMinutes(sights) / dayCount) * EQUAL_SHARE_TOLERANCE;
  return {
    maxSightCount: limits.maxSightCount,
    maxSightMinutes: Math.min(
      limits.maxSightMinutes,
      (endMinute - startMinute) * SIGHTSEEING_SHARE,
      Math.max(equalShareMinutes, limits.maxSightMinutes * MIN_PACE_SHARE),
    ),
  };
}

/** Favors high scores and long visits, so that one great site outweighs several minor ones. */
function getSightValue(candidate: Candidate, { getScore }: DayContext): number {
  return getScore(candidate) ** 2 * Math.sqrt(candidate.durationMinutes / 60);
}

function needsInterestMatch(area: Area, { preferences, limits }: DayContext): boolean {
  const matchCount = area.filter((member) => matchesInterests(member, preferences)).length;
  return matchCount < limits.maxSightCount / 2;
}

/** Returns the share of its score, from 0 to 1, that the neighbor would keep in `area`. */
function getMemberFactor({ candidate, distancesM }: Neighbor, area: Area, context: DayContext) {
  if (!isNearStops(candidate, distancesM, sumVisitMinutes(area), context)) return 0;
  return (
    getProximityFactor(mean(distancesM), context.region) *
    getVarietyFactor(candidate, area, context.preferences)
  );
}

function listNeighbors(anchor: Candidate, sights: Candidate[], context: DayContext): Neighbor[] {
  return without(sights, anchor)
    .map((candidate) => {
      const distanceM = computeDistanceM(anchor, candidate);
      const weight = context.getScore(candidate) * getProximityFactor(distanceM, context.region);
      return { candidate, distancesM: [distanceM], weight };
    })
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_NEIGHBOR_COUNT);
}

function findBestNeighbor(neighbors: Neighbor[], area: Area, context: DayContext) {
  const favorsInterests = needsInterestMatch(area, context);
  return maxBy(neighbors, (neighbor) => {
    const { candidate } = neighbor;
    const isFavored = favorsInterests && matchesInterests(candidate, context.preferences);
    const score = context.getScore(candidate) * getMemberFactor(neighbor, area, context);
    return isFavored ? score * MISSING_INTEREST_FACTOR : score;
  });
}

function growArea(
  anchor: Candidate,
  sights: Candidate[],
  limits: SightLimits,
  context: DayContext,
) {
  const area = [anchor];
  let value = getSightValue(anchor, context);
  let neighbors = listNeighbors(anchor, sights, context);
  while (area.length < limits.maxSightCount) {
    const freeMinutes = limits.maxSightMinutes - sumVisitMinutes(area);
    neighbors = neighbors.filter(
      ({ candidate }) => !area.includes(candidate) && candidate.durationMinutes <= freeMinutes,
    );
    const best = findBestNeighbor(neighbors, area, context);
    const factor = best ? getMemberFactor(best, area, context) : 0;
    if (!best || factor === 0) break;

    area.push(best.candidate);
    value += getSightValue(best.candidate, context) * factor;
    for (const { candidate, distancesM } of neighbors) {
      distancesM.push(computeDistanceM(best.candidate, candidate));
    }
  }
  return { area, value };
}

function selectBestArea(sights: Candidate[], limits: SightLimits, context: DayContext): Area {
  const rankedSights = sights.toSorted(
    (first, second) => context.getScore(second) - context.getScore(first),
  );
  const minScore =
    Math.max(...sights.map((sight) => context.getScore(sight))) * MIN_ANCHOR_SCORE_SHARE;
  const options = rankedSights
    .slice(0, MAX_ANCHOR_COUNT)
    .filter((anchor) => context.getScore(anchor) >= minScore)
    .map((anchor) => growArea(anchor, sights, limits, context));
  return maxBy(options, ({ value }) => value)?.area ?? [];
}

/** Returns one area for each of `contexts`, which differ only in date; the best area first. */
export function selectAreas(candidates: Candidate[], contexts: DayContext[]): Area[] {
  let sights = candidates.filter((candidate) =>
    contexts.some(
      (context) =>
        isAttraction(candidate, context.preferences) &&
        isEligible(candidate, context.preferences) &&
        isVisitable(candidate, context),
    ),
  );
  const areas = contexts.map((context, index) => {
    const limits = getAreaLimits(sights, contexts.length - index, context);
    const area = selectBestArea(sights, limits, context);
    sights = difference(sights, area);
    return area;
  });
  const [context] = contexts;
  if (!context) return [];

  // An area takes the rank of the best anchor that it holds after the exchanges.
  const anchors = areas.flatMap((area) => area.slice(0, 1));
  const getRank = (area: Area) => {
    const anchorIndex = anchors.findIndex((anchor) => area.includes(anchor));
    return anchorIndex === -1 ? anchors.length : anchorIndex;
  };
  return sortBy(compactAreas(areas, context), [getRank]);
}
