import type { MapBounds, MapViewport } from '../../adapters/mapView';
import { getWorldSize, projectCoordinates, unprojectPoint } from '../../utils/mercator';

function moveLatSouth(lat: number, distance: number, zoom: number): number {
  const { x, y } = projectCoordinates({ lat, lng: 0 });
  return unprojectPoint({ x, y: y + distance / getWorldSize(zoom) }).lat;
}

/** Removes `top` and `bottom` points from the bounds of `viewport`, at most up to its center. */
export function cropBounds(
  { bounds, center, zoom }: MapViewport,
  { top = 0, bottom = 0 },
): MapBounds {
  return {
    ...bounds,
    north: Math.max(center.lat, moveLatSouth(bounds.north, top, zoom)),
    south: Math.min(center.lat, moveLatSouth(bounds.south, -bottom, zoom)),
  };
}
