import type { Coordinates } from '@wayfinch/common';
import type { MapMarker } from '../../adapters/mapView';
import type { PlaceAppearance } from '../PlaceTile';
import { PlacePin } from './PlacePin';

export type MarkerPlace = Coordinates & PlaceAppearance & { id: string; name: string };

interface PlaceMarkerOptions {
  isSelected?: boolean;
  onPress?: () => void;
}

export const MARKER_Z_INDEX = { default: 1, selected: 2 };

export function createPlaceMarker(
  place: MarkerPlace,
  { isSelected = false, onPress }: PlaceMarkerOptions = {},
): MapMarker {
  return {
    id: place.id,
    coordinates: { lat: place.lat, lng: place.lng },
    label: place.name,
    content: <PlacePin place={place} isSelected={isSelected} />,
    contentKey: [place.type, isSelected].join(),
    zIndex: isSelected ? MARKER_Z_INDEX.selected : MARKER_Z_INDEX.default,
    onPress,
  };
}
