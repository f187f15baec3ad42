import type { Coordinates } from '@wayfinch/common';
import type { Camera, LatLng, Region } from 'react-native-maps';
import {
  computeMapLayout,
  computeViewport,
  type MapPosition,
  type MapSize,
} from '../utils/mapCamera';
import { getWorldSize, TILE_SIZE } from '../utils/mercator';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toGoogleCamera({ center, zoom }: MapPosition): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

// A native region describes the area inside mapPadding, so both conversions take `innerSize`.

export function toRegion(position: MapPosition, innerSize: MapSize): Region {
  const { bounds } = computeViewport(position, computeMapLayout(innerSize));
  return {
    ...toLatLng(position.center),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: 360 * Math.min(1, innerSize.width / getWorldSize(position.zoom)),
  };
}

export function toMapPosition(region: Region, innerSize: MapSize): MapPosition {
  // Google reports a negative longitudeDelta for a region across the antimeridian.
  const longitudeDelta =
    region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const worldSize = (innerSize.width * 360) / longitudeDelta;
  return { center: toCoordinates(region), zoom: Math.log2(worldSize / TILE_SIZE) };
}
