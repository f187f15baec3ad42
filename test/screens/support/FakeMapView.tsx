import type { MapViewProps } from '@wayfinch/mobile/src/adapters/mapView';
import { useCameraChange } from '@wayfinch/mobile/src/hooks/useCameraChange';
import {
  computeMapLayout,
  computeViewport,
  resolveCamera,
} from '@wayfinch/mobile/src/utils/mapCamera';
import { Pressable, View } from 'react-native';

const MAP_SIZE = { width: 390, height: 844 };

/**
 * Renders markers as buttons and polylines as views with the test id `polyline:<id>`, and reports
 * the viewport of each camera. `fireEvent(map, 'press', coordinates)` simulates a press.
 */
export function FakeMapView({
  label,
  camera,
  markers = [],
  polylines = [],
  onViewportChange,
}: MapViewProps) {
  const layout = computeMapLayout(MAP_SIZE, camera.padding);
  const target = resolveCamera(camera, layout);

  useCameraChange({ target, requestId: camera.requestId, isMapReady: true }, () => {
    onViewportChange?.(computeViewport(target, layout));
  });

  return (
    <View aria-label={label}>
      {polylines.map(({ id }) => (
        <View key={id} testID={`polyline:${id}`} />
      ))}
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.label}
          onPress={marker.onPress}
        />
      ))}
    </View>
  );
}
