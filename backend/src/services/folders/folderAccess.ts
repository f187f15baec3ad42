import { ApiError, MAX_FOLDERS_PER_USER, type Folder } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  insertMembership,
  listMemberFolders,
  lockAndCountMemberships,
  lockFolderRow,
  type Membership,
  type StoredFolder,
} from '../../models/folder.model.ts';
import { getUserRoom } from '../../realtime/socketServer.ts';

export function addInviteUrl({ config }: Dependencies, folder: StoredFolder): Folder {
  return { ...folder, inviteUrl: `${config.publicUrl}/invites/${folder.inviteCode}` };
}

export function hasMember(folder: StoredFolder, userId: string): boolean {
  return folder.members.some((member) => member.id === userId);
}

export async function getMemberFolder(
  database: Database,
  userId: string,
  folderId: string,
): Promise<StoredFolder> {
  const [folder] = await listMemberFolders(database, userId, folderId);
  if (!folder) throw new ApiError('NOT_FOUND', `Folder ${folderId} does not exist`);
  return folder;
}

export async function lockMemberFolder(
  transaction: Database,
  userId: string,
  folderId: string,
): Promise<StoredFolder> {
  await lockFolderRow(transaction, folderId);
  return getMemberFolder(transaction, userId, folderId);
}

export function assertFolderOwner(folder: StoredFolder, userId: string): void {
  if (folder.ownerId === userId) return;
  throw new ApiError('FORBIDDEN', `This request requires the owner of folder ${folder.id}`);
}

export async function addMember(transaction: Database, membership: Membership): Promise<void> {
  if ((await lockAndCountMemberships(transaction, membership.userId)) >= MAX_FOLDERS_PER_USER) {
    const message = `A user belongs to at most ${MAX_FOLDERS_PER_USER} folders`;
    throw new ApiError('FOLDER_LIMIT_REACHED', message);
  }
  await insertMembership(transaction, membership);
}

/** Uses the rooms of the users, because a new member is not yet in the folder's room. */
export function broadcastFolderUpdate({ socketServer }: Dependencies, folder: StoredFolder): void {
  const rooms = folder.members.map((member) => getUserRoom(member.id));
  socketServer.to(rooms).emit('folder:updated', { folderId: folder.id });
}
