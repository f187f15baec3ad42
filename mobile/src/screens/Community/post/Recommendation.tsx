import type { PostSummary } from '@wayfinch/common';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { ScalePressable } from '../../../components/ScalePressable';
import { colors, radii } from '../../../config/theme';
import { useRootNavigation } from '../../../navigation/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { PostPlaceRow } from './PostPlaceRow';

/** The photos and the place of a recommendation. */
export function Recommendation({ post }: { post: PostSummary }) {
  const { place, photos } = post;

  return (
    <>
      {photos.length > 0 && <PhotoGrid post={post} />}
      {place && <PostPlaceRow place={place} />}
    </>
  );
}

/** The illustration stays visible while a photo loads, or when it fails to. */
function PhotoGrid({ post: { photos, place } }: { post: PostSummary }) {
  const { t } = useTranslation('community');
  const { apiUrl } = useRuntime().adapters;
  const navigation = useRootNavigation();

  const [firstTile, ...otherTiles] = photos.map(({ imageId, url }, index) => (
    <ScalePressable
      key={imageId}
      aria-label={t('photos.label', { number: index + 1, total: photos.length })}
      onPress={() => navigation.navigate('PostPhotos', { photos, initialIndex: index })}
      style={styles.tile}
    >
      <Illustration name={place?.type ?? 'camera'} size={48} />
      <Image aria-hidden source={apiUrl + url} style={StyleSheet.absoluteFill} />
    </ScalePressable>
  ));

  return (
    <View style={styles.grid}>
      {firstTile}
      {otherTiles.length > 0 && <View style={styles.column}>{otherTiles}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    aspectRatio: 1.6,
    flexDirection: 'row',
    gap: 3,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  column: { width: '38%', gap: 3 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised },
});
