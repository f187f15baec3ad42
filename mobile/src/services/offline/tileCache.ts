import { tileSourceSchema, type TileSource } from '@wayfinch/common';
import { z } from 'zod';
import type { DownloadContext } from './downloadContext';
import { createJsonFile } from './jsonFile';

const tileIndexSchema = z.object({
  source: tileSourceSchema.nullable(),
  /** 0 marks a tile that the server does not have. It has no file. */
  sizeBytesByPath: z.record(z.string(), z.int()),
});
const EMPTY_INDEX: z.infer<typeof tileIndexSchema> = { source: null, sizeBytesByPath: {} };

interface FetchedTile {
  path: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The tiles of one download. The index never lists a tile whose file is not completely written. */
export function createTileCache(context: DownloadContext, downloadDirectory: string) {
  const { fileStorage, quota } = context;
  const directory = `${downloadDirectory}/tiles`;
  const indexFile = createJsonFile(context, `${downloadDirectory}/tiles.json`, tileIndexSchema);
  const getIndex = () => indexFile.getValue() ?? EMPTY_INDEX;

  async function deleteFiles(paths: string[]): Promise<void> {
    for (const path of paths) await fileStorage.deleteFile(`${directory}/${path}`);
  }

  /** Sets the source, and deletes the tiles outside `paths` or from another provider. */
  async function retainTiles(source: TileSource | null, paths: string[]): Promise<void> {
    const index = getIndex();
    // The URL does not identify the provider: it also changes with an API key.
    const isSameProvider = source?.attribution === index.source?.attribution;
    const retainedPaths = new Set(isSameProvider ? paths : []);
    const entries = Object.entries(index.sizeBytesByPath);
    const sizeBytesByPath = Object.fromEntries(entries.filter(([path]) => retainedPaths.has(path)));
    await indexFile.saveValue({ source, sizeBytesByPath });
    await deleteFiles(entries.map(([path]) => path).filter((path) => !retainedPaths.has(path)));
  }

  async function writeTiles(tiles: FetchedTile[]): Promise<void> {
    const sizeBytesByPath = { ...getIndex().sizeBytesByPath };
    try {
      for (const { path, bytes } of tiles) {
        if (bytes.length > 0) await fileStorage.writeFile(`${directory}/${path}`, bytes);
        sizeBytesByPath[path] = bytes.length;
      }
      await indexFile.saveValue({ ...getIndex(), sizeBytesByPath });
    } catch (error) {
      await deleteFiles(tiles.map(({ path }) => path));
      throw error;
    }
  }

  /** Stores all of `tiles` or none. */
  function saveTiles(tiles: FetchedTile[]): Promise<void> {
    const sizeBytes = tiles.reduce((total, { bytes }) => total + bytes.length, 0);
    return quota.runWrite(sizeBytes, () => writeTiles(tiles));
  }

  function getSizeBytes(): number {
    const tileSizes = Object.values(getIndex().sizeBytesByPath);
    return tileSizes.reduce((total, sizeBytes) => total + sizeBytes, indexFile.getSizeBytes());
  }

  return {
    directory,
    restoreIndex: indexFile.restoreValue,
    retainTiles,
    saveTiles,
    getSizeBytes,
    getSource: () => getIndex().source,
    isIndexed: (path: string) => path in getIndex().sizeBytesByPath,
    hasImage: (path: string) => Boolean(getIndex().sizeBytesByPath[path]),
  };
}

export type TileCache = ReturnType<typeof createTileCache>;
