import { TILE_SIZE } from '@wayfinch/mobile/src/utils/mercator';
import type { TileComponentProps } from 'pigeon-maps';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { readPreviewFile } from '../previewFileStorage';

/** Like react-native-maps, scales a tile from up to this many levels below a missing one. */
const MAX_FALLBACK_LEVEL_COUNT = 3;

async function drawTile(context: CanvasRenderingContext2D, tileUrl: string): Promise<void> {
  const segments = tileUrl.split('/');
  const [zoom = 0, column = 0, row = 0] = segments.splice(-3).map(Number);

  for (let levelCount = 0; levelCount <= MAX_FALLBACK_LEVEL_COUNT; levelCount++) {
    const address = [zoom - levelCount, column >> levelCount, row >> levelCount];
    const file = await readPreviewFile([...segments, ...address].join('/'));
    if (!file) continue;

    const scale = 2 ** levelCount;
    const left = -(column % scale) * TILE_SIZE;
    const top = -(row % scale) * TILE_SIZE;
    const image = await createImageBitmap(await file.blob());
    return context.drawImage(image, left, top, TILE_SIZE * scale, TILE_SIZE * scale);
  }
}

function DownloadedTile({ tile, tileLoaded }: TileComponentProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isLoading, setIsLoading] = useState(true);
  const { url, left, top, width, height } = tile;
  const reportLoaded = useEffectEvent(() => {
    setIsLoading(false);
    tileLoaded();
  });

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d', { willReadFrequently: true });
    if (context) void drawTile(context, url).then(() => reportLoaded());
  }, [url]);

  return (
    <canvas
      ref={canvasRef}
      data-map-loading={isLoading}
      width={TILE_SIZE}
      height={TILE_SIZE}
      style={{ position: 'absolute', left, top, width: width + 0.5, height: height + 0.5 }}
    />
  );
}

/** Returns the props with which pigeon-maps draws the tiles stored in `directoryUri`. */
export function createDownloadedTileProps(directoryUri: string) {
  return {
    provider: (column: number, row: number, zoom: number) =>
      [directoryUri, zoom, column, row].join('/'),
    tileComponent: DownloadedTile,
  };
}
