import type { Coordinates } from '@wayfinch/common';
import { expect, it } from 'vitest';
import { getWorldSize, projectCoordinates } from './mercator';
import { spreadPoints } from './spreadPoints';

const ZOOM = 13;
const SPACING = 26;
const CASTLE = { lat: 38.7139, lng: -9.1335 };
const CATHEDRAL = { lat: 38.7119, lng: -9.1329 };
const VIEWPOINT = { lat: 38.7117, lng: -9.1303 };
const TOWER = { lat: 38.6916, lng: -9.216 };

function toPixel(coordinates: Coordinates) {
  const { x, y } = projectCoordinates(coordinates);
  return { x: x * getWorldSize(ZOOM), y: y * getWorldSize(ZOOM) };
}

function computeMinDistance(points: Coordinates[]): number {
  const pixels = points.map(toPixel);
  const distances = pixels.flatMap((first, index) =>
    pixels.slice(index + 1).map(({ x, y }) => Math.hypot(x - first.x, y - first.y)),
  );
  return Math.min(...distances);
}

it.each([
  ['close points', [CASTLE, CATHEDRAL, VIEWPOINT, TOWER]],
  ['coincident points', [CASTLE, CASTLE, CASTLE, TOWER]],
])('separates %s', (_description, points) => {
  expect(computeMinDistance(spreadPoints(points, ZOOM, SPACING))).toBeGreaterThan(SPACING - 1);
});

it('does not move a point that overlaps no other', () => {
  expect(spreadPoints([CASTLE, CATHEDRAL, TOWER], ZOOM, SPACING)[2]).toBe(TOWER);
});

it('moves no point more than 10 points beyond the extent', () => {
  const points = spreadPoints([CASTLE, CASTLE, CASTLE, CASTLE, CASTLE, TOWER], ZOOM, SPACING);

  const maxX = Math.max(...points.map((point) => toPixel(point).x));
  expect(maxX - toPixel(CASTLE).x).toBeLessThan(10.01);
});
