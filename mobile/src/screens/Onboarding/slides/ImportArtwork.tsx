import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PlaceRow } from '../../../components/PlaceRow';
import { Tag } from '../../../components/Tag';
import { colors, spacing } from '../../../config/theme';
import { artworkPlaces } from './artworkPlaces';
import { GlowArtwork } from './GlowArtwork';
import type { ArtworkProps } from './MapArtwork';

const candidates = [
  { place: artworkPlaces.market, percent: 96, rotate: '-2deg' },
  { place: artworkPlaces.viewpoint, percent: 91, rotate: '1.5deg' },
];

export function ImportArtwork({ topInset }: ArtworkProps) {
  const { t } = useTranslation('onboarding');

  return (
    <GlowArtwork topInset={topInset}>
      <ListGroup>
        <ListRow
          icon="videocam"
          iconColor={colors.pink}
          title={t('artwork.videoTitle')}
          subtitle={t('artwork.videoResult')}
          trailing={<Icon name="checkmark-circle" size={24} color={colors.success} />}
        />
      </ListGroup>
      {candidates.map(({ place, percent, rotate }) => (
        <PlaceRow
          key={place.id}
          place={place}
          title={t(`artwork.places.${place.id}`)}
          style={{ transform: [{ rotate }] }}
        >
          <Tag tone="cardSuccess" label={t('artwork.match', { percent })} style={styles.tag} />
        </PlaceRow>
      ))}
    </GlowArtwork>
  );
}

const styles = StyleSheet.create({
  tag: { marginTop: spacing.xs },
});
