import type { Coordinates, TravelMode } from '@wayfinch/common';
import type { DirectionsRequest } from '../adapters/externalApps';

const APPLE_TRAVEL_MODES: Record<TravelMode, string> = { walk: 'w', drive: 'd', transit: 'r' };
const GOOGLE_TRAVEL_MODES: Record<TravelMode, string> = {
  walk: 'walking',
  drive: 'driving',
  transit: 'transit',
};

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

export function createAppleMapsUrl({ origin, destination, travelMode }: DirectionsRequest): string {
  const query = new URLSearchParams({ daddr: formatCoordinates(destination) });
  if (origin) query.append('saddr', formatCoordinates(origin));
  if (travelMode) query.append('dirflg', APPLE_TRAVEL_MODES[travelMode]);
  return `https://maps.apple.com/?${query.toString()}`;
}

export function createGoogleMapsUrl({
  origin,
  destination,
  travelMode,
}: DirectionsRequest): string {
  const query = new URLSearchParams({ api: '1', destination: formatCoordinates(destination) });
  if (origin) query.append('origin', formatCoordinates(origin));
  if (travelMode) query.append('travelmode', GOOGLE_TRAVEL_MODES[travelMode]);
  return `https://www.google.com/maps/dir/?${query.toString()}`;
}
