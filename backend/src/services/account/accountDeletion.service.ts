import type { PublicUser, SignInRequest } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  deleteNotesByAuthor,
  deleteQuotaCounters,
  deleteSignInCodeByEmail,
  deleteStoredResponses,
  deleteUserRow,
  incrementSharedPlanVersions,
  lockUserForDeletion,
  transferPlansToFolderOwners,
} from '../../models/accountDeletion.model.ts';
import { insertDeletedAccountTokens } from '../../models/deletedAccountToken.model.ts';
import {
  listMemberFolders,
  lockFolderRow,
  updateFolderRow,
  type StoredFolder,
} from '../../models/folder.model.ts';
import { deleteModerationNotices } from '../../models/moderationNotice.model.ts';
import { deleteUnreferencedPrivatePlaces } from '../../models/placeAccess.model.ts';
import { findUser, findUserIdByEmail } from '../../models/user.model.ts';
import { getUserRoom } from '../../realtime/socketServer.ts';
import { broadcastFolderUpdate } from '../folders/folderAccess.ts';
import { redeemSignInCode } from './signIn.service.ts';
import { getEmailQuotaSubject } from './signInQuotas.ts';

async function lockMemberFolders(transaction: Database, userId: string): Promise<StoredFolder[]> {
  for (const { id } of await listMemberFolders(transaction, userId)) {
    await lockFolderRow(transaction, id);
  }
  // The members may have changed before the locks were granted.
  return listMemberFolders(transaction, userId);
}

/** A folder with no editor keeps its owner, and is deleted with that user. */
async function transferFolderToOldestEditor(
  transaction: Database,
  folder: StoredFolder,
  updatedAt: Date,
): Promise<void> {
  const oldestEditor = folder.members.find((member) => member.role === 'editor');
  if (!oldestEditor) return;
  await updateFolderRow(transaction, folder.id, { ownerId: oldestEditor.id, updatedAt });
}

/** Returns the folders of which the user was a member. */
async function deleteAccountRows(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<StoredFolder[]> {
  const user = await lockUserForDeletion(transaction, userId);
  if (!user) return [];

  // Folders and plans cascade from their owner, so they are transferred first.
  const folders = await lockMemberFolders(transaction, userId);
  for (const folder of folders.filter(({ ownerId }) => ownerId === userId)) {
    await transferFolderToOldestEditor(transaction, folder, now);
  }
  await transferPlansToFolderOwners(transaction, userId);

  const sharedPlanIds = await incrementSharedPlanVersions(transaction, userId, now);
  await deleteNotesByAuthor(transaction, userId);
  await deleteStoredResponses(transaction, userId, sharedPlanIds);
  await insertDeletedAccountTokens(transaction, userId);
  await deleteUserRow(transaction, userId);

  // These rows have no foreign key to the user.
  await deleteSignInCodeByEmail(transaction, user.email);
  await deleteQuotaCounters(transaction, [userId, getEmailQuotaSubject(user.email)]);
  await deleteModerationNotices(transaction, userId);
  await deleteUnreferencedPrivatePlaces(transaction);
  return folders;
}

export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { database, clock, socketServer } = dependencies;
  const folders = await database
    .transaction()
    .execute((transaction) => deleteAccountRows(transaction, userId, clock.now()));

  socketServer.in(getUserRoom(userId)).disconnectSockets(true);
  for (const folder of folders) broadcastFolderUpdate(dependencies, folder);
}

/** Returns the deleted user, or nothing when no account has the email. */
export async function deleteAccountWithCode(
  dependencies: Dependencies,
  credentials: SignInRequest,
): Promise<PublicUser | undefined> {
  const user = await redeemSignInCode(dependencies, credentials, async (transaction) => {
    const userId = await findUserIdByEmail(transaction, credentials.email);
    return userId ? findUser(transaction, userId) : undefined;
  });
  if (user) await deleteAccount(dependencies, user.id);
  return user;
}
