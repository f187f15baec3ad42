import type { Place } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { AppMap } from '../../../components/map/AppMap';
import { createPlaceMarker } from '../../../components/map/createPlaceMarker';
import { PLACE_PIN_SIZE } from '../../../components/map/PlacePin';
import { spacing } from '../../../config/theme';

export const RESULTS_MAP_HEIGHT = 162;

interface ResultsMapProps {
  places: Place[];
  highlightedPlaceId: string | null;
  onPressPin: (place: Place) => void;
}

export function ResultsMap({ places, highlightedPlaceId, onPressPin }: ResultsMapProps) {
  const { t } = useTranslation('import');
  const markers = places.map((place) =>
    createPlaceMarker(place, {
      isSelected: place.id === highlightedPlaceId,
      onPress: () => onPressPin(place),
    }),
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <AppMap
        label={t('results.mapLabel')}
        camera={{ type: 'fit', points: places, padding: { top: spacing.sm, bottom: spacing.sm } }}
        markers={markers}
        markerSpacing={PLACE_PIN_SIZE}
        isInteractive={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: RESULTS_MAP_HEIGHT },
});
