import type { Coordinates } from '@wayfinch/common';
import type { MapBounds } from '../../adapters/mapView';

export function isInBounds(
  { lat, lng }: Coordinates,
  { south, west, north, east }: MapBounds,
): boolean {
  const isLngInside = west <= east ? west <= lng && lng <= east : west <= lng || lng <= east;
  return isLngInside && south <= lat && lat <= north;
}
