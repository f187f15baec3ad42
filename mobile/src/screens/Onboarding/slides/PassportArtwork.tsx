import { FIRST_VISIT_XP } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Cover } from '../../../components/Cover';
import { Illustration } from '../../../components/Illustration';
import { Tag } from '../../../components/Tag';
import { colors, gradients, radii, shadows, spacing } from '../../../config/theme';
import { artworkPlaces } from './artworkPlaces';
import { GlowArtwork } from './GlowArtwork';
import type { ArtworkProps } from './MapArtwork';

export function PassportArtwork({ topInset }: ArtworkProps) {
  const { t } = useTranslation('onboarding');
  const stamps = [
    { place: artworkPlaces.museum, style: styles.leftStamp },
    { place: artworkPlaces.castle, style: styles.centerStamp },
    { place: artworkPlaces.viewpoint, style: styles.rightStamp },
  ];

  return (
    <GlowArtwork topInset={topInset}>
      <View style={styles.row}>
        {stamps.map(({ place, style }) => (
          <View key={place.id} style={[styles.stamp, style]}>
            <Cover
              gradient={gradients[place.category]}
              illustrations={[place.type]}
              height={96}
              style={styles.cover}
            />
            <AppText
              variant="tag"
              color={colors.cardText}
              align="center"
              numberOfLines={2}
              style={styles.name}
            >
              {t(`artwork.places.${place.id}`)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={[styles.row, styles.rewards]}>
        <Illustration name="headphones" size={56} />
        <Tag
          tone="xp"
          size="large"
          label={t('artwork.xp', { xp: FIRST_VISIT_XP })}
          style={styles.tag}
        />
        <Illustration name="medal" size={56} />
      </View>
    </GlowArtwork>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.lg,
  },
  stamp: {
    width: 102,
    padding: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  leftStamp: { transform: [{ translateX: -6 }, { translateY: 14 }, { rotate: '-9deg' }] },
  centerStamp: { zIndex: 1, transform: [{ translateY: -10 }, { scale: 1.15 }] },
  rightStamp: { transform: [{ translateX: 6 }, { translateY: 14 }, { rotate: '9deg' }] },
  cover: { borderRadius: 11 },
  name: { minHeight: 28, margin: 6 },
  rewards: { gap: spacing.xl },
  tag: { alignSelf: 'center' },
});
