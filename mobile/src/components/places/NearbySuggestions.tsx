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
  onSelect: (place: Place) => void;
}

export function NearbySuggestions({ center, onSelect }: NearbySuggestionsProps) {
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
  if (nearby.items.length === 0) {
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
      <PlaceSummaryList places={nearby.items} origin={center} onSelect={onSelect} />
    </>
  );
}
