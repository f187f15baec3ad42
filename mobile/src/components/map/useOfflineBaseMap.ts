import { useTranslation } from 'react-i18next';
import type { MapViewProps, OfflineBaseLayer } from '../../adapters/mapView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflineStore } from '../../hooks/useOfflineStore';
import { useRuntime } from '../../runtime/RuntimeContext';
import { MAX_TILE_ZOOM } from '../../services/offline/planTiles';

interface OfflineBaseMap {
  layer: OfflineBaseLayer;
  /** The attribution of the tiles, or the reason why there are none. */
  caption: string | null;
}

/** Returns what replaces the provider's map while offline, or null to keep the provider's map. */
export function useOfflineBaseMap({ camera, polylines = [] }: MapViewProps): OfflineBaseMap | null {
  const { t } = useTranslation('offline');
  const { fileStorage } = useRuntime().adapters;
  const isOnline = useIsOnline();
  const points = camera.type === 'fit' ? camera.points : [camera.center];
  const tileCache = useOfflineStore(({ downloadManager }) =>
    isOnline ? undefined : downloadManager?.findTileCache(points),
  );
  const hasDownloadWithoutTiles = useOfflineStore(({ downloads }) =>
    Object.values(downloads).some(({ isAvailable, hasTiles }) => isAvailable && !hasTiles),
  );

  const source = tileCache?.getSource();
  if (tileCache && source) {
    const { urlTemplate, attribution } = source;
    const cacheDirectoryUri = fileStorage.getDirectoryUri(tileCache.directory);
    return {
      layer: { type: 'tiles', urlTemplate, cacheDirectoryUri, maxZoom: MAX_TILE_ZOOM },
      caption: attribution,
    };
  }

  const isPlain = !isOnline && hasDownloadWithoutTiles && polylines.length > 0;
  return isPlain ? { layer: { type: 'plain' }, caption: t('plainMap.caption') } : null;
}
