import { getWorldSize, TILE_SIZE, type WorldPoint } from '@wayfinch/mobile/src/utils/mercator';
import type { BoundingBox } from './mapData';

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

export function getTileCenter({ zoom, column, row }: TileAddress): WorldPoint {
  return { x: (column + 0.5) / 2 ** zoom, y: (row + 0.5) / 2 ** zoom };
}

export function toTilePixel(
  { x, y }: WorldPoint,
  { zoom, column, row }: TileAddress,
): [number, number] {
  const worldSize = getWorldSize(zoom);
  return [x * worldSize - column * TILE_SIZE, y * worldSize - row * TILE_SIZE];
}

export function createBoundingBox({ x, y }: WorldPoint, radius: number): BoundingBox {
  return { minX: x - radius, minY: y - radius, maxX: x + radius, maxY: y + radius };
}

export function containsPoint(box: BoundingBox, { x, y }: WorldPoint): boolean {
  return x >= box.minX && x <= box.maxX && y >= box.minY && y <= box.maxY;
}

export function areBoxesOverlapping(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}
