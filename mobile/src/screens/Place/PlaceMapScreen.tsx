import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { AppMap } from '../../components/map/AppMap';
import { createPlaceMarker } from '../../components/map/createPlaceMarker';
import { PlaceSummaryRow } from '../../components/places/PlaceSummaryRow';
import { Screen } from '../../components/Screen';
import { FloatingHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useWatchedLocation } from '../../hooks/useWatchedLocation';
import type { RootScreenProps } from '../../navigation/routes';

const ZOOM = 16;
/** Keeps the map provider's logo above the row. */
const MAP_PADDING = { top: 60, bottom: 120 };

/** Stays in the stack, so that the chat or plan below it keeps its state. */
export function PlaceMapScreen({ navigation, route }: RootScreenProps<'PlaceMap'>) {
  const { place } = route.params;
  const { t } = useTranslation('place');
  const { openDirections } = useExternalApps();
  const userLocation = useWatchedLocation();

  const footer = (
    <BottomActionBar>
      <Button
        label={t('exploreNearby')}
        icon="compass-outline"
        variant="secondary"
        onPress={() => navigation.popTo('Tabs', { screen: 'Explore', params: { place } })}
      />
      <Button
        label={t('directions')}
        icon="navigate"
        onPress={() => openDirections({ destination: place })}
      />
    </BottomActionBar>
  );

  return (
    <Screen isFullBleed header={<FloatingHeader backVariant="frosted" />} footer={footer}>
      <AppMap
        label={t('mapLabel', { name: place.name })}
        camera={{ type: 'center', center: place, zoom: ZOOM, padding: MAP_PADDING }}
        markers={[createPlaceMarker(place, { isSelected: true })]}
        userLocation={userLocation}
      />
      <View style={styles.row}>
        <PlaceSummaryRow place={place} origin={userLocation} onPress={() => navigation.goBack()} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, bottom: spacing.md },
});
