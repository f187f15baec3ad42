import type { Coordinates } from '@wayfinch/common';
import type { MapCamera, MapPadding, MapViewport } from '../adapters/mapView';
import { getWorldSize, projectCoordinates, TILE_SIZE, unprojectPoint } from './mercator';

export interface MapSize {
  width: number;
  height: number;
}

export interface MapLayout {
  padding: MapPadding;
  /** The size of the area inside `padding`. */
  innerSize: MapSize;
}

export type MapPosition = Pick<MapViewport, 'center' | 'zoom'>;

const WORLD_POSITION: MapPosition = { center: { lat: 25, lng: 0 }, zoom: 1 };
const MAX_FIT_ZOOM = 16;
// Keeps the outermost pins, which are centered on their coordinates, inside the view.
const FIT_MARGIN = 24;
const MIN_INNER_LENGTH = 2 * FIT_MARGIN + 16;

export function computeMapLayout(size: MapSize, partialPadding?: Partial<MapPadding>): MapLayout {
  const { top = 0, right = 0, bottom = 0, left = 0 } = partialPadding ?? {};
  return {
    padding: { top, right, bottom, left },
    innerSize: {
      width: Math.max(MIN_INNER_LENGTH, size.width - left - right),
      height: Math.max(MIN_INNER_LENGTH, size.height - top - bottom),
    },
  };
}

function computeExtent(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { midpoint: (min + max) / 2, length: max - min };
}

function fitPoints(points: Coordinates[], { width, height }: MapSize): MapPosition {
  const worldPoints = points.map(projectCoordinates);
  const directExtent = computeExtent(worldPoints.map(({ x }) => x));
  const antimeridianExtent = computeExtent(worldPoints.map(({ x }) => (x < 0.5 ? x + 1 : x)));
  const xExtent =
    antimeridianExtent.length < directExtent.length / 2 ? antimeridianExtent : directExtent;
  const yExtent = computeExtent(worldPoints.map(({ y }) => y));
  const worldSize = Math.min(
    (width - 2 * FIT_MARGIN) / xExtent.length,
    (height - 2 * FIT_MARGIN) / yExtent.length,
  );

  return {
    center: unprojectPoint({ x: xExtent.midpoint, y: yExtent.midpoint }),
    zoom: Math.max(0, Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / TILE_SIZE))),
  };
}

export function resolveCamera(camera: MapCamera, { innerSize }: MapLayout): MapPosition {
  if (camera.type === 'center') return { center: camera.center, zoom: camera.zoom };
  if (camera.points.length === 0) return WORLD_POSITION;
  return fitPoints(camera.points, innerSize);
}

export function computeViewport(
  position: MapPosition,
  { padding, innerSize }: MapLayout,
): MapViewport {
  const worldSize = getWorldSize(position.zoom);
  const { x, y } = projectCoordinates(position.center);
  const left = x - (innerSize.width / 2 + padding.left) / worldSize;
  const right = x + (innerSize.width / 2 + padding.right) / worldSize;
  const northWest = unprojectPoint({
    x: left,
    y: y - (innerSize.height / 2 + padding.top) / worldSize,
  });
  const southEast = unprojectPoint({
    x: right,
    y: y + (innerSize.height / 2 + padding.bottom) / worldSize,
  });
  const longitudes =
    right - left >= 1 ? { west: -180, east: 180 } : { west: northWest.lng, east: southEast.lng };

  return { ...position, bounds: { north: northWest.lat, south: southEast.lat, ...longitudes } };
}
