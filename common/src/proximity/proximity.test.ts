import { describe, expect, it } from 'vitest';
import { GUIDE_COOLDOWN_MS } from '../limits.ts';
import type { Place } from '../places/place.schema.ts';
import { INITIAL_ARRIVAL_STATE, reduceArrivals } from './arrivals.ts';
import { findDwellEnd } from './dwell.ts';
import { REFRESH_GEOFENCE_ID, selectGeofences } from './geofences.ts';
import type { LocationSample } from './locationSample.schema.ts';
import { listWatchedPlaces, type WatchedPlace } from './watchedPlaces.ts';

const ORIGIN = { lat: 0, lng: 0 };
const RADIUS_M = 120;
const METERS_PER_DEGREE = 111_195;
const COOLDOWN_S = GUIDE_COOLDOWN_MS / 1000;

function createSample(
  timeS: number,
  { distanceM = 0, accuracyM = 10, isMocked = false } = {},
): LocationSample {
  const recordedAt = new Date(timeS * 1000).toISOString();
  return { lat: distanceM / METERS_PER_DEGREE, lng: 0, accuracyM, isMocked, recordedAt };
}

function createPlace(id: string, distanceM = 0, rating: number | null = 4.5): Place {
  return {
    id,
    name: id,
    lat: distanceM / METERS_PER_DEGREE,
    lng: 0,
    rating,
    origin: 'catalog',
    category: 'monument',
    type: 'castle',
    durationMinutes: 60,
    destinationId: null,
    city: null,
    district: null,
    countryCode: null,
    timeZone: null,
    openingIntervals: null,
  };
}

function createWatchList(candidates: Partial<Record<WatchedPlace['reason'], Place[]>>) {
  return listWatchedPlaces({ today: [], planned: [], notable: [], ...candidates });
}

function hasDwell(...samples: LocationSample[]): boolean {
  return findDwellEnd(samples, ORIGIN, RADIUS_M) !== null;
}

describe('findDwellEnd', () => {
  it.each([
    [19, false],
    [20, true],
    [120, true],
    [121, false],
  ])('with two samples %i s apart, finds a dwell: %s', (timeS, expected) => {
    expect(hasDwell(createSample(0), createSample(timeS))).toBe(expected);
  });

  it.each([
    [50, true],
    [51, false],
  ])('with accuracyM %i, finds a dwell: %s', (accuracyM, expected) => {
    expect(hasDwell(createSample(0), createSample(20, { accuracyM }))).toBe(expected);
  });

  it.each([
    [120, true],
    [121, false],
  ])('at %i m, finds a dwell: %s', (distanceM, expected) => {
    expect(hasDwell(createSample(0, { distanceM }), createSample(20))).toBe(expected);
  });

  it('restarts after an accurate sample outside the radius', () => {
    const outsideSample = createSample(10, { distanceM: 200 });
    expect(hasDwell(createSample(0), outsideSample, createSample(20))).toBe(false);
  });

  it('ignores an inaccurate sample outside the radius', () => {
    const inaccurateSample = createSample(10, { distanceM: 200, accuracyM: 300 });
    expect(hasDwell(createSample(0), inaccurateSample, createSample(20))).toBe(true);
  });

  it('rejects samples of which one is mocked', () => {
    const mockedSample = createSample(25, { isMocked: true });
    expect(hasDwell(createSample(0), createSample(20), mockedSample)).toBe(false);
  });

  it('returns the earliest completing sample of an unordered list', () => {
    const samples = [createSample(25), createSample(20), createSample(0)];
    expect(findDwellEnd(samples, ORIGIN, RADIUS_M)).toEqual(createSample(20));
  });
});

describe('reduceArrivals', () => {
  function listArrivalIds(
    samples: LocationSample[],
    watchedPlaces = createWatchList({ planned: [createPlace('castle')] }),
  ): string[] {
    const { arrivals } = reduceArrivals(INITIAL_ARRIVAL_STATE, samples, watchedPlaces, RADIUS_M);
    return arrivals.map(({ place }) => place.id);
  }

  it.each([
    [COOLDOWN_S - 1, 1],
    [COOLDOWN_S, 2],
  ])('with a return %i s after an arrival, reports %i in total', (delayS, expectedCount) => {
    const samples = [0, 20, 20 + delayS, 40 + delayS].map((timeS) => createSample(timeS));
    expect(listArrivalIds(samples)).toHaveLength(expectedCount);
  });

  it('reports no arrival for mocked samples', () => {
    const samples = [0, 20].map((timeS) => createSample(timeS, { isMocked: true }));
    expect(listArrivalIds(samples)).toEqual([]);
  });

  it('orders simultaneous arrivals by watch priority', () => {
    const watchedPlaces = createWatchList({
      today: [createPlace('today', 100)],
      planned: [createPlace('planned', 80)],
      notable: [createPlace('far', 50), createPlace('near', 10)],
    });

    const arrivalIds = listArrivalIds([createSample(0), createSample(20)], watchedPlaces);

    expect(arrivalIds).toEqual(['today', 'planned', 'near', 'far']);
  });
});

describe('listWatchedPlaces', () => {
  it.each([
    [4.2, 1],
    [4.1, 0],
    [null, 0],
  ])('with an unplanned place rated %s, lists %i', (rating, expectedCount) => {
    expect(createWatchList({ notable: [createPlace('a', 0, rating)] })).toHaveLength(expectedCount);
  });

  it('lists a place once, with its highest-priority reason', () => {
    const place = createPlace('castle');
    expect(createWatchList({ planned: [place, place], notable: [place] })).toEqual([
      { place, reason: 'planned' },
    ]);
  });
});

describe('selectGeofences', () => {
  const notable = Array.from({ length: 30 }, (_, index) => createPlace(`${index}`, 10 * index));

  function selectGeofenceIds(planned: Place[]): string[] {
    return selectGeofences(createWatchList({ planned, notable }), ORIGIN, RADIUS_M).map(
      ({ id }) => id,
    );
  }

  it('selects at most 20', () => {
    expect(selectGeofenceIds([])).toHaveLength(20);
  });

  it('selects a planned place before nearer notable ones', () => {
    expect(selectGeofenceIds([createPlace('planned', 1900)])[0]).toBe('planned');
  });

  it('omits a planned place beyond the next refresh', () => {
    expect(selectGeofenceIds([createPlace('planned', 5000)])).not.toContain('planned');
  });

  it('selects the 2 km refresh geofence even with no place', () => {
    expect(selectGeofences([], ORIGIN, RADIUS_M)).toEqual([
      { id: REFRESH_GEOFENCE_ID, ...ORIGIN, radiusM: 2000 },
    ]);
  });
});
