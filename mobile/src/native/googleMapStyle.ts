import type { MapStyleElement } from 'react-native-maps';
import { mapColors } from '../config/theme';

export const googleMapStyle: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{ color: mapColors.majorStreet }],
  },
  { featureType: 'administrative.land_parcel', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.street }] },
  {
    featureType: 'road.arterial',
    elementType: 'geometry',
    stylers: [{ color: mapColors.majorStreet }],
  },
  {
    featureType: 'road.highway',
    elementType: 'geometry',
    stylers: [{ color: mapColors.majorStreet }],
  },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
