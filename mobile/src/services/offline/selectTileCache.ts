import type { Coordinates } from '@wayfinch/common';
import { getTilePath, MAX_TILE_ZOOM } from './planTiles';
import type { TileCache } from './tileCache';

/** A city, a district and a street. */
const COVERAGE_ZOOM_LEVELS = [12, 14, MAX_TILE_ZOOM];

/** Returns the cache that covers `points` in the most detail, or undefined when none covers any. */
export function selectTileCache(caches: TileCache[], points: Coordinates[]): TileCache | undefined {
  const paths = points.flatMap((point) =>
    COVERAGE_ZOOM_LEVELS.map((zoom) => getTilePath(point, zoom)),
  );
  const [bestMatch] = caches
    .map((cache) => ({ cache, tileCount: paths.filter(cache.hasFile).length }))
    .filter(({ tileCount }) => tileCount > 0)
    .sort((first, second) => second.tileCount - first.tileCount);
  return bestMatch?.cache;
}
