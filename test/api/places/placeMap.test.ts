import { computeDistanceM, nearbyPlacesSchema, viewportPlacesSchema } from '@wayfinch/common';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../support/createUser.ts';
import { getErrorCode } from '../../support/getErrorCode.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import {
  importPlaceFile,
  insertPrivatePlaceInLisbon,
  LISBON,
  listNames,
  PRIVATE_ORIGINS,
} from './placeTestHelpers.ts';

const LISBON_VIEWPORT = { south: 38.65, west: -9.25, north: 38.8, east: -9.05 };
const TAVEUNI_VIEWPORT = { south: -17, west: 179.9, north: -16.7, east: -179.9 };
const PACIFIC_VIEWPORT = { south: -30, west: 170, north: -10, east: -170 };

const server = await setUpTestServer();
const user = await createUser(server);

const reefRows = Array.from(
  { length: 2001 },
  (_value, index) => `Reef ${index},-20,${171 + index / 250},,`,
);
await importPlaceFile(
  server,
  [
    'name,lat,lng,fame_rank,description',
    'West Lookout,-16.8,179.95,20,',
    'East Falls,-16.8,-179.99,10,',
    'Ribeira Palace,38.7138,-9.1394,1,Destroyed palace in Lisbon',
    ...reefRows,
  ].join('\n'),
);

async function getNearbyPlaces(query: object) {
  const response = await user.api.get('/places/nearby').query(query).expect(200);
  return nearbyPlacesSchema.parse(response.body);
}

async function getViewportPlaces(query: object) {
  const response = await user.api.get('/places/viewport').query(query).expect(200);
  return viewportPlacesSchema.parse(response.body);
}

describe('GET /places/nearby', () => {
  it('lists the nearest places first', async () => {
    const { items: allPlaces } = await getViewportPlaces(LISBON_VIEWPORT);
    allPlaces.sort(
      (first, second) => computeDistanceM(LISBON, first) - computeDistanceM(LISBON, second),
    );

    const { items } = await getNearbyPlaces({ ...LISBON, limit: 12 });

    expect(listNames(items)).toEqual(listNames(allPlaces.slice(0, 12)));
  });

  it('omits places beyond radiusM', async () => {
    const { items } = await getNearbyPlaces({ lat: -16.8, lng: 179.95, radiusM: 1000 });

    expect(listNames(items)).toEqual(['West Lookout']);
  });

  it('omits places below minRating', async () => {
    const { items } = await getNearbyPlaces({ ...LISBON, minRating: 4.6 });

    expect(Math.min(...items.map((place) => place.rating ?? 0))).toBe(4.6);
  });

  it('measures distance across longitude 180', async () => {
    const { items } = await getNearbyPlaces({ lat: -16.8, lng: 179.999 });

    expect(listNames(items)).toEqual(['East Falls', 'West Lookout']);
  });

  it.each([
    ['Lisbon', LISBON],
    ['Budapest', { lat: 47.51, lng: 19.08 }],
    ['Hallstatt', { lat: 47.562, lng: 13.649 }],
    [undefined, { lat: 30, lng: -40 }],
    [undefined, { lat: 90, lng: 180 }],
  ])('names the area %s', async (expected, position) => {
    const { area } = await getNearbyPlaces(position);

    expect(area?.name).toBe(expected);
  });
});

describe('GET /places/viewport', () => {
  it('returns pins on both sides of longitude 180', async () => {
    const { items } = await getViewportPlaces(TAVEUNI_VIEWPORT);

    expect(listNames(items)).toEqual(['East Falls', 'West Lookout']);
  });

  it('returns the most prominent of thousands of places', async () => {
    const { items } = await getViewportPlaces({ ...PACIFIC_VIEWPORT, limit: 2 });

    expect(listNames(items)).toEqual(['East Falls', 'West Lookout']);
  });

  it.each([
    [1, true],
    [2, false],
  ])('with limit %i for two places, sets isTruncated to %s', async (limit, expected) => {
    const { isTruncated } = await getViewportPlaces({ ...TAVEUNI_VIEWPORT, limit });

    expect(isTruncated).toBe(expected);
  });

  it('names the destination at the center', async () => {
    const { area } = await getViewportPlaces(LISBON_VIEWPORT);

    expect(area?.destinationId).toBe('lisbon');
  });

  it('names no area for a viewport of a whole country', async () => {
    const { area } = await getViewportPlaces({ south: 35.7, west: -12.1, north: 41.7, east: -6.1 });

    expect(area).toBeNull();
  });

  it.each([{ south: 39 }, { east: 181 }, { west: '' }, { category: 'hotel' }, { limit: 301 }])(
    'refuses %j',
    async (change) => {
      const response = await user.api
        .get('/places/viewport')
        .query({ ...LISBON_VIEWPORT, ...change });

      expect(getErrorCode(response)).toBe('INVALID_REQUEST');
    },
  );
});

describe.each([
  ['nearby', (query = {}) => getNearbyPlaces({ ...LISBON, ...query })],
  ['viewport', (query = {}) => getViewportPlaces({ ...LISBON_VIEWPORT, ...query })],
])('the filters of %s', (_route, getPlaces) => {
  it('returns only the requested category', async () => {
    const { items } = await getPlaces({ category: 'viewpoint' });

    expect(new Set(items.map((place) => place.category))).toEqual(new Set(['viewpoint']));
  });

  it('omits a place that cannot be visited', async () => {
    const { items } = await getPlaces();

    expect(listNames(items)).not.toContain('Ribeira Palace');
  });

  it.each(PRIVATE_ORIGINS)('omits a place of origin %s', async (origin) => {
    const { name } = await insertPrivatePlaceInLisbon(server, origin);

    const { items } = await getPlaces();

    expect(listNames(items)).not.toContain(name);
  });
});
