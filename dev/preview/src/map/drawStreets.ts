import { mapColors } from '@wayfinch/mobile/src/config/theme';
import { TILE_SIZE } from '@wayfinch/mobile/src/utils/mercator';
import type { TileAddress } from './tileGeometry';

// The streets are invented: a jittered grid of cells, each filled with a rotated grid of lanes.
// Every offset is a hash of the cell's position, so neighbouring tiles join up.

interface Cell {
  column: number;
  row: number;
}

type Pixel = [number, number];

const MIN_STREET_ZOOM = 9;
// A cell covers one tile of this zoom level, about 480 m.
const MAX_CELL_ZOOM = 16;
const MAJOR_STREET_PROBABILITY = 0.45;
const LANE_PROBABILITY = 0.74;

/** Returns a stable value from 0 to 1. */
function hashToUnitInterval(first: number, second: number, salt: number): number {
  let hash =
    Math.imul(first, 374761393) + Math.imul(second, 668265263) + Math.imul(salt, 1440662683);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns the north-west corner of a cell, in cells. The sine terms bend the long streets. */
function getCellCorner({ column, row }: Cell): Cell {
  return {
    column:
      column +
      (hashToUnitInterval(column, row, 1) - 0.5) * 0.55 +
      Math.sin(row * 0.8 + column * 0.3) * 0.55,
    row:
      row +
      (hashToUnitInterval(column, row, 2) - 0.5) * 0.55 +
      Math.sin(column * 0.7 - row * 0.3) * 0.55,
  };
}

/** Traces a grid of lanes that is centered on the origin and covers any cell of `cellSize`. */
function traceLanes(context: CanvasRenderingContext2D, { column, row }: Cell, cellSize: number) {
  const columnCount = 11 + Math.floor(hashToUnitInterval(column, row, 3) * 14);
  const rowCount = 8 + Math.floor(hashToUnitInterval(column, row, 4) * 5);
  const jitter = hashToUnitInterval(column, row, 5) ** 2;
  const getNoise = (x: number, y: number, salt: number) =>
    hashToUnitInterval(column * 32 + x, row * 32 + y, salt);
  const getJunction = (x: number, y: number): Pixel => [
    ((x + getNoise(x, y, 6) * jitter) / columnCount - 0.5) * 2 * cellSize,
    ((y + getNoise(x, y, 7) * jitter * 0.7) / rowCount - 0.5) * 2 * cellSize,
  ];

  for (let x = 0; x < columnCount; x++) {
    for (let y = 0; y < rowCount; y++) {
      const junction = getJunction(x, y);
      context.moveTo(...(getNoise(x, y, 8) < LANE_PROBABILITY ? getJunction(x + 1, y) : junction));
      context.lineTo(...junction);
      if (getNoise(x, y, 9) < LANE_PROBABILITY) context.lineTo(...getJunction(x, y + 1));
    }
  }
}

function drawStreet(context: CanvasRenderingContext2D, start: Pixel, end: Pixel, isMajor: boolean) {
  context.save();
  context.lineWidth *= isMajor ? 2.4 : 1.4;
  if (isMajor) context.strokeStyle = mapColors.majorStreet;
  context.beginPath();
  context.moveTo(...start);
  context.lineTo(...end);
  context.stroke();
  context.restore();
}

function drawCell(context: CanvasRenderingContext2D, cell: Cell, origin: Cell, cellSize: number) {
  const { column, row } = cell;
  const getCornerPixel = (columnOffset: number, rowOffset: number): Pixel => {
    const corner = getCellCorner({ column: column + columnOffset, row: row + rowOffset });
    return [(corner.column - origin.column) * cellSize, (corner.row - origin.row) * cellSize];
  };
  const northWest = getCornerPixel(0, 0);
  const northEast = getCornerPixel(1, 0);
  const southEast = getCornerPixel(1, 1);
  const southWest = getCornerPixel(0, 1);

  context.save();
  context.beginPath();
  for (const corner of [northWest, northEast, southEast, southWest]) context.lineTo(...corner);
  context.clip();
  context.translate((northWest[0] + southEast[0]) / 2, (northWest[1] + southEast[1]) / 2);
  const isAlignedWithNorthEdge = hashToUnitInterval(column, row, 10) < 0.5;
  const [edgeEndX, edgeEndY] = isAlignedWithNorthEdge ? northEast : southWest;
  context.rotate(Math.atan2(edgeEndY - northWest[1], edgeEndX - northWest[0]));
  context.beginPath();
  traceLanes(context, cell, cellSize);
  context.stroke();
  context.restore();

  drawStreet(
    context,
    northWest,
    northEast,
    hashToUnitInterval(0, row, 11) < MAJOR_STREET_PROBABILITY,
  );
  drawStreet(
    context,
    northWest,
    southWest,
    hashToUnitInterval(column, 0, 12) < MAJOR_STREET_PROBABILITY,
  );
}

export function drawStreets(context: CanvasRenderingContext2D, tile: TileAddress): void {
  if (tile.zoom < MIN_STREET_ZOOM) return;
  const cellsPerTile = 2 ** Math.min(2, MAX_CELL_ZOOM - tile.zoom);
  const origin = { column: tile.column * cellsPerTile, row: tile.row * cellsPerTile };

  context.strokeStyle = mapColors.street;
  context.lineWidth = 1.9 / Math.sqrt(cellsPerTile);
  for (
    let column = Math.floor(origin.column) - 1;
    column < origin.column + cellsPerTile + 1;
    column++
  ) {
    for (let row = Math.floor(origin.row) - 1; row < origin.row + cellsPerTile + 1; row++) {
      drawCell(context, { column, row }, origin, TILE_SIZE / cellsPerTile);
    }
  }
}
