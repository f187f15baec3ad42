import { useQuery } from '@tanstack/react-query';
import type { PlaceOrigin } from '@wayfinch/common';
import { useRuntime } from '../runtime/RuntimeContext';
import { fetchPlaceDetail } from '../services/place.api';
import { useOfflineStore } from './useOfflineStore';

/** Only a catalog place has a detail. For another `origin` the query stays idle. */
export function usePlaceDetail(placeId: string, origin: PlaceOrigin = 'catalog') {
  const { apiClient } = useRuntime();
  const downloadedDetail = useOfflineStore((state) =>
    state.downloadManager?.findPlaceDetail(placeId),
  );
  const { data, error, refetch } = useQuery({
    queryKey: ['placeDetail', placeId],
    queryFn: () => fetchPlaceDetail(apiClient, placeId),
    enabled: origin === 'catalog',
  });
  return { data: data ?? downloadedDetail, error, refetch };
}
