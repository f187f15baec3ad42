import type { Area, Coordinates } from '@wayfinch/common';
import { useState } from 'react';
import type { MapCamera } from '../../adapters/mapView';
import type { MapPosition } from '../../utils/mapCamera';
import { getMetersPerPoint } from '../../utils/mercator';
import { useExploreLayout } from './useExploreLayout';

export const NEIGHBORHOOD_ZOOM = 15;
/** Below this zoom, the map shows destinations instead of places. */
export const MIN_PLACE_ZOOM = 7;
const MIN_AREA_ZOOM = 9;
const MAX_AREA_ZOOM = 14;
/** The radius of an area spans about this many points, so that its center fills the view. */
const AREA_RADIUS_POINTS = 800;
const WORLD_POSITION: MapPosition = { center: { lat: 42, lng: -15 }, zoom: 1.3 };

export function getAreaPosition({
  lat,
  lng,
  radiusM,
}: Pick<Area, 'lat' | 'lng' | 'radiusM'>): MapPosition {
  const zoom = Math.log2((getMetersPerPoint(lat, 0) * AREA_RADIUS_POINTS) / radiusM);
  return { center: { lat, lng }, zoom: Math.min(MAX_AREA_ZOOM, Math.max(MIN_AREA_ZOOM, zoom)) };
}

/** Starts on the world, and moves to the first `userLocation` unless `moveCamera` ran before. */
export function useExploreCamera(userLocation: Coordinates | null) {
  const { mapPadding } = useExploreLayout();
  const [request, setRequest] = useState({ ...WORLD_POSITION, requestId: 0 });

  function moveCamera(position: MapPosition) {
    setRequest(({ requestId }) => ({ ...position, requestId: requestId + 1 }));
  }

  if (userLocation && request.requestId === 0) {
    moveCamera({ center: userLocation, zoom: NEIGHBORHOOD_ZOOM });
  }

  const camera: MapCamera = { type: 'center', padding: mapPadding, ...request };
  return { camera, moveCamera };
}
