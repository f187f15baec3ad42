import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  MAX_SEARCH_QUERY_LENGTH,
  type Coordinates,
  type PlaceSearchResult,
} from '@wayfinch/common';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRuntime } from '../../runtime/RuntimeContext';
import { searchPlaces } from '../../services/place.api';

const SEARCH_DEBOUNCE_MS = 200;

/** Keeps the previous result until the next one arrives. Places near `center` rank higher. */
export function usePlaceSearch(
  query: string,
  center: Coordinates | null,
): UseQueryResult<PlaceSearchResult> {
  const { apiClient } = useRuntime();
  const debouncedQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS);
  const params = { query: debouncedQuery, lat: center?.lat, lng: center?.lng };

  return useQuery({
    queryKey: ['placeSearch', params],
    queryFn: ({ signal }) => searchPlaces(apiClient, params, signal),
    enabled: debouncedQuery.length <= MAX_SEARCH_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });
}
