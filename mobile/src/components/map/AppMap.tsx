import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { MapViewProps } from '../../adapters/mapView';
import { useRuntime } from '../../runtime/RuntimeContext';
import { addCaptionPadding, MapCaption } from './MapCaption';
import { useOfflineBaseMap } from './useOfflineBaseMap';
import { useSpreadMarkers } from './useSpreadMarkers';

export interface AppMapProps extends Omit<MapViewProps, 'offlineBaseLayer'> {
  /** In points. Markers that are closer than this are drawn apart. */
  markerSpacing?: number;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
}

/** Renders the map view that the entry point injected, on downloaded tiles while offline. */
export function AppMap({
  markerSpacing,
  style = StyleSheet.absoluteFill,
  ...mapProps
}: AppMapProps) {
  const { MapView } = useRuntime().adapters;
  const baseMap = useOfflineBaseMap(mapProps);
  const spreadProps = useSpreadMarkers(mapProps, markerSpacing);
  const camera = baseMap?.caption ? addCaptionPadding(mapProps.camera) : mapProps.camera;

  return (
    <View style={[styles.container, style]}>
      <MapView {...mapProps} {...spreadProps} camera={camera} offlineBaseLayer={baseMap?.layer} />
      {baseMap?.caption ? (
        <MapCaption text={baseMap.caption} bottomInset={mapProps.camera.padding?.bottom} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
