import type { MapBounds, MapViewport } from '../../adapters/mapView';
import { moveLatSouth } from '../../utils/mercator';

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
