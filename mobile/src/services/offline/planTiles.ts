import { computePlanDay, computePlanDays, type Coordinates, type Plan } from '@wayfinch/common';
import { projectCoordinates, type WorldPoint } from '../../utils/mercator';

export const MAX_TILE_ZOOM = 16;
/** A leg is covered only at the zoom levels where it is at most this many tiles long. */
const MAX_LEG_LENGTH_TILES = 8;
const NEIGHBOR_OFFSETS = [-1, 0, 1];
const ZOOM_LEVELS = Array.from({ length: MAX_TILE_ZOOM + 1 }, (_, zoom) => zoom);

interface Tile {
  zoom: number;
  column: number;
  row: number;
}

function getTile({ x, y }: WorldPoint, zoom: number): Tile {
  return { zoom, column: Math.floor(x * 2 ** zoom), row: Math.floor(y * 2 ** zoom) };
}

/** Returns `{z}/{x}/{y}`, the cache layout of react-native-maps. Columns wrap at the antimeridian. */
function formatTilePath({ zoom, column, row }: Tile): string {
  const columnCount = 2 ** zoom;
  return `${zoom}/${((column % columnCount) + columnCount) % columnCount}/${row}`;
}

export function getTilePath(coordinates: Coordinates, zoom: number): string {
  return formatTilePath(getTile(projectCoordinates(coordinates), zoom));
}

export function formatTileUrl(urlTemplate: string, tilePath: string): string {
  const [zoom = '', column = '', row = ''] = tilePath.split('/');
  return urlTemplate.replaceAll('{z}', zoom).replaceAll('{x}', column).replaceAll('{y}', row);
}

/** Returns points at most one tile apart, or none for a leg above MAX_LEG_LENGTH_TILES. */
function sampleLeg(start: WorldPoint, end: WorldPoint, zoom: number): WorldPoint[] {
  // Takes the shorter way around the world.
  const deltaX = end.x - start.x - Math.round(end.x - start.x);
  const deltaY = end.y - start.y;
  const lengthTiles = Math.ceil(Math.hypot(deltaX, deltaY) * 2 ** zoom);
  if (lengthTiles > MAX_LEG_LENGTH_TILES) return [];

  return Array.from({ length: lengthTiles }, (_, index) => ({
    x: start.x + (deltaX * index) / lengthTiles,
    y: start.y + (deltaY * index) / lengthTiles,
  }));
}

function listRouteTiles(routes: WorldPoint[][], zoom: number): Tile[] {
  const points = routes.flatMap((route) =>
    route.flatMap((point, index) => [point, ...sampleLeg(point, route[index + 1] ?? point, zoom)]),
  );
  const tiles = points.map((point) => getTile(point, zoom));
  return [...new Map(tiles.map((tile) => [formatTilePath(tile), tile])).values()];
}

/** Returns the 3 × 3 block around a tile, without the rows beyond the poles. */
function listSurroundingTiles({ zoom, column, row }: Tile): Tile[] {
  return NEIGHBOR_OFFSETS.map((rowOffset) => row + rowOffset)
    .filter((neighborRow) => neighborRow >= 0 && neighborRow < 2 ** zoom)
    .flatMap((neighborRow) =>
      NEIGHBOR_OFFSETS.map((offset) => ({ zoom, column: column + offset, row: neighborRow })),
    );
}

/** Most edits leave the routes unchanged, and a large plan has thousands of tiles. */
let lastResult: { routesKey: string; paths: string[] } | undefined;

/** Returns the tiles in a corridor along the route of each day and of Ideas, lowest zoom first. */
export function listPlanTilePaths(plan: Plan): string[] {
  const days = [...computePlanDays(plan), computePlanDay(plan, null)];
  const routes = days.map(({ path }) => path.map(projectCoordinates));
  const routesKey = JSON.stringify(routes);
  if (lastResult?.routesKey === routesKey) return lastResult.paths;

  const routeTiles = ZOOM_LEVELS.flatMap((zoom) => listRouteTiles(routes, zoom));
  const paths = [...new Set(routeTiles.flatMap(listSurroundingTiles).map(formatTilePath))];
  lastResult = { routesKey, paths };
  return paths;
}
