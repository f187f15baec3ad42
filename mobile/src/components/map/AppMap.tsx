import type { MapViewProps } from '../../adapters/mapView';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Renders the map view that the entry point injected. */
export function AppMap(props: MapViewProps) {
  const { MapView } = useRuntime().adapters;
  return <MapView {...props} />;
}
