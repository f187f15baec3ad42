import type { Coordinates } from '@wayfinch/common';
import { useState } from 'react';
import type { MapViewport, MapViewProps } from '../../adapters/mapView';
import { spreadPoints } from '../../utils/spreadPoints';

type OverlayProps = Pick<MapViewProps, 'markers' | 'polylines' | 'onViewportChange'>;

function getPointKey({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

/** Keeps the markers `spacing` points apart. A polyline through a moved marker follows it. */
export function useSpreadMarkers(
  { markers = [], polylines = [], onViewportChange }: OverlayProps,
  spacing: number | undefined,
): OverlayProps {
  const [zoom, setZoom] = useState<number | null>(null);
  if (spacing === undefined) return {};

  function handleViewportChange(viewport: MapViewport) {
    setZoom(viewport.zoom);
    onViewportChange?.(viewport);
  }
  if (zoom === null) return { onViewportChange: handleViewportChange };

  const points = markers.map((marker) => marker.coordinates);
  const drawnPoints = spreadPoints(points, zoom, spacing);
  const drawnPointsByKey = new Map(
    points.map((point, index) => [getPointKey(point), drawnPoints[index]]),
  );

  return {
    markers: markers.map((marker, index) => ({
      ...marker,
      coordinates: drawnPoints[index] ?? marker.coordinates,
    })),
    polylines: polylines.map((polyline) => ({
      ...polyline,
      points: polyline.points.map((point) => drawnPointsByKey.get(getPointKey(point)) ?? point),
    })),
    onViewportChange: handleViewportChange,
  };
}
