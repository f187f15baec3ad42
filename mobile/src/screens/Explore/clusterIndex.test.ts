import { createClusterIndex, queryClusterIndex } from './clusterIndex';

const LISBON_BOUNDS = { south: 38.65, west: -9.2, north: 38.8, east: -9.05 };

it('reduces 1,000 points of one city to fewer than 100 markers that count them all', () => {
  const points = Array.from({ length: 1000 }, (_, index) => ({
    lat: 38.68 + (index % 40) * 0.002,
    lng: -9.17 + Math.floor(index / 40) * 0.003,
  }));

  const { items, clusters } = queryClusterIndex(createClusterIndex(points), {
    bounds: LISBON_BOUNDS,
    zoom: 12,
  });

  expect(items.length + clusters.length).toBeLessThan(100);
  expect(clusters.reduce((sum, { count }) => sum + count, items.length)).toBe(1000);
});

it('splits a cluster at its expansion zoom', () => {
  const index = createClusterIndex([
    { lat: 38.71, lng: -9.14 },
    { lat: 38.711, lng: -9.14 },
  ]);
  const [cluster] = queryClusterIndex(index, { bounds: LISBON_BOUNDS, zoom: 12 }).clusters;

  const { items } = queryClusterIndex(index, {
    bounds: LISBON_BOUNDS,
    zoom: cluster?.expansionZoom ?? 0,
  });

  expect(items).toHaveLength(2);
});

it('returns the points on both sides of longitude 180', () => {
  const points = [
    { lat: -16.8, lng: 179.9 },
    { lat: -16.8, lng: -179.9 },
  ];
  const bounds = { south: -17, west: 179.5, north: -16.5, east: -179.5 };

  const { items } = queryClusterIndex(createClusterIndex(points), { bounds, zoom: 10 });

  expect(items).toEqual(points);
});
