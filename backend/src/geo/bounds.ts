import type { Coordinates } from '@wayfinch/common';

/** Along a meridian. */
export const METERS_PER_DEGREE = 111_194;

export interface Circle extends Coordinates {
  radiusM: number;
}

/** `west` is greater than `east` when the bounds cross longitude 180. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function wrapLongitude(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

export function computeCircleBounds({ lat, lng, radiusM }: Circle): Bounds {
  const latDelta = radiusM / METERS_PER_DEGREE;
  const south = Math.max(-90, lat - latDelta);
  const north = Math.min(90, lat + latDelta);
  const lngDelta = latDelta / Math.cos((Math.max(-south, north) * Math.PI) / 180);
  if (lngDelta >= 180) return { south, north, west: -180, east: 180 };
  return { south, north, west: wrapLongitude(lng - lngDelta), east: wrapLongitude(lng + lngDelta) };
}

export function computeBoundsCenter({ south, west, north, east }: Bounds): Coordinates {
  const unwrappedEast = west > east ? east + 360 : east;
  return { lat: (south + north) / 2, lng: wrapLongitude((west + unwrappedEast) / 2) };
}

/** Returns one or two bounds, none of which crosses longitude 180. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}
