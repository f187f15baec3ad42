import type { FileStorage } from '@wayfinch/mobile/src/adapters/fileStorage';

/** A write that exceeds `disk.capacityBytes` fails, as on a full disk. */
export function createMemoryFileStorage() {
  const files = new Map<string, Uint8Array>();
  const disk = { capacityBytes: Infinity, usedBytes: 0 };
  const listPaths = () => [...files.keys()];

  function deleteFiles(paths: string[]): Promise<void> {
    for (const path of paths) {
      disk.usedBytes -= files.get(path)?.length ?? 0;
      files.delete(path);
    }
    return Promise.resolve();
  }

  const fileStorage: FileStorage = {
    readText: (path) =>
      Promise.resolve(files.has(path) ? new TextDecoder().decode(files.get(path)) : null),
    writeFile: async (path, bytes) => {
      if (disk.usedBytes + bytes.length > disk.capacityBytes) throw new Error(`ENOSPC: ${path}`);
      await deleteFiles([path]);
      files.set(path, bytes);
      disk.usedBytes += bytes.length;
    },
    deleteFile: (path) => deleteFiles([path]),
    deleteDirectory: (directory) =>
      deleteFiles(listPaths().filter((path) => path.startsWith(`${directory}/`))),
    getFileUri: (path) => Promise.resolve(`file:///${path}`),
    getDirectoryUri: (path) => `file:///${path}`,
    getAvailableBytes: () => Promise.resolve(disk.capacityBytes - disk.usedBytes),
  };
  return { ...fileStorage, disk, listPaths };
}
