import { ApiError, type User, type UserChanges } from '@wayfinch/common';
import type { Dependencies } from '../../dependencies.ts';
import { findUser, updateUserRow } from '../../models/user.model.ts';

export async function getCurrentUser(
  { database }: Pick<Dependencies, 'database'>,
  userId: string,
): Promise<User> {
  const user = await findUser(database, userId);
  if (!user) throw new ApiError('UNAUTHENTICATED', `User ${userId} no longer exists`);
  return user;
}

export async function updateCurrentUser(
  { database }: Pick<Dependencies, 'database'>,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  if (Object.keys(changes).length > 0) await updateUserRow(database, userId, changes);
  return getCurrentUser({ database }, userId);
}
