import type { FileStorage } from '@wayfinch/mobile/src/adapters/fileStorage';

const CACHE_NAME = 'preview:files';

function getFileUrl(path: string): string {
  return `${location.origin}/${path}`;
}

export function readPreviewFile(url: string): Promise<Response | undefined> {
  return caches.match(url, { cacheName: CACHE_NAME });
}

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export const previewFileStorage: FileStorage = {
  readText: async (path) => (await readPreviewFile(getFileUrl(path)))?.text() ?? null,

  writeFile: async (path, bytes) => {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getFileUrl(path), new Response(bytes));
  },

  deleteFile: async (path) => {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getFileUrl(path));
  },

  deleteDirectory: async (path) => {
    const cache = await caches.open(CACHE_NAME);
    const requests = await cache.keys();
    const children = requests.filter(({ url }) => url.startsWith(`${getFileUrl(path)}/`));
    await Promise.all(children.map((request) => cache.delete(request)));
  },

  getFileUri: async (path) => {
    const file = await readPreviewFile(getFileUrl(path));
    return file ? URL.createObjectURL(await file.blob()) : getFileUrl(path);
  },

  getDirectoryUri: getFileUrl,

  getAvailableBytes: async () => {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
