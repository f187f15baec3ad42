import { mapColors } from '@wayfinch/mobile/src/config/theme';
import { TILE_SIZE } from '@wayfinch/mobile/src/utils/mercator';
import type { TileComponentProps } from 'pigeon-maps';
import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { drawLand } from './drawLand';
import { drawStreets } from './drawStreets';
import type { MapData } from './mapData';

/** `streetsOnly` applies when the map data could not be fetched. */
export type TileContent = MapData | 'streetsOnly' | 'blank';

export const TileContentContext = createContext<TileContent>('blank');

const PIXEL_RATIO = 2;

export function formatTileUrl(column: number, row: number, zoom: number): string {
  return [zoom, column, row].join('/');
}

function drawTile(context: CanvasRenderingContext2D, tileUrl: string, content: TileContent) {
  context.reset();
  if (content === 'blank') return;

  const [zoom = 0, column = 0, row = 0] = tileUrl.split('/').map(Number);
  const tile = { zoom, column, row };
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  if (content === 'streetsOnly') return drawStreets(context, tile);

  drawLand(context, tile, content);
  context.globalCompositeOperation = 'source-atop';
  drawStreets(context, tile);
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = mapColors.water;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
}

export function SchematicTile({ tile, tileLoaded }: TileComponentProps) {
  const content = use(TileContentContext);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportLoaded = useEffectEvent(tileLoaded);
  const { url, left, top, width, height } = tile;

  useEffect(() => {
    // willReadFrequently selects the CPU rasterizer, which is faster than an emulated GPU.
    const context = canvasRef.current?.getContext('2d', { willReadFrequently: true });
    if (context) drawTile(context, url, content);
    reportLoaded();
  }, [content, url]);

  // Tiles overlap by half a pixel, which hides the seams at fractional zoom levels.
  return (
    <canvas
      ref={canvasRef}
      width={TILE_SIZE * PIXEL_RATIO}
      height={TILE_SIZE * PIXEL_RATIO}
      style={{ position: 'absolute', left, top, width: width + 0.5, height: height + 0.5 }}
    />
  );
}
