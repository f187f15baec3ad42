import { mapColors } from '@wayfinch/mobile/src/config/theme';
import { getWorldSize, type WorldPoint } from '@wayfinch/mobile/src/utils/mercator';
import { findHeadland, SHORE_MARGIN, type Edge } from './findHeadland';
import type { BoundingBox, MapData } from './mapData';
import {
  areBoxesOverlapping,
  containsPoint,
  createBoundingBox,
  getTileCenter,
  toTilePixel,
  type TileAddress,
} from './tileGeometry';

// In world units. Longer than a coast edge, so that clamping never bends an edge inside the tile.
const CLAMP_MARGIN = 2e-3;
const HEADLAND_MARGIN = 4e-4;
const MIN_HEADLAND_ZOOM = 9;

/** Clamps `points` to `box`, and drops those within `tolerance` of their predecessor. */
function simplifyRing(points: WorldPoint[], box: BoundingBox, tolerance: number): WorldPoint[] {
  const simplifiedPoints: WorldPoint[] = [];
  let previous = { x: Infinity, y: Infinity };
  for (const point of points) {
    const x = Math.max(box.minX, Math.min(box.maxX, point.x));
    const y = Math.max(box.minY, Math.min(box.maxY, point.y));
    if (Math.abs(x - previous.x) + Math.abs(y - previous.y) < tolerance) continue;
    previous = { x, y };
    simplifiedPoints.push(previous);
  }
  return simplifiedPoints;
}

function listEdgesInside(ring: WorldPoint[], box: BoundingBox): Edge[] {
  const edges: Edge[] = [];
  ring.forEach((start, index) => {
    const end = ring[index + 1];
    if (end && containsPoint(box, start)) edges.push([start, end]);
  });
  return edges;
}

function drawPolygon(context: CanvasRenderingContext2D, points: WorldPoint[], tile: TileAddress) {
  if (points.length < 3) return;
  context.beginPath();
  for (const point of points) context.lineTo(...toTilePixel(point, tile));
  context.closePath();
  context.fill();
  context.stroke();
}

export function drawLand(
  context: CanvasRenderingContext2D,
  tile: TileAddress,
  data: MapData,
): void {
  const worldSize = getWorldSize(tile.zoom);
  const createTileBox = (margin: number) =>
    createBoundingBox(getTileCenter(tile), 0.5 / 2 ** tile.zoom + margin);
  const clampBox = createTileBox(CLAMP_MARGIN);
  const rings = data.coastlines
    .filter(({ boundingBox }) => areBoxesOverlapping(boundingBox, clampBox))
    .map(({ points }) => simplifyRing(points, clampBox, 1 / worldSize));

  context.fillStyle = mapColors.land;
  // Zoomed out, the stroke outlines the coast. Zoomed in, it covers the seams of the headlands.
  context.strokeStyle = tile.zoom < MIN_HEADLAND_ZOOM ? mapColors.majorStreet : mapColors.land;
  context.lineWidth = 0.5;
  for (const ring of rings) drawPolygon(context, ring, tile);
  if (tile.zoom < MIN_HEADLAND_ZOOM) return;

  const edges = rings.flatMap((ring) => listEdgesInside(ring, createTileBox(CLAMP_MARGIN / 2)));
  const headlandBox = createTileBox(HEADLAND_MARGIN);
  for (const point of data.placePoints) {
    if (!containsPoint(headlandBox, point)) continue;
    drawPolygon(context, findHeadland(point, edges), tile);
    context.beginPath();
    context.arc(...toTilePixel(point, tile), SHORE_MARGIN * worldSize, 0, 2 * Math.PI);
    context.fill();
  }
}
