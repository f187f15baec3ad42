import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../adapters/mapView';
import { MarkerRedrawContext } from '../components/map/MarkerRedrawContext';
import { toLatLng } from './mapConversions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const TRACKING_DURATION_MS = 300;

/** `tracksViewChanges` takes a snapshot on every frame, so it is on only after the content changes. */
export function NativeMarker({ marker }: { marker: MapMarker }) {
  const [redrawCount, setRedrawCount] = useState(0);
  const [snapshotVersion, setSnapshotVersion] = useState<string | null>(null);
  const contentVersion = [marker.contentKey, redrawCount].join();

  useEffect(() => {
    const timer = setTimeout(() => setSnapshotVersion(contentVersion), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentVersion]);

  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.coordinates)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={snapshotVersion !== contentVersion}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {/* Android sizes the snapshot from the first native child, which must not be flattened. */}
      <View collapsable={false}>
        <MarkerRedrawContext value={() => setRedrawCount((count) => count + 1)}>
          {marker.content}
        </MarkerRedrawContext>
      </View>
    </Marker>
  );
}
