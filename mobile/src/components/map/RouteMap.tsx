import type { Coordinates } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import type { MapCamera, MapMarker, MapPadding, MapPolyline } from '../../adapters/mapView';
import { applyOpacity, getDayColor } from '../../config/theme';
import { AppMap, type AppMapProps } from './AppMap';
import { MARKER_Z_INDEX } from './createPlaceMarker';
import { NUMBERED_PIN_SIZE, NumberedPin } from './NumberedPin';

interface RouteMapStop extends Coordinates {
  id: string;
  name: string;
}

interface RouteMapDay {
  /** Selects the color; null means "Ideas". */
  dayNumber: number | null;
  /** Numbered from 1, in this order. */
  stops: RouteMapStop[];
  /** The line, when it is not just the stops: a round trip, or empty for no line. */
  path?: Coordinates[];
}

interface RouteMapProps extends Omit<AppMapProps, 'camera'> {
  days: RouteMapDay[];
  /** Defaults to fitting every day inside `padding`. */
  camera?: MapCamera;
  /** The edges that controls cover. */
  padding?: Partial<MapPadding>;
  selectedStopId?: string | null;
  onStopPress?: (stopId: string) => void;
}

function createDayPolylines({ dayNumber, stops, path = stops }: RouteMapDay): MapPolyline[] {
  if (path.length < 2) return [];
  const color = getDayColor(dayNumber);
  const dayKey = dayNumber ?? 'ideas';
  return [
    { id: `glow-${dayKey}`, points: path, color: applyOpacity(color, 0.18), width: 10 },
    { id: `route-${dayKey}`, points: path, color, width: 3.5 },
  ];
}

/** Numbered pins and a route per day. `markers` and `polylines` are drawn beneath them. */
export function RouteMap({
  days,
  camera,
  padding,
  selectedStopId,
  onStopPress,
  markers = [],
  polylines = [],
  ...mapProps
}: RouteMapProps) {
  const { t } = useTranslation('common');

  function createDayMarkers({ dayNumber, stops }: RouteMapDay): MapMarker[] {
    const color = getDayColor(dayNumber);
    return stops.map(({ id, name, lat, lng }, index) => {
      const number = index + 1;
      const isSelected = id === selectedStopId;
      return {
        id,
        coordinates: { lat, lng },
        label: t('stopPin', { number, name }),
        content: <NumberedPin number={number} color={color} isSelected={isSelected} />,
        contentKey: [number, color, isSelected].join(),
        zIndex: isSelected ? MARKER_Z_INDEX.selected : MARKER_Z_INDEX.default,
        onPress: onStopPress && (() => onStopPress(id)),
      };
    });
  }

  const points = days.flatMap(({ stops, path = [] }) => [...stops, ...path]);

  return (
    <AppMap
      {...mapProps}
      camera={camera ?? { type: 'fit', points, padding }}
      markerSpacing={NUMBERED_PIN_SIZE + 1}
      markers={[...markers, ...days.flatMap(createDayMarkers)]}
      polylines={[...polylines, ...days.flatMap(createDayPolylines)]}
    />
  );
}
