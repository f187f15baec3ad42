import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { AddToPlanSheet } from '../../components/places/AddToPlanSheet';
import { CoverScreen } from '../../components/places/CoverScreen';
import { CoverScreenPlaceholder } from '../../components/places/CoverScreenPlaceholder';
import { DestinationLink } from '../../components/places/DestinationLink';
import { useAddToPlan } from '../../components/places/useAddToPlan';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaceDetail } from '../../hooks/usePlaceDetail';
import type { RootScreenProps } from '../../navigation/routes';
import { FactRow } from './FactRow';
import { formatShareMessage } from './formatShareMessage';
import { OpeningHours } from './OpeningHours';
import { PlaceCover } from './PlaceCover';
import { PlaceGuide } from './PlaceGuide';
import { PlaceMapPreview } from './PlaceMapPreview';
import { PlaceStats } from './PlaceStats';
import { PlaceTips } from './PlaceTips';
import { SourceCredit } from './SourceCredit';

export function PlaceDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'PlaceDetail'>) {
  const { t } = useTranslation('place');
  const { formatCityName, formatCountryName, formatPlaceType } = useFormatters();
  const { shareText } = useExternalApps();
  const addToPlan = useAddToPlan();
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [failedImageIds, setFailedImageIds] = useState<string[]>([]);
  const { data: detail, error, refetch } = usePlaceDetail(params.placeId, params.place?.origin);
  const place = detail ?? params.place;
  if (!place) return <CoverScreenPlaceholder error={error} onRetry={refetch} />;

  const { name, origin } = place;
  const areaName = place.city
    ? formatCityName(place.city)
    : place.countryCode && formatCountryName(place.countryCode);
  const address = [detail?.address, place.district].filter(Boolean).join(', ');
  const photos = detail?.photos.filter(({ imageId }) => !failedImageIds.includes(imageId)) ?? [];
  const openMap = () => navigation.push('PlaceMap', { place });
  const sharePlace = () => shareText({ title: name, message: formatShareMessage(place, detail) });

  const footer = (
    <BottomActionBar>
      <Button label={t('openInMap')} icon="map-outline" variant="secondary" onPress={openMap} />
      <Button label={t('addToPlan')} icon="add" onPress={() => setIsPickerOpen(true)} />
    </BottomActionBar>
  );

  return (
    <CoverScreen
      overline={[formatPlaceType(place.type), areaName].filter(Boolean).join(' · ')}
      title={name}
      subtitle={detail?.localName === name ? null : detail?.localName}
      isCoverDark={photos.length > 0}
      renderCover={(height) => (
        <PlaceCover
          place={place}
          photos={photos}
          height={height}
          onPhotoError={({ imageId }) => setFailedImageIds((imageIds) => [...imageIds, imageId])}
        />
      )}
      headerActions={
        <IconButton icon="share-outline" label={t('share')} variant="scrim" onPress={sharePlace} />
      }
      footer={footer}
    >
      <PlaceStats place={place} />
      <PlaceGuide place={place} detail={detail} error={error} onRetry={refetch} />
      <View>
        {origin !== 'custom' && <OpeningHours place={place} />}
        {address !== '' && (
          <FactRow icon="location-outline">
            <AppText selectable>{address}</AppText>
          </FactRow>
        )}
      </View>
      {detail && <PlaceTips detail={detail} />}
      {isOnline && <PlaceMapPreview place={place} onPress={openMap} />}
      <DestinationLink destinationId={place.destinationId} />
      <View>
        {detail?.sources.map((source) => (
          <SourceCredit key={source.url ?? source.credit} {...source} />
        ))}
      </View>
      {isPickerOpen && (
        <AddToPlanSheet place={place} onSelect={addToPlan} onClose={() => setIsPickerOpen(false)} />
      )}
    </CoverScreen>
  );
}
