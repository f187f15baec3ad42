import { z } from 'zod';
import type { DownloadContext } from './downloadContext';
import { createJsonFile } from './jsonFile';

export const fileIndexSchema = z.object({
  /** 0 marks a file that the server does not have. It is not stored. */
  sizeBytesByPath: z.record(z.string(), z.int()),
});
type FileIndex = z.infer<typeof fileIndexSchema>;

interface FetchedFile {
  path: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/**
 * The files in `directory`, with their index in `{directory}.json`. The index never lists a file
 * that is not completely written.
 */
export function createFileCache<Index extends FileIndex>(
  context: DownloadContext,
  directory: string,
  indexSchema: z.ZodType<Index>,
  emptyIndex: Index,
) {
  const { fileStorage, quota } = context;
  const indexFile = createJsonFile(context, `${directory}.json`, indexSchema);
  const getIndex = () => indexFile.getValue() ?? emptyIndex;

  async function deleteFiles(paths: string[]): Promise<void> {
    for (const path of paths) await fileStorage.deleteFile(`${directory}/${path}`);
  }

  /** Deletes the files outside `paths`. `indexChanges` is stored in the same write as their removal. */
  async function retainFiles(paths: string[], indexChanges?: Partial<Index>): Promise<void> {
    const retainedPaths = new Set(paths);
    const entries = Object.entries(getIndex().sizeBytesByPath);
    const sizeBytesByPath = Object.fromEntries(entries.filter(([path]) => retainedPaths.has(path)));
    await indexFile.saveValue({ ...getIndex(), ...indexChanges, sizeBytesByPath });
    await deleteFiles(entries.map(([path]) => path).filter((path) => !retainedPaths.has(path)));
  }

  async function writeFiles(files: FetchedFile[]): Promise<void> {
    const sizeBytesByPath = { ...getIndex().sizeBytesByPath };
    try {
      for (const { path, bytes } of files) {
        if (bytes.length > 0) await fileStorage.writeFile(`${directory}/${path}`, bytes);
        sizeBytesByPath[path] = bytes.length;
      }
      await indexFile.saveValue({ ...getIndex(), sizeBytesByPath });
    } catch (error) {
      await deleteFiles(files.map(({ path }) => path));
      throw error;
    }
  }

  /** Stores all of `files` or none. */
  function saveFiles(files: FetchedFile[]): Promise<void> {
    const sizeBytes = files.reduce((total, { bytes }) => total + bytes.length, 0);
    return quota.runWrite(sizeBytes, () => writeFiles(files));
  }

  function getSizeBytes(): number {
    const fileSizes = Object.values(getIndex().sizeBytesByPath);
    return fileSizes.reduce((total, sizeBytes) => total + sizeBytes, indexFile.getSizeBytes());
  }

  return {
    directory,
    restoreIndex: indexFile.restoreValue,
    getIndex,
    retainFiles,
    saveFiles,
    getSizeBytes,
    isIndexed: (path: string) => path in getIndex().sizeBytesByPath,
    hasFile: (path: string) => Boolean(getIndex().sizeBytesByPath[path]),
  };
}
