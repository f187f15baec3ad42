import type { Place } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { AppMap } from '../../components/map/AppMap';
import { createPlaceMarker } from '../../components/map/createPlaceMarker';

const ZOOM = 15;

export function PlaceMapPreview({ place, onPress }: { place: Place; onPress: () => void }) {
  const { t } = useTranslation('place');
  const label = t('mapLabel', { name: place.name });

  return (
    <Card isPadded={false} aria-label={label} onPress={onPress}>
      <View aria-hidden style={styles.map}>
        <AppMap
          label={label}
          camera={{ type: 'center', center: place, zoom: ZOOM }}
          markers={[createPlaceMarker(place)]}
          isInteractive={false}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, pointerEvents: 'none' },
});
