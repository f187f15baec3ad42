import { useQuery } from '@tanstack/react-query';
import type { Coordinates, Place } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchNearbyPlaces } from '../../services/place.api';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { SectionHeader } from '../SectionHeader';
import { SkeletonRows } from '../Skeleton';
import { PlaceSummaryList } from './PlaceSummaryList';

interface NearbySuggestionsProps {
  center: Coordinates;
  omittedPlaceIds?: string[];
  onSelect: (place: Place) => void;
}

export function NearbySuggestions({
  center,
  omittedPlaceIds = [],
  onSelect,
}: NearbySuggestionsProps) {
  const { t } = useTranslation('explore');
  const { apiClient } = useRuntime();
  const {
    data: nearby,
    error,
    refetch,
  } = useQuery({
    queryKey: ['nearbyPlaces', center.lat, center.lng],
    queryFn: () => fetchNearbyPlaces(apiClient, center),
  });

  if (!nearby && error) return <ErrorState isCompact error={error} onRetry={refetch} />;
  if (!nearby) return <SkeletonRows />;

  const places = nearby.items.filter(({ id }) => !omittedPlaceIds.includes(id));
  if (places.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="map"
        title={t('empty.title')}
        message={t('picker.hint')}
      />
    );
  }

  const { area } = nearby;
  return (
    <>
      <SectionHeader
        title={area ? t('drawer.nearbyIn', { name: area.name }) : t('drawer.nearby')}
      />
      <PlaceSummaryList places={places} origin={center} onSelect={onSelect} />
    </>
  );
}
