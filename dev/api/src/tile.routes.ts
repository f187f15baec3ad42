import { parseRequest } from '@wayfinch/common';
import { Router } from 'express';
import sharp from 'sharp';
import { z } from 'zod';

/** The template is a path, so that a phone resolves it against its own address of the API. */
export const SCHEMATIC_TILE_ENVIRONMENT = {
  TILE_URL_TEMPLATE: '/dev/tiles/{z}/{x}/{y}.png',
  TILE_ATTRIBUTION: 'Schematic map, not real streets',
};

const TILE_SIZE = 256;
/** The invented street pattern repeats after this many tiles in each direction. */
const PATTERN_TILE_COUNT = 3;
const PATTERN_STREET_COUNT = 40;
const STREET_SPACING = (TILE_SIZE * PATTERN_TILE_COUNT) / PATTERN_STREET_COUNT;
const MAJOR_STREET_INTERVAL = 8;
/** Streets from outside the pattern bend into it. */
const OVERSCAN_STREET_COUNT = 4;

const tileIndexSchema = z.coerce.number().int().min(0);
const tileParamsSchema = z.object({ column: tileIndexSchema, row: tileIndexSchema });

function formatJunction(column: number, row: number): string {
  const columnAngle = (2 * Math.PI * column) / PATTERN_STREET_COUNT;
  const rowAngle = (2 * Math.PI * row) / PATTERN_STREET_COUNT;
  const x = column + 2 * Math.sin(rowAngle) + 0.6 * Math.sin(3 * columnAngle + 2 * rowAngle);
  const y = row + 2 * Math.cos(columnAngle) + 0.6 * Math.sin(4 * rowAngle - columnAngle);
  return `${(x * STREET_SPACING).toFixed(1)},${(y * STREET_SPACING).toFixed(1)}`;
}

function createStreetPaths(): string {
  const minorSegments: string[] = [];
  const majorSegments: string[] = [];
  const endIndex = PATTERN_STREET_COUNT + OVERSCAN_STREET_COUNT;

  function addSegment(streetIndex: number, blockIndex: number, segment: string): void {
    if (streetIndex % MAJOR_STREET_INTERVAL === 0) majorSegments.push(segment);
    else if ((streetIndex ** 3 + 2 * blockIndex) % 5 !== 0) minorSegments.push(segment);
  }

  for (let column = -OVERSCAN_STREET_COUNT; column < endIndex; column++) {
    for (let row = -OVERSCAN_STREET_COUNT; row < endIndex; row++) {
      const start = `M${formatJunction(column, row)}L`;
      addSegment(column, row, start + formatJunction(column, row + 1));
      addSegment(row, column, start + formatJunction(column + 1, row));
    }
  }
  return `<path d="${minorSegments.join('')}" stroke="#2A3040" stroke-width="1.2"/>
    <path d="${majorSegments.join('')}" stroke="#394158" stroke-width="2.6"/>`;
}

function renderTile(viewBox: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${createStreetPaths()}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#181B24' }).png().toBuffer();
}

/** The stand-in for the operator's raster tile server. */
export function createTileRouter(): Router {
  const router = Router();
  const imageByViewBox = new Map<string, Promise<Buffer>>();

  router.get('/dev/tiles/:zoom/:column/:row.png', async (request, response) => {
    const { column, row } = parseRequest(tileParamsSchema, request.params);
    const origin = [column, row].map((index) => (index % PATTERN_TILE_COUNT) * TILE_SIZE);
    const viewBox = [...origin, TILE_SIZE, TILE_SIZE].join(' ');
    const image = imageByViewBox.get(viewBox) ?? renderTile(viewBox);
    imageByViewBox.set(viewBox, image);
    response.type('png').send(await image);
  });

  return router;
}
