import { tzOffset } from '@date-fns/tz';
import {
  computeDistanceM,
  createScheduleRangeLookup,
  getLocalDateTime,
  type CalendarDate,
  type OpeningRange,
} from '@wayfinch/common';
import { clamp, median, memoize } from 'es-toolkit';
import { getTimes } from 'suncalc';
import type { Candidate, ItineraryDestination } from './itinerary.types.ts';

const MIN_AREA_RADIUS_M = 1200;
const MAX_AREA_RADIUS_M = 8000;
const AREA_NEIGHBOR_COUNT = 5;
const MAX_RADIUS_SAMPLE_COUNT = 40;
const DEFAULT_SUNSET_MINUTE = 18.5 * 60;

/** A destination with the values that every day in it shares. */
export interface Region extends ItineraryDestination {
  /** The unit of "near": a walk in an old town, a short drive in a national park. */
  areaRadiusM: number;
  getOpeningRanges: (candidate: Candidate, date: CalendarDate | null) => OpeningRange[] | null;
  getSunsetMinute: (date: CalendarDate | null) => number;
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

function computeSunsetMinute(
  { lat, lng, timeZone }: ItineraryDestination,
  date: CalendarDate | null,
): number {
  if (!date) return DEFAULT_SUNSET_MINUTE;

  const noonUtc = new Date(`${date}T12:00:00Z`);
  const { sunset, solarNoon } = getTimes(noonUtc, lat, lng, 0, tzOffset(timeZone, noonUtc));
  if (!sunset) return DEFAULT_SUNSET_MINUTE;
  // Counted from noon, so that a sunset after midnight exceeds MINUTES_PER_DAY.
  const afternoonMinutes = Math.round((sunset.getTime() - solarNoon.getTime()) / 60_000);
  return getLocalDateTime(solarNoon, timeZone).minuteOfDay + afternoonMinutes;
}

/** V8 reads the fields of an object literal several times faster than those of a database row. */
function copyCandidate(row: Candidate): Candidate {
  return {
    id: row.id,
    lat: row.lat,
    lng: row.lng,
    category: row.category,
    type: row.type,
    district: row.district,
    rating: row.rating,
    durationMinutes: row.durationMinutes,
    openingIntervals: row.openingIntervals,
    interests: row.interests,
    priceLevel: row.priceLevel,
    isIndoor: row.isIndoor,
    isChildFriendly: row.isChildFriendly,
    isTopSight: row.isTopSight,
    mealTypes: row.mealTypes,
    bestTimeOfDay: row.bestTimeOfDay,
  };
}

function createRegion(destination: ItineraryDestination): Region {
  const getRangeLookup = memoize((date: CalendarDate | null) =>
    memoize(createScheduleRangeLookup(date)),
  );
  const candidates = destination.candidates.map(copyCandidate);
  return {
    ...destination,
    candidates,
    areaRadiusM: computeAreaRadiusM(candidates),
    getSunsetMinute: memoize((date: CalendarDate | null) => computeSunsetMinute(destination, date)),
    getOpeningRanges: (candidate, date) => getRangeLookup(date)(candidate.openingIntervals),
  };
}

export type RegionLookup = (destinationId: string) => Region;

/** One reply schedules its destinations several times: for the days, and then for each chip. */
const regionByDestination = new WeakMap<ItineraryDestination, Region>();

export function createRegionLookup(destinations: ItineraryDestination[]): RegionLookup {
  return (destinationId) => {
    const destination = destinations.find(({ id }) => id === destinationId);
    if (!destination) throw new RangeError(`destinations has no id ${destinationId}`);

    const region = regionByDestination.get(destination) ?? createRegion(destination);
    regionByDestination.set(destination, region);
    return region;
  };
}
