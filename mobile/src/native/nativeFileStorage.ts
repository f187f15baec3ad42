import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../adapters/fileStorage';

function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

// The document directory, because the system may empty the cache directory in the middle of a trip.
export const nativeFileStorage: FileStorage = {
  readText: async (path) => {
    const file = new File(Paths.document, path);
    return file.exists ? await file.text() : null;
  },

  writeFile: async (path, bytes) => {
    const temporaryFile = new File(Paths.document, `${path}.tmp`);
    try {
      temporaryFile.create({ intermediates: true, overwrite: true });
      temporaryFile.write(bytes);
      await temporaryFile.move(new File(Paths.document, path), { overwrite: true });
    } catch (error) {
      await deleteIfExists(temporaryFile);
      throw error;
    }
  },

  deleteFile: (path) => deleteIfExists(new File(Paths.document, path)),
  deleteDirectory: (path) => deleteIfExists(new Directory(Paths.document, path)),
  getDirectoryUri: (path) => new Directory(Paths.document, path).uri.replace(/\/$/, ''),
  getAvailableBytes: () => Promise.resolve(Paths.availableDiskSpace),
};
