import type { Coordinates } from '@wayfinch/common';
import type { MapMarker, MapViewProps } from '@wayfinch/mobile/src/adapters/mapView';
import { appendUserLocationMarker } from '@wayfinch/mobile/src/components/map/appendUserLocationMarker';
import type { MapLayout } from '@wayfinch/mobile/src/utils/mapCamera';
import type { PigeonProps, Point } from 'pigeon-maps';
import { useRef, type CSSProperties, type PointerEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { MapLabels } from './MapLabels';

const LONG_PRESS_DURATION_MS = 500;
const MAX_PRESS_DISTANCE = 5;

function MarkerView({ marker, pixel: [left, top] }: { marker: MapMarker; pixel: Point }) {
  const { label, content, zIndex, onPress } = marker;

  // The class stops pigeon-maps from cancelling a touch on the marker.
  return (
    <div
      className="pigeon-drag-block"
      style={{ ...styles.marker, left, top, zIndex, pointerEvents: onPress ? 'auto' : 'none' }}
    >
      {onPress ? (
        <Pressable role="button" aria-label={label} onPress={() => onPress()}>
          {content}
        </Pressable>
      ) : (
        <View role="img" aria-label={label}>
          {content}
        </View>
      )}
    </div>
  );
}

/** Everything above the tiles. pigeon-maps injects the `PigeonProps`. */
export function MapOverlay({
  mapViewProps,
  layout,
  mapState,
  latLngToPixel,
  pixelToLatLng,
}: PigeonProps & { mapViewProps: MapViewProps; layout: MapLayout }) {
  const { t } = useTranslation('common');
  const pointerDownRef = useRef<PointerEvent | null>(null);
  if (!mapState || !latLngToPixel || !pixelToLatLng) return null;

  const { polylines = [], onPress, onLongPress } = mapViewProps;
  const markers = appendUserLocationMarker(mapViewProps, t('userLocation'));
  const toPixel = ({ lat, lng }: Coordinates) => latLngToPixel([lat, lng]);

  const handlePointerUp = (event: PointerEvent) => {
    const start = pointerDownRef.current;
    if (
      !start ||
      Math.hypot(event.clientX - start.clientX, event.clientY - start.clientY) > MAX_PRESS_DISTANCE
    )
      return;
    const [lat, lng] = pixelToLatLng([event.nativeEvent.offsetX, event.nativeEvent.offsetY]);
    const handlePress =
      event.timeStamp - start.timeStamp >= LONG_PRESS_DURATION_MS ? onLongPress : onPress;
    handlePress?.({ lat, lng });
  };

  return (
    <div style={styles.overlay}>
      <svg
        aria-hidden
        width="100%"
        height="100%"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        onPointerDown={(event) => {
          pointerDownRef.current = event;
        }}
        onPointerUp={handlePointerUp}
      >
        {polylines.map(({ id, points, color, width, isDashed }) => (
          <polyline
            key={id}
            points={points.map(toPixel).join(' ')}
            stroke={color}
            strokeWidth={width}
            strokeDasharray={isDashed ? '3 7' : undefined}
          />
        ))}
      </svg>
      <MapLabels
        zoom={mapState.zoom}
        layout={layout}
        markerPixels={markers.map(({ coordinates }) => toPixel(coordinates))}
        toPixel={toPixel}
      />
      {markers.map((marker) => (
        <MarkerView key={marker.id} marker={marker} pixel={toPixel(marker.coordinates)} />
      ))}
    </div>
  );
}

const styles = {
  overlay: { position: 'absolute', inset: 0, overflow: 'clip' },
  marker: { position: 'absolute', transform: 'translate(-50%, -50%)' },
} satisfies Record<string, CSSProperties>;
