import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/AvatarStack';
import { Card } from '../../../components/Card';
import { RouteMap } from '../../../components/map/RouteMap';
import { colors, spacing } from '../../../config/theme';
import { artworkPlaces } from './artworkPlaces';
import { MapArtwork, type ArtworkProps } from './MapArtwork';

const artworkUsers = ['A', 'K'].map((initial) => ({ id: initial, displayName: initial }));

export function RouteArtwork({ topInset }: ArtworkProps) {
  const { t } = useTranslation('onboarding');
  const stops = Object.values(artworkPlaces).map((place) => ({
    ...place,
    name: t(`artwork.places.${place.id}`),
  }));

  return (
    <MapArtwork
      topInset={topInset}
      renderMap={(padding) => (
        <RouteMap
          label={t('artwork.map')}
          days={[{ dayNumber: 1, stops }]}
          padding={padding}
          isInteractive={false}
        />
      )}
    >
      <Card variant="light" style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="rowTitle" color={colors.cardText}>
            {t('artwork.saving')}
          </AppText>
          <AppText variant="caption" color={colors.cardTextMuted}>
            {t('artwork.routeSummary')}
          </AppText>
        </View>
        <AvatarStack users={artworkUsers} backgroundColor={colors.card} />
      </Card>
    </MapArtwork>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.xs,
    transform: [{ rotate: '2deg' }],
  },
  texts: { flex: 1 },
});
