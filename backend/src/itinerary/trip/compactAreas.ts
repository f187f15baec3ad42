import { computeDistanceM } from '@wayfinch/common';
import { maxBy, meanBy, memoize, sumBy, without } from 'es-toolkit';
import type { DayContext } from '../day/dayContext.ts';
import type { Candidate } from '../itinerary.types.ts';
import { getVarietyFactor } from '../scoreCandidate.ts';

/** The least that an exchange must save, in units of `areaRadiusM`. */
const MIN_SAVED_RADII = 0.4;
/** An area gives a sight away without a replacement only while it keeps this many. */
const MIN_KEPT_SIGHT_COUNT = 3;

/** Sights that lie together and fill one day. */
export type Area = Candidate[];

/** Two areas after a sight has moved between them, or after they have swapped two. */
interface Exchange {
  first: Area;
  second: Area;
  savedM: number;
}

export function sumMinutes(candidates: Candidate[]): number {
  return sumBy(candidates, ({ durationMinutes }) => durationMinutes);
}

/** Returns the summed distance of the sights from their centroid. */
function getSpreadM(area: Area): number {
  const centroid = { lat: meanBy(area, ({ lat }) => lat), lng: meanBy(area, ({ lng }) => lng) };
  return sumBy(area, (sight) => computeDistanceM(sight, centroid));
}

function canJoin(sight: Candidate, area: Area, { limits, preferences }: DayContext): boolean {
  return (
    area.length < limits.maxSightCount &&
    sumMinutes(area) + sight.durationMinutes <= limits.maxSightMinutes &&
    getVarietyFactor(sight, area, preferences) > 0
  );
}

function isNearerTo(sight: Candidate, otherArea: Area, ownArea: Area): boolean {
  const getMeanDistanceM = (area: Area) => meanBy(area, (other) => computeDistanceM(sight, other));
  return getMeanDistanceM(otherArea) < getMeanDistanceM(without(ownArea, sight));
}

/** Returns the ways in which `first` can hand a sight to `second` that lies nearer to it. */
function listExchanges(first: Area, second: Area, context: DayContext): Exchange[] {
  const getCurrentSpreadM = memoize(() => getSpreadM(first) + getSpreadM(second));
  return first
    .filter((sight) => isNearerTo(sight, second, first))
    .flatMap((sight) => {
      const kept = without(first, sight);
      const swaps = second
        .filter((other) => canJoin(other, kept, context))
        .map((other) => ({ first: [...kept, other], second: without(second, other) }));
      const moves = kept.length >= MIN_KEPT_SIGHT_COUNT ? [{ first: kept, second }] : [];
      return [...moves, ...swaps]
        .filter((option) => canJoin(sight, option.second, context))
        .map((option) => ({ first: option.first, second: [...option.second, sight] }));
    })
    .map((option) => ({
      ...option,
      savedM: getCurrentSpreadM() - getSpreadM(option.first) - getSpreadM(option.second),
    }));
}

/**
 * Areas are grown one after another, so the later ones collect leftovers from all over the city.
 * Moves and swaps sights between areas for as long as that draws them together.
 */
export function compactAreas(initialAreas: Area[], context: DayContext): Area[] {
  const minSavedM = MIN_SAVED_RADII * context.region.areaRadiusM;
  const entries = initialAreas.map((area) => ({ area }));
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (const first of entries) {
      for (const second of without(entries, first)) {
        const best = maxBy(listExchanges(first.area, second.area, context), ({ savedM }) => savedM);
        if (!best || best.savedM < minSavedM) continue;
        [first.area, second.area] = [best.first, best.second];
        hasImproved = true;
      }
    }
  }
  return entries.map(({ area }) => area);
}
