import { useQuery, type UseQueryResult, skipToken } from '@tanstack/react-query';
import type { PlaceCategory, ViewportPlaces } from '@wayfinch/common';
import type { MapBounds } from '../../adapters/mapView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchViewportPlaces } from '../../services/place.api';
import { isInBounds } from './isInBounds';

/** Every movement has its own key, so a longer time would only accumulate results. */
const CACHE_TIME_MS = 30_000;

function filterResult(
  result: ViewportPlaces,
  bounds: MapBounds,
  category: PlaceCategory | undefined,
): ViewportPlaces | undefined {
  const items = result.items.filter(
    (place) => isInBounds(place, bounds) && (!category || place.category === category),
  );
  return items.length > 0 ? { ...result, items } : undefined;
}

/** While a result loads, and while offline, shows the matching places of the previous one. */
export function useViewportPlaces(
  bounds: MapBounds | undefined,
  category: PlaceCategory | undefined,
): UseQueryResult<ViewportPlaces> {
  const { apiClient } = useRuntime();
  const isOnline = useIsOnline();

  return useQuery({
    queryKey: ['viewportPlaces', bounds, category],
    queryFn: bounds
      ? ({ signal }) => fetchViewportPlaces(apiClient, { ...bounds, category }, signal)
      : skipToken,
    enabled: isOnline,
    gcTime: CACHE_TIME_MS,
    placeholderData: (previous) => previous && bounds && filterResult(previous, bounds, category),
  });
}
