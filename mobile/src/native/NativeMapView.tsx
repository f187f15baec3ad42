import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Polyline, type MapPressEvent } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewProps } from '../adapters/mapView';
import { appendUserLocationMarker } from '../components/map/appendUserLocationMarker';
import { MapContainer } from '../components/map/MapContainer';
import { useCameraChange } from '../hooks/useCameraChange';
import {
  computeMapLayout,
  computeViewport,
  resolveCamera,
  type MapPosition,
  type MapSize,
} from '../utils/mapCamera';
import { getMetersPerPoint } from '../utils/mercator';
import { googleMapStyle } from './googleMapStyle';
import { toCoordinates, toGoogleCamera, toLatLng, toMapPosition, toRegion } from './mapConversions';
import { NativeMarker } from './NativeMarker';
import { OfflineTileLayer } from './OfflineTileLayer';

const DASH_LENGTH = 6;

export function NativeMapView(props: MapViewProps) {
  // Google's iOS SDK cannot read cached tiles. A change of provider needs a new native view.
  const isAppleMap = Platform.OS === 'ios' && props.offlineBaseLayer !== undefined;

  return (
    <MapContainer
      label={props.label}
      renderMap={(size) => (
        <MeasuredMap key={String(isAppleMap)} {...props} size={size} isAppleMap={isAppleMap} />
      )}
    />
  );
}

function MeasuredMap(props: MapViewProps & { size: MapSize; isAppleMap: boolean }) {
  const {
    camera,
    size,
    isAppleMap,
    offlineBaseLayer,
    polylines = [],
    isInteractive = true,
  } = props;
  const { t } = useTranslation('common');
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const layout = computeMapLayout(size, camera.padding);
  const target = resolveCamera(camera, layout);
  // Apple Maps has no zoom level, so it takes a region instead of a camera.
  const region = toRegion(target, layout.innerSize);
  const googleCamera = toGoogleCamera(target);
  const isDashInMeters = Platform.OS === 'ios' && !isAppleMap;
  const dashLength =
    DASH_LENGTH * (isDashInMeters ? getMetersPerPoint(target.center.lat, target.zoom) : 1);

  function moveCamera() {
    if (isAppleMap) mapRef.current?.animateToRegion(region, isMotionReduced ? 0 : undefined);
    else if (isMotionReduced) mapRef.current?.setCamera(googleCamera);
    else mapRef.current?.animateCamera(googleCamera);
  }

  // On Android a change of mapPadding cancels a running animation, so the move waits one frame.
  useCameraChange({ target, requestId: camera.requestId, isMapReady }, () =>
    requestAnimationFrame(moveCamera),
  );

  function reportViewport(position: MapPosition) {
    props.onViewportChange?.(computeViewport(position, layout));
  }

  function handleMapReady() {
    // Android repeats the event on each return to the screen, with the camera where it was left.
    if (isMapReady) return;
    setIsMapReady(true);
    reportViewport(target);
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press')
      props.onPress?.(toCoordinates(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={isAppleMap ? undefined : 'google'}
      mapType={offlineBaseLayer && !isAppleMap ? 'none' : 'standard'}
      customMapStyle={googleMapStyle}
      userInterfaceStyle="dark"
      initialCamera={isAppleMap ? undefined : googleCamera}
      initialRegion={isAppleMap ? region : undefined}
      // Keeps the provider's logo clear of sheets. Android throws if it changes before onMapReady.
      mapPadding={isMapReady || Platform.OS === 'ios' ? layout.padding : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={(nextRegion) =>
        reportViewport(toMapPosition(nextRegion, layout.innerSize))
      }
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => props.onLongPress?.(toCoordinates(nativeEvent.coordinate))}
    >
      {offlineBaseLayer && <OfflineTileLayer layer={offlineBaseLayer} />}
      {polylines.map(({ id, points, color, width, isDashed }, index) => (
        <Polyline
          key={id}
          coordinates={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={width}
          lineDashPattern={isDashed ? [dashLength, dashLength] : undefined}
          zIndex={index}
        />
      ))}
      {appendUserLocationMarker(props, t('userLocation')).map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
