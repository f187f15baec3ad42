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
      // On a full disk, Android writes a part of `bytes` and reports no error.
      if (temporaryFile.size !== bytes.length) {
        throw new Error(`Wrote ${temporaryFile.size} of ${bytes.length} bytes to ${path}`);
      }
      await temporaryFile.move(new File(Paths.document, path), { overwrite: true });
    } catch (error) {
      await deleteIfExists(temporaryFile);
      throw error;
    }
  },

  deleteFile: (path) => deleteIfExists(new File(Paths.document, path)),
  deleteDirectory: (path) => deleteIfExists(new Directory(Paths.document, path)),
  getFileUri: (path) => Promise.resolve(new File(Paths.document, path).uri),
  getDirectoryUri: (path) => new Directory(Paths.document, path).uri.replace(/\/$/, ''),
  getAvailableBytes: () => Promise.resolve(Paths.availableDiskSpace),
};
