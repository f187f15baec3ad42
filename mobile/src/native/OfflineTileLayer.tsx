import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';
import type { OfflineBaseLayer } from '../adapters/mapView';

const BELOW_POLYLINES_Z_INDEX = -1;
// Apple Maps has no "none" type: an overlay whose tiles never load hides its content instead.
const EMPTY_TILE_URL_TEMPLATE = 'file:///empty/{z}/{x}/{y}';

export function OfflineTileLayer({ layer }: { layer: OfflineBaseLayer }) {
  if (layer.type === 'plain') {
    return Platform.OS === 'ios' ? (
      <UrlTile urlTemplate={EMPTY_TILE_URL_TEMPLATE} shouldReplaceMapContent />
    ) : null;
  }

  return (
    <UrlTile
      // Android converts a file:// tileCachePath only when the layer is created.
      key={layer.cacheDirectoryUri}
      urlTemplate={layer.urlTemplate}
      tileCachePath={layer.cacheDirectoryUri}
      maximumNativeZ={layer.maxZoom}
      offlineMode
      shouldReplaceMapContent
      zIndex={BELOW_POLYLINES_Z_INDEX}
    />
  );
}
