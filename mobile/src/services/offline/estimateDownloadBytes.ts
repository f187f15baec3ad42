import type { Plan, TileSource } from '@wayfinch/common';
import { listPlanTilePaths } from './planTiles';

/** An assumed mean for 256-pixel raster tiles. The limits are enforced on the real sizes. */
export const ESTIMATED_TILE_BYTES = 20_000;
/** A stop with its place detail and description. */
const ESTIMATED_STOP_BYTES = 3000;

export function estimateDownloadBytes(plan: Plan, tileSource: TileSource | null): number {
  const tileCount = tileSource ? listPlanTilePaths(plan).length : 0;
  return Math.max(1, plan.stops.length) * ESTIMATED_STOP_BYTES + tileCount * ESTIMATED_TILE_BYTES;
}
