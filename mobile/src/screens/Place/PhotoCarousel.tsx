import type { PlacePhoto } from '@wayfinch/common';
import { Image, type ImageProps } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { ContentMenu } from '../../components/ContentMenu';
import { COVER_OVERLAP } from '../../components/places/CoverScreen';
import { applyOpacity, colors, spacing } from '../../config/theme';
import { usePhotoUri } from './usePhotoUri';

interface PhotoCarouselProps {
  placeName: string;
  photos: PlacePhoto[];
  height: number;
  onPhotoError: (photo: PlacePhoto) => void;
}

/** Keeps the light status bar readable over a bright photo. */
const STATUS_BAR_GRADIENT = [colors.scrim, applyOpacity(colors.background, 0)] as const;

export function PhotoCarousel({ placeName, photos, height, onPhotoError }: PhotoCarouselProps) {
  const { t } = useTranslation('place', { keyPrefix: 'photos' });
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const photoIndex = Math.min(pageIndex, photos.length - 1);
  const { credit = '', post } = photos[photoIndex] ?? {};

  return (
    <View style={StyleSheet.absoluteFill}>
      <FlatList
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        data={photos}
        keyExtractor={({ imageId }) => imageId}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: photo, index }) => (
          <PhotoImage
            accessibilityLabel={t('label', {
              name: placeName,
              number: index + 1,
              total: photos.length,
            })}
            photo={photo}
            onError={() => onPhotoError(photo)}
            style={{ width, height }}
          />
        )}
      />
      <LinearGradient
        colors={STATUS_BAR_GRADIENT}
        style={[styles.statusBarBackdrop, { height: insets.top + spacing.xxxl }]}
      />
      <View style={styles.captions}>
        {post && (
          <ContentMenu
            key={post.id}
            target={{ targetType: 'post', targetId: post.id }}
            author={{ id: post.authorId, displayName: credit, avatarUrl: null }}
            variant="scrim"
          />
        )}
        {photos.length > 1 && (
          <AppText
            variant="tag"
            style={styles.caption}
          >{`${photoIndex + 1} / ${photos.length}`}</AppText>
        )}
        {credit ? (
          <AppText variant="tag" numberOfLines={3} style={[styles.caption, styles.credit]}>
            {t('credit', { credit })}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

function PhotoImage({ photo, ...imageProps }: ImageProps & { photo: PlacePhoto }) {
  return <Image accessible source={usePhotoUri(photo)} {...imageProps} />;
}

const styles = StyleSheet.create({
  statusBarBackdrop: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  captions: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: COVER_OVERLAP + spacing.sm,
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  caption: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 11,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  credit: { flexShrink: 1, marginRight: 'auto' },
});
