import {
  ApiError,
  MAX_COMMENTS_PER_HOUR,
  MAX_POST_PHOTO_COUNT,
  MAX_POSTS_PER_DAY,
  type User,
} from '@wayfinch/common';
import type { Dependencies } from '../../dependencies.ts';
import type { Quota } from '../quota.service.ts';
import { getCurrentUser } from '../account/user.service.ts';

export const POST_QUOTA: Quota = {
  name: 'posts',
  limit: MAX_POSTS_PER_DAY,
  window: 'day',
  errorCode: 'POST_LIMIT_REACHED',
};

export const PHOTO_QUOTA: Quota = {
  name: 'postPhotos',
  limit: MAX_POSTS_PER_DAY * MAX_POST_PHOTO_COUNT,
  window: 'day',
  errorCode: 'PHOTO_LIMIT_REACHED',
};

export const COMMENT_QUOTA: Quota = {
  name: 'comments',
  limit: MAX_COMMENTS_PER_HOUR,
  window: 'hour',
  errorCode: 'COMMENT_LIMIT_REACHED',
};

/** Throws TERMS_NOT_ACCEPTED unless `userId` may publish content. */
export async function getPostingUser(dependencies: Dependencies, userId: string): Promise<User> {
  const user = await getCurrentUser(dependencies, userId);
  if (user.hasAcceptedTerms) return user;
  throw new ApiError('TERMS_NOT_ACCEPTED', 'hasAcceptedTerms must be true; set it with PATCH /me');
}
