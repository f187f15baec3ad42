import { replaceEqualDeep } from '@tanstack/react-query';
import { folderSchema, type Folder } from '@wayfinch/common';
import { z } from 'zod';
import { fetchFolders } from '../folder.api';
import type { SyncContext } from './syncContext';

const FOLDERS_KEY = 'folders';

/** The folders of the user, also kept in device storage so that they show offline. */
export function createFolderReplica(
  { apiClient, userStorage, logError }: SyncContext,
  onChange: (folders: Folder[]) => void,
) {
  let folders: Folder[] = [];

  function setFolders(nextFolders: Folder[]): void {
    folders = replaceEqualDeep(folders, nextFolders);
    userStorage.write(FOLDERS_KEY, folders).catch(logError);
    onChange(folders);
  }

  async function restoreFolders(): Promise<void> {
    folders = (await userStorage.read(FOLDERS_KEY, z.array(folderSchema))) ?? [];
    onChange(folders);
  }

  async function refetchFolders(): Promise<void> {
    const foldersAtRequest = folders;
    const fetchedFolders = await fetchFolders(apiClient);
    // The response may predate a change that this device made in the meantime.
    if (folders !== foldersAtRequest) return refetchFolders();
    setFolders(fetchedFolders);
  }

  function adoptFolder(folder: Folder): void {
    const isKnown = folders.some(({ id }) => id === folder.id);
    if (!isKnown) return setFolders([folder, ...folders]);
    setFolders(folders.map((other) => (other.id === folder.id ? folder : other)));
  }

  return {
    restoreFolders,
    refetchFolders,
    adoptFolder,
    removeFolder: (folderId: string) => setFolders(folders.filter(({ id }) => id !== folderId)),
    listFolderIds: () => folders.map(({ id }) => id),
  };
}

export type FolderReplica = ReturnType<typeof createFolderReplica>;
