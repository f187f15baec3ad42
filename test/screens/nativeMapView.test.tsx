import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { MapViewport, MapViewProps } from '@wayfinch/mobile/src/adapters/mapView';
import { NumberedPin } from '@wayfinch/mobile/src/components/map/NumberedPin';
import { createI18n } from '@wayfinch/mobile/src/config/i18n';
import { NativeMapView } from '@wayfinch/mobile/src/native/NativeMapView';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { mapCommands } from './support/reactNativeMapsMock';

jest.mock('react-native-maps', () => jest.requireActual<object>('./support/reactNativeMapsMock'));

const FRAME_DURATION_MS = 17;
const LISBON = { lat: 38.71, lng: -9.14 };
const NATIVE_LISBON = { latitude: 38.71, longitude: -9.14 };
const CAMERA = { type: 'center', center: LISBON, zoom: 14 } as const;
const MARKER = {
  id: 'stop',
  coordinates: LISBON,
  label: 'Castle',
  content: <NumberedPin number={1} color="#22D3EE" />,
};
const CACHED_TILES = {
  type: 'tiles',
  urlTemplate: 'https://tiles.example/{z}/{x}/{y}.png',
  cacheDirectoryUri: 'file:///tiles',
  maxZoom: 16,
} as const;

const i18n = createI18n('en');

function createMapElement(props: Partial<MapViewProps>) {
  return (
    <I18nextProvider i18n={i18n}>
      <NativeMapView label="Map" camera={CAMERA} {...props} />
    </I18nextProvider>
  );
}

function getNativeMap() {
  return screen.getByTestId('MapView');
}

function renderMeasuredMap(props: Partial<MapViewProps> = {}) {
  render(createMapElement(props));
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 512, height: 800 } },
  });
}

function emitMapReady() {
  fireEvent(getNativeMap(), 'mapReady');
  jest.advanceTimersByTime(FRAME_DURATION_MS);
}

function updateMap(props: Partial<MapViewProps>) {
  screen.rerender(createMapElement(props));
  jest.advanceTimersByTime(FRAME_DURATION_MS);
}

function renderReadyMap(props: Partial<MapViewProps> = {}) {
  renderMeasuredMap(props);
  emitMapReady();
  jest.clearAllMocks();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('camera', () => {
  it('opens at the requested position', () => {
    renderMeasuredMap();

    expect(getNativeMap().props).toMatchObject({
      provider: 'google',
      initialCamera: { center: NATIVE_LISBON, zoom: 14 },
    });
  });

  it('applies a change that was made before the map was ready', () => {
    renderMeasuredMap();
    updateMap({ camera: { ...CAMERA, zoom: 10 } });

    emitMapReady();

    expect(mapCommands.animateCamera.mock.calls).toMatchObject([[{ zoom: 10 }]]);
  });

  it('stays where the user left it when an equal camera is passed', () => {
    renderReadyMap();

    updateMap({ camera: { ...CAMERA, center: { ...LISBON } } });

    expect(mapCommands.animateCamera).not.toHaveBeenCalled();
  });

  it('returns to an equal camera when requestId changes', () => {
    renderReadyMap();

    updateMap({ camera: { ...CAMERA, requestId: 1 } });

    expect(mapCommands.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('reports no viewport when Android repeats onMapReady', () => {
    const onViewportChange = jest.fn();
    renderReadyMap({ onViewportChange });

    emitMapReady();

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  it('reports the zoom of the region after a movement', () => {
    const onViewportChange = jest.fn<void, [MapViewport]>();
    renderReadyMap({ onViewportChange });

    fireEvent(getNativeMap(), 'regionChangeComplete', {
      ...NATIVE_LISBON,
      latitudeDelta: 30,
      longitudeDelta: 22.5,
    });

    expect(onViewportChange.mock.lastCall).toMatchObject([{ center: LISBON, zoom: 5 }]);
  });
});

describe('markers', () => {
  it('stops tracking view changes after the snapshot', async () => {
    renderReadyMap({ markers: [MARKER] });

    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.getByLabelText('Castle')).toHaveProp('tracksViewChanges', false);
  });

  it('tracks view changes again when contentKey changes', async () => {
    renderReadyMap({ markers: [MARKER] });
    await act(() => jest.runOnlyPendingTimersAsync());

    updateMap({ markers: [{ ...MARKER, contentKey: 'selected' }] });

    expect(screen.getByLabelText('Castle')).toHaveProp('tracksViewChanges', true);
  });

  it.each([
    ['press', [[LISBON]]],
    ['marker-press', []],
  ])('calls onPress for the native action %s with %j', (action, expectedCalls) => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    fireEvent(getNativeMap(), 'press', { nativeEvent: { action, coordinate: NATIVE_LISBON } });

    expect(onPress.mock.calls).toEqual(expectedCalls);
  });
});

describe('offline', () => {
  it.each([
    ['ios', { provider: 'default', mapType: 'standard' }],
    ['android', { provider: 'google', mapType: 'none' }],
  ] as const)('selects the map that can show cached tiles on %s', (platform, expectedProps) => {
    jest.replaceProperty(Platform, 'OS', platform);

    renderReadyMap({ offlineBaseLayer: CACHED_TILES });

    expect(getNativeMap().props).toMatchObject(expectedProps);
  });

  it('reads the tiles from the cache directory', () => {
    renderReadyMap({ offlineBaseLayer: CACHED_TILES });

    expect(screen.getByTestId('UrlTile').props).toMatchObject({
      tileCachePath: 'file:///tiles',
      offlineMode: true,
      maximumNativeZ: 16,
    });
  });

  it('moves the Apple map by region', () => {
    renderMeasuredMap({ offlineBaseLayer: CACHED_TILES });

    emitMapReady();

    expect(mapCommands.animateToRegion.mock.lastCall).toMatchObject([NATIVE_LISBON, undefined]);
  });
});
