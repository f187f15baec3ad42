import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { MapViewProps } from '../../adapters/mapView';
import { mapColors } from '../../config/theme';
import type { MapSize } from '../../utils/mapCamera';

interface MapContainerProps extends Pick<MapViewProps, 'label'> {
  renderMap: (size: MapSize) => ReactNode;
}

/** Measures the view first, so that a map view can open at its final camera. */
export function MapContainer({ label, renderMap }: MapContainerProps) {
  const [size, setSize] = useState<MapSize | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      role="region"
      aria-label={label}
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {size && renderMap(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: mapColors.land },
});
