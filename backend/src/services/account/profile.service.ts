import { AVATAR_EDGE_PX, type User, type UserChanges } from '@wayfinch/common';
import type { Dependencies } from '../../dependencies.ts';
import { lockAvatar } from '../../models/avatar.model.ts';
import { listMemberFolders } from '../../models/folder.model.ts';
import { deleteImage, insertImage } from '../../models/image.model.ts';
import { updateUserRow } from '../../models/user.model.ts';
import { broadcastFolderUpdate } from '../folders/folderAccess.ts';
import { normalizeImage } from '../image.service.ts';
import { getCurrentUser, updateCurrentUser } from './user.service.ts';

/** The member list of a folder holds the name and the avatar. */
async function broadcastProfileChange(dependencies: Dependencies, userId: string): Promise<void> {
  const folders = await listMemberFolders(dependencies.database, userId);
  for (const folder of folders) broadcastFolderUpdate(dependencies, folder);
}

export async function updateProfile(
  dependencies: Dependencies,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  const user = await updateCurrentUser(dependencies, userId, changes);
  if (changes.displayName) await broadcastProfileChange(dependencies, userId);
  return user;
}

/** Deletes the previous image. With null `imageBytes`, the user has no avatar afterwards. */
export async function replaceAvatar(
  dependencies: Dependencies,
  userId: string,
  imageBytes: Buffer | null,
): Promise<User> {
  const { database, clock } = dependencies;
  const image = imageBytes && (await normalizeImage(imageBytes, AVATAR_EDGE_PX));

  await database.transaction().execute(async (transaction) => {
    const profile = await lockAvatar(transaction, userId);
    if (profile?.avatarImageId) await deleteImage(transaction, profile.avatarImageId);
    if (!profile || !image) return;

    const avatarImageId = await insertImage(transaction, {
      ...image,
      ownerId: userId,
      isHidden: profile.isProfileHidden,
      createdAt: clock.now(),
    });
    await updateUserRow(transaction, userId, { avatarImageId });
  });
  await broadcastProfileChange(dependencies, userId);
  return getCurrentUser(dependencies, userId);
}
