import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';

export function PostPhotosScreen({ route }: RootScreenProps<'PostPhotos'>) {
  const { t } = useTranslation('community');
  const { apiUrl } = useRuntime().adapters;
  const { width } = useSafeAreaFrame();
  const { photos, initialIndex } = route.params;
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const [height, setHeight] = useState(0);
  const formatLabel = (index: number) =>
    t('photos.label', { number: index + 1, total: photos.length });

  return (
    <Screen header={<ScreenHeader title={formatLabel(photoIndex)} backIcon="close" />}>
      <FlatList
        data={photos}
        keyExtractor={({ url }) => url}
        renderItem={({ item: photo, index }) => (
          <Image
            accessible
            accessibilityLabel={formatLabel(index)}
            source={apiUrl + photo.url}
            contentFit="contain"
            style={{ width, height }}
          />
        )}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={initialIndex}
        onScroll={({ nativeEvent }) =>
          setPhotoIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        tabIndex={0}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
      />
    </Screen>
  );
}
