import type { FileSharing } from '@wayfinch/mobile/src/adapters/fileSharing';

const fileUrls: string[] = [];

/** Downloads the file that a phone would pass to the share sheet. */
export const previewFileSharing: FileSharing = {
  shareJsonFile: ({ fileName, json }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    fileUrls.push(link.href);
    return Promise.resolve();
  },

  deleteSharedFiles: () => {
    for (const url of fileUrls.splice(0)) URL.revokeObjectURL(url);
    return Promise.resolve();
  },
};
