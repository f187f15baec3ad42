import { tileSourceSchema, type TileSource } from '@wayfinch/common';
import type { DownloadContext } from './downloadContext';
import { createFileCache, fileIndexSchema } from './fileCache';

const tileIndexSchema = fileIndexSchema.extend({ source: tileSourceSchema.nullable() });

/** The tiles of one download, with the source that they came from. */
export function createTileCache(context: DownloadContext, directory: string) {
  const emptyIndex = { source: null, sizeBytesByPath: {} };
  const cache = createFileCache(context, directory, tileIndexSchema, emptyIndex);
  const getSource = () => cache.getIndex().source;

  /** Sets the source, and deletes the tiles outside `paths` or from another provider. */
  function retainTiles(source: TileSource | null, paths: string[]): Promise<void> {
    // The URL does not identify the provider: it also changes with an API key.
    const isSameProvider = source?.attribution === getSource()?.attribution;
    return cache.retainFiles(isSameProvider ? paths : [], { source });
  }

  return { ...cache, retainTiles, getSource };
}

export type TileCache = ReturnType<typeof createTileCache>;
