import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '../adapters/fileSharing';

const DIRECTORY_NAME = 'shared';

export const nativeFileSharing: FileSharing = {
  // The file stays in the cache: on Android, the receiving app may read it after shareAsync resolves.
  shareJsonFile: async ({ title, fileName, json }) => {
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, {
      dialogTitle: title,
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },

  deleteSharedFiles: () => {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },
};
