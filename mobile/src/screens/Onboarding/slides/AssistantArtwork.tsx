import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CheckboxIndicator } from '../../../components/Checkbox';
import { GradientView } from '../../../components/GradientView';
import { AppMap } from '../../../components/map/AppMap';
import { createPlaceMarker } from '../../../components/map/createPlaceMarker';
import { PlaceRow } from '../../../components/PlaceRow';
import { radii, spacing } from '../../../config/theme';
import { artworkPlaces } from './artworkPlaces';
import { MapArtwork, type ArtworkProps } from './MapArtwork';

export function AssistantArtwork({ topInset }: ArtworkProps) {
  const { t } = useTranslation('onboarding');
  const places = Object.values(artworkPlaces);
  const markers = places.map((place) =>
    createPlaceMarker(
      { ...place, name: t(`artwork.places.${place.id}`) },
      { isSelected: place === artworkPlaces.castle },
    ),
  );

  return (
    <MapArtwork
      topInset={topInset}
      renderMap={(padding) => (
        <AppMap
          label={t('artwork.map')}
          camera={{ type: 'fit', points: places, padding }}
          markers={markers}
          isInteractive={false}
        />
      )}
    >
      <GradientView style={styles.bubble}>
        <AppText variant="bodyStrong">{t('artwork.request')}</AppText>
      </GradientView>
      <PlaceRow
        place={artworkPlaces.museum}
        number={1}
        overline={t('artwork.visitTime')}
        title={t('artwork.places.museum')}
        subtitle={t('artwork.reason')}
        trailing={<CheckboxIndicator isChecked />}
        style={styles.row}
      />
    </MapArtwork>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radii.card,
    borderBottomRightRadius: 6,
  },
  row: { marginHorizontal: spacing.xs, paddingRight: spacing.sm, transform: [{ rotate: '-2deg' }] },
});
