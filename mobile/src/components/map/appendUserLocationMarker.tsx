import type { MapMarker, MapViewProps } from '../../adapters/mapView';
import { UserLocationDot } from './UserLocationDot';

export function appendUserLocationMarker(
  { markers = [], userLocation }: Pick<MapViewProps, 'markers' | 'userLocation'>,
  label: string,
): MapMarker[] {
  if (!userLocation) return markers;
  return [
    ...markers,
    {
      id: 'userLocation',
      coordinates: userLocation,
      label,
      content: <UserLocationDot />,
      zIndex: 0,
    },
  ];
}
