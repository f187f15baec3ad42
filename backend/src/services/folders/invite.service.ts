import {
  ApiError,
  MAX_FOLDER_MEMBER_COUNT,
  type Folder,
  type InvitePreview,
} from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findInvitePreview, lockFolderRow, lockMembership } from '../../models/folder.model.ts';
import { getFolder } from './folder.service.ts';
import { addMember, broadcastFolderUpdate } from './folderAccess.ts';
import { pushMemberJoined } from './push.service.ts';

export function findInvite({ database }: Dependencies, inviteCode: string) {
  return findInvitePreview(database, inviteCode);
}

export async function getInvite(
  { database }: Pick<Dependencies, 'database'>,
  inviteCode: string,
): Promise<InvitePreview> {
  const invite = await findInvitePreview(database, inviteCode);
  if (!invite) throw new ApiError('NOT_FOUND', 'inviteCode matches no folder');
  return invite;
}

/** Joining a folder again returns it unchanged. */
export async function joinFolder(
  dependencies: Dependencies,
  userId: string,
  inviteCode: string,
): Promise<Folder> {
  const { folderId } = await getInvite(dependencies, inviteCode);
  const membership = { folderId, userId };

  async function addNewMember(transaction: Database): Promise<boolean> {
    await lockFolderRow(transaction, folderId);
    // Read again under the lock, because inviteCode may have been reset in between.
    const { memberCount } = await getInvite({ database: transaction }, inviteCode);
    if (await lockMembership(transaction, membership)) return false;
    if (memberCount >= MAX_FOLDER_MEMBER_COUNT) {
      throw new ApiError('FOLDER_FULL', `A folder has at most ${MAX_FOLDER_MEMBER_COUNT} members`);
    }
    await addMember(transaction, membership);
    return true;
  }

  const isNewMember = await dependencies.database.transaction().execute(addNewMember);
  const folder = await getFolder(dependencies, membership);
  if (isNewMember) {
    broadcastFolderUpdate(dependencies, folder);
    pushMemberJoined(dependencies, userId, folder);
  }
  return folder;
}
