import { randomUUID } from 'node:crypto';
import { applyPlanMutation, createPrivatePlace, type Coordinates } from '@wayfinch/common';
import {
  formatTileUrl,
  getTilePath,
  listPlanTilePaths,
  MAX_TILE_ZOOM,
} from '@wayfinch/mobile/src/services/offline/planTiles';
import { assert, expect, it } from 'vitest';

const LISBON = { lat: 38.7139, lng: -9.1335 };
const LISBON_WEST = { lat: 38.7139, lng: -9.1735 };
const PORTO = { lat: 41.1496, lng: -8.611 };
const TOKYO = { lat: 35.7148, lng: 139.7967 };

/** Takes the stops of each day, and those of Ideas. */
function listTilePaths(days: Coordinates[][], ideas: Coordinates[] = []): string[] {
  const stops = [...days, ideas].flatMap((points, dayIndex) =>
    points.map((point) => {
      const place = createPrivatePlace({
        ...point,
        id: randomUUID(),
        name: 'Pin',
        origin: 'custom',
      });
      const dayNumber = dayIndex < days.length ? dayIndex + 1 : null;
      return { id: randomUUID(), placeId: place.id, place, dayNumber };
    }),
  );
  const plan = applyPlanMutation(null, {
    planId: randomUUID(),
    authorId: randomUUID(),
    createdAt: '2027-05-10T09:00:00Z',
    edit: { type: 'createPlan', plan: { title: 'Trip', stops } },
    places: stops.map(({ place }) => place),
    removedStops: [],
  });
  assert(plan);
  return listPlanTilePaths(plan);
}

it('addresses a tile in the XYZ scheme', () => {
  expect(getTilePath(TOKYO, 10)).toBe('10/909/403');
});

it('fills the placeholders of a URL template in any order', () => {
  expect(formatTileUrl('/{z}/{y}/{x}?key=1', '10/909/403')).toBe('/10/403/909?key=1');
});

it('lists no tile for a plan with no stops', () => {
  expect(listTilePaths([[]])).toEqual([]);
});

it('covers the middle of a walking leg at street level', () => {
  const midpointPath = getTilePath({ lat: 38.7139, lng: -9.1535 }, MAX_TILE_ZOOM);

  expect(listTilePaths([[LISBON, LISBON_WEST]])).toContain(midpointPath);
});

it('covers the stops in Ideas', () => {
  expect(listTilePaths([[LISBON]], [PORTO])).toContain(getTilePath(PORTO, MAX_TILE_ZOOM));
});

it('covers nothing between cities on different days', () => {
  const expectedPaths = new Set([...listTilePaths([[LISBON]]), ...listTilePaths([[TOKYO]])]);

  expect(new Set(listTilePaths([[LISBON], [TOKYO]]))).toEqual(expectedPaths);
});

it.each([PORTO, TOKYO])('adds only overview tiles for a leg from Lisbon to %o', (city) => {
  const separateTileCount = listTilePaths([[LISBON], [city]]).length;

  expect(listTilePaths([[LISBON, city]]).length).toBeLessThan(separateTileCount + 40);
});

it.each([
  { lat: -16.8, lng: 180 },
  { lat: -16.8, lng: -180 },
  { lat: 90, lng: 0 },
  { lat: -90, lng: 0 },
])('lists only existing tiles around %o', (point) => {
  const invalidPaths = listTilePaths([[point]]).filter((path) => {
    const [zoom = 0, ...indexes] = path.split('/').map(Number);
    return indexes.some((index) => index < 0 || index >= 2 ** zoom);
  });

  expect(invalidPaths).toEqual([]);
});
