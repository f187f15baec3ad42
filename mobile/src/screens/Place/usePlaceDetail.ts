import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PlaceDetail, PlaceOrigin } from '@wayfinch/common';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchPlaceDetail } from '../../services/place.api';

/** Only a catalog place has a detail. For another `origin` the query stays idle. */
export function usePlaceDetail(
  placeId: string,
  origin: PlaceOrigin = 'catalog',
): UseQueryResult<PlaceDetail> {
  const { apiClient } = useRuntime();
  return useQuery({
    queryKey: ['placeDetail', placeId],
    queryFn: () => fetchPlaceDetail(apiClient, placeId),
    enabled: origin === 'catalog',
  });
}
