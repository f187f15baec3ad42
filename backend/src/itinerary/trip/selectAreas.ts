import { computeDistanceM } from '@wayfinch/common';
import { difference, maxBy, meanBy, sumBy } from 'es-toolkit';
import { isAttraction, isEligible } from '../candidateRules.ts';
import { getMaxSightRadii } from '../day/addSights.ts';
import { getProximityFactor, type DayContext } from '../day/dayContext.ts';
import { isVisitable } from '../day/insertVisit.ts';
import type { Candidate } from '../itinerary.types.ts';
import type { SightLimits } from '../paceLimits.ts';
import { getVarietyFactor } from '../scoreCandidate.ts';

const MAX_ANCHOR_COUNT = 8;
/** An anchor scores at least this share of the best unused sight. */
const MIN_ANCHOR_SCORE_SHARE = 0.6;
/** The share of a day's window that remains for sights after travel and meals. */
const SIGHTSEEING_SHARE = 0.7;
/** When sights are scarce, an area may exceed an equal share of them by this factor. */
const EQUAL_SHARE_TOLERANCE = 1.1;
const MAX_NEIGHBOR_COUNT = 30;

/** Sights that lie together and fill one day, the most important first. */
export type Area = Candidate[];

function sumMinutes(candidates: Candidate[]): number {
  return sumBy(candidates, ({ durationMinutes }) => durationMinutes);
}

function getAreaLimits(sights: Candidate[], dayCount: number, context: DayContext): SightLimits {
  const { limits, startMinute, endMinute } = context;
  return {
    maxSightCount: limits.maxSightCount,
    maxSightMinutes: Math.min(
      limits.maxSightMinutes,
      (endMinute - startMinute) * SIGHTSEEING_SHARE,
      (sumMinutes(sights) / dayCount) * EQUAL_SHARE_TOLERANCE,
    ),
  };
}

/** A long visit counts for more than a short one, so that one great site can justify a day. */
function getSightValue(candidate: Candidate, { getScore }: DayContext): number {
  return getScore(candidate) * Math.sqrt(candidate.durationMinutes / 60);
}

function getMemberFactor(candidate: Candidate, area: Area, context: DayContext): number {
  const { region, preferences } = context;
  const distancesM = area.map((member) => computeDistanceM(member, candidate));
  const maxDistanceM = getMaxSightRadii(sumMinutes(area), context) * region.areaRadiusM;
  if (Math.min(...distancesM) > maxDistanceM) return 0;
  return (
    getProximityFactor(
      meanBy(distancesM, (distanceM) => distanceM),
      region,
    ) * getVarietyFactor(candidate, area, preferences)
  );
}

function growArea(
  anchor: Candidate,
  sights: Candidate[],
  limits: SightLimits,
  context: DayContext,
) {
  const neighbors = sights
    .map((candidate) => ({
      candidate,
      weight:
        context.getScore(candidate) *
        getProximityFactor(computeDistanceM(anchor, candidate), context.region),
    }))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_NEIGHBOR_COUNT)
    .map(({ candidate }) => candidate);

  const area = [anchor];
  let value = getSightValue(anchor, context);
  while (area.length < limits.maxSightCount) {
    const freeMinutes = limits.maxSightMinutes - sumMinutes(area);
    const options = neighbors
      .filter((candidate) => !area.includes(candidate) && candidate.durationMinutes <= freeMinutes)
      .map((candidate) => ({ candidate, factor: getMemberFactor(candidate, area, context) }));
    const best = maxBy(options, ({ candidate, factor }) => context.getScore(candidate) * factor);
    if (!best || best.factor === 0) break;
    area.push(best.candidate);
    value += getSightValue(best.candidate, context) * best.factor;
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
  return contexts.map((context, index) => {
    const limits = getAreaLimits(sights, contexts.length - index, context);
    const area = selectBestArea(sights, limits, context);
    sights = difference(sights, area);
    return area;
  });
}
