import type { Folder, NewFolder } from '@wayfinch/common';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePlanSync } from '../../hooks/usePlanStore';
import { useRuntime } from '../../runtime/RuntimeContext';
import {
  createFolder,
  deleteFolder,
  joinFolder,
  removeFolderMember,
  renameFolder,
  resetInviteCode,
} from '../../services/folder.api';

/** Unlike plan edits, these are not queued: each rejects when the API is unreachable. */
export function useFolderActions() {
  const { apiClient } = useRuntime();
  const { adoptFolder, removeFolder, refetchAll } = usePlanSync();
  const user = useCurrentUser();

  async function adoptResponse(request: Promise<Folder>): Promise<Folder> {
    const folder = await request;
    adoptFolder(folder);
    return folder;
  }

  return {
    createFolder: (folder: NewFolder) => adoptResponse(createFolder(apiClient, folder)),
    renameFolder: (folder: NewFolder) => adoptResponse(renameFolder(apiClient, folder)),
    resetInviteCode: (folderId: string) => adoptResponse(resetInviteCode(apiClient, folderId)),
    /** Resolves once the plans of the folder are listed. */
    joinFolder: async (inviteCode: string) => {
      const folder = await joinFolder(apiClient, inviteCode);
      await refetchAll();
      return folder;
    },
    deleteFolder: async (folderId: string) => {
      await deleteFolder(apiClient, folderId);
      removeFolder(folderId);
    },
    leaveFolder: async (folderId: string) => {
      await removeFolderMember(apiClient, folderId, user.id);
      removeFolder(folderId);
    },
    removeMember: async (folderId: string, memberId: string) => {
      await removeFolderMember(apiClient, folderId, memberId);
      await refetchAll();
    },
  };
}
