import { useQuery } from '@tanstack/react-query';
import type { Coordinates } from '@wayfinch/common';
import type { MapViewProps } from '@wayfinch/mobile/src/adapters/mapView';
import { MapContainer } from '@wayfinch/mobile/src/components/map/MapContainer';
import { mapColors } from '@wayfinch/mobile/src/config/theme';
import { useCameraChange } from '@wayfinch/mobile/src/hooks/useCameraChange';
import {
  computeMapLayout,
  computeViewport,
  resolveCamera,
  type MapPosition,
  type MapSize,
} from '@wayfinch/mobile/src/utils/mapCamera';
import {
  getWorldSize,
  projectCoordinates,
  unprojectPoint,
} from '@wayfinch/mobile/src/utils/mercator';
import { Map as PigeonMap, type Point } from 'pigeon-maps';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { apiUrl } from '../apiUrl';
import { createDownloadedTileProps } from './DownloadedTile';
import { fetchMapData } from './mapData';
import { mapLabelCss } from './MapLabels';
import { MapOverlay } from './MapOverlay';
import {
  formatTileUrl,
  SchematicTile,
  TileContentContext,
  type TileContent,
} from './SchematicTile';

const mapCss = `
  .map-tiles-land { background: ${mapColors.land}; }
  .map-tiles-water { background: ${mapColors.water}; }
  div:has(> .pigeon-overlays) { background: none !important; }
  ${mapLabelCss}
`;

function useTileContent({ offlineBaseLayer }: MapViewProps): TileContent {
  const { data, isError } = useQuery({
    queryKey: ['previewMapData'],
    queryFn: () => fetchMapData(apiUrl),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
    retry: false,
  });
  if (offlineBaseLayer) return 'blank';
  return data ?? (isError ? 'streetsOnly' : 'blank');
}

/** The browser's stand-in for the phone's map: real coastlines and names, invented streets. */
export function PreviewMapView(props: MapViewProps) {
  return (
    <MapContainer
      label={props.label}
      renderMap={(size) => <MeasuredMap {...props} size={size} />}
    />
  );
}

function offsetCenter(
  { center, zoom }: MapPosition,
  offsetX: number,
  offsetY: number,
): Coordinates {
  const { x, y } = projectCoordinates(center);
  const worldSize = getWorldSize(zoom);
  return unprojectPoint({ x: x + offsetX / worldSize, y: y + offsetY / worldSize });
}

function MeasuredMap(props: MapViewProps & { size: MapSize }) {
  const { camera, size, isInteractive = true, onViewportChange } = props;
  const tileContent = useTileContent(props);
  const tileProps =
    props.offlineBaseLayer?.type === 'tiles'
      ? createDownloadedTileProps(props.offlineBaseLayer.cacheDirectoryUri)
      : { provider: formatTileUrl, tileComponent: SchematicTile };
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<PigeonMap>(null);
  const layout = computeMapLayout(size, camera.padding);
  const target = resolveCamera(camera, layout);
  // pigeon-maps has no padding: its center is that of the whole view.
  const offsetX = (layout.padding.right - layout.padding.left) / 2;
  const offsetY = (layout.padding.bottom - layout.padding.top) / 2;
  const viewCenter = offsetCenter(target, offsetX, offsetY);

  useCameraChange({ target, requestId: camera.requestId, isMapReady: true }, () => {
    mapRef.current?.setCenterZoomTarget([viewCenter.lat, viewCenter.lng], target.zoom, true);
  });

  function handleBoundsChanged({ center: [lat, lng], zoom }: { center: Point; zoom: number }) {
    const center = offsetCenter({ center: { lat, lng }, zoom }, -offsetX, -offsetY);
    onViewportChange?.(computeViewport({ center, zoom }, layout));
  }

  // pigeon-maps reports a change of position, but not one of size.
  const reportResize = useEffectEvent(() => {
    if (mapRef.current) handleBoundsChanged(mapRef.current.state);
  });
  useEffect(() => reportResize(), [size.width, size.height]);

  return (
    <TileContentContext value={tileContent}>
      <style href="preview-map" precedence="default">
        {mapCss}
      </style>
      <div
        data-map-loading={tileContent === 'blank' && !props.offlineBaseLayer}
        style={{ position: 'absolute', inset: 0 }}
      >
        <PigeonMap
          ref={mapRef}
          width={size.width}
          height={size.height}
          defaultCenter={[viewCenter.lat, viewCenter.lng]}
          defaultZoom={target.zoom}
          minZoom={0.1}
          zoomSnap={false}
          animate={!isMotionReduced}
          attribution={false}
          mouseEvents={isInteractive}
          touchEvents={isInteractive}
          {...tileProps}
          boxClassname={typeof tileContent === 'string' ? 'map-tiles-land' : 'map-tiles-water'}
          onBoundsChanged={handleBoundsChanged}
        >
          <MapOverlay mapViewProps={props} layout={layout} />
        </PigeonMap>
      </div>
    </TileContentContext>
  );
}
