import { expect, it } from 'vitest';
import { getWorldSize, projectCoordinates } from '../../utils/mercator';
import { CLUSTER_RADIUS, createClusters } from './createClusters';

const LISBON_BOUNDS = { south: 38.65, west: -9.2, north: 38.8, east: -9.05 };
const CITY_POINTS = Array.from({ length: 1000 }, (_, index) => ({
  lat: 38.68 + (index % 40) * 0.002,
  lng: -9.17 + Math.floor(index / 40) * 0.003,
}));
const ADJACENT_POINTS = [
  { lat: 38.7101, lng: -9.14 },
  { lat: 38.71, lng: -9.14 },
];

it('reduces 1,000 points of one city to fewer than 100 clusters that hold them all', () => {
  const clusters = createClusters(CITY_POINTS, { bounds: LISBON_BOUNDS, zoom: 12 });

  expect(clusters.length).toBeLessThan(100);
  expect(clusters.flat()).toHaveLength(1000);
});

it.each([11.5, 12, 12.7])('keeps pins from overlapping at zoom %d', (zoom) => {
  const clusters = createClusters(CITY_POINTS, { bounds: LISBON_BOUNDS, zoom });

  const pins = clusters.map(([first]) => projectCoordinates(first));
  const distances = pins.flatMap((pin, index) =>
    pins.slice(index + 1).map(({ x, y }) => Math.hypot(x - pin.x, y - pin.y)),
  );
  expect(Math.min(...distances) * getWorldSize(zoom)).toBeGreaterThanOrEqual(CLUSTER_RADIUS);
});

it('starts a cluster with its most important item', () => {
  const clusters = createClusters(ADJACENT_POINTS, { bounds: LISBON_BOUNDS, zoom: 12 });

  expect(clusters).toEqual([ADJACENT_POINTS]);
});

it('splits every cluster at street level', () => {
  const clusters = createClusters(ADJACENT_POINTS, { bounds: LISBON_BOUNDS, zoom: 18 });

  expect(clusters).toHaveLength(2);
});

it('returns the points on both sides of longitude 180', () => {
  const points = [
    { lat: -16.8, lng: 179.9 },
    { lat: -16.8, lng: -179.9 },
  ];
  const bounds = { south: -17, west: 179.5, north: -16.5, east: -179.5 };

  expect(createClusters(points, { bounds, zoom: 10 }).flat()).toEqual(points);
});
