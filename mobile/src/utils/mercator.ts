import type { Coordinates } from '@wayfinch/common';

/** A Web Mercator position: (0, 0) is the north-west corner of the world, (1, 1) the south-east. */
export interface WorldPoint {
  x: number;
  y: number;
}

export const TILE_SIZE = 256;
const MAX_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;
const EQUATOR_LENGTH_M = 40_075_017;

/** Returns the width of the world in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

function projectLat(lat: number): number {
  return 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function projectCoordinates({ lat, lng }: Coordinates): WorldPoint {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return { x: lng / 360 + 0.5, y: projectLat(clampedLat) };
}

/** An `x` outside 0 to 1 wraps around the antimeridian. */
export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** Moves `lat` by `distance` points. It may start beyond MAX_LATITUDE, as the edge of a view can. */
export function moveLatSouth(lat: number, distance: number, zoom: number): number {
  return unprojectPoint({ x: 0, y: projectLat(lat) + distance / getWorldSize(zoom) }).lat;
}
