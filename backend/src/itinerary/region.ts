import {
  computeDistanceM,
  getScheduleRanges,
  type CalendarDate,
  type OpeningRange,
} from '@wayfinch/common';
import { clamp, median, memoize } from 'es-toolkit';
import type { Candidate, ItineraryDestination } from './itinerary.types.ts';

const MIN_AREA_RADIUS_M = 1200;
const MAX_AREA_RADIUS_M = 8000;
const AREA_NEIGHBOR_COUNT = 5;
const MAX_RADIUS_SAMPLE_COUNT = 40;

/** A destination with the values that every day in it shares. */
export interface Region extends ItineraryDestination {
  /** The unit of "near": a walk in an old town, a short drive in a national park. */
  areaRadiusM: number;
  getOpeningRanges: (candidate: Candidate, date: CalendarDate | null) => OpeningRange[] | null;
}

/** Returns the median distance from a sight within which a day's worth of sights lies. */
function computeAreaRadiusM(candidates: Candidate[]): number {
  const sights = candidates
    .filter(({ category }) => category !== 'food')
    .slice(0, MAX_RADIUS_SAMPLE_COUNT);
  if (sights.length === 0) return MIN_AREA_RADIUS_M;

  const neighborDistancesM = sights.map((sight) =>
    Math.max(
      ...sights
        .map((other) => computeDistanceM(sight, other))
        .sort((first, second) => first - second)
        .slice(0, AREA_NEIGHBOR_COUNT + 1),
    ),
  );
  return clamp(median(neighborDistancesM), MIN_AREA_RADIUS_M, MAX_AREA_RADIUS_M);
}

function createRegion(destination: ItineraryDestination): Region {
  const getRangeLookup = memoize((date: CalendarDate | null) =>
    memoize((candidate: Candidate) => getScheduleRanges(candidate.openingIntervals, date)),
  );
  return {
    ...destination,
    areaRadiusM: computeAreaRadiusM(destination.candidates),
    getOpeningRanges: (candidate, date) => getRangeLookup(date)(candidate),
  };
}

export type RegionLookup = (destinationId: string) => Region;

export function createRegionLookup(destinations: ItineraryDestination[]): RegionLookup {
  return memoize((destinationId: string) => {
    const destination = destinations.find(({ id }) => id === destinationId);
    if (!destination) throw new RangeError(`destinations has no id ${destinationId}`);
    return createRegion(destination);
  });
}
