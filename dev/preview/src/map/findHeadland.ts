import type { WorldPoint } from '@wayfinch/mobile/src/utils/mercator';

export type Edge = readonly [WorldPoint, WorldPoint];

// Distances are in world units: 1e-5 is about 300 m at mid latitudes.
export const SHORE_MARGIN = 0.5e-5;
const MAX_HEADLAND_LENGTH = 8e-5;

function computeDistanceToEdge(point: WorldPoint, [start, end]: Edge): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(start.x + fraction * deltaX - point.x, start.y + fraction * deltaY - point.y);
}

/**
 * The atlas is accurate to about 1 km, which leaves waterfront places in the sea. Returns the
 * polygon that extends the nearest coast edge past `point`, or no points when no edge is near.
 */
export function findHeadland(point: WorldPoint, edges: Edge[]): WorldPoint[] {
  let nearestEdge: Edge | null = null;
  let nearestDistance = MAX_HEADLAND_LENGTH;
  for (const edge of edges) {
    const distance = computeDistanceToEdge(point, edge);
    if (distance < nearestDistance) [nearestEdge, nearestDistance] = [edge, distance];
  }
  if (!nearestEdge) return [];

  const [start, end] = nearestEdge;
  const scale = (1.3 * SHORE_MARGIN) / Math.hypot(end.x - start.x, end.y - start.y);
  const tip = { x: point.x + (end.y - start.y) * scale, y: point.y - (end.x - start.x) * scale };
  return [start, tip, end];
}
