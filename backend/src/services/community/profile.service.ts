import { ApiError, type Profile } from '@wayfinch/common';
import type { Dependencies } from '../../dependencies.ts';
import { findVisibleProfile } from '../../models/profile.model.ts';

export async function getProfile(
  { database }: Dependencies,
  viewerId: string,
  userId: string,
): Promise<Profile> {
  const profile = await findVisibleProfile(database, viewerId, userId);
  if (!profile) throw new ApiError('NOT_FOUND', `Profile ${userId} not found`);
  return profile;
}
