import type { Coordinates } from '@wayfinch/common';
import { describe, expect, it } from 'vitest';
import { computeMapLayout, computeViewport, resolveCamera } from './mapCamera';

const SIZE = { width: 400, height: 800 };
const LISBON = { lat: 38.71, lng: -9.14 };
const PORTO = { lat: 41.15, lng: -8.61 };

function fitPoints(points: Coordinates[], layout = computeMapLayout(SIZE)) {
  return resolveCamera({ type: 'fit', points }, layout);
}

describe('resolveCamera', () => {
  it('shows the world for no points', () => {
    expect(fitPoints([]).zoom).toBe(1);
  });

  it('shows the streets around a single point', () => {
    expect(fitPoints([LISBON]).zoom).toBe(16);
  });

  it.each([LISBON, PORTO])('keeps the point at latitude $lat in view', ({ lat }) => {
    const { bounds } = computeViewport(fitPoints([LISBON, PORTO]), computeMapLayout(SIZE));

    expect(lat).toBeGreaterThan(bounds.south);
    expect(lat).toBeLessThan(bounds.north);
  });

  it('zooms out to fit inside the padding', () => {
    const paddedLayout = computeMapLayout(SIZE, { bottom: 400 });

    expect(fitPoints([LISBON, PORTO], paddedLayout).zoom).toBeLessThan(
      fitPoints([LISBON, PORTO]).zoom - 1,
    );
  });

  it('returns a usable zoom when the padding exceeds the view', () => {
    const paddedLayout = computeMapLayout(SIZE, { top: 500, bottom: 500 });

    expect(fitPoints([LISBON, PORTO], paddedLayout).zoom).toBeGreaterThan(0);
  });

  it('fits across the antimeridian when that is shorter', () => {
    const { center } = fitPoints([
      { lat: -17, lng: 178 },
      { lat: -14, lng: -172 },
    ]);

    expect(center.lng).toBeCloseTo(-177);
  });
});

describe('computeViewport', () => {
  it('spans every longitude when the world is narrower than the view', () => {
    const { bounds } = computeViewport({ center: LISBON, zoom: 0 }, computeMapLayout(SIZE));

    expect(bounds).toMatchObject({ west: -180, east: 180 });
  });

  it('wraps the bounds at the antimeridian', () => {
    const { bounds } = computeViewport(
      { center: { lat: 0, lng: 179 }, zoom: 5 },
      computeMapLayout(SIZE),
    );

    expect(bounds.west).toBeGreaterThan(bounds.east);
  });
});
