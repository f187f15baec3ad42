import { useQuery } from '@tanstack/react-query';
import type { TileSource } from '@wayfinch/common';
import { useRuntime } from '../runtime/RuntimeContext';
import { fetchTileSource } from '../services/offline.api';
import { useIsOnline } from './useIsOnline';

/** Returns null when the API has no tile server, and undefined until it has answered. */
export function useTileSource(): TileSource | null | undefined {
  const { apiClient } = useRuntime();
  const isOnline = useIsOnline();
  const { data: tileSource } = useQuery({
    queryKey: ['tileSource'],
    queryFn: ({ signal }) => fetchTileSource(apiClient, signal),
    enabled: isOnline,
  });
  return tileSource;
}
