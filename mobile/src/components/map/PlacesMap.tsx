import type { Place } from '@wayfinch/common';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { Card } from '../Card';
import { AppMap } from './AppMap';
import { createPlaceMarker } from './createPlaceMarker';
import { PLACE_PIN_SIZE } from './PlacePin';

export const PLACES_MAP_HEIGHT = 162;
const MAP_PADDING = { top: spacing.sm, right: spacing.lg, bottom: spacing.sm, left: spacing.lg };

interface PlacesMapProps {
  /** Read by screen readers. */
  label: string;
  places: Place[];
  highlightedPlaceId?: string | null;
  onPressPin: (place: Place) => void;
}

/** A card with one pin per place, for the list below it. */
export function PlacesMap({ label, places, highlightedPlaceId, onPressPin }: PlacesMapProps) {
  const markers = places.map((place) =>
    createPlaceMarker(place, {
      isSelected: place.id === highlightedPlaceId,
      onPress: () => onPressPin(place),
    }),
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <AppMap
        label={label}
        camera={{ type: 'fit', points: places, padding: MAP_PADDING }}
        markers={markers}
        markerSpacing={PLACE_PIN_SIZE}
        isInteractive={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: PLACES_MAP_HEIGHT },
});
