import { computeDistanceM, type Coordinates } from '@wayfinch/common';
import { maxBy, meanBy, sumBy, without } from 'es-toolkit';
import { sumVisitMinutes } from '../candidateRules.ts';
import type { DayContext } from '../day/dayContext.ts';
import type { Candidate } from '../itinerary.types.ts';
import { getVarietyFactor } from '../scoreCandidate.ts';

/** The least that an exchange must save, in units of `areaRadiusM`. */
const MIN_SAVED_RADII = 0.4;
/** An area gives a sight away without a replacement only while it keeps this many. */
const MIN_REMAINING_SIGHT_COUNT = 3;

/** Sights that lie together and fill one day. */
export type Area = Candidate[];

interface Cluster {
  area: Area;
  /** `offsetM` is the distance from the centroid of the other sights: NaN for a lone sight. */
  members: { sight: Candidate; offsetM: number }[];
  centroid: Coordinates;
  spreadM: number;
}

/** Two areas after a sight has moved between them, or after they have swapped two. */
interface Exchange {
  first: Area;
  second: Area;
  savedM: number;
}

function getCentroid(area: Area): Coordinates {
  return { lat: meanBy(area, ({ lat }) => lat), lng: meanBy(area, ({ lng }) => lng) };
}

/** Returns the summed distance of the sights from their centroid. */
function getSpreadM(area: Area): number {
  const centroid = getCentroid(area);
  return sumBy(area, (sight) => computeDistanceM(sight, centroid));
}

function toCluster(area: Area): Cluster {
  const members = area.map((sight) => ({
    sight,
    offsetM: computeDistanceM(sight, getCentroid(without(area, sight))),
  }));
  return { area, members, centroid: getCentroid(area), spreadM: getSpreadM(area) };
}

function canJoin(sight: Candidate, area: Area, { limits, preferences }: DayContext): boolean {
  return (
    area.length < limits.maxSightCount &&
    sumVisitMinutes(area) + sight.durationMinutes <= limits.maxSightMinutes &&
    getVarietyFactor(sight, area, preferences) > 0
  );
}

/** Returns the ways in which `source` can hand a sight to `target` that lies nearer to it. */
function listExchanges(source: Cluster, target: Cluster, context: DayContext): Exchange[] {
  return source.members
    .filter(({ sight, offsetM }) => computeDistanceM(sight, target.centroid) < offsetM)
    .flatMap(({ sight }) => {
      const remainingSights = without(source.area, sight);
      const swaps = target.area
        .filter((other) => canJoin(other, remainingSights, context))
        .map((other) => ({
          first: [...remainingSights, other],
          second: without(target.area, other),
        }));
      const moves =
        remainingSights.length >= MIN_REMAINING_SIGHT_COUNT
          ? [{ first: remainingSights, second: target.area }]
          : [];
      return [...moves, ...swaps]
        .filter(({ second }) => canJoin(sight, second, context))
        .map(({ first, second }) => ({ first, second: [...second, sight] }));
    })
    .map(({ first, second }) => ({
      first,
      second,
      savedM: source.spreadM + target.spreadM - getSpreadM(first) - getSpreadM(second),
    }));
}

/**
 * Areas are grown one after another, so the later ones collect leftovers from all over the city.
 * Moves and swaps sights between areas for as long as that draws them together.
 */
export function compactAreas(areas: Area[], context: DayContext): Area[] {
  const minSavedM = MIN_SAVED_RADII * context.region.areaRadiusM;
  const clusters = areas.map(toCluster);
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (const source of clusters) {
      for (const target of without(clusters, source)) {
        const best = maxBy(listExchanges(source, target, context), ({ savedM }) => savedM);
        if (!best || best.savedM < minSavedM) continue;
        Object.assign(source, toCluster(best.first));
        Object.assign(target, toCluster(best.second));
        hasImproved = true;
      }
    }
  }
  return clusters.map(({ area }) => area);
}
