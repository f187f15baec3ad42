import type { Coordinates, Place, Stop } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapMarker, MapPadding } from '../../adapters/mapView';
import { Icon } from '../../components/Icon';
import { AppMap } from '../../components/map/AppMap';
import { createPlaceMarker } from '../../components/map/createPlaceMarker';
import { PinHalo } from '../../components/map/PinHalo';
import { PLACE_PIN_SIZE } from '../../components/map/PlacePin';
import { colors, radii, spacing } from '../../config/theme';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useWatchedLocation } from '../../hooks/useWatchedLocation';
import type { TripDay } from '../../services/activeTrip';
import { selectCameraPoints } from './selectCameraPoints';

interface TripMapProps {
  tripDay: TripDay;
  /** The place of the card. */
  selectedPlace: Place | undefined;
  padding: MapPadding;
  /** A change fits the camera again. */
  requestId: number;
}

/** Returns `position` as it was when `key` last changed, so that walking does not move the map. */
function usePositionSnapshot(position: Coordinates | null, key: string): Coordinates | null {
  const [snapshot, setSnapshot] = useState({ position, key });
  if (snapshot.key !== key || (position && !snapshot.position)) setSnapshot({ position, key });
  return snapshot.position;
}

export function TripMap({ tripDay, selectedPlace, padding, requestId }: TripMapProps) {
  const { t } = useTranslation('trip');
  const openPlace = useOpenPlace();
  const userLocation = useWatchedLocation();
  const cameraPosition = usePositionSnapshot(userLocation, `${selectedPlace?.id}:${requestId}`);
  const points = selectCameraPoints(tripDay.stops, selectedPlace, cameraPosition);

  function createMarker(place: Place): MapMarker {
    const isSelected = place.id === selectedPlace?.id;
    return createPlaceMarker(place, { isSelected, onPress: () => openPlace(place) });
  }

  function createStopMarker({ id, place, visited }: Stop): MapMarker {
    // A day can hold the same place twice.
    const marker = { ...createMarker(place), id };
    if (!visited) return marker;
    const label = t('stop.doneMessage', { name: place.name });
    return { ...marker, label, content: <VisitedPin />, contentKey: 'visited' };
  }

  const stopMarkers = [...tripDay.visitedStops, ...tripDay.remainingStops]
    .filter((stop) => stop.placeId !== selectedPlace?.id)
    .map(createStopMarker);

  return (
    <AppMap
      label={t('today.map')}
      // A card of another height leaves the center and the zoom unchanged, but needs a new fit.
      camera={{ type: 'fit', points, padding, requestId: requestId + padding.top + padding.bottom }}
      markers={selectedPlace ? [...stopMarkers, createMarker(selectedPlace)] : stopMarkers}
      markerSpacing={PLACE_PIN_SIZE}
      userLocation={userLocation}
    />
  );
}

function VisitedPin() {
  return (
    <PinHalo>
      <View style={styles.visitedPin}>
        <Icon name="checkmark" size={16} color={colors.cardText} />
      </View>
    </PinHalo>
  );
}

const styles = StyleSheet.create({
  visitedPin: {
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.success,
  },
});
